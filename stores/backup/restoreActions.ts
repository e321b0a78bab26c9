import { readContentCounts } from '@/data/snapshot';
import { assertWithinLimit } from '@/domain/backup/format';
import { type Backup, readBackup } from '@/domain/backup/readBackup';
import type { LocalDate } from '@/domain/localDate';
import type { ContentCounts } from '@/domain/snapshot';
import { getLocalDate } from '@/domain/timeZone';
import type { Services } from '@/services/services';

import { deleteUnreferencedPhotos } from '../photoCleanup';
import type { Stores } from '../stores';
import { createProgressReporter, type ProgressListener } from './progress';

// The transaction, which reports no progress, takes the rest of the progress bar.
const PHOTO_PROGRESS_RATIO = 0.7;

/** What the file holds and what it will replace. */
export interface RestorePreview {
  backupDate: LocalDate;
  backupCounts: ContentCounts;
  currentCounts: ContentCounts;
}

export interface PickedBackup extends Backup {
  preview: RestorePreview;
  closeFile(): void;
}

function countBackupContent({ snapshot, challengeIdsWithPhoto }: Backup): ContentCounts {
  return {
    challenges: snapshot.challenges.length,
    checkIns: snapshot.checkIns.length,
    photos: challengeIdsWithPhoto.length,
    achievements: snapshot.achievementUnlocks.length,
  };
}

/**
 * Opens the file picker and validates the file, changing nothing. Resolves to null if the picker is
 * cancelled; otherwise the caller must call `closeFile`.
 */
export async function pickBackup(
  { clock, database, fileExchange }: Services,
  onProgress?: ProgressListener,
): Promise<PickedBackup | null> {
  const file = await fileExchange.pickFile((byteCount) =>
    assertWithinLimit('totalByteCount', byteCount),
  );
  if (!file) return null;
  try {
    const backup = await readBackup(file, createProgressReporter(onProgress));
    const preview = {
      backupDate: getLocalDate(new Date(backup.createdAt), clock.getCurrentTime().timeZone),
      backupCounts: countBackupContent(backup),
      currentCounts: await database.runQuery(readContentCounts),
    };
    return { ...backup, preview, closeFile: file.closeFile };
  } catch (error) {
    file.closeFile();
    throw error;
  }
}

/** Replaces every row and photo. If it rejects, nothing has changed and it can be repeated. */
export async function restoreBackup(
  services: Services,
  { app, reminders }: Pick<Stores, 'app' | 'reminders'>,
  { snapshot, challengeIdsWithPhoto, readPhoto }: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const reportProgress = createProgressReporter((ratio) =>
    onProgress?.(ratio * PHOTO_PROGRESS_RATIO),
  );
  try {
    const fileNamesByChallengeId = new Map<string, string>();
    for (const [index, id] of challengeIdsWithPhoto.entries()) {
      fileNamesByChallengeId.set(id, await services.photoStorage.writePhoto(await readPhoto(id)));
      await reportProgress(index / challengeIdsWithPhoto.length);
    }
    await reportProgress(1);
    const challenges = snapshot.challenges.map((challenge) => ({
      ...challenge,
      photoFileName: fileNamesByChallengeId.get(challenge.id) ?? null,
    }));
    await app.getState().replaceAllData({ ...snapshot, challenges });
  } catch (error) {
    // Checking every stored photo also finds a partial file, whose name was never returned.
    await deleteUnreferencedPhotos(services);
    throw error;
  }
  onProgress?.(1);

  // The commit itself reschedules the reminders; only the prompt is left.
  if (snapshot.settings.reminderEnabled) await reminders.getState().requestPermission();
}
