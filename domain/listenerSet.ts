export function createListenerSet<Arguments extends unknown[]>() {
  const listeners = new Set<(...eventArguments: Arguments) => void>();
  return {
    /** Returns the function that removes `listener`. */
    addListener(listener: (...eventArguments: Arguments) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(...eventArguments: Arguments): void {
      listeners.forEach((listener) => listener(...eventArguments));
    },
  };
}
