import type { Entitlement, EntitlementStorage } from '@/services/entitlementStorage';

export interface FakeEntitlementStorage extends EntitlementStorage {
  /** The stored value. */
  entitlement: Entitlement;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
}

export function createFakeEntitlementStorage(
  initialEntitlement: Entitlement = { isPremium: false, purchaseToken: null },
): FakeEntitlementStorage {
  const storage: FakeEntitlementStorage = {
    entitlement: initialEntitlement,
    shouldFailReads: false,
    shouldFailWrites: false,
    async readEntitlement() {
      if (storage.shouldFailReads) {
        throw new Error('readEntitlement failed: shouldFailReads is set');
      }
      return storage.entitlement;
    },
    async writeEntitlement(entitlement) {
      if (storage.shouldFailWrites) {
        throw new Error('writeEntitlement failed: shouldFailWrites is set');
      }
      storage.entitlement = entitlement;
    },
  };
  return storage;
}
