// @ts-expect-error React Native exports `Networking`, but only its strict types declare it.
import { Networking } from 'react-native';

/** Empties the app's cookie store, which the web view shares on Android. */
export function clearCookies(): void {
  Networking.clearCookies(() => {});
}
