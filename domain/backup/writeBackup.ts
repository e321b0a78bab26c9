import { strToU8 } from 'fflate';

import type { Snapshot } from '../snapshot';
import type { Timestamp } from '../timeZone';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getChallengeEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  type ProgressReporter,
} from './format';
import { groupByChallenge } from '../groupByChallenge';
import { assertUniqueCheckInIds, parseChallengeRecord, parseManifest } from './validation';
import { createZipWriter } from './zipWriter';

interface WriteBackupOptions {
  createdAt: Timestamp;
  /** Resolves to null if the file is missing. The challenge is then written without a photo. */
  findPhoto(fileName: string): Promise<Uint8Array | null>;
  appendBytes(bytes: Uint8Array): void;
  reportProgress: ProgressReporter;
}

function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

/** Holds one photo in memory at a time. If it rejects, discard the appended bytes. */
export async function writeBackup(
  { challenges, checkIns, milestoneViews, achievementUnlocks, settings }: Snapshot,
  { createdAt, findPhoto, appendBytes, reportProgress }: WriteBackupOptions,
): Promise<void> {
  assertUniqueCheckInIds(checkIns);
  const manifest = parseManifest({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    settings,
    achievementUnlocks,
    challengeIds: challenges.map(({ id }) => id),
  });
  const zipWriter = createZipWriter(appendBytes);
  zipWriter.writeEntry(MANIFEST_ENTRY_NAME, encodeJson(manifest));

  const checkInsByChallengeId = groupByChallenge(checkIns);
  const viewsByChallengeId = groupByChallenge(milestoneViews);
  for (const [index, challenge] of challenges.entries()) {
    const { id, photoFileName } = challenge;
    const photo = photoFileName === null ? null : await findPhoto(photoFileName);
    const record = parseChallengeRecord(id, {
      ...challenge,
      hasPhoto: photo !== null,
      checkIns: checkInsByChallengeId.get(id) ?? [],
      milestoneViews: viewsByChallengeId.get(id) ?? [],
    });
    zipWriter.writeEntry(getChallengeEntryName(id), encodeJson(record));
    if (photo) zipWriter.writeEntry(getPhotoEntryName(id), photo);
    await reportProgress((index + 1) / challenges.length);
  }
  zipWriter.writeCentralDirectory();
}
