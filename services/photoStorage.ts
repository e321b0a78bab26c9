import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { resizePhoto } from './resizePhoto';

/** Photos are identified by file name, because the iOS container path changes across updates. */
export interface PhotoStorage {
  /** Stores a resized copy, deletes the file at `temporaryUri` and returns the new file name. */
  importPhoto(temporaryUri: string): Promise<string>;
  /** Stores `bytes` unchanged and returns the new file name. */
  writePhoto(bytes: Uint8Array): Promise<string>;
  readPhoto(fileName: string): Promise<Uint8Array>;
  getPhotoUri(fileName: string): string;
  listPhotos(): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
}

const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoFile(fileName: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, fileName);
}

function ensurePhotoDirectory(): Directory {
  const photoDirectory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
  photoDirectory.create({ idempotent: true });
  return photoDirectory;
}

function allocatePhotoFile(): File {
  return new File(ensurePhotoDirectory(), `${randomUUID()}.webp`);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createPhotoStorage(): PhotoStorage {
  return {
    async importPhoto(temporaryUri) {
      try {
        const photoFile = allocatePhotoFile();
        await new File(await resizePhoto(temporaryUri)).move(photoFile);
        return photoFile.name;
      } finally {
        deleteFile(new File(temporaryUri));
      }
    },
    async writePhoto(bytes) {
      const photoFile = allocatePhotoFile();
      photoFile.write(bytes);
      return photoFile.name;
    },
    readPhoto: (fileName) => getPhotoFile(fileName).bytes(),
    getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
    listPhotos: async () =>
      ensurePhotoDirectory()
        .list()
        .map((file) => file.name),
    deletePhoto: async (fileName) => deleteFile(getPhotoFile(fileName)),
  };
}
