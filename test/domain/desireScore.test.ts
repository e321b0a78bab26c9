import * as fc from 'fast-check';

import { calculateDesireScore, calculateDesireTrend } from '@/domain/desireScore';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

function buildAnswers(desires, firstDayIndex = 1) {
  return desires.map((desire, offset) => ({ dayIndex: firstDayIndex + offset, desire }));
}

describe('calculateDesireScore', () => {
  test('it is null below three answers', () => {
    expect(calculateDesireScore(buildAnswers([10, 10]))).toBeNull();
  });

  test('it rounds ten times the mean', () => {
    expect(calculateDesireScore(buildAnswers([1, 2, 2]))).toBe(17);
  });

  test('day 24 counts twice and day 23 once', () => {
    expect(calculateDesireScore(buildAnswers([0, 0, 10], 22))).toBe(50);
  });

  test('it lies between ten times the lowest and the highest answer', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(10), { minLength: 3, maxLength: 30, size: 'max' }), (desires) => {
        const score = calculateDesireScore(buildAnswers(desires));

        expect(score).toBeGreaterThanOrEqual(10 * Math.min(...desires));
        expect(score).toBeLessThanOrEqual(10 * Math.max(...desires));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateDesireTrend', () => {
  test.each([
    [[9, 5, 2], 'falling'],
    [[2, 5, 9], 'rising'],
    [[5, 9, 5], 'steady'],
    [[6, 5, 0, 0, 5, 5], 'steady'],
    [[9, 2], null],
  ])('%j is %s', (desires, expectedTrend) => {
    expect(calculateDesireTrend(buildAnswers(desires))).toBe(expectedTrend);
  });
});
