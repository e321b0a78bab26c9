import { BrowserScreen } from '@/components/browser/BrowserScreen';
import { PremiumScreen } from '@/components/premium/PremiumScreen';
import { usePremiumStore } from '@/contexts/StoresContext';

/** The route requires Premium, so the button and deep links are gated alike. */
export default function BrowserRoute() {
  const isPremium = usePremiumStore((state) => state.isPremium);
  return isPremium ? <BrowserScreen /> : <PremiumScreen reason="browser" />;
}
