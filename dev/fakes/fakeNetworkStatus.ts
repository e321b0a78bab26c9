import { createListenerSet } from '@/domain/listenerSet';
import type { NetworkStatus } from '@/services/networkStatus';

export interface FakeNetworkStatus extends NetworkStatus {
  isOnline(): boolean;
  emitStatus(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const listeners = createListenerSet<[boolean]>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    emitStatus(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.emitEvent(isOnline);
    },
    addStatusListener(listener) {
      listener(isCurrentlyOnline);
      return listeners.addListener(listener);
    },
  };
}
