export interface BillingError {
  status: 'error';
  /** `store_unavailable`: the store is absent, is unreachable or does not list the product. */
  reason: 'store_unavailable' | 'failed';
}

export const STORE_UNAVAILABLE: BillingError = { status: 'error', reason: 'store_unavailable' };
export const FAILED: BillingError = { status: 'error', reason: 'failed' };
