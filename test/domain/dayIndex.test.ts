import * as fc from 'fast-check';

import { calculateDayIndex } from '@/domain/dayIndex';
import { addDays } from '@/domain/localDate';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

test.each([
  ['the start date', '2027-01-08', '2027-01-08', 1, 1],
  ['a new year', '2026-12-31', '2027-01-01', 1, 2],
  ['a leap day', '2028-02-28', '2028-03-01', 1, 3],
  ['the thirtieth date', '2027-01-08', '2027-02-06', 1, 30],
  ['a date after day 30', '2027-01-08', '2031-01-01', 1, 30],
  ['a date before the highest day', '2027-01-08', '2027-01-10', 10, 10],
  ['a date before the start', '2027-01-08', '2020-01-01', 1, 1],
])('%s', (_, startDate, today, highestDayIndex, expectedDayIndex) => {
  expect(calculateDayIndex(startDate, today, highestDayIndex)).toBe(expectedDayIndex);
});

test('the day index never decreases under any sequence of clock changes', () => {
  const startDate = '2027-01-08';
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -40, max: 40 })), (dayOffsets) => {
      let highestDayIndex = 1;
      for (const dayOffset of dayOffsets) {
        const dayIndex = calculateDayIndex(
          startDate,
          addDays(startDate, dayOffset),
          highestDayIndex,
        );
        expect(dayIndex).toBeGreaterThanOrEqual(highestDayIndex);
        highestDayIndex = dayIndex;
      }
    }),
    PROPERTY_OPTIONS,
  );
});
