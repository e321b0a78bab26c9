import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { listDueChallenges } from '@/domain/challengeProgress';

import { startCheckInSequence } from './useCheckInSequence';

/** Opens the first due check-in when a reminder is tapped. Call it once the navigator exists. */
export function useReminderTap(): void {
  const { notifier } = useServices();
  const stores = useStores();
  const segments: string[] = useSegments();

  const openFirstDueCheckIn = useEffectEvent(async () => {
    if (segments.includes('check-in')) return;
    // The tap can arrive before the foreground event has updated `today`.
    await stores.app.getState().refreshApp();
    const { runningChallenges, today } = stores.challenges.getState();
    const [challenge] = listDueChallenges(runningChallenges, today);
    if (challenge) startCheckInSequence(challenge.id);
  });

  useEffect(() => notifier.addTapListener(() => void openFirstDueCheckIn()), [notifier]);
}
