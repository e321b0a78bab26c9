import {
  type Challenge,
  type ChallengeStatus,
  type FinishedChallengeSummary,
  RUNNING_STATUSES,
} from '@/domain/challenge';
import type { Money } from '@/domain/currency';
import type { CurrencyTotals } from '@/domain/savings';

import { insertRows } from './insertRows';
import type { SqlConnection, SqlValue } from './sqlConnection';

type ChallengeRow = Omit<Challenge, 'predictedHold'> & { predictedHold: number };

const MUTABLE_COLUMNS = [
  'title',
  'priceMinorUnits',
  'currency',
  'photoFileName',
  'sourceUrl',
  'highestDayIndex',
  'status',
  'decidedAt',
  'desireScore',
  'updatedAt',
] as const;

const COLUMNS = [
  'id',
  'reason',
  'predictedHold',
  'confidence',
  'startDate',
  'createdAt',
  ...MUTABLE_COLUMNS,
] as const;

function createStatusCondition(statuses: readonly ChallengeStatus[]): string {
  return `status IN (${statuses.map(() => '?').join(', ')})`;
}

async function selectChallenges(
  connection: SqlConnection,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Challenge[]> {
  const rows = await connection.getAllAsync<ChallengeRow>(
    `SELECT * FROM challenges WHERE ${condition} ORDER BY createdAt, rowid`,
    parameters,
  );
  return rows.map((row) => ({ ...row, predictedHold: row.predictedHold === 1 }));
}

export async function findChallenge(
  connection: SqlConnection,
  id: string,
): Promise<Challenge | null> {
  const [challenge] = await selectChallenges(connection, 'id = ?', [id]);
  return challenge ?? null;
}

export function listAllChallenges(connection: SqlConnection): Promise<Challenge[]> {
  return selectChallenges(connection, 'TRUE');
}

export function listRunningChallenges(connection: SqlConnection): Promise<Challenge[]> {
  return selectChallenges(connection, createStatusCondition(RUNNING_STATUSES), [
    ...RUNNING_STATUSES,
  ]);
}

/** The most recent decision comes first. */
export function listFinishedSummaries(
  connection: SqlConnection,
): Promise<FinishedChallengeSummary[]> {
  return connection.getAllAsync(
    `SELECT id, title, priceMinorUnits, currency, photoFileName, status
     FROM challenges WHERE decidedAt IS NOT NULL ORDER BY decidedAt DESC`,
    [],
  );
}

export async function countChallenges(
  connection: SqlConnection,
  statuses: readonly ChallengeStatus[],
): Promise<number> {
  const [row] = await connection.getAllAsync<{ challengeCount: number }>(
    `SELECT count(*) AS challengeCount FROM challenges WHERE ${createStatusCondition(statuses)}`,
    [...statuses],
  );
  return row?.challengeCount ?? 0;
}

export async function sumSavings(connection: SqlConnection): Promise<CurrencyTotals> {
  const totals = await connection.getAllAsync<Money>(
    `SELECT currency, sum(priceMinorUnits) AS minorUnits
     FROM challenges WHERE status = 'skipped' GROUP BY currency`,
    [],
  );
  return Object.fromEntries(totals.map(({ currency, minorUnits }) => [currency, minorUnits]));
}

/** Returns the members of `fileNames` that no challenge uses as its photo. */
export async function filterUnreferencedPhotos(
  connection: SqlConnection,
  fileNames: readonly string[],
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ fileName: string }>(
    `SELECT value AS fileName FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM challenges WHERE photoFileName = value)`,
    [JSON.stringify(fileNames)],
  );
  return rows.map((row) => row.fileName);
}

export function insertChallenges(
  connection: SqlConnection,
  challenges: readonly Challenge[],
): Promise<void> {
  const rows = challenges.map((challenge) => ({
    ...challenge,
    predictedHold: Number(challenge.predictedHold),
  }));
  return insertRows(connection, 'challenges', COLUMNS, rows);
}

export async function updateChallenge(
  connection: SqlConnection,
  challenge: Challenge,
): Promise<void> {
  await connection.runAsync(
    `UPDATE challenges SET ${MUTABLE_COLUMNS.map((column) => `${column} = ?`).join(', ')}
     WHERE id = ?`,
    [...MUTABLE_COLUMNS.map((column) => challenge[column]), challenge.id],
  );
}

/** Cascades to check-ins and milestone views. Achievement unlocks remain. */
export async function deleteChallenge(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM challenges WHERE id = ?', [id]);
}
