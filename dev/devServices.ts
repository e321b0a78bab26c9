import { createDatabase } from '@/data/database';
import { createDeviceServices, DATABASE_FILE_NAME, type Services } from '@/services/services';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createFakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeEntitlementStorage } from './fakes/fakeEntitlementStorage';
import { createFakeNotifier } from './fakes/fakeNotifier';
import { createSqlFaults, injectSqlFaults } from './fakes/sqlFaults';
import { persistProperty } from './persistProperty';
import { createPreviewFileExchange } from './preview/previewFileExchange';
import { createPreviewPhotoStorage } from './preview/previewPhotoStorage';

export const isBrowserPreview = Platform.OS === 'web';

const deviceServices = createDeviceServices();

/** The dev panel scripts these. */
export const fakes = {
  appLifecycle: createFakeAppLifecycle(),
  billing: createFakeBilling({ delayMs: 600 }),
  clock: createFakeClock(deviceServices.clock.getCurrentTime().timeZone),
  entitlementStorage: createFakeEntitlementStorage(),
  notifier: createFakeNotifier(),
  sqlFaults: createSqlFaults(),
};

persistProperty(fakes.billing, 'accountStatus');
persistProperty(fakes.clock, 'offsetMs');
persistProperty(fakes.entitlementStorage, 'entitlement');
persistProperty(fakes.notifier, 'permission');
deviceServices.appLifecycle.addStateListener(fakes.appLifecycle.emitState);

/** Stand-ins for what a browser lacks. A phone keeps the real adapters. */
const previewServices: Partial<Services> = {
  cacheStorage: { clearCaches: async () => {} },
  entitlementStorage: fakes.entitlementStorage,
  externalLinks: {
    openUrl: async (url) => window.open(url),
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
  },
  fileExchange: createPreviewFileExchange(),
  notifier: fakes.notifier,
  photoStorage: createPreviewPhotoStorage(),
};

export const devServices: Services = {
  ...deviceServices,
  appLifecycle: fakes.appLifecycle,
  billing: fakes.billing,
  clock: fakes.clock,
  database: createDatabase(async () =>
    injectSqlFaults(await openDatabaseAsync(DATABASE_FILE_NAME), fakes.sqlFaults),
  ),
  ...(isBrowserPreview && previewServices),
};
