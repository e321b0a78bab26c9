import { type DesireAnswer, MIN_ANSWER_COUNT } from '../desireScore';

/** Desire values that differ by less than this are described as equal. */
const MIN_DESIRE_CHANGE = 1;

export interface DesireCurveSummary {
  /** `fluctuating` ends near its first value but, unlike `steady`, moves away in between. */
  shape: 'halved' | 'falling' | 'rising' | 'steady' | 'fluctuating';
  start: DesireAnswer;
  /** For `halved`, the point from which desire stays at or below half. Otherwise the last point. */
  end: DesireAnswer;
}

/** Compares in tenths, the precision of the curve, because 4.1 - 3.1 < 1 in floating point. */
function hasDesireChanged(start: DesireAnswer, end: DesireAnswer): boolean {
  return Math.round(Math.abs(end.desire - start.desire) * 10) >= MIN_DESIRE_CHANGE * 10;
}

/** `curve` is in ascending `dayIndex` order. Returns null below three points. */
export function summarizeDesireCurve(curve: readonly DesireAnswer[]): DesireCurveSummary | null {
  const start = curve[0];
  const end = curve.at(-1);
  if (!start || !end || curve.length < MIN_ANSWER_COUNT) return null;

  if (!hasDesireChanged(start, end)) {
    const isFluctuating = curve.some((point) => hasDesireChanged(start, point));
    return { shape: isFluctuating ? 'fluctuating' : 'steady', start, end };
  }
  if (end.desire > start.desire) return { shape: 'rising', start, end };

  const halvedPoint = curve[curve.findLastIndex(({ desire }) => desire > start.desire / 2) + 1];
  return halvedPoint
    ? { shape: 'halved', start, end: halvedPoint }
    : { shape: 'falling', start, end };
}
