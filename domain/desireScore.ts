import type { CheckIn } from './challenge';

export const MAX_DESIRE_SCORE = 100;
export const MIN_ANSWER_COUNT = 3;
export const FIRST_DOUBLE_WEIGHT_DAY = 24;

/** The smallest change in mean desire that counts as a trend. */
const TREND_THRESHOLD = 1;

export type DesireAnswer = Pick<CheckIn, 'dayIndex' | 'desire'>;
export type DesireTrend = 'falling' | 'steady' | 'rising';

/** Returns the weighted mean desire on a 0-100 scale, or null below three answers. */
export function calculateDesireScore(checkIns: readonly DesireAnswer[]): number | null {
  if (checkIns.length < MIN_ANSWER_COUNT) return null;
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { dayIndex, desire } of checkIns) {
    const weight = dayIndex >= FIRST_DOUBLE_WEIGHT_DAY ? 2 : 1;
    weightedSum += weight * desire;
    totalWeight += weight;
  }
  return Math.round((10 * weightedSum) / totalWeight);
}

function calculateMeanDesire(checkIns: readonly DesireAnswer[]): number {
  return checkIns.reduce((sum, { desire }) => sum + desire, 0) / checkIns.length;
}

/** Compares the last third of `checkIns` with the first third. Null below three answers. */
export function calculateDesireTrend(checkIns: readonly DesireAnswer[]): DesireTrend | null {
  if (checkIns.length < MIN_ANSWER_COUNT) return null;
  const sampleSize = Math.floor(checkIns.length / 3);
  const change =
    calculateMeanDesire(checkIns.slice(-sampleSize)) -
    calculateMeanDesire(checkIns.slice(0, sampleSize));
  if (Math.abs(change) < TREND_THRESHOLD) return 'steady';
  return change < 0 ? 'falling' : 'rising';
}
