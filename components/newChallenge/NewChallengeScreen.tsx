import { router } from 'expo-router';
import { useEffect } from 'react';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useChallengeStore, useDraftStore } from '@/contexts/StoresContext';
import type { NewChallenge } from '@/domain/challenge';
import { isDraftStarted } from '@/domain/challengeDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useHardwareBack } from '@/hooks/useHardwareBack';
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
  useHardwareBack(stepIndex > 0, () => setStepIndex(stepIndex - 1));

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
