import * as SecureStore from 'expo-secure-store';
import * as v from 'valibot';

export interface Entitlement {
  isPremium: boolean;
  /** The store's receipt id: the `purchaseToken` of the last `purchased` result. */
  purchaseToken: string | null;
}

/** The offline cache of the Premium purchase. */
export interface EntitlementStorage {
  /** Rejects when the value is unreadable. A rejection means "unknown", never "not premium". */
  readEntitlement(): Promise<Entitlement>;
  writeEntitlement(entitlement: Entitlement): Promise<void>;
}

// One key holds both fields, so a write is atomic.
const STORAGE_KEY = 'entitlement';

// The value is readable while the phone is locked, and is not restored onto another phone.
const STORAGE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const entitlementSchema = v.object({
  isPremium: v.boolean(),
  purchaseToken: v.nullable(v.string()),
});

export function createEntitlementStorage(): EntitlementStorage {
  return {
    async readEntitlement() {
      const json = await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
      if (json === null) return { isPremium: false, purchaseToken: null };
      return v.parse(entitlementSchema, JSON.parse(json));
    },
    writeEntitlement(entitlement) {
      return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(entitlement), STORAGE_OPTIONS);
    },
  };
}
