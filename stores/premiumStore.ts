import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/locales/i18n';
import type { PurchaseResult } from '@/services/billing';
import type { Entitlement } from '@/services/entitlementStorage';
import type { Services } from '@/services/services';

import type { ToastState } from './toastStore';

/** No action rejects. */
export interface PremiumState extends Entitlement {
  /** False until secure storage or `billing` has answered. */
  isEntitlementKnown: boolean;
  loadCachedEntitlement(): Promise<void>;
  /** Asks `billing`, which detects a refund or a purchase completed while the app was closed. */
  checkEntitlement(): Promise<PurchaseResult>;
  buyPremium(): Promise<PurchaseResult>;
  restorePremium(): Promise<PurchaseResult>;
  /** Only `purchased` sets the flag and only `refunded` clears it. Returns `result`. */
  applyPurchaseResult(result: PurchaseResult): Promise<PurchaseResult>;
}

export function createPremiumStore(services: Services, toast: StoreApi<ToastState>) {
  const { billing, entitlementStorage, haptics, logger } = services;

  function announceUnlock(): void {
    haptics.playSuccess();
    toast.getState().showToast({ kind: 'success', message: i18n.t('unlocked', { ns: 'premium' }) });
  }

  return createStore<PremiumState>()((set, get) => {
    // A paid purchase unlocks even if the cache write fails; the next check writes it again.
    async function saveEntitlement(entitlement: Entitlement): Promise<void> {
      set({ ...entitlement, isEntitlementKnown: true });
      await entitlementStorage.writeEntitlement(entitlement).catch(logger.logError);
    }

    return {
      isPremium: false,
      purchaseToken: null,
      isEntitlementKnown: false,

      async loadCachedEntitlement() {
        if (get().isEntitlementKnown) return;
        const entitlement = await entitlementStorage.readEntitlement().catch(logger.logError);
        // `billing` can answer during the read, and its answer is the newer one.
        if (entitlement && !get().isEntitlementKnown) {
          set({ ...entitlement, isEntitlementKnown: true });
        }
      },

      async checkEntitlement() {
        await get().loadCachedEntitlement();
        return get().applyPurchaseResult(await billing.getCurrentEntitlement(get().purchaseToken));
      },

      buyPremium: async () => get().applyPurchaseResult(await billing.buyProduct()),

      restorePremium: async () =>
        get().applyPurchaseResult(await billing.restorePurchase(get().purchaseToken)),

      async applyPurchaseResult(result) {
        if (result.status === 'purchased') {
          const wasFree = get().isEntitlementKnown && !get().isPremium;
          await saveEntitlement({ isPremium: true, purchaseToken: result.purchaseToken });
          if (wasFree) announceUnlock();
        } else if (result.status === 'refunded') {
          await saveEntitlement({ isPremium: false, purchaseToken: null });
        }
        return result;
      },
    };
  });
}
