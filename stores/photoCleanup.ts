import { filterUnreferencedPhotos } from '@/data/challengeRepository';
import type { Services } from '@/services/services';

/**
 * Deletes those of `fileNames` (by default, all stored photos) that no challenge uses. It never
 * rejects: the next launch deletes whatever remains.
 */
export async function deleteUnreferencedPhotos(
  { database, logger, photoStorage }: Services,
  fileNames?: readonly string[],
): Promise<void> {
  try {
    const candidateFileNames = fileNames ?? (await photoStorage.listPhotos());
    const unreferencedFileNames = await database.runQuery((connection) =>
      filterUnreferencedPhotos(connection, candidateFileNames),
    );
    for (const fileName of unreferencedFileNames) {
      await photoStorage.deletePhoto(fileName);
    }
  } catch (error) {
    logger.logError(error);
  }
}
