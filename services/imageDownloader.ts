import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { fetchResource, type TransferOptions, type TransferResult } from './httpTransfer';

export interface ImageDownloader {
  /** The caller deletes the file at `temporaryUri`. It rejects only if that file cannot be written. */
  downloadImage(
    url: string,
    options: TransferOptions,
  ): Promise<TransferResult<{ temporaryUri: string }>>;
}

function writeCacheFile(content: ArrayBuffer): string {
  const file = new File(Paths.cache, `download-${randomUUID()}`);
  try {
    file.write(new Uint8Array(content));
    return file.uri;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** The file is written after the whole transfer, so an interrupted one leaves nothing on disk. */
export function createImageDownloader(
  httpClient: AxiosInstance = axios,
  writeTemporaryFile = writeCacheFile,
): ImageDownloader {
  return {
    async downloadImage(url, options) {
      const result = await fetchResource<ArrayBuffer>(httpClient, {
        ...options,
        url,
        // Android decodes AVIF only from version 12.
        accept: 'image/jpeg,image/png,image/webp,*/*;q=0.5',
        responseType: 'arraybuffer',
      });
      if (result.status === 'failed') return result;
      return { status: 'completed', temporaryUri: writeTemporaryFile(result.body) };
    },
  };
}
