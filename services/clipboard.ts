import { getStringAsync, getUrlAsync, hasStringAsync, hasUrlAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

export interface Clipboard {
  /** Checks the type of the content without reading it. */
  hasText(): Promise<boolean>;
  /** Call it only after consent. Returns an empty string if the iOS paste prompt is refused. */
  readText(): Promise<string>;
}

/** iOS can hold a copied link as a URL without any text. The URL functions throw on Android. */
async function hasUrl(): Promise<boolean> {
  return Platform.OS === 'ios' && hasUrlAsync();
}

export function createClipboard(): Clipboard {
  return {
    hasText: async () => (await hasUrl()) || hasStringAsync(),
    readText: async () => ((await hasUrl()) ? ((await getUrlAsync()) ?? '') : getStringAsync()),
  };
}
