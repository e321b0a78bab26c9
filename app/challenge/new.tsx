import { useState } from 'react';

import { NewChallengeScreen } from '@/components/newChallenge/NewChallengeScreen';
import { PremiumScreen } from '@/components/premium/PremiumScreen';
import { useChallengeStore, usePremiumStore } from '@/contexts/StoresContext';
import { hasReachedFreeLimit } from '@/domain/freeLimit';

/** The route applies the free limit, so buttons, shares and deep links are gated alike. */
export default function NewChallengeRoute() {
  const runningCount = useChallengeStore((state) => state.runningChallenges.length);
  const isPremium = usePremiumStore((state) => state.isPremium);

  // Once shown, the form stays, so a refund cannot discard a draft. Saving checks the limit again.
  const [isFormShown, setIsFormShown] = useState(false);
  if (!isFormShown && !hasReachedFreeLimit(runningCount, isPremium)) setIsFormShown(true);

  return isFormShown ? <NewChallengeScreen /> : <PremiumScreen reason="limit" />;
}
