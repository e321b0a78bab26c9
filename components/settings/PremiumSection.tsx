import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PurchaseNotice } from '@/components/premium/PurchaseNotice';
import { useBillingRequest } from '@/components/premium/useBillingRequest';
import { SectionTitle } from '@/components/ui/Headings';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { usePremiumStore } from '@/contexts/StoresContext';
import type { PurchaseResult } from '@/services/billing';

export function PremiumSection() {
  const { t } = useTranslation('premium');
  const { isPremium, restorePremium } = usePremiumStore((state) => state);
  const restoreRequest = useBillingRequest<PurchaseResult>();

  return (
    <>
      <SectionTitle title={t('name')} />
      <ListGroup>
        <ListRow
          label={t('status.label')}
          value={t(isPremium ? 'name' : 'status.free')}
          destination="internal"
          onPress={() => router.navigate('/premium')}
        />
        <ListRow
          label={t('restore')}
          isBusy={restoreRequest.state.status === 'running'}
          onPress={() => restoreRequest.startRequest(restorePremium)}
        />
      </ListGroup>
      <PurchaseNotice request={restoreRequest} />
    </>
  );
}
