import { loadAppStoreModule } from '@/modules/store-billing/appStoreModule';
import { loadPlayModule } from '@/modules/store-billing/playModule';

import { createAppStoreBilling } from './billingAppStore';
import { type BillingError, STORE_UNAVAILABLE } from './billingErrors';
import { createPlayBilling } from './billingPlay';

const PREMIUM_PRODUCT_ID = 'app.unbought.premium';

/** `displayPrice` is formatted by the store, in the currency of the store account. */
export type ProductResult = { status: 'available'; displayPrice: string } | BillingError;

export type EntitlementChange =
  { status: 'purchased'; purchaseToken: string } | { status: 'refunded' };

export type PurchaseResult =
  | EntitlementChange
  | { status: 'cancelled' }
  | { status: 'pending' }
  | { status: 'not_owned' }
  | BillingError;

type EntitlementListener = (change: EntitlementChange) => void;

/**
 * The one-time Premium purchase. No method rejects or times out.
 *
 * `cachedPurchaseToken` is the token of the last `purchased` result, or null. Google Play reports
 * a refund only by omitting the purchase, so the token separates `refunded` from `not_owned`.
 */
export interface Billing {
  getProduct(): Promise<ProductResult>;
  /** Stays unresolved while the payment sheet is open. */
  buyProduct(): Promise<PurchaseResult>;
  /** Can show the store's sign-in prompt, so call it only from a user action. */
  restorePurchase(cachedPurchaseToken: string | null): Promise<PurchaseResult>;
  /** Shows no prompt. */
  getCurrentEntitlement(cachedPurchaseToken: string | null): Promise<PurchaseResult>;
  /**
   * Reports changes that the store pushes, such as a pending purchase that completes. It can
   * repeat the result of `buyProduct`. Returns a function that removes `listener`.
   */
  addEntitlementListener(listener: EntitlementListener): () => void;
}

export function createBilling(): Billing {
  const appStoreModule = loadAppStoreModule();
  if (appStoreModule) return createAppStoreBilling(appStoreModule, PREMIUM_PRODUCT_ID);

  const playModule = loadPlayModule();
  if (playModule) return createPlayBilling(playModule, PREMIUM_PRODUCT_ID);

  return {
    getProduct: reportStoreUnavailable,
    buyProduct: reportStoreUnavailable,
    restorePurchase: reportStoreUnavailable,
    getCurrentEntitlement: reportStoreUnavailable,
    addEntitlementListener: () => () => {},
  };
}

async function reportStoreUnavailable(): Promise<BillingError> {
  return STORE_UNAVAILABLE;
}
