import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { PREMIUM_FEATURES, PremiumScreen } from '@/components/premium/PremiumScreen';
import { usePremiumStore } from '@/contexts/StoresContext';

export default function PremiumRoute() {
  const params = useLocalSearchParams();
  const reason = PREMIUM_FEATURES.find((feature) => feature === params.reason);
  const isPremium = usePremiumStore((state) => state.isPremium);

  // Unlocking returns to the feature that was locked.
  useEffect(() => {
    if (isPremium && reason) router.back();
  }, [isPremium, reason]);

  return <PremiumScreen reason={reason} />;
}
