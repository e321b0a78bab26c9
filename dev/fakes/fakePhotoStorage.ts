import type { PhotoStorage } from '@/services/photoStorage';

export interface FakePhotoStorage extends PhotoStorage {
  /** The stored bytes, by file name. */
  files: Map<string, Uint8Array>;
}

/** An imported photo's bytes are the UTF-8 encoding of its `temporaryUri`. */
export function createFakePhotoStorage(createUuid: () => string): FakePhotoStorage {
  const files = new Map<string, Uint8Array>();

  async function writePhoto(bytes: Uint8Array): Promise<string> {
    const fileName = `${createUuid()}.webp`;
    files.set(fileName, bytes);
    return fileName;
  }

  return {
    files,
    writePhoto,
    importPhoto: (temporaryUri) => writePhoto(new TextEncoder().encode(temporaryUri)),
    async readPhoto(fileName) {
      const bytes = files.get(fileName);
      if (!bytes) throw new Error(`photo ${fileName} does not exist`);
      return bytes;
    },
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    listPhotos: async () => [...files.keys()],
    deletePhoto: async (fileName) => void files.delete(fileName),
  };
}
