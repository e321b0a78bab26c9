import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Logger } from './logger';

export interface NetworkStatus {
  /** Reports the current status, then each change. Returns the function that removes `listener`. */
  addStatusListener(listener: (isOnline: boolean) => void): () => void;
}

/** An unknown state counts as online, so that the request itself decides. */
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export function createNetworkStatus(logger: Logger): NetworkStatus {
  return {
    addStatusListener(listener) {
      let isInitialStateStale = false;
      const subscription = addNetworkStateListener((state) => {
        isInitialStateStale = true;
        listener(isOnline(state));
      });
      getNetworkStateAsync().then((state) => {
        if (!isInitialStateStale) listener(isOnline(state));
      }, logger.logError);

      return () => {
        isInitialStateStale = true;
        subscription.remove();
      };
    },
  };
}
