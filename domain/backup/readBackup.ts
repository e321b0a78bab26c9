import { createEmptySnapshot, type Snapshot } from '../snapshot';
import type { Timestamp } from '../timeZone';
import { BackupError } from './backupError';
import type { ChallengeRecord } from './challengeRecord';
import {
  getChallengeEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  type ProgressReporter,
} from './format';
import { assertUniqueCheckInIds, parseChallengeRecord, parseManifest } from './validation';
import { listZipEntries, type RandomAccessFile, type ZipEntry } from './zipDirectory';
import { extractEntry, extractVerifiedEntry } from './zipExtraction';

/** The content of a file whose values and checksums are all valid. */
export interface Backup {
  createdAt: Timestamp;
  /** Every `photoFileName` is null, because photo storage assigns the names. */
  snapshot: Snapshot;
  challengeIdsWithPhoto: string[];
  /** Requires the file to be still open. */
  readPhoto(challengeId: string): Promise<Uint8Array>;
}

/** Resolves names relative to the manifest, since zipping again can add an enclosing directory. */
function createEntryResolver(entries: readonly ZipEntry[]): (name: string) => ZipEntry {
  const manifests = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`));
  const [manifest] = manifests;
  if (!manifest || manifests.length > 1) {
    throw new BackupError(
      'foreign',
      `file must have one ${MANIFEST_ENTRY_NAME}, found ${manifests.length}`,
    );
  }
  const rootDirectory = manifest.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  return (name) => {
    const entry = entriesByName.get(rootDirectory + name);
    if (!entry) throw new BackupError('inconsistent', `${name} is missing`);
    return entry;
  };
}

async function readJson(file: RandomAccessFile, entry: ZipEntry): Promise<unknown> {
  const bytes = await extractVerifiedEntry(file, entry);
  try {
    // `TextDecoder` also removes a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new BackupError('corrupted', `${entry.name} is not JSON in UTF-8`, { cause });
  }
}

function appendRows(snapshot: Snapshot, record: ChallengeRecord): void {
  const { hasPhoto, checkIns, milestoneViews, ...challenge } = record;
  const challengeId = challenge.id;
  snapshot.challenges.push({ photoFileName: null, ...challenge });
  snapshot.checkIns.push(...checkIns.map((checkIn) => ({ challengeId, ...checkIn })));
  snapshot.milestoneViews.push(...milestoneViews.map((view) => ({ challengeId, ...view })));
}

/** Validates the whole file, one entry at a time. Invalid content rejects with a `BackupError`. */
export async function readBackup(
  file: RandomAccessFile,
  reportProgress: ProgressReporter,
): Promise<Backup> {
  const resolveEntry = createEntryResolver(await listZipEntries(file));
  const manifest = parseManifest(await readJson(file, resolveEntry(MANIFEST_ENTRY_NAME)));
  const { createdAt, settings, achievementUnlocks, challengeIds } = manifest;
  const snapshot = { ...createEmptySnapshot(settings), achievementUnlocks };
  const challengeIdsWithPhoto: string[] = [];

  for (const [index, id] of challengeIds.entries()) {
    const json = await readJson(file, resolveEntry(getChallengeEntryName(id)));
    const record = parseChallengeRecord(id, json);
    appendRows(snapshot, record);
    if (record.hasPhoto) {
      await extractVerifiedEntry(file, resolveEntry(getPhotoEntryName(id)));
      challengeIdsWithPhoto.push(id);
    }
    await reportProgress((index + 1) / challengeIds.length);
  }
  assertUniqueCheckInIds(snapshot.checkIns);

  return {
    createdAt,
    snapshot,
    challengeIdsWithPhoto,
    readPhoto: (id) => extractEntry(file, resolveEntry(getPhotoEntryName(id))),
  };
}
