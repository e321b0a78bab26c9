import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearCookies } from './clearCookies';

export interface CacheStorage {
  /** Removes temporary photos, exports, cookies, cached responses and decoded images. */
  clearCaches(): Promise<void>;
}

export function createCacheStorage(): CacheStorage {
  return {
    async clearCaches() {
      clearCookies();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      Paths.cache.list().forEach((entry) => entry.delete());
    },
  };
}
