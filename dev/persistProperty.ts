// Provides `localStorage` on a phone. In the browser it does nothing.
import 'expo-sqlite/localStorage/install';

/** Makes `target[key]`, a JSON value, survive a reload. */
export function persistProperty<Target extends object>(target: Target, key: keyof Target & string) {
  const storageKey = `dev.${key}`;
  const initialJson = JSON.stringify(target[key]);
  Object.defineProperty(target, key, {
    get: () => JSON.parse(localStorage.getItem(storageKey) ?? initialJson),
    set: (value) => localStorage.setItem(storageKey, JSON.stringify(value)),
  });
}
