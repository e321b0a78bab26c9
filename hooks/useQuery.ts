import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export type Query<Data> =
  | { status: 'loading' }
  | { status: 'failed'; retryQuery(): void }
  | { status: 'loaded'; data: Data };

/**
 * Calls `loadData`, which must be memoised, when the screen gains focus and after each commit while
 * it has focus. The previous data stays on screen during a reload.
 */
export function useQuery<Data>(loadData: () => Promise<Data>): Query<Data> {
  const { database, logger } = useServices();
  const isFocused = useIsFocused();
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });
  const [reloadCount, reloadQuery] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isFocused) return;
    let isStale = false;
    const removeCommitListener = database.addCommitListener(reloadQuery);

    loadData().then(
      (data) => {
        if (!isStale) setQuery({ status: 'loaded', data });
      },
      (error: unknown) => {
        logger.logError(error);
        if (!isStale) setQuery({ status: 'failed', retryQuery: reloadQuery });
      },
    );
    return () => {
      isStale = true;
      removeCommitListener();
    };
  }, [database, isFocused, loadData, logger, reloadCount]);

  return query;
}
