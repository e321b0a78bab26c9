import { MINOR_UNITS_PER_MAJOR_UNIT } from '../currency';
import { normalizePageText } from './text';

// 1,299 · 1.299 · 1 299 · 1'299 · 1,29,999 (India) · 1299
const INTEGER_PART = /[1-9]\d{0,2}(?:,\d\d){0,3}(?:[.,'’ \u00a0\u2009\u202f]\d{3}(?!\d)){1,4}|\d+/;
// .9 · ,99 · .9900 · ". 99" (split by markup) · the "€99" of "35€99"
const FRACTION_PART = /[.,]\d+|\s?[.,]\s?\d\d(?!\d)| ?€ ?\d\d(?![\d.,]| ?[€%])/;
const AMOUNT = new RegExp(`(${INTEGER_PART.source})(${FRACTION_PART.source})?`, 'g');
// The "$." of "$.99", but not the "Rs." of "Rs.99".
const TRAILING_DECIMAL_POINT = /(?:^|[$£€])\.$/;
const LEADING_PERCENT_SIGN = /^\s?%/;
const NON_DIGITS = /\D/g;

export interface AmountMatch {
  minorUnits: number;
  hasFraction: boolean;
  start: number;
  end: number;
}

/**
 * Returns the first amount in `text` multiplied by 100, or null if there is none. It accepts any
 * locale's separators and ignores surrounding words and percentages. A separator followed by
 * exactly three digits groups thousands.
 */
export function parsePagePrice(text: string): number | null {
  return findAmounts(normalizePageText(text))[0]?.minorUnits ?? null;
}

/** Returns every amount in `text`, by the rules of `parsePagePrice`. */
export function findAmounts(text: string): AmountMatch[] {
  const amounts: AmountMatch[] = [];
  for (const match of text.matchAll(AMOUNT)) {
    const [matchedText, integerPart = '', fractionPart = ''] = match;
    const start = match.index;
    const end = start + matchedText.length;
    if (LEADING_PERCENT_SIGN.test(text.slice(end, end + 2))) continue;

    const isFractionOnly =
      matchedText.length === 2 && TRAILING_DECIMAL_POINT.test(text.substring(start - 2, start));
    const decimal = isFractionOnly
      ? `0.${matchedText}`
      : `${integerPart.replace(NON_DIGITS, '')}.${fractionPart.replace(NON_DIGITS, '')}`;
    const minorUnits = convertToMinorUnits(Number(decimal));
    if (Number.isSafeInteger(minorUnits)) {
      amounts.push({ minorUnits, hasFraction: isFractionOnly || fractionPart !== '', start, end });
    }
  }
  return amounts;
}

export function convertToMinorUnits(amount: number): number {
  return Math.round(amount * MINOR_UNITS_PER_MAJOR_UNIT);
}
