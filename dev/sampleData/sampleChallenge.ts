import {
  type ChallengeWithHistory,
  type CheckIn,
  type FinishedStatus,
  type NewChallenge,
} from '@/domain/challenge';
import { advanceChallenge, endChallenge, startChallenge } from '@/domain/challengeTransitions';
import { getDateOfDay, getDecisionDate } from '@/domain/dayIndex';
import { addDays, type LocalDate } from '@/domain/localDate';
import { MILESTONE_DAYS } from '@/domain/milestone';
import type { CurrentTime } from '@/domain/timeZone';

/** Describes a challenge relative to today. */
export interface SampleChallenge extends Partial<NewChallenge> {
  startedDaysAgo?: number;
  /** The answers from day 1 on. Null is a missed day. */
  desires?: (number | null)[];
  notesByDay?: Record<number, string>;
  /** `gave_in` ends on the last day in `desires`, the others on day 30. */
  outcome?: FinishedStatus;
}

export const SAMPLE_NEW_CHALLENGE: NewChallenge = {
  title: 'Wireless headphones',
  priceMinorUnits: 12900,
  currency: 'EUR',
  photoFileName: null,
  sourceUrl: null,
  reason: 'The train is loud and everyone at work has a pair.',
  predictedHold: true,
  confidence: 4,
};

/** Returns the UUID of the sample at `sampleIndex` or, with `dayIndex`, of one of its check-ins. */
export function getSampleId(sampleIndex: number, dayIndex = 0): string {
  const prefix = String(sampleIndex).padStart(8, '0');
  return `${prefix}-0000-4000-8000-${String(dayIndex).padStart(12, '0')}`;
}

function getNoonUtc(date: LocalDate): CurrentTime {
  return { timestamp: `${date}T12:00:00.000Z`, today: date, timeZone: 'UTC' };
}

/** Builds the challenge through the domain's transitions, so it obeys the app's rules. */
export function buildChallenge(
  sample: SampleChallenge,
  today: LocalDate,
  sampleIndex = 0,
): ChallengeWithHistory {
  const { startedDaysAgo = 0, desires = [], notesByDay = {}, outcome, ...overrides } = sample;
  const id = getSampleId(sampleIndex);
  const startDate = addDays(today, -startedDaysAgo);

  const checkIns = desires.flatMap((desire, offset): CheckIn[] => {
    if (desire === null) return [];
    const dayIndex = offset + 1;
    const date = getDateOfDay(startDate, dayIndex);
    const note = notesByDay[dayIndex] ?? null;
    return [
      { id: getSampleId(sampleIndex, dayIndex), challengeId: id, dayIndex, date, desire, note },
    ];
  });
  const challenge = {
    ...startChallenge(id, { ...SAMPLE_NEW_CHALLENGE, ...overrides }, getNoonUtc(startDate)),
    checkIns,
    viewedMilestoneDays: MILESTONE_DAYS.filter((day) => typeof desires[day - 1] === 'number'),
  };

  if (!outcome) return advanceChallenge(challenge, getNoonUtc(today));
  const endDate =
    outcome === 'gave_in'
      ? getDateOfDay(startDate, Math.max(desires.length, 1))
      : getDecisionDate(startDate);
  return endChallenge(challenge, outcome, getNoonUtc(endDate));
}
