import type { CheckIn } from '@/domain/challenge';
import type { LocalDate } from '@/domain/localDate';

import { insertRows } from './insertRows';
import type { SqlConnection } from './sqlConnection';

const COLUMNS = ['id', 'challengeId', 'dayIndex', 'date', 'desire', 'note'] as const;

export function listCheckIns(
  connection: SqlConnection,
  challengeIds: readonly string[],
): Promise<CheckIn[]> {
  return connection.getAllAsync(
    `SELECT * FROM check_ins WHERE challengeId IN (SELECT value FROM json_each(?))
     ORDER BY challengeId, dayIndex`,
    [JSON.stringify(challengeIds)],
  );
}

/** Returns the last `dateCount` dates up to `endDate` that have a check-in on any challenge. */
export async function listRecentCheckInDates(
  connection: SqlConnection,
  endDate: LocalDate,
  dateCount: number,
): Promise<LocalDate[]> {
  const rows = await connection.getAllAsync<{ date: LocalDate }>(
    'SELECT DISTINCT date FROM check_ins WHERE date <= ? ORDER BY date DESC LIMIT ?',
    [endDate, dateCount],
  );
  return rows.map((row) => row.date);
}

export function insertCheckIns(
  connection: SqlConnection,
  checkIns: readonly CheckIn[],
): Promise<void> {
  return insertRows(connection, 'check_ins', COLUMNS, checkIns);
}
