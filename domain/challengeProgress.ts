import {
  type Challenge,
  CHALLENGE_DAY_COUNT,
  type ChallengeWithHistory,
  isRunningStatus,
} from './challenge';
import { calculateDayIndex, getDateOfDay } from './dayIndex';
import { getLaterDate, type LocalDate } from './localDate';
import type { MilestoneDay } from './milestone';
import { calculateStreak } from './streak';

export interface ChallengeDay {
  dayIndex: number;
  state: 'answered' | 'missed' | 'due' | 'upcoming';
  isCurrent: boolean;
  desire: number | null;
  note: string | null;
}

/** A finished challenge stays on the day on which it ended. */
export function getCurrentDayIndex(challenge: Challenge, today: LocalDate): number {
  const { status, startDate, highestDayIndex } = challenge;
  return isRunningStatus(status)
    ? calculateDayIndex(startDate, today, highestDayIndex)
    : highestDayIndex;
}

/** Returns `today`, or the date of the current day index if the clock has moved back past it. */
export function getEffectiveDate(challenge: Challenge, today: LocalDate): LocalDate {
  const dayIndex = getCurrentDayIndex(challenge, today);
  return getLaterDate(today, getDateOfDay(challenge.startDate, dayIndex));
}

export function isCheckInDue(challenge: ChallengeWithHistory, today: LocalDate): boolean {
  return (
    isRunningStatus(challenge.status) &&
    challenge.checkIns.at(-1)?.dayIndex !== getCurrentDayIndex(challenge, today)
  );
}

export function isDecisionDue(challenge: Challenge, today: LocalDate): boolean {
  return (
    isRunningStatus(challenge.status) &&
    getCurrentDayIndex(challenge, today) === CHALLENGE_DAY_COUNT
  );
}

export function isMilestoneUnlocked(
  challenge: Challenge,
  day: MilestoneDay,
  today: LocalDate,
): boolean {
  return getCurrentDayIndex(challenge, today) >= day;
}

export function listDueChallenges(
  challenges: readonly ChallengeWithHistory[],
  today: LocalDate,
): ChallengeWithHistory[] {
  return challenges.filter((challenge) => isCheckInDue(challenge, today));
}

/** Orders due check-ins first, then due decisions, then the rest. The sort is stable. */
export function sortDueFirst(
  challenges: readonly ChallengeWithHistory[],
  today: LocalDate,
): ChallengeWithHistory[] {
  function getSortKey(challenge: ChallengeWithHistory): number {
    if (isCheckInDue(challenge, today)) return 0;
    return isDecisionDue(challenge, today) ? 1 : 2;
  }
  return [...challenges].sort((left, right) => getSortKey(left) - getSortKey(right));
}

export function getNextCheckInDate(challenge: Challenge, today: LocalDate): LocalDate {
  return getDateOfDay(challenge.startDate, getCurrentDayIndex(challenge, today) + 1);
}

export function getCurrentStreak(challenge: ChallengeWithHistory, today: LocalDate): number {
  const checkInDates = challenge.checkIns.map((checkIn) => checkIn.date);
  return calculateStreak(checkInDates, getEffectiveDate(challenge, today));
}

/** Returns all 30 days, for the day ring, the answer chart and the timeline. */
export function listChallengeDays(
  challenge: ChallengeWithHistory,
  today: LocalDate,
): ChallengeDay[] {
  const currentDayIndex = getCurrentDayIndex(challenge, today);
  const checkInsByDay = new Map(challenge.checkIns.map((checkIn) => [checkIn.dayIndex, checkIn]));

  return Array.from({ length: CHALLENGE_DAY_COUNT }, (_, offset): ChallengeDay => {
    const dayIndex = offset + 1;
    const isCurrent = dayIndex === currentDayIndex && isRunningStatus(challenge.status);
    const day = { dayIndex, isCurrent, desire: null, note: null };
    const checkIn = checkInsByDay.get(dayIndex);
    if (checkIn) return { ...day, state: 'answered', desire: checkIn.desire, note: checkIn.note };
    if (isCurrent) return { ...day, state: 'due' };
    return { ...day, state: dayIndex > currentDayIndex ? 'upcoming' : 'missed' };
  });
}
