import { createListenerSet } from '@/domain/listenerSet';
import {
  AppStoreErrorCode,
  type AppStoreModule,
  type AppStoreTransaction,
} from '@/modules/store-billing/appStoreModule';

import type { Billing, EntitlementChange, ProductResult, PurchaseResult } from './billing';
import { type BillingError, FAILED, STORE_UNAVAILABLE } from './billingErrors';

export function createAppStoreBilling(nativeModule: AppStoreModule, productId: string): Billing {
  const listeners = createListenerSet<[EntitlementChange]>();

  async function processTransaction(transaction: AppStoreTransaction): Promise<PurchaseResult> {
    if (!transaction.isVerified) return FAILED;
    // A non-consumable stays in the transaction history, so it is safe to finish before the
    // entitlement is cached.
    await nativeModule.finishTransaction(transaction.id);
    return transaction.isRevoked
      ? { status: 'refunded' }
      : { status: 'purchased', purchaseToken: transaction.originalId };
  }

  async function getProduct(): Promise<ProductResult> {
    const displayPrice = await nativeModule.getDisplayPrice(productId);
    return displayPrice ? { status: 'available', displayPrice } : STORE_UNAVAILABLE;
  }

  async function buyProduct(): Promise<PurchaseResult> {
    const response = await nativeModule.purchaseProduct(productId);
    switch (response.outcome) {
      case 'success':
        return processTransaction(response.transaction);
      case 'userCancelled':
        return { status: 'cancelled' };
      case 'pending':
        return { status: 'pending' };
      case 'productNotFound':
        return STORE_UNAVAILABLE;
      case 'unknown':
        return FAILED;
    }
  }

  async function getCurrentEntitlement(): Promise<PurchaseResult> {
    const transaction = await nativeModule.getLatestTransaction(productId);
    return transaction ? processTransaction(transaction) : { status: 'not_owned' };
  }

  async function restorePurchase(): Promise<PurchaseResult> {
    // A sync needs the network and a sign-in, so it is skipped when StoreKit has the purchase.
    const localResult = await getCurrentEntitlement();
    if (localResult.status === 'purchased') return localResult;
    await nativeModule.syncTransactions();
    return getCurrentEntitlement();
  }

  async function processUpdate(transaction: AppStoreTransaction): Promise<PurchaseResult> {
    const result = await processTransaction(transaction);
    // A revoked transaction can predate a second purchase, so the latest transaction decides.
    return result.status === 'refunded' ? getCurrentEntitlement() : result;
  }

  nativeModule.addListener('onTransactionUpdated', async (transaction) => {
    if (transaction.productId !== productId) return;
    const result = await processUpdate(transaction).catch(mapError);
    if (result.status === 'purchased' || result.status === 'refunded') {
      listeners.emitEvent(result);
    }
  });

  return {
    getProduct: () => getProduct().catch(mapError),
    buyProduct: () => buyProduct().catch(mapCancellableError),
    restorePurchase: () => restorePurchase().catch(mapCancellableError),
    getCurrentEntitlement: () => getCurrentEntitlement().catch(mapError),
    addEntitlementListener: listeners.addListener,
  };
}

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
}

function mapError(error: unknown): BillingError {
  switch (getErrorCode(error)) {
    case AppStoreErrorCode.NETWORK:
    case AppStoreErrorCode.NOT_AVAILABLE_IN_STOREFRONT:
      return STORE_UNAVAILABLE;
    default:
      return FAILED;
  }
}

function mapCancellableError(error: unknown): PurchaseResult {
  return getErrorCode(error) === AppStoreErrorCode.USER_CANCELLED
    ? { status: 'cancelled' }
    : mapError(error);
}
