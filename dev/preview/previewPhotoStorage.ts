import type { PhotoStorage } from '@/services/photoStorage';
import { resizePhoto } from '@/services/resizePhoto';
import { randomUUID } from 'expo-crypto';
import { strFromU8, strToU8 } from 'fflate';

const FILE_EXTENSION = '.webp';

/** Keeps photos as Base64 in `localStorage`, since expo-file-system has no browser support. */
export function createPreviewPhotoStorage(): PhotoStorage {
  async function writePhoto(bytes: Uint8Array): Promise<string> {
    const fileName = `${randomUUID()}${FILE_EXTENSION}`;
    localStorage.setItem(fileName, btoa(strFromU8(bytes, true)));
    return fileName;
  }

  return {
    writePhoto,
    async importPhoto(temporaryUri) {
      const response = await fetch(await resizePhoto(temporaryUri));
      return writePhoto(new Uint8Array(await response.arrayBuffer()));
    },
    async readPhoto(fileName) {
      const base64 = localStorage.getItem(fileName);
      if (base64 === null) throw new Error(`photo ${fileName} does not exist`);
      return strToU8(atob(base64), true);
    },
    getPhotoUri: (fileName) => `data:image/webp;base64,${localStorage.getItem(fileName)}`,
    listPhotos: async () => Object.keys(localStorage).filter((key) => key.endsWith(FILE_EXTENSION)),
    deletePhoto: async (fileName) => localStorage.removeItem(fileName),
  };
}
