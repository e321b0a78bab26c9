import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, useCallback, useMemo } from 'react';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useChallengeStore } from '@/contexts/StoresContext';
import type { ChallengeWithHistory } from '@/domain/challenge';
import { useQuery } from '@/hooks/useQuery';

export interface ChallengeProps {
  challenge: ChallengeWithHistory;
}

/** Renders `screen` with the challenge that the route's `id` names. */
export function ChallengeLoader({
  screen: ChallengeScreen,
}: {
  screen: ComponentType<ChallengeProps>;
}) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findChallenge = useChallengeStore((state) => state.findChallenge);
  // A running challenge is already in memory. The query supplies finished ones, and keeps the
  // screen mounted at the moment its challenge leaves the running list.
  const runningChallenge = useChallengeStore((state) =>
    state.runningChallenges.find((challenge) => challenge.id === id),
  );
  const query = useQuery(useCallback(() => findChallenge(id), [findChallenge, id]));

  const challenge = runningChallenge ?? (query.status === 'loaded' ? query.data : null);
  // Each commit and focus change reloads the query, which must not re-render an unchanged screen.
  const content = useMemo(
    () => challenge && <ChallengeScreen key={challenge.id} challenge={challenge} />,
    [ChallengeScreen, challenge],
  );

  if (content) return content;
  if (query.status === 'failed') {
    return <ErrorScreen cause="read_failed" onRetry={query.retryQuery} hasBackButton />;
  }
  return query.status === 'loading' ? <LoadingScreen /> : <NotFoundScreen />;
}
