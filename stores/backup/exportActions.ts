import { readSnapshot } from '@/data/snapshot';
import { writeBackup } from '@/domain/backup/writeBackup';
import { writeCsv } from '@/domain/backup/writeCsv';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';

import { createProgressReporter, type ProgressListener } from './progress';

/** Writes a backup file and opens the share sheet, which does not report whether it was saved. */
export async function shareBackup(
  { clock, database, fileExchange, photoStorage }: Services,
  onProgress?: ProgressListener,
): Promise<{ missingPhotoCount: number }> {
  const reportProgress = createProgressReporter(onProgress);
  const { timestamp, today } = clock.getCurrentTime();
  const snapshot = await database.runQuery(readSnapshot);
  const storedFileNames = new Set(await photoStorage.listPhotos());
  let missingPhotoCount = 0;

  async function findPhoto(fileName: string): Promise<Uint8Array | null> {
    if (storedFileNames.has(fileName)) return photoStorage.readPhoto(fileName);
    missingPhotoCount += 1;
    return null;
  }

  await fileExchange.shareFile({
    fileName: `unbought-${today}.zip`,
    mimeType: 'application/zip',
    writeContent: (appendBytes) =>
      writeBackup(snapshot, { createdAt: timestamp, findPhoto, appendBytes, reportProgress }),
  });
  return { missingPhotoCount };
}

/** Writes a CSV file in the app's language and opens the share sheet. */
export async function shareCsv(
  { clock, database, fileExchange }: Services,
  onProgress?: ProgressListener,
): Promise<void> {
  const reportProgress = createProgressReporter(onProgress);
  const { timeZone, today } = clock.getCurrentTime();
  const snapshot = await database.runQuery(readSnapshot);
  const { language } = snapshot.settings;
  const labels = {
    ...i18n.t('csv', { ns: 'backup', lng: language, returnObjects: true }),
    predictions: {
      hold: i18n.t('prediction.hold', { ns: 'challenge', lng: language }),
      giveIn: i18n.t('prediction.giveIn', { ns: 'challenge', lng: language }),
    },
  };

  await fileExchange.shareFile({
    fileName: `unbought-${today}.csv`,
    mimeType: 'text/csv',
    writeContent: (appendBytes) =>
      writeCsv(snapshot, { language, timeZone, labels, appendBytes, reportProgress }),
  });
}
