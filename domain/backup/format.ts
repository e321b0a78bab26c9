import { BackupError } from './backupError';

// docs/backup-format.md describes the file.

export const FORMAT_NAME = 'unbought-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'unbought.json';

/** Writing and reading enforce the same limits. The `too_large` messages state them. */
export const LIMITS = {
  /** Applies to the file and to the sum of its uncompressed entries. */
  totalByteCount: 1_000_000_000,
  /** An entry is held in memory as a whole. */
  entryByteCount: 20_000_000,
  /** Keeps the entry count below 65,536, from which a zip file requires Zip64. */
  challengeCount: 10_000,
};

/** Awaited after each challenge, so that the caller can yield. `ratio` ranges from 0 to 1. */
export type ProgressReporter = (ratio: number) => Promise<void>;

export function assertWithinLimit(limitName: keyof typeof LIMITS, value: number): void {
  const limit = LIMITS[limitName];
  if (value > limit) {
    throw new BackupError('too_large', `${limitName} must be at most ${limit}, received ${value}`);
  }
}

export function getChallengeEntryName(challengeId: string): string {
  return `challenges/${challengeId}.json`;
}

export function getPhotoEntryName(challengeId: string): string {
  return `photos/${challengeId}.webp`;
}
