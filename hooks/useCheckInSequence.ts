import { router, useLocalSearchParams } from 'expo-router';

import { useChallengeStore } from '@/contexts/StoresContext';
import { listDueChallenges } from '@/domain/challengeProgress';
import type { MilestoneDay } from '@/domain/milestone';

import { useToday } from './useToday';

// A sequence visits every due check-in in turn. Its routes carry the 1-based `position` parameter;
// a check-in or note opened without it returns to the screen that opened it.

export function startCheckInSequence(firstChallengeId: string): void {
  router.navigate(`/challenge/${firstChallengeId}/check-in?position=1`);
}

export function useCheckInSequence(challengeId: string) {
  const position = Number(useLocalSearchParams().position) || 0;
  const today = useToday();
  const runningChallenges = useChallengeStore((state) => state.runningChallenges);
  const remainingChallenges =
    position > 0
      ? listDueChallenges(runningChallenges, today).filter(({ id }) => id !== challengeId)
      : [];

  function openMilestone(day: MilestoneDay): void {
    router.replace(`/challenge/${challengeId}/milestone/${day}?position=${position}`);
  }

  function continueSequence(): void {
    const [nextChallenge] = remainingChallenges;
    if (!nextChallenge) return router.back();
    router.replace(`/challenge/${nextChallenge.id}/check-in?position=${position + 1}`);
  }

  return {
    position,
    total: position + remainingChallenges.length,
    openMilestone,
    continueSequence,
  };
}
