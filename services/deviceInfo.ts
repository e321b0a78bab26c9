import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/locale';

export interface DeviceInfo {
  getLocale(): DeviceLocale;
  getAppVersion(): string;
}

export function createDeviceInfo(): DeviceInfo {
  return {
    getLocale: () => getLocales()[0],
    getAppVersion: () => Constants.expoConfig?.version ?? '',
  };
}
