import { readAchievementMetrics } from '@/data/achievementMetrics';
import {
  insertAchievementUnlocks,
  listAchievementUnlocks,
} from '@/data/achievementUnlockRepository';
import { findChallengeWithHistory } from '@/data/challengeHistory';
import {
  countChallenges,
  insertChallenges,
  listRunningChallenges,
  updateChallenge,
} from '@/data/challengeRepository';
import { insertCheckIns } from '@/data/checkInRepository';
import { insertMilestoneViews } from '@/data/milestoneViewRepository';
import type { SqlConnection } from '@/data/sqlConnection';
import { type AchievementCode, findNewAchievements } from '@/domain/achievements';
import {
  type ChallengeWithHistory,
  type CheckIn,
  type FinishedStatus,
  type Item,
  RUNNING_STATUSES,
} from '@/domain/challenge';
import { getEffectiveDate, isCheckInDue } from '@/domain/challengeProgress';
import { advanceChallenge, endChallenge } from '@/domain/challengeTransitions';
import { hasReachedFreeLimit } from '@/domain/freeLimit';
import type { MilestoneDay } from '@/domain/milestone';
import type { CurrentTime } from '@/domain/timeZone';

// The body of each challenge action's transaction. Rules are checked against the stored rows, not
// the store's state, so a repeated action writes once.

export interface Transaction {
  connection: SqlConnection;
  currentTime: CurrentTime;
}

async function getChallenge(
  { connection }: Transaction,
  id: string,
): Promise<ChallengeWithHistory> {
  const challenge = await findChallengeWithHistory(connection, id);
  if (!challenge) throw new Error(`no challenge has id ${id}`);
  return challenge;
}

/** Returns the codes that this call unlocked. */
export async function unlockAchievements(
  { connection, currentTime }: Transaction,
  challenge: ChallengeWithHistory,
): Promise<AchievementCode[]> {
  const effectiveDate = getEffectiveDate(challenge, currentTime.today);
  const metrics = await readAchievementMetrics(connection, effectiveDate);
  const unlockedCodes = (await listAchievementUnlocks(connection)).map(({ code }) => code);
  const newCodes = findNewAchievements(metrics, unlockedCodes);
  await insertAchievementUnlocks(
    connection,
    newCodes.map((code) => ({
      code,
      unlockedAt: currentTime.timestamp,
      challengeId: challenge.id,
    })),
  );
  return newCodes;
}

export async function writeDayIndexes({ connection, currentTime }: Transaction): Promise<void> {
  for (const storedChallenge of await listRunningChallenges(connection)) {
    const challenge = advanceChallenge(storedChallenge, currentTime);
    if (challenge !== storedChallenge) await updateChallenge(connection, challenge);
  }
}

/** Returns null, and writes nothing, if the free limit is reached. */
export async function writeNewChallenge(
  { connection }: Transaction,
  challenge: ChallengeWithHistory,
  isPremium: boolean,
): Promise<ChallengeWithHistory | null> {
  const runningCount = await countChallenges(connection, RUNNING_STATUSES);
  if (hasReachedFreeLimit(runningCount, isPremium)) return null;
  await insertChallenges(connection, [challenge]);
  return challenge;
}

/** Returns null, and writes nothing, if no check-in is due. */
export async function writeCheckIn(
  transaction: Transaction,
  answer: Omit<CheckIn, 'dayIndex' | 'date'>,
): Promise<ChallengeWithHistory | null> {
  const { connection, currentTime } = transaction;
  const storedChallenge = await getChallenge(transaction, answer.challengeId);
  if (!isCheckInDue(storedChallenge, currentTime.today)) return null;

  const challenge = advanceChallenge(storedChallenge, currentTime);
  const date = getEffectiveDate(challenge, currentTime.today);
  const checkIn = { ...answer, dayIndex: challenge.highestDayIndex, date };
  if (challenge !== storedChallenge) await updateChallenge(connection, challenge);
  await insertCheckIns(connection, [checkIn]);
  return { ...challenge, checkIns: [...challenge.checkIns, checkIn] };
}

/** Returns null, and writes nothing, if the challenge is already finished. */
export async function writeOutcome(
  transaction: Transaction,
  id: string,
  status: FinishedStatus,
): Promise<ChallengeWithHistory | null> {
  const storedChallenge = await getChallenge(transaction, id);
  const challenge = endChallenge(storedChallenge, status, transaction.currentTime);
  if (challenge === storedChallenge) return null;
  await updateChallenge(transaction.connection, challenge);
  return challenge;
}

export async function writeItem(
  transaction: Transaction,
  id: string,
  item: Item,
): Promise<ChallengeWithHistory> {
  const updatedAt = transaction.currentTime.timestamp;
  const challenge = { ...(await getChallenge(transaction, id)), ...item, updatedAt };
  await updateChallenge(transaction.connection, challenge);
  return challenge;
}

/** Only the first view of a note is stored. */
export async function writeMilestoneView(
  transaction: Transaction,
  challengeId: string,
  day: MilestoneDay,
): Promise<ChallengeWithHistory> {
  const challenge = await getChallenge(transaction, challengeId);
  if (challenge.viewedMilestoneDays.includes(day)) return challenge;
  const seenAt = transaction.currentTime.timestamp;
  await insertMilestoneViews(transaction.connection, [{ challengeId, day, seenAt }]);
  return { ...challenge, viewedMilestoneDays: [...challenge.viewedMilestoneDays, day] };
}
