import * as v from 'valibot';

import type { CheckIn } from '../challenge';
import { BackupError } from './backupError';
import { type ChallengeRecord, challengeRecordSchema } from './challengeRecord';
import {
  assertWithinLimit,
  FORMAT_NAME,
  FORMAT_VERSION,
  getChallengeEntryName,
  MANIFEST_ENTRY_NAME,
} from './format';
import { type Manifest, manifestHeaderSchema, manifestSchema } from './manifest';
import { areUnique } from './valueSchemas';

// Writing and reading both call these functions, so the app writes no file that it would refuse.

/** The result has only the keys that `schema` declares. */
function parseEntry<Output>(
  schema: v.GenericSchema<unknown, Output>,
  entryName: string,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const messageParts = [entryName, v.getDotPath(issue), issue.message];
  throw new BackupError('inconsistent', messageParts.filter(Boolean).join(': '));
}

export function parseManifest(input: unknown): Manifest {
  if (!v.is(manifestHeaderSchema, input)) {
    throw new BackupError('foreign', `manifest must have format ${FORMAT_NAME} and a version`);
  }
  if (input.version > FORMAT_VERSION) {
    throw new BackupError(
      'newer_version',
      `version must be at most ${FORMAT_VERSION}, received ${input.version}`,
    );
  }
  const manifest = parseEntry(manifestSchema, MANIFEST_ENTRY_NAME, input);
  assertWithinLimit('challengeCount', manifest.challengeIds.length);
  return manifest;
}

export function parseChallengeRecord(challengeId: string, input: unknown): ChallengeRecord {
  const entryName = getChallengeEntryName(challengeId);
  const record = parseEntry(challengeRecordSchema, entryName, input);
  if (record.id !== challengeId) {
    throw new BackupError('inconsistent', `id must be ${challengeId}, received ${record.id}`);
  }
  return record;
}

export function assertUniqueCheckInIds(checkIns: readonly CheckIn[]): void {
  if (!areUnique(checkIns.map(({ id }) => id))) {
    throw new BackupError('inconsistent', 'checkIns must have unique id values across challenges');
  }
}
