import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is pending. It never rejects. */
  runAction(...actionArguments: Arguments): Promise<void>;
  isPending: boolean;
  /** True if the last call rejected. */
  hasFailed: boolean;
  clearFailure(): void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const { logger } = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // A second press can arrive before `status` has rendered.
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...actionArguments);
      setStatus('idle');
    } catch (error) {
      logger.logError(error);
      setStatus('failed');
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    runAction,
    isPending: status === 'pending',
    hasFailed: status === 'failed',
    clearFailure: () => setStatus(status === 'failed' ? 'idle' : status),
  };
}
