import { summarizeDesireCurve } from '@/domain/stats/desireCurve';

function buildCurve(desires: number[]) {
  return desires.map((desire, index) => ({ dayIndex: index + 1, desire }));
}

test.each([
  { desires: [8, 6, 4], expectedShape: 'halved' },
  { desires: [8, 6, 4.1], expectedShape: 'falling' },
  { desires: [8, 2, 6], expectedShape: 'falling' },
  { desires: [4.1, 4, 3.1], expectedShape: 'falling' },
  { desires: [5, 5, 6], expectedShape: 'rising' },
  { desires: [0, 0, 3], expectedShape: 'rising' },
  { desires: [5, 4.1, 5.9], expectedShape: 'steady' },
  { desires: [0, 0, 0], expectedShape: 'steady' },
  { desires: [5, 9, 5], expectedShape: 'fluctuating' },
])('the curve $desires is $expectedShape', ({ desires, expectedShape }) => {
  expect(summarizeDesireCurve(buildCurve(desires))?.shape).toBe(expectedShape);
});

test('a curve is halved from the day on which it stays at or below half', () => {
  expect(summarizeDesireCurve(buildCurve([8, 3, 6, 4, 2]))?.end.dayIndex).toBe(4);
});

test('a curve of two points has no summary', () => {
  expect(summarizeDesireCurve(buildCurve([8, 2]))).toBeNull();
});
