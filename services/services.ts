import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database } from '@/data/database';

import { type AppLifecycle, createAppLifecycle } from './appLifecycle';
import { type Billing, createBilling } from './billing';
import { type CacheStorage, createCacheStorage } from './cacheStorage';
import { type Clock, createClock } from './clock';
import { createDeviceInfo, type DeviceInfo } from './deviceInfo';
import { createEntitlementStorage, type EntitlementStorage } from './entitlementStorage';
import { createExternalLinks, type ExternalLinks } from './externalLinks';
import { createFileExchange, type FileExchange } from './fileExchange';
import { createHaptics, type Haptics } from './haptics';
import { createIncomingShare, type IncomingShare } from './incomingShare';
import { createLogger, type Logger } from './logger';
import { createNotifier, type Notifier } from './notifier';
import { createPhotoPicker, type PhotoPicker } from './photoPicker';
import { createPhotoStorage, type PhotoStorage } from './photoStorage';

export const DATABASE_FILE_NAME = 'unbought.db';

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  cacheStorage: CacheStorage;
  clock: Clock;
  createUuid(): string;
  database: Database;
  deviceInfo: DeviceInfo;
  entitlementStorage: EntitlementStorage;
  externalLinks: ExternalLinks;
  fileExchange: FileExchange;
  haptics: Haptics;
  incomingShare: IncomingShare;
  logger: Logger;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
}

export function createDeviceServices(): Services {
  const logger = createLogger();
  return {
    appLifecycle: createAppLifecycle(),
    billing: createBilling(),
    cacheStorage: createCacheStorage(),
    clock: createClock(),
    createUuid: randomUUID,
    database: createDatabase(() => openDatabaseAsync(DATABASE_FILE_NAME)),
    deviceInfo: createDeviceInfo(),
    entitlementStorage: createEntitlementStorage(),
    externalLinks: createExternalLinks(),
    fileExchange: createFileExchange(),
    haptics: createHaptics(logger),
    incomingShare: createIncomingShare(),
    logger,
    notifier: createNotifier(),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
  };
}
