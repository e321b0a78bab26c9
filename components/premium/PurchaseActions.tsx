import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { usePremiumStore } from '@/contexts/StoresContext';
import type { PurchaseResult } from '@/services/billing';

import { PurchaseNotice } from './PurchaseNotice';
import { useBillingRequest } from './useBillingRequest';

type PurchaseAction = 'buy' | 'restore';

export function PurchaseActions() {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const { buyPremium, restorePremium } = usePremiumStore((state) => state);
  const productRequest = useBillingRequest(billing.getProduct);
  const purchaseRequest = useBillingRequest<PurchaseResult>();
  const [lastAction, setLastAction] = useState<PurchaseAction | null>(null);

  const product = productRequest.state;
  const runningAction = purchaseRequest.state.status === 'running' ? lastAction : null;

  function startAction(action: PurchaseAction): void {
    setLastAction(action);
    purchaseRequest.startRequest(action === 'buy' ? buyPremium : restorePremium);
  }

  return (
    <>
      <PurchaseNotice request={productRequest} />
      <PurchaseNotice request={purchaseRequest} />
      {product.status === 'running' && (
        <Button label={t('loadingPrice')} isBusy isDisabled onPress={productRequest.retryRequest} />
      )}
      {product.status === 'available' && (
        <Button
          label={t('buy', { price: product.displayPrice })}
          isBusy={runningAction === 'buy'}
          isDisabled={runningAction === 'restore' || purchaseRequest.state.status === 'pending'}
          onPress={() => startAction('buy')}
        />
      )}
      <Button
        label={t('restore')}
        variant="text"
        isBusy={runningAction === 'restore'}
        isDisabled={runningAction === 'buy'}
        onPress={() => startAction('restore')}
      />
    </>
  );
}
