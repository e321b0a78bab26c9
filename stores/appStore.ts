import { createStore, type StoreApi } from 'zustand/vanilla';

import { UnsupportedSchemaError } from '@/data/migrations';
import { writeSnapshot } from '@/data/snapshot';
import { createDefaultSettings } from '@/domain/settings';
import { createEmptySnapshot, type Snapshot } from '@/domain/snapshot';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';

import type { ChallengeState } from './challengeStore';
import { deleteUnreferencedPhotos } from './photoCleanup';
import type { PremiumState } from './premiumStore';
import type { SettingsState } from './settingsStore';
import type { ToastState } from './toastStore';

export type LoadFailure = 'read_failed' | 'unsupported_schema';

/** The actions that span every other store. */
export interface AppStoreState {
  loadStatus: 'loading' | 'loaded' | LoadFailure;
  /** Runs at launch and on retry. A failure is reported through `loadStatus`. */
  startApp(): Promise<void>;
  /** Runs on foreground and at midnight. It never rejects. */
  refreshApp(): Promise<void>;
  /** Replaces every row, then deletes the unused photos. It rejects only if nothing changed. */
  replaceAllData(snapshot: Snapshot): Promise<void>;
  /** Keeps the premium flag. It can be repeated after a rejection. */
  deleteAllData(): Promise<void>;
}

interface Dependencies {
  challenges: StoreApi<ChallengeState>;
  premium: StoreApi<PremiumState>;
  settings: StoreApi<SettingsState>;
  toast: StoreApi<ToastState>;
}

export function createAppStore(services: Services, stores: Dependencies) {
  const { cacheStorage, database, deviceInfo, fileExchange, logger, photoStorage } = services;
  const { refreshChallenges } = stores.challenges.getState();
  const { checkEntitlement, loadCachedEntitlement } = stores.premium.getState();
  const { loadSettings } = stores.settings.getState();
  const { showToast } = stores.toast.getState();

  return createStore<AppStoreState>()((set, get) => {
    async function loadStores(): Promise<void> {
      try {
        await loadSettings();
        await refreshChallenges();
        set({ loadStatus: 'loaded' });
      } catch (error) {
        logger.logError(error);
        const isUnsupported = error instanceof UnsupportedSchemaError;
        set({ loadStatus: isUnsupported ? 'unsupported_schema' : 'read_failed' });
      }
    }

    return {
      loadStatus: 'loading',

      async startApp() {
        await loadCachedEntitlement();
        await loadStores();
        if (get().loadStatus !== 'loaded') return;
        void checkEntitlement();
        void deleteUnreferencedPhotos(services);
        fileExchange.deleteExpiredFiles().catch(logger.logError);
      },

      async refreshApp() {
        void checkEntitlement();
        try {
          await refreshChallenges();
        } catch (error) {
          logger.logError(error);
          showToast({ kind: 'error', message: i18n.t('errors.read_failed.title') });
        }
      },

      async replaceAllData(snapshot) {
        await database.runTransaction((connection) => writeSnapshot(connection, snapshot));
        await loadStores();
        await deleteUnreferencedPhotos(services);
      },

      async deleteAllData() {
        const defaultSettings = createDefaultSettings(deviceInfo.getLocale());
        await get().replaceAllData(createEmptySnapshot(defaultSettings));
        await database.purgeDeletedRows();
        // `replaceAllData` tolerates a photo that cannot be deleted; this action must report it.
        for (const fileName of await photoStorage.listPhotos()) {
          await photoStorage.deletePhoto(fileName);
        }
        await cacheStorage.clearCaches();
        showToast({ kind: 'success', message: i18n.t('deleteAll.done', { ns: 'settings' }) });
      },
    };
  });
}
