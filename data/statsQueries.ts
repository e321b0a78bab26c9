import type { DesireAnswer } from '@/domain/desireScore';
import { getMonthInterval, type LocalMonth } from '@/domain/stats/localMonth';
import type { MonthlyTotal } from '@/domain/stats/monthlyChart';
import type { OutcomeGroup } from '@/domain/stats/outcomeSummary';

import type { SqlConnection } from './sqlConnection';

type OutcomeGroupRow = Omit<OutcomeGroup, 'predictedHold'> & { predictedHold: number };

export async function listOutcomeGroups(connection: SqlConnection): Promise<OutcomeGroup[]> {
  const rows = await connection.getAllAsync<OutcomeGroupRow>(
    `SELECT status, predictedHold, count(*) AS challengeCount
     FROM challenges WHERE decidedAt IS NOT NULL GROUP BY status, predictedHold`,
    [],
  );
  return rows.map((row) => ({ ...row, predictedHold: row.predictedHold === 1 }));
}

/** Returns the mean desire, to one decimal, of each day that a finished challenge answered. */
export function readDesireCurve(connection: SqlConnection): Promise<DesireAnswer[]> {
  return connection.getAllAsync(
    `SELECT dayIndex, round(avg(desire), 1) AS desire FROM check_ins
     WHERE challengeId NOT IN (SELECT id FROM challenges WHERE decidedAt IS NULL)
     GROUP BY dayIndex ORDER BY dayIndex`,
    [],
  );
}

/** Lists the months that contain a decision in some time zone. UTC offsets are below one day. */
async function listCandidateMonths(connection: SqlConnection): Promise<LocalMonth[]> {
  const rows = await connection.getAllAsync<{ month: LocalMonth }>(
    `WITH offsets (modifier) AS (VALUES ('-1 day'), ('+1 day'))
     SELECT DISTINCT date(decidedAt, modifier, 'start of month') AS month
     FROM challenges, offsets WHERE month IS NOT NULL`,
    [],
  );
  return rows.map((row) => row.month);
}

/**
 * Groups by the month of `decidedAt` in `timeZone`, in ascending order. SQLite has no time zones
 * and `Intl` is slow on Hermes, so the month boundaries are converted instead of each row.
 */
export async function listMonthlyTotals(
  connection: SqlConnection,
  timeZone: string,
): Promise<MonthlyTotal[]> {
  const months = await listCandidateMonths(connection);
  return connection.getAllAsync(
    `WITH intervals AS MATERIALIZED (
       SELECT value ->> 'month' AS month, value ->> 'startsAt' AS startsAt,
         value ->> 'endsAt' AS endsAt
       FROM json_each(?)
     )
     SELECT month, currency,
       sum(iif(status = 'skipped', priceMinorUnits, 0)) AS savedMinorUnits,
       sum(iif(status = 'skipped', 0, priceMinorUnits)) AS spentMinorUnits
     FROM intervals JOIN challenges ON decidedAt >= startsAt AND decidedAt < endsAt
     GROUP BY month, currency ORDER BY month, currency`,
    [JSON.stringify(months.map((month) => getMonthInterval(month, timeZone)))],
  );
}
