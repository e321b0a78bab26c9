import { randomUUID } from 'node:crypto';

import { createDatabase } from '@/data/database';
import { readSnapshot, writeSnapshot } from '@/data/snapshot';
import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeBilling, FAKE_PURCHASE_TOKEN } from '@/dev/fakes/fakeBilling';
import { createFakeBrowserView } from '@/dev/fakes/fakeBrowserView';
import { createFakeClipboard } from '@/dev/fakes/fakeClipboard';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createFakeEntitlementStorage } from '@/dev/fakes/fakeEntitlementStorage';
import { createFakeFileExchange } from '@/dev/fakes/fakeFileExchange';
import { createFakeNetworkStatus } from '@/dev/fakes/fakeNetworkStatus';
import { createFakeNotifier } from '@/dev/fakes/fakeNotifier';
import { createFakePhotoStorage } from '@/dev/fakes/fakePhotoStorage';
import { createFakeImageDownloader, createFakePageFetcher } from '@/dev/fakes/fakeTransfers';
import { createSqlFaults, injectSqlFaults } from '@/dev/fakes/sqlFaults';
import { buildSnapshot } from '@/dev/sampleData/buildSnapshot';
import type { SampleChallenge } from '@/dev/sampleData/sampleChallenge';
import type { DeviceLocale } from '@/domain/locale';
import { createDefaultSettings, type Settings } from '@/domain/settings';

import { openNodeSqlite } from './nodeSqlite';

export const TODAY = '2027-01-08';

export interface TestOptions {
  /** Stored before launch. `getSampleId(index)` returns their ids. */
  challenges?: SampleChallenge[];
  settings?: Partial<Settings>;
  isPremium?: boolean;
  /** Defaults to 10:00 in Paris on `TODAY`. */
  time?: string;
  timeZone?: string;
  deviceLocale?: DeviceLocale;
  databasePath?: string;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Returns fakes around a real database. Without options it is a fresh install. */
export async function createTestServices(options: TestOptions = {}) {
  const {
    isPremium = false,
    time = `${TODAY}T10:00:00+01:00`,
    timeZone = 'Europe/Paris',
    deviceLocale = { languageCode: 'en', regionCode: 'US', currencyCode: 'EUR' },
  } = options;
  const clock = createFakeClock(timeZone);
  clock.setTime(time);
  const connection = openNodeSqlite(options.databasePath);
  const sqlFaults = createSqlFaults();
  const networkStatus = createFakeNetworkStatus();
  const purchaseToken = isPremium ? FAKE_PURCHASE_TOKEN : null;

  const services = {
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling({ accountStatus: isPremium ? 'purchased' : 'not_owned' }),
    BrowserView: createFakeBrowserView(networkStatus),
    cacheStorage: { clearCaches: jest.fn(async () => {}) },
    clipboard: createFakeClipboard(),
    clock,
    createUuid: randomUUID,
    database: createDatabase(async () => injectSqlFaults(connection, sqlFaults)),
    deviceInfo: { getLocale: () => deviceLocale, getAppVersion: () => '1.2.3' },
    entitlementStorage: createFakeEntitlementStorage({ isPremium, purchaseToken }),
    externalLinks: { openUrl: jest.fn(), openSystemSettings: jest.fn() },
    fileExchange: createFakeFileExchange(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    imageDownloader: createFakeImageDownloader(),
    incomingShare: { consumeSharedText: jest.fn(() => '') },
    logger: { logError: jest.fn() },
    networkStatus,
    notifier: createFakeNotifier(),
    pageFetcher: createFakePageFetcher(),
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', temporaryUri: 'file:///picked' }),
    },
    photoStorage: createFakePhotoStorage(randomUUID),
  };

  if (options.challenges || options.settings) {
    const settings = { ...createDefaultSettings(deviceLocale), ...options.settings };
    const snapshot = buildSnapshot(
      options.challenges ?? [],
      clock.getCurrentTime().today,
      settings,
    );
    await services.database.runTransaction((transaction) => writeSnapshot(transaction, snapshot));
  }

  // `connection` and `readDatabase` bypass `sqlFaults`.
  return { ...services, connection, sqlFaults, readDatabase: () => readSnapshot(connection) };
}
