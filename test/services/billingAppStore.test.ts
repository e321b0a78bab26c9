import type { AppStoreTransaction } from '@/modules/store-billing/appStoreModule';
import { type Billing, createBilling } from '@/services/billing';

const mockModule = {
  addListener: jest.fn(),
  getDisplayPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  getLatestTransaction: jest.fn(),
  finishTransaction: jest.fn(),
  syncTransactions: jest.fn(),
};

jest.mock('expo', () => ({
  requireOptionalNativeModule: (name: string) => (name === 'AppStoreBilling' ? mockModule : null),
}));

const TRANSACTION: AppStoreTransaction = {
  id: '2',
  originalId: '1',
  productId: 'app.unbought.premium',
  isVerified: true,
  isRevoked: false,
};
const REVOKED_TRANSACTION = { ...TRANSACTION, isRevoked: true };
const UNVERIFIED_TRANSACTION = { ...TRANSACTION, isVerified: false };

const PURCHASED = { status: 'purchased', purchaseToken: '1' };
const STORE_UNAVAILABLE = { status: 'error', reason: 'store_unavailable' };
const FAILED = { status: 'error', reason: 'failed' };

const listener = jest.fn();
let billing: Billing;

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function emitTransaction(transaction: AppStoreTransaction): Promise<void> {
  return Object.fromEntries(mockModule.addListener.mock.calls).onTransactionUpdated(transaction);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockModule.getLatestTransaction.mockResolvedValue(null);
  billing = createBilling();
});

describe('getProduct', () => {
  test.each([
    ['4,99 €', { status: 'available', displayPrice: '4,99 €' }],
    [null, STORE_UNAVAILABLE],
  ])('maps the price %p to %j', async (displayPrice, expectedResult) => {
    mockModule.getDisplayPrice.mockResolvedValue(displayPrice);
    expect(await billing.getProduct()).toEqual(expectedResult);
  });

  test('reports that the store is unavailable when offline', async () => {
    mockModule.getDisplayPrice.mockRejectedValue(createNativeError('ERR_NETWORK'));
    expect(await billing.getProduct()).toEqual(STORE_UNAVAILABLE);
  });
});

describe('buyProduct', () => {
  test.each([
    ['success', PURCHASED, TRANSACTION],
    ['success', FAILED, UNVERIFIED_TRANSACTION],
    ['userCancelled', { status: 'cancelled' }, undefined],
    ['pending', { status: 'pending' }, undefined],
    ['productNotFound', STORE_UNAVAILABLE, undefined],
    ['unknown', FAILED, undefined],
  ])('maps the outcome %s to %j', async (outcome, expectedResult, transaction) => {
    mockModule.purchaseProduct.mockResolvedValue({ outcome, transaction });
    expect(await billing.buyProduct()).toEqual(expectedResult);
  });

  test.each([
    ['ERR_USER_CANCELLED', { status: 'cancelled' }],
    ['ERR_NETWORK', STORE_UNAVAILABLE],
    ['ERR_NOT_AVAILABLE_IN_STOREFRONT', STORE_UNAVAILABLE],
    ['ERR_STORE_KIT', FAILED],
  ])('maps the rejection %s to %j', async (code, expectedResult) => {
    mockModule.purchaseProduct.mockRejectedValue(createNativeError(code));
    expect(await billing.buyProduct()).toEqual(expectedResult);
  });

  test.each([
    ['finishes a verified', TRANSACTION, [[TRANSACTION.id]]],
    ['does not finish an unverified', UNVERIFIED_TRANSACTION, []],
  ])('%s transaction', async (_, transaction, expectedCalls) => {
    mockModule.purchaseProduct.mockResolvedValue({ outcome: 'success', transaction });
    await billing.buyProduct();
    expect(mockModule.finishTransaction.mock.calls).toEqual(expectedCalls);
  });
});

describe('getCurrentEntitlement', () => {
  test.each([
    ['a verified', PURCHASED, TRANSACTION],
    ['a revoked', { status: 'refunded' }, REVOKED_TRANSACTION],
    ['an unverified revoked', FAILED, { ...REVOKED_TRANSACTION, isVerified: false }],
    ['a missing', { status: 'not_owned' }, null],
  ])('maps %s transaction to %j', async (_, expectedResult, transaction) => {
    mockModule.getLatestTransaction.mockResolvedValue(transaction);
    expect(await billing.getCurrentEntitlement('1')).toEqual(expectedResult);
  });

  test('does not prompt for a sign-in', async () => {
    await billing.getCurrentEntitlement(null);
    expect(mockModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restorePurchase', () => {
  test('finds a purchase that the sync downloads', async () => {
    mockModule.syncTransactions.mockImplementation(async () => {
      mockModule.getLatestTransaction.mockResolvedValue(TRANSACTION);
    });
    expect(await billing.restorePurchase(null)).toEqual(PURCHASED);
  });

  test('succeeds offline when StoreKit already has the purchase', async () => {
    mockModule.getLatestTransaction.mockResolvedValue(TRANSACTION);
    mockModule.syncTransactions.mockRejectedValue(createNativeError('ERR_NETWORK'));
    expect(await billing.restorePurchase(null)).toEqual(PURCHASED);
  });

  test('is cancelled when the sign-in prompt is dismissed', async () => {
    mockModule.syncTransactions.mockRejectedValue(createNativeError('ERR_USER_CANCELLED'));
    expect(await billing.restorePurchase(null)).toEqual({ status: 'cancelled' });
  });
});

describe('a transaction update', () => {
  test.each([
    ['an approved purchase', TRANSACTION, TRANSACTION, PURCHASED],
    ['a refund', REVOKED_TRANSACTION, REVOKED_TRANSACTION, { status: 'refunded' }],
    ['a second purchase instead of an older refund', REVOKED_TRANSACTION, TRANSACTION, PURCHASED],
  ])('reports %s', async (_, updatedTransaction, latestTransaction, expectedChange) => {
    mockModule.getLatestTransaction.mockResolvedValue(latestTransaction);
    billing.addEntitlementListener(listener);
    await emitTransaction(updatedTransaction);
    expect(listener.mock.calls).toEqual([[expectedChange]]);
  });

  test.each([
    ['is unverified', UNVERIFIED_TRANSACTION],
    ['belongs to another product', { ...TRANSACTION, productId: 'other' }],
  ])('is ignored when it %s', async (_, transaction) => {
    billing.addEntitlementListener(listener);
    await emitTransaction(transaction);
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not reach a removed listener', async () => {
    const removeListener = billing.addEntitlementListener(listener);
    removeListener();
    await emitTransaction(TRANSACTION);
    expect(listener).not.toHaveBeenCalled();
  });

  test('is finished when there is no listener', async () => {
    await emitTransaction(TRANSACTION);
    expect(mockModule.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  });
});
