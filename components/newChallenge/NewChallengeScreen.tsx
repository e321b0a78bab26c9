import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useChallengeStore, useDraftStore } from '@/contexts/StoresContext';
import type { NewChallenge } from '@/domain/challenge';
import { isDraftStarted } from '@/domain/challengeDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnsavedPhotoCleanup } from '@/hooks/useUnsavedPhotoCleanup';
import { hasNoChallenges } from '@/stores/challengeLists';

import { ItemStep } from './ItemStep';
import { PredictionStep } from './PredictionStep';
import { ReasonStep } from './ReasonStep';
import { SharedTextHandler } from './SharedTextHandler';

export function NewChallengeScreen() {
  const { draft, stepIndex, setStepIndex, resetDraft } = useDraftStore((state) => state);
  const createChallenge = useChallengeStore((state) => state.createChallenge);
  const isFirstChallenge = useChallengeStore(hasNoChallenges);
  const discardGuard = useDiscardGuard(isDraftStarted(draft));
  useUnsavedPhotoCleanup(draft.photoFileName);
  useEffect(() => () => resetDraft(), [resetDraft]);

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [setStepIndex, stepIndex]),
  );

  async function saveChallenge(newChallenge: NewChallenge): Promise<void> {
    const challenge = await createChallenge(newChallenge);
    if (!challenge) return router.navigate('/premium?reason=limit');
    discardGuard.allowExit();
    router.replace(`/challenge/${challenge.id}?offerReminder=${isFirstChallenge}`);
  }

  return (
    <>
      {stepIndex === 0 && <ItemStep onComplete={() => setStepIndex(1)} />}
      {stepIndex === 1 && <ReasonStep onComplete={() => setStepIndex(2)} />}
      {stepIndex === 2 && <PredictionStep onComplete={saveChallenge} />}
      <DiscardSheet {...discardGuard.sheetProps} />
      <SharedTextHandler />
    </>
  );
}
