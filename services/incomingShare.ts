import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

export interface IncomingShare {
  /** Returns the text that another app shared, or an empty string, and clears it. */
  consumeSharedText(): string;
}

export function createIncomingShare(): IncomingShare {
  return {
    // expo-sharing's `useIncomingShare` is avoided because it requests the shared URL.
    consumeSharedText() {
      // The iOS share extension is disabled, so its storage does not exist.
      if (Platform.OS !== 'android') return '';
      const payloads = getSharedPayloads();
      clearSharedPayloads();
      return payloads.map((payload) => payload.value).join(' ');
    },
  };
}
