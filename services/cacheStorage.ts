import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export interface CacheStorage {
  /** Removes temporary photos, downloads, exports, cached responses and decoded images. */
  clearCaches(): Promise<void>;
}

export function createCacheStorage(): CacheStorage {
  return {
    async clearCaches() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      Paths.cache.list().forEach((entry) => entry.delete());
    },
  };
}
