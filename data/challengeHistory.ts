import type { Challenge, ChallengeWithHistory } from '@/domain/challenge';

import { findChallenge, listRunningChallenges } from './challengeRepository';
import { listCheckIns } from './checkInRepository';
import { listMilestoneViews } from './milestoneViewRepository';
import type { SqlConnection } from './sqlConnection';

async function attachHistory(
  connection: SqlConnection,
  challenges: readonly Challenge[],
): Promise<ChallengeWithHistory[]> {
  const challengesById = new Map<string, ChallengeWithHistory>(
    challenges.map((challenge) => [
      challenge.id,
      { ...challenge, checkIns: [], viewedMilestoneDays: [] },
    ]),
  );
  const challengeIds = [...challengesById.keys()];
  for (const checkIn of await listCheckIns(connection, challengeIds)) {
    challengesById.get(checkIn.challengeId)?.checkIns.push(checkIn);
  }
  for (const view of await listMilestoneViews(connection, challengeIds)) {
    challengesById.get(view.challengeId)?.viewedMilestoneDays.push(view.day);
  }
  return [...challengesById.values()];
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
