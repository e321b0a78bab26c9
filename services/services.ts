import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ComponentType } from 'react';

import { createDatabase, type Database } from '@/data/database';

import { type AppLifecycle, createAppLifecycle } from './appLifecycle';
import { type Billing, createBilling } from './billing';
import { BrowserView, type BrowserViewProps } from './browserView';
import { type CacheStorage, createCacheStorage } from './cacheStorage';
import { type Clipboard, createClipboard } from './clipboard';
import { type Clock, createClock } from './clock';
import { createDeviceInfo, type DeviceInfo } from './deviceInfo';
import { createEntitlementStorage, type EntitlementStorage } from './entitlementStorage';
import { createExternalLinks, type ExternalLinks } from './externalLinks';
import { createFileExchange, type FileExchange } from './fileExchange';
import { createHaptics, type Haptics } from './haptics';
import { createImageDownloader, type ImageDownloader } from './imageDownloader';
import { createIncomingShare, type IncomingShare } from './incomingShare';
import { createLogger, type Logger } from './logger';
import { createNetworkStatus, type NetworkStatus } from './networkStatus';
import { createNotifier, type Notifier } from './notifier';
import { createPageFetcher, type PageFetcher } from './pageFetcher';
import { createPhotoPicker, type PhotoPicker } from './photoPicker';
import { createPhotoStorage, type PhotoStorage } from './photoStorage';

export const DATABASE_FILE_NAME = 'unbought.db';

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  BrowserView: ComponentType<BrowserViewProps>;
  cacheStorage: CacheStorage;
  clipboard: Clipboard;
  clock: Clock;
  createUuid(): string;
  database: Database;
  deviceInfo: DeviceInfo;
  entitlementStorage: EntitlementStorage;
  externalLinks: ExternalLinks;
  fileExchange: FileExchange;
  haptics: Haptics;
  imageDownloader: ImageDownloader;
  incomingShare: IncomingShare;
  logger: Logger;
  networkStatus: NetworkStatus;
  notifier: Notifier;
  pageFetcher: PageFetcher;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
}

export function createDeviceServices(): Services {
  const clock = createClock();
  const logger = createLogger();
  return {
    appLifecycle: createAppLifecycle(),
    billing: createBilling(),
    BrowserView,
    cacheStorage: createCacheStorage(),
    clipboard: createClipboard(),
    clock,
    createUuid: randomUUID,
    database: createDatabase(() => openDatabaseAsync(DATABASE_FILE_NAME)),
    deviceInfo: createDeviceInfo(),
    entitlementStorage: createEntitlementStorage(),
    externalLinks: createExternalLinks(),
    fileExchange: createFileExchange(clock),
    haptics: createHaptics(logger),
    imageDownloader: createImageDownloader(),
    incomingShare: createIncomingShare(),
    logger,
    networkStatus: createNetworkStatus(logger),
    notifier: createNotifier(),
    pageFetcher: createPageFetcher(),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
  };
}
