import { createListenerSet } from '@/domain/listenerSet';
import {
  type PlayModule,
  type PlayPurchasesResponse,
  PlayPurchaseState,
  PlayResponseCode,
} from '@/modules/store-billing/playModule';

import type { Billing, EntitlementChange, ProductResult, PurchaseResult } from './billing';
import { type BillingError, FAILED, STORE_UNAVAILABLE } from './billingErrors';

const STORE_UNAVAILABLE_CODES: number[] = [
  PlayResponseCode.FEATURE_NOT_SUPPORTED,
  PlayResponseCode.SERVICE_DISCONNECTED,
  PlayResponseCode.SERVICE_UNAVAILABLE,
  PlayResponseCode.BILLING_UNAVAILABLE,
  PlayResponseCode.ITEM_UNAVAILABLE,
  PlayResponseCode.NETWORK_ERROR,
];

export function createPlayBilling(nativeModule: PlayModule, productId: string): Billing {
  const listeners = createListenerSet<[EntitlementChange]>();
  const purchaseResolvers = new Set<(result: PurchaseResult) => void>();
  let connectionAttempt: Promise<number> | null = null;

  // BillingClient refuses `startConnection` while it is connecting, so callers share one attempt.
  function ensureConnection(): Promise<number> {
    connectionAttempt ??= nativeModule.startConnection().finally(() => {
      connectionAttempt = null;
    });
    return connectionAttempt;
  }

  async function processPurchases(
    response: PlayPurchasesResponse,
    cachedPurchaseToken: string | null,
  ): Promise<PurchaseResult> {
    const purchases = response.purchases.filter(({ productIds }) => productIds.includes(productId));
    const findPurchase = (state: number) =>
      purchases.find(({ purchaseState }) => purchaseState === state);

    const completedPurchase = findPurchase(PlayPurchaseState.PURCHASED);
    if (completedPurchase) {
      const { purchaseToken, isAcknowledged } = completedPurchase;
      // Google Play refunds a purchase that stays unacknowledged for 3 days. A failure here does
      // not withhold a paid product: every later query retries the acknowledgement.
      if (!isAcknowledged) nativeModule.acknowledgePurchase(purchaseToken).catch(() => {});
      return { status: 'purchased', purchaseToken };
    }

    const isCachedPurchaseMissing =
      cachedPurchaseToken !== null &&
      purchases.every(({ purchaseToken }) => purchaseToken !== cachedPurchaseToken);
    if (isCachedPurchaseMissing) return { status: 'refunded' };
    return findPurchase(PlayPurchaseState.PENDING)
      ? { status: 'pending' }
      : { status: 'not_owned' };
  }

  async function queryEntitlement(cachedPurchaseToken: string | null): Promise<PurchaseResult> {
    const connectionCode = await ensureConnection();
    if (connectionCode !== PlayResponseCode.OK) return mapErrorCode(connectionCode);
    const response = await nativeModule.queryPurchases();
    if (response.responseCode !== PlayResponseCode.OK) return mapErrorCode(response.responseCode);
    return processPurchases(response, cachedPurchaseToken);
  }

  async function processFlowResponse(response: PlayPurchasesResponse): Promise<PurchaseResult> {
    switch (response.responseCode) {
      case PlayResponseCode.OK:
        return processPurchases(response, null);
      case PlayResponseCode.USER_CANCELED:
        return { status: 'cancelled' };
      case PlayResponseCode.ITEM_ALREADY_OWNED:
        return queryEntitlement(null);
      // On a connected client, this code reports a declined payment.
      case PlayResponseCode.BILLING_UNAVAILABLE:
        return FAILED;
      default:
        return mapErrorCode(response.responseCode);
    }
  }

  async function getProduct(): Promise<ProductResult> {
    const connectionCode = await ensureConnection();
    if (connectionCode !== PlayResponseCode.OK) return mapErrorCode(connectionCode);
    const { responseCode, formattedPrice } = await nativeModule.queryProduct(productId);
    if (responseCode !== PlayResponseCode.OK) return mapErrorCode(responseCode);
    return formattedPrice
      ? { status: 'available', displayPrice: formattedPrice }
      : STORE_UNAVAILABLE;
  }

  async function buyProduct(): Promise<PurchaseResult> {
    const connectionCode = await ensureConnection();
    if (connectionCode !== PlayResponseCode.OK) return mapErrorCode(connectionCode);
    // Registered first, because the event can arrive before `launchBillingFlow` resolves.
    const flowResult = new Promise<PurchaseResult>((resolve) => purchaseResolvers.add(resolve));
    const responseCode = await nativeModule.launchBillingFlow(productId);
    if (responseCode === PlayResponseCode.OK) return flowResult;
    return processFlowResponse({ responseCode, purchases: [] });
  }

  nativeModule.addListener('onPurchasesUpdated', async (response) => {
    const result = await processFlowResponse(response).catch(() => FAILED);
    purchaseResolvers.forEach((resolve) => resolve(result));
    purchaseResolvers.clear();
    if (result.status === 'purchased') listeners.emitEvent(result);
  });

  return {
    getProduct: () => getProduct().catch(() => FAILED),
    buyProduct: () => buyProduct().catch(() => FAILED),
    restorePurchase: (token) => queryEntitlement(token).catch(() => FAILED),
    getCurrentEntitlement: (token) => queryEntitlement(token).catch(() => FAILED),
    addEntitlementListener: listeners.addListener,
  };
}

function mapErrorCode(responseCode: number): BillingError {
  return STORE_UNAVAILABLE_CODES.includes(responseCode) ? STORE_UNAVAILABLE : FAILED;
}
