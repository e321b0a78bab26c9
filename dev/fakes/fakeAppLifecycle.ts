import { createListenerSet } from '@/domain/listenerSet';
import type { AppLifecycle } from '@/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emitState(isActive: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { addListener, emitEvent } = createListenerSet<[boolean]>();
  return { addStateListener: addListener, emitState: emitEvent };
}
