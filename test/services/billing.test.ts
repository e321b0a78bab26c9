import { createBilling } from '@/services/billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

describe('without the native module', () => {
  test.each(['getProduct', 'buyProduct', 'restorePurchase', 'getCurrentEntitlement'] as const)(
    '%s reports that the store is unavailable',
    async (methodName) => {
      const result = await createBilling()[methodName]('cached-token');

      expect(result).toEqual({ status: 'error', reason: 'store_unavailable' });
    },
  );

  test('a listener can be added and removed', () => {
    const removeListener = createBilling().addEntitlementListener(jest.fn());

    expect(removeListener).not.toThrow();
  });
});
