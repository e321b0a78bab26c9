import {
  type PlayPurchase,
  PlayPurchaseState,
  PlayResponseCode,
} from '@/modules/store-billing/playModule';
import { type Billing, createBilling } from '@/services/billing';

const mockModule = {
  addListener: jest.fn(),
  startConnection: jest.fn(),
  queryProduct: jest.fn(),
  launchBillingFlow: jest.fn(),
  queryPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
};

jest.mock('expo', () => ({
  requireOptionalNativeModule: (name: string) => (name === 'PlayBilling' ? mockModule : null),
}));

const { OK, NETWORK_ERROR, ITEM_ALREADY_OWNED } = PlayResponseCode;

const PURCHASE: PlayPurchase = {
  productIds: ['app.unbought.premium'],
  purchaseToken: 'token',
  purchaseState: PlayPurchaseState.PURCHASED,
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: PlayPurchaseState.PENDING };

const PURCHASED = { status: 'purchased', purchaseToken: 'token' };
const STORE_UNAVAILABLE = { status: 'error', reason: 'store_unavailable' };
const FAILED = { status: 'error', reason: 'failed' };

const listener = jest.fn();
let billing: Billing;

function emitPurchases(responseCode: number, purchases: PlayPurchase[]): Promise<void> {
  const { onPurchasesUpdated } = Object.fromEntries(mockModule.addListener.mock.calls);
  return onPurchasesUpdated({ responseCode, purchases });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockModule.startConnection.mockResolvedValue(OK);
  mockModule.acknowledgePurchase.mockResolvedValue(OK);
  mockModule.queryPurchases.mockResolvedValue({ responseCode: OK, purchases: [PURCHASE] });
  billing = createBilling();
});

describe('the connection', () => {
  const methods = ['getProduct', 'buyProduct', 'restorePurchase', 'getCurrentEntitlement'] as const;

  test.each(methods)('makes %s report an unavailable store when refused', async (method) => {
    mockModule.startConnection.mockResolvedValue(PlayResponseCode.BILLING_UNAVAILABLE);
    expect(await billing[method]('token')).toEqual(STORE_UNAVAILABLE);
  });

  test.each(methods)('makes %s resolve to an error when it rejects', async (method) => {
    mockModule.startConnection.mockRejectedValue(new Error('ReactContextLost'));
    expect(await billing[method]('token')).toEqual(FAILED);
  });

  test('is shared by concurrent calls', async () => {
    await Promise.all([billing.restorePurchase(null), billing.getCurrentEntitlement(null)]);
    expect(mockModule.startConnection).toHaveBeenCalledTimes(1);
  });

  test('is retried after a failure', async () => {
    mockModule.startConnection.mockResolvedValueOnce(PlayResponseCode.SERVICE_DISCONNECTED);
    await billing.getCurrentEntitlement(null);
    expect(await billing.getCurrentEntitlement(null)).toEqual(PURCHASED);
  });
});

test.each([
  [OK, '4,99 €', { status: 'available', displayPrice: '4,99 €' }],
  [OK, null, STORE_UNAVAILABLE],
  [NETWORK_ERROR, null, STORE_UNAVAILABLE],
])('getProduct maps code %i and price %p', async (responseCode, formattedPrice, expected) => {
  mockModule.queryProduct.mockResolvedValue({ responseCode, formattedPrice });
  expect(await billing.getProduct()).toEqual(expected);
});

describe('buyProduct', () => {
  test.each([
    [OK, PURCHASED, [PURCHASE]],
    [OK, { status: 'pending' }, [PENDING_PURCHASE]],
    [PlayResponseCode.USER_CANCELED, { status: 'cancelled' }, []],
    [ITEM_ALREADY_OWNED, PURCHASED, []],
    [NETWORK_ERROR, STORE_UNAVAILABLE, []],
    [PlayResponseCode.BILLING_UNAVAILABLE, FAILED, []],
    [PlayResponseCode.ERROR, FAILED, []],
  ])('maps payment sheet code %i to %j', async (responseCode, expectedResult, purchases) => {
    mockModule.launchBillingFlow.mockResolvedValue(OK);
    setTimeout(() => emitPurchases(responseCode, purchases));
    expect(await billing.buyProduct()).toEqual(expectedResult);
  });

  test.each([
    [ITEM_ALREADY_OWNED, PURCHASED],
    [PlayResponseCode.ITEM_UNAVAILABLE, STORE_UNAVAILABLE],
    [PlayResponseCode.DEVELOPER_ERROR, FAILED],
  ])('maps launch code %i to %j', async (responseCode, expectedResult) => {
    mockModule.launchBillingFlow.mockResolvedValue(responseCode);
    expect(await billing.buyProduct()).toEqual(expectedResult);
  });

  test('receives an event that precedes the launch result', async () => {
    mockModule.launchBillingFlow.mockImplementation(async () => {
      await emitPurchases(OK, [PURCHASE]);
      return OK;
    });
    expect(await billing.buyProduct()).toEqual(PURCHASED);
  });
});

describe.each(['getCurrentEntitlement', 'restorePurchase'] as const)('%s', (method) => {
  test.each([
    ['purchased', 'the cached purchase', 'token', [PURCHASE]],
    ['purchased', 'a second purchase', 'old-token', [PURCHASE]],
    ['pending', 'a pending purchase', null, [PENDING_PURCHASE]],
    ['not_owned', 'no purchase', null, []],
    ['not_owned', 'another product', null, [{ ...PURCHASE, productIds: ['other'] }]],
    ['refunded', 'a missing cached purchase', 'token', []],
    ['refunded', 'a pending purchase in place of the cached one', 'old-token', [PENDING_PURCHASE]],
  ])('reports %s for %s', async (expectedStatus, _, cachedToken, purchases) => {
    mockModule.queryPurchases.mockResolvedValue({ responseCode: OK, purchases });
    expect(await billing[method](cachedToken)).toMatchObject({ status: expectedStatus });
  });

  test('does not report a failed query as a refund', async () => {
    mockModule.queryPurchases.mockResolvedValue({ responseCode: NETWORK_ERROR, purchases: [] });
    expect(await billing[method]('token')).toEqual(STORE_UNAVAILABLE);
  });

  test.each([
    ['acknowledges a new', PURCHASE, [['token']]],
    ['does not acknowledge a pending', PENDING_PURCHASE, []],
    ['does not acknowledge an acknowledged', { ...PURCHASE, isAcknowledged: true }, []],
  ])('%s purchase', async (_, purchase, expectedCalls) => {
    mockModule.queryPurchases.mockResolvedValue({ responseCode: OK, purchases: [purchase] });
    await billing[method](null);
    expect(mockModule.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
  });

  test('reports a purchase whose acknowledgement fails', async () => {
    mockModule.acknowledgePurchase.mockRejectedValue(new Error('ReactContextLost'));
    expect(await billing[method](null)).toEqual(PURCHASED);
  });
});

describe('a purchase update', () => {
  test('reaches a listener only once the purchase completes', async () => {
    billing.addEntitlementListener(listener);
    await emitPurchases(OK, [PENDING_PURCHASE]);
    await emitPurchases(OK, [PURCHASE]);
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });

  test('does not reach a removed listener', async () => {
    const removeListener = billing.addEntitlementListener(listener);
    removeListener();
    await emitPurchases(OK, [PURCHASE]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('is acknowledged when there is no listener', async () => {
    await emitPurchases(OK, [PURCHASE]);
    expect(mockModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });
});
