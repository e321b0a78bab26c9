import * as fc from 'fast-check';

import { addDays } from '@/domain/localDate';
import { calculateStreak } from '@/domain/streak';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const TODAY = '2027-03-01';

test.each([
  ['no answers', [], 0],
  ['answers ending today', ['2027-02-28', '2027-03-01'], 2],
  ['answers ending yesterday', ['2027-02-27', '2027-02-28'], 2],
  ['answers ending two days ago', ['2027-02-26', '2027-02-27'], 0],
  ['answers before a gap', ['2027-02-26', '2027-02-27', '2027-03-01'], 1],
  ['a repeated date', ['2027-03-01', '2027-03-01'], 1],
  ['a future date', ['2027-03-01', '2027-03-02'], 1],
])('%s', (_, checkInDates, expectedStreak) => {
  expect(calculateStreak(checkInDates, TODAY)).toBe(expectedStreak);
});

test('the streak is the length of the last run, whatever precedes its gap', () => {
  const runLengths = fc.integer({ min: 1, max: 120 });
  fc.assert(
    fc.property(runLengths, fc.array(fc.nat(60)), (runLength, olderOffsets) => {
      const runDates = Array.from({ length: runLength }, (_, offset) => addDays(TODAY, -offset));
      const olderDates = olderOffsets.map((offset) => addDays(TODAY, -runLength - 1 - offset));

      expect(calculateStreak([...olderDates, ...runDates], TODAY)).toBe(runLength);
    }),
    PROPERTY_OPTIONS,
  );
});
