import { AppState } from 'react-native';

export interface AppLifecycle {
  /**
   * `isActive` is false in the background and, on iOS, in the app switcher. Returns the function
   * that removes `listener`.
   */
  addStateListener(listener: (isActive: boolean) => void): () => void;
}

export function createAppLifecycle(): AppLifecycle {
  return {
    addStateListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
