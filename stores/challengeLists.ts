import { listRunningChallengesWithHistory } from '@/data/challengeHistory';
import { listFinishedSummaries, sumSavings } from '@/data/challengeRepository';
import type { SqlConnection } from '@/data/sqlConnection';
import {
  type ChallengeWithHistory,
  type FinishedChallengeSummary,
  isRunningStatus,
} from '@/domain/challenge';
import type { CurrencyTotals } from '@/domain/savings';

interface FinishedLists {
  finishedChallenges: FinishedChallengeSummary[];
  savings: CurrencyTotals;
}

/** What Home shows. The check-ins of finished challenges are not loaded. */
export interface ChallengeLists extends FinishedLists {
  /** Oldest first. */
  runningChallenges: ChallengeWithHistory[];
}

export async function readFinishedLists(connection: SqlConnection): Promise<FinishedLists> {
  return {
    finishedChallenges: await listFinishedSummaries(connection),
    savings: await sumSavings(connection),
  };
}

export async function readChallengeLists(connection: SqlConnection): Promise<ChallengeLists> {
  const runningChallenges = await listRunningChallengesWithHistory(connection);
  return { runningChallenges, ...(await readFinishedLists(connection)) };
}

/**
 * Adds, replaces or removes `challenge` according to its status. The other challenges keep their
 * object identity, so their cards do not re-render.
 */
export function mergeIntoRunningList(
  runningChallenges: readonly ChallengeWithHistory[],
  challenge: ChallengeWithHistory,
): ChallengeWithHistory[] {
  const challengesById = new Map(runningChallenges.map((running) => [running.id, running]));
  challengesById.set(challenge.id, challenge);
  return [...challengesById.values()].filter(({ status }) => isRunningStatus(status));
}

export function hasNoChallenges(lists: ChallengeLists): boolean {
  return lists.runningChallenges.length === 0 && lists.finishedChallenges.length === 0;
}
