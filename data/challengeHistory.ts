import type { Challenge, ChallengeWithHistory } from '@/domain/challenge';
import { groupByChallenge } from '@/domain/groupByChallenge';

import { findChallenge, listRunningChallenges } from './challengeRepository';
import { listCheckIns } from './checkInRepository';
import { listMilestoneViews } from './milestoneViewRepository';
import type { SqlConnection } from './sqlConnection';

async function attachHistory(
  connection: SqlConnection,
  challenges: readonly Challenge[],
): Promise<ChallengeWithHistory[]> {
  const challengeIds = challenges.map(({ id }) => id);
  const checkInsByChallengeId = groupByChallenge(await listCheckIns(connection, challengeIds));
  const viewsByChallengeId = groupByChallenge(await listMilestoneViews(connection, challengeIds));
  return challenges.map((challenge) => ({
    ...challenge,
    checkIns: checkInsByChallengeId.get(challenge.id) ?? [],
    viewedMilestoneDays: viewsByChallengeId.get(challenge.id)?.map(({ day }) => day) ?? [],
  }));
}

export async function findChallengeWithHistory(
  connection: SqlConnection,
  id: string,
): Promise<ChallengeWithHistory | null> {
  const challenge = await findChallenge(connection, id);
  if (!challenge) return null;
  const [challengeWithHistory] = await attachHistory(connection, [challenge]);
  return challengeWithHistory ?? null;
}

export async function listRunningChallengesWithHistory(
  connection: SqlConnection,
): Promise<ChallengeWithHistory[]> {
  return attachHistory(connection, await listRunningChallenges(connection));
}
