import { createPickedFile } from '@/dev/fakes/fakeFileExchange';
import { readBackup } from '@/domain/backup/readBackup';

export function readBackupBytes(bytes: Uint8Array) {
  return readBackup(createPickedFile(Uint8Array.from(bytes)), async () => {});
}

/** Returns everything that a restore would write. */
export async function readContent(bytes: Uint8Array) {
  const { snapshot, challengeIdsWithPhoto, readPhoto } = await readBackupBytes(bytes);
  return { snapshot, photos: await Promise.all(challengeIdsWithPhoto.map(readPhoto)) };
}
