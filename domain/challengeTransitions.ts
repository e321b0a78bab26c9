import {
  type Challenge,
  CHALLENGE_DAY_COUNT,
  type ChallengeWithHistory,
  type FinishedStatus,
  isHeldStatus,
  isRunningStatus,
  type NewChallenge,
} from './challenge';
import { getCurrentDayIndex } from './challengeProgress';
import { calculateDesireScore } from './desireScore';
import type { CurrentTime } from './timeZone';

export function startChallenge(
  id: string,
  newChallenge: NewChallenge,
  { timestamp, today }: CurrentTime,
): ChallengeWithHistory {
  return {
    ...newChallenge,
    id,
    startDate: today,
    highestDayIndex: 1,
    status: 'active',
    decidedAt: null,
    desireScore: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    checkIns: [],
    viewedMilestoneDays: [],
  };
}

/** Updates `highestDayIndex` and the status. Returns the same object if the day is unchanged. */
export function advanceChallenge<AnyChallenge extends Challenge>(
  challenge: AnyChallenge,
  { timestamp, today }: CurrentTime,
): AnyChallenge {
  const dayIndex = getCurrentDayIndex(challenge, today);
  if (dayIndex === challenge.highestDayIndex) return challenge;
  return {
    ...challenge,
    highestDayIndex: dayIndex,
    status: dayIndex === CHALLENGE_DAY_COUNT ? 'awaiting_decision' : 'active',
    updatedAt: timestamp,
  };
}

/**
 * Ends `challenge` with `requestedStatus`. A finished challenge is returned unchanged. `gave_in`
 * becomes `bought` on day 30, which happens when its confirmation stays open across midnight.
 */
export function endChallenge(
  challenge: ChallengeWithHistory,
  requestedStatus: FinishedStatus,
  currentTime: CurrentTime,
): ChallengeWithHistory {
  if (!isRunningStatus(challenge.status)) return challenge;

  const advancedChallenge = advanceChallenge(challenge, currentTime);
  const isHeld = advancedChallenge.status === 'awaiting_decision';
  if (!isHeld && isHeldStatus(requestedStatus)) {
    throw new Error(
      `status ${requestedStatus} requires dayIndex 30, received ${advancedChallenge.highestDayIndex}`,
    );
  }
  return {
    ...advancedChallenge,
    status: isHeld && requestedStatus === 'gave_in' ? 'bought' : requestedStatus,
    desireScore: isHeld ? calculateDesireScore(challenge.checkIns) : null,
    decidedAt: currentTime.timestamp,
    updatedAt: currentTime.timestamp,
  };
}
