import { CHALLENGE_DAY_COUNT, MAX_DESIRE } from '@/domain/challenge';

import type { SampleChallenge } from './sampleChallenge';

const ITEMS = [
  { title: 'Field watch', priceMinorUnits: 24000, reason: 'It looked great in a video.' },
  { title: 'Espresso grinder', priceMinorUnits: 18900, reason: 'Better coffee at home.' },
  { title: 'Trail shoes', priceMinorUnits: 13500, reason: 'Mine have no grip left.' },
  { title: 'Wool overshirt', priceMinorUnits: 9500, reason: 'It is on sale until Sunday.' },
  { title: 'Mechanical keyboard', priceMinorUnits: 14900, reason: 'I type all day.' },
  { title: 'Instant camera', priceMinorUnits: 7999, reason: 'For the holidays.' },
  { title: 'Cast-iron casserole', priceMinorUnits: 11000, reason: 'I would cook more.' },
  { title: 'Board game', priceMinorUnits: 5450, reason: 'We loved it at a party.' },
  { title: 'E-reader', priceMinorUnits: 16900, reason: 'To read instead of scrolling.' },
  { title: 'Linen bedding', priceMinorUnits: 12000, reason: 'The hotel had some.' },
  { title: 'Weekend bag', priceMinorUnits: 6000, reason: 'My rucksack looks tired.' },
];

/** Returns a deterministic generator of numbers in [0, 1) (Park-Miller). */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Generates finished challenges whose start dates are spread over `spanDayCount` past days. */
export function generateHistory(
  challengeCount: number,
  spanDayCount: number,
  seed: number,
): SampleChallenge[] {
  const getRandom = createRandomGenerator(seed);

  function generateDesires(dayCount: number, finalDesire: number): (number | null)[] {
    return Array.from({ length: dayCount }, (_, offset) => {
      if (getRandom() < 0.12) return null;
      const trend = finalDesire + (9 - finalDesire) * 0.9 ** offset;
      return Math.min(Math.max(Math.round(trend + 2 * getRandom() - 1), 0), MAX_DESIRE);
    });
  }

  function generateOutcome(): Pick<SampleChallenge, 'outcome' | 'desires'> {
    const random = getRandom();
    if (random < 0.65)
      return { outcome: 'skipped', desires: generateDesires(CHALLENGE_DAY_COUNT, 1) };
    if (random < 0.85)
      return { outcome: 'bought', desires: generateDesires(CHALLENGE_DAY_COUNT, 8) };
    return { outcome: 'gave_in', desires: generateDesires(2 + Math.floor(getRandom() * 20), 9) };
  }

  return Array.from({ length: challengeCount }, (_, index) => ({
    ...ITEMS[index % ITEMS.length],
    ...generateOutcome(),
    currency: index % 7 === 3 ? 'GBP' : 'EUR',
    predictedHold: getRandom() < 0.75,
    startedDaysAgo: CHALLENGE_DAY_COUNT + Math.floor((index * spanDayCount) / challengeCount),
    notesByDay: { 2: 'Looked at the page again.', 16: 'Forgot about it until the reminder.' },
  }));
}

/** Generates five years of use. One challenge in 50, and at least two, are still running. */
export function generateHeavyUse(challengeCount: number, seed: number): SampleChallenge[] {
  const runningCount = Math.max(Math.round(challengeCount / 50), 2);
  const runningChallenges = Array.from({ length: runningCount }, (_, index) => {
    const startedDaysAgo = CHALLENGE_DAY_COUNT - 1 - (index % CHALLENGE_DAY_COUNT);
    return { startedDaysAgo, desires: Array<number>(startedDaysAgo).fill(5) };
  });
  return [...runningChallenges, ...generateHistory(challengeCount - runningCount, 5 * 365, seed)];
}
