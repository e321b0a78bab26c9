import { createListenerSet } from '@/domain/listenerSet';
import type { Billing, EntitlementChange, ProductResult, PurchaseResult } from '@/services/billing';
import type { BillingError } from '@/services/billingErrors';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

export type FakeAccountStatus = 'not_owned' | 'pending' | 'purchased' | 'refunded';
export type FakePurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'error';

/** Each field can also be assigned on the fake. A call reads them when it completes. */
export interface FakeBillingState {
  /** What the store account holds. Reuse the fake to simulate a reinstall. */
  accountStatus: FakeAccountStatus;
  /** How the payment sheet ends when the account does not own the product. */
  purchaseOutcome: FakePurchaseOutcome;
  isStoreAvailable: boolean;
  displayPrice: string;
  /** Latency of every call. At 0, no timer is used. */
  delayMs: number;
}

type AsyncMethodName = Exclude<keyof Billing, 'addEntitlementListener'>;

export interface FakeBilling extends Billing, FakeBillingState {
  /** Leaves calls to `methodName` unresolved until `completeDeferredCalls`. */
  deferCalls(methodName: AsyncMethodName): void;
  /** Resolves every deferred call, and stops deferring. */
  completeDeferredCalls(): void;
  /** Sets `accountStatus` to `purchased` and notifies the listeners. */
  completePendingPurchase(): void;
  /** Sets `accountStatus` to `refunded` and notifies the listeners. */
  refundPurchase(): void;
}

const PURCHASED: EntitlementChange = { status: 'purchased', purchaseToken: FAKE_PURCHASE_TOKEN };

export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const listeners = createListenerSet<[EntitlementChange]>();
  const deferredMethodNames = new Set<AsyncMethodName>();
  const deferredCallResolvers: (() => void)[] = [];

  async function simulateCall<Result>(
    methodName: AsyncMethodName,
    getResult: () => Result,
  ): Promise<Result | BillingError> {
    if (deferredMethodNames.has(methodName)) {
      await new Promise<void>((resolve) => deferredCallResolvers.push(resolve));
    } else if (billing.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    }
    return billing.isStoreAvailable
      ? getResult()
      : { status: 'error', reason: 'store_unavailable' };
  }

  function getProductResult(): ProductResult {
    return { status: 'available', displayPrice: billing.displayPrice };
  }

  function getAccountResult(): PurchaseResult {
    return billing.accountStatus === 'purchased' ? PURCHASED : { status: billing.accountStatus };
  }

  function applyPurchaseOutcome(): PurchaseResult {
    if (billing.accountStatus === 'purchased') return PURCHASED;
    if (billing.purchaseOutcome === 'cancelled') return { status: 'cancelled' };
    if (billing.purchaseOutcome === 'error') return { status: 'error', reason: 'failed' };
    billing.accountStatus = billing.purchaseOutcome;
    return getAccountResult();
  }

  function emitChange(change: EntitlementChange): void {
    billing.accountStatus = change.status;
    listeners.emitEvent(change);
  }

  const billing: FakeBilling = {
    accountStatus: 'not_owned',
    purchaseOutcome: 'purchased',
    isStoreAvailable: true,
    displayPrice: '€4.99',
    delayMs: 0,
    ...initialState,

    getProduct: () => simulateCall('getProduct', getProductResult),
    buyProduct: () => simulateCall('buyProduct', applyPurchaseOutcome),
    restorePurchase: () => simulateCall('restorePurchase', getAccountResult),
    getCurrentEntitlement: () => simulateCall('getCurrentEntitlement', getAccountResult),
    addEntitlementListener: listeners.addListener,

    deferCalls: (methodName) => void deferredMethodNames.add(methodName),
    completeDeferredCalls() {
      deferredMethodNames.clear();
      deferredCallResolvers.splice(0).forEach((resolve) => resolve());
    },
    completePendingPurchase: () => emitChange(PURCHASED),
    refundPurchase: () => emitChange({ status: 'refunded' }),
  };
  return billing;
}
