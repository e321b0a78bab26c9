import { createDatabase } from '@/data/database';
import { createImageDownloader } from '@/services/imageDownloader';
import { createPageFetcher } from '@/services/pageFetcher';
import { createDeviceServices, DATABASE_FILE_NAME, type Services } from '@/services/services';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createFakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeBrowserView } from './fakes/fakeBrowserView';
import { createFakeClipboard } from './fakes/fakeClipboard';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeEntitlementStorage } from './fakes/fakeEntitlementStorage';
import { createFakeNetworkStatus } from './fakes/fakeNetworkStatus';
import { createFakeNotifier } from './fakes/fakeNotifier';
import { createSqlFaults, injectSqlFaults } from './fakes/sqlFaults';
import { persistProperty } from './persistProperty';
import { createPreviewFileExchange } from './preview/previewFileExchange';
import { PreviewPageView } from './preview/PreviewPageView';
import { createPreviewPhotoStorage } from './preview/previewPhotoStorage';
import { DEV_SERVER_ORIGIN } from './shop/devServerOrigin';
import { createShopHttpClient } from './shop/shopHttpClient';

export const isBrowserPreview = Platform.OS === 'web';

const deviceServices = createDeviceServices();
const shopHttpClient = createShopHttpClient(DEV_SERVER_ORIGIN);

/** The dev panel scripts these. */
export const fakes = {
  appLifecycle: createFakeAppLifecycle(),
  billing: createFakeBilling({ delayMs: 600 }),
  clipboard: createFakeClipboard(),
  clock: createFakeClock(deviceServices.clock.getCurrentTime().timeZone),
  entitlementStorage: createFakeEntitlementStorage(),
  networkStatus: createFakeNetworkStatus(),
  notifier: createFakeNotifier(),
  sqlFaults: createSqlFaults(),
};

persistProperty(fakes.billing, 'accountStatus');
persistProperty(fakes.clock, 'offsetMs');
persistProperty(fakes.entitlementStorage, 'entitlement');
persistProperty(fakes.notifier, 'permission');
deviceServices.appLifecycle.addStateListener(fakes.appLifecycle.emitState);
deviceServices.networkStatus.addStatusListener(fakes.networkStatus.emitStatus);

/** Stand-ins for what a browser lacks. A phone keeps the real adapters. */
const previewServices: Partial<Services> = {
  BrowserView: createFakeBrowserView(fakes.networkStatus, PreviewPageView),
  cacheStorage: { clearCaches: async () => {} },
  clipboard: fakes.clipboard,
  entitlementStorage: fakes.entitlementStorage,
  externalLinks: {
    openUrl: async (url) => window.open(url),
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
  },
  fileExchange: createPreviewFileExchange(),
  imageDownloader: createImageDownloader(shopHttpClient, (content) =>
    URL.createObjectURL(new Blob([content])),
  ),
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
  imageDownloader: createImageDownloader(shopHttpClient),
  networkStatus: fakes.networkStatus,
  pageFetcher: createPageFetcher(shopHttpClient),
  ...(isBrowserPreview && previewServices),
};
