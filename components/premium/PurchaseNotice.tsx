import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { usePremiumStore } from '@/contexts/StoresContext';
import type { ProductResult, PurchaseResult } from '@/services/billing';

import type { BillingRequest } from './useBillingRequest';

interface PurchaseNoticeProps {
  request: Omit<BillingRequest<ProductResult | PurchaseResult>, 'startRequest'>;
}

/** Explains the result of a billing call, if it needs explaining. */
export function PurchaseNotice({ request: { state, retryRequest } }: PurchaseNoticeProps) {
  const { t } = useTranslation(['premium', 'common']);
  const isPremium = usePremiumStore((premiumState) => premiumState.isPremium);
  const retryLink = { label: t('common:actions.retry'), onPress: retryRequest };

  switch (state.status) {
    case 'error':
      return <Notice message={t(`results.${state.reason}`)} link={retryLink} />;
    case 'timed_out':
      return <Notice icon={Clock} message={t('results.timed_out')} link={retryLink} />;
    case 'purchased':
      return isPremium && <Notice tone="accent" icon={Check} message={t('results.purchased')} />;
    case 'pending':
    case 'cancelled':
    case 'not_owned':
    case 'refunded':
      return (
        !isPremium && <Notice tone="neutral" icon={Info} message={t(`results.${state.status}`)} />
      );
    default:
      return null;
  }
}
