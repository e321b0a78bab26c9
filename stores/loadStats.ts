import { sumSavings } from '@/data/challengeRepository';
import { listMonthlyTotals, listOutcomeGroups, readDesireCurve } from '@/data/statsQueries';
import type { DesireAnswer } from '@/domain/desireScore';
import type { CurrencyTotals } from '@/domain/savings';
import type { MonthlyTotal } from '@/domain/stats/monthlyChart';
import { type OutcomeSummary, summarizeOutcomes } from '@/domain/stats/outcomeSummary';
import type { Services } from '@/services/services';

/** Aggregates of the finished challenges. */
export interface Stats {
  savings: CurrencyTotals;
  outcomes: OutcomeSummary;
  monthlyTotals: MonthlyTotal[];
  desireCurve: DesireAnswer[];
}

export function loadStats({
  clock,
  database,
}: Pick<Services, 'clock' | 'database'>): Promise<Stats> {
  return database.runQuery(async (connection) => ({
    savings: await sumSavings(connection),
    outcomes: summarizeOutcomes(await listOutcomeGroups(connection)),
    monthlyTotals: await listMonthlyTotals(connection, clock.getCurrentTime().timeZone),
    desireCurve: await readDesireCurve(connection),
  }));
}
