import { Networking } from 'react-native';

// React Native exports `Networking`, but only its opt-in strict types declare it.
declare module 'react-native' {
  export const Networking: { clearCookies(onCleared: () => void): void };
}

/** Empties the app's cookie store, which the web view shares on Android. */
export function clearCookies(): void {
  Networking.clearCookies(() => {});
}
