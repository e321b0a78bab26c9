import {
  MAX_NOTE_LENGTH,
  MAX_PRICE_MINOR_UNITS,
  MAX_REASON_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/challenge';
import { CURRENCIES } from '@/domain/currency';

import { generateHeavyUse, generateHistory } from './generateHistory';
import type { SampleChallenge } from './sampleChallenge';

const FALLING_DESIRES = [
  9,
  9,
  8,
  8,
  null,
  7,
  7,
  6,
  5,
  5,
  4,
  4,
  3,
  3,
  3,
  3,
  2,
  3,
  2,
  2,
  2,
  1,
  2,
  1,
  1,
  2,
  1,
  1,
  1,
  1,
];

const DAY_12_HEADPHONES: SampleChallenge = {
  startedDaysAgo: 11,
  desires: FALLING_DESIRES.slice(0, 11),
  notesByDay: { 11: 'Found my old pair in a drawer.' },
  sourceUrl: 'https://shop.example/complete',
};

const DAY_7_LAMP: SampleChallenge = {
  title: 'Brass desk lamp',
  priceMinorUnits: 8400,
  reason: 'My desk would finally look finished.',
  predictedHold: false,
  startedDaysAgo: 6,
  desires: [7, 8, null, 7, 6, 6],
};

function createText(length: number): string {
  return (
    'Bibliothèque extraordinairement encombrante en chêne massif '.repeat(9).slice(0, length - 1) +
    '.'
  );
}

const LONGEST_VALUES: SampleChallenge = {
  title: createText(MAX_TITLE_LENGTH),
  priceMinorUnits: MAX_PRICE_MINOR_UNITS,
  currency: 'CAD',
  reason: createText(MAX_REASON_LENGTH),
  notesByDay: { 29: createText(MAX_NOTE_LENGTH) },
  startedDaysAgo: 29,
  desires: FALLING_DESIRES.slice(0, 29),
};

export const SAMPLE_SETS = {
  'No data': [],
  'Mid-challenge': [DAY_12_HEADPHONES, DAY_7_LAMP],
  'Day 30': [
    { startedDaysAgo: 29, desires: FALLING_DESIRES },
    { ...DAY_7_LAMP, startedDaysAgo: 44, desires: [7] },
  ],
  'A year of history': [
    DAY_12_HEADPHONES,
    { ...DAY_7_LAMP, startedDaysAgo: 3, desires: [7, 8, 6, 7] },
    ...generateHistory(24, 335, 20270109),
  ],
  'Five years of history': [DAY_12_HEADPHONES, ...generateHistory(200, 1795, 20270109)],
  '2,000 challenges': generateHeavyUse(2000, 20270109),
  'Longest values': [
    LONGEST_VALUES,
    ...CURRENCIES.map((currency) => ({ ...LONGEST_VALUES, currency, outcome: 'skipped' as const })),
  ],
} satisfies Record<string, SampleChallenge[]>;
