import { MAX_PRICE_MINOR_UNITS } from './challenge';
import { CURRENCIES, type Currency, MINOR_UNITS_PER_MAJOR_UNIT } from './currency';
import type { Language } from './locale';

export type PriceErrorCode =
  | 'empty'
  | 'negative'
  | 'not_a_number'
  | 'invalid_grouping'
  | 'too_many_decimals'
  | 'too_large'
  | 'unsupported_currency';

export type PriceInputResult =
  { minorUnits: number; currency?: Currency } | { errorCode: PriceErrorCode };

const MAX_INPUT_LENGTH = 64;

// Each pattern matches the lowercase text around the amount, without `MARKER_NOISE`.
const CURRENCY_MARKERS: Record<Currency, RegExp> = {
  EUR: /^(€|eur|euros?)+$/,
  USD: /^\$?usd?\$?(usd)?$/,
  GBP: /^(£|gbp|gb|pounds?|livres?)+$/,
  CAD: /^(\$?(cad?|can|cdn)\$?|c\$)(cad)?$/,
  CHF: /^(chf|s?frs?|francs?)$/,
  AUD: /^(\$?aud?\$?|a\$)(aud)?$/,
};
const UNSPECIFIED_DOLLAR_MARKER = /^(\$|dollars?)$/;
const OTHER_CURRENCY_MARKER = /^([a-z]{3}|[a-z]{1,3}\$|\$[a-z]{2,3}|kr|zł|kč|円|[¥₠-₿])$/;

const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const CURRENCY_AS_DECIMAL_MARK = /^(\d[\d .]*?) ?([€$£]) ?(\d{2})$/; // 19€99
const DASH_AS_ZERO_DECIMALS = /(\d)[.,][-–—]+/; // 129.-
const PREFIX_AMOUNT_SUFFIX = /^((?:s?fr\.|[^\d.,])*)([.,]?\d[\d.,'’ ]*)(\D*)$/;
const MARKER_NOISE = /[ .*]|ttc/g; // 129,00 € TTC*
const MINUS_SIGN = /[-−–—]/;

// One separator throughout, before each group of three digits.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/;
const INTEGER_AND_DECIMALS = /^(.*)([.,])(\d*)$/;

function splitCurrencyMarker(text: string): { amount: string; marker: string } | null {
  const match = PREFIX_AMOUNT_SUFFIX.exec(
    text.replace(CURRENCY_AS_DECIMAL_MARK, '$1,$3$2').replace(DASH_AS_ZERO_DECIMALS, '$1'),
  );
  if (!match) return null;
  const [, prefix, amount = '', suffix] = match;
  return { amount: amount.trim(), marker: `${prefix}${suffix}`.replace(MARKER_NOISE, '') };
}

function normalizePriceText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** A single period or comma is a decimal mark, except for an English thousands comma. */
function splitDecimals(amount: string, language: Language): [integer: string, decimals: string] {
  const [, integer = '', mark, decimals = ''] = INTEGER_AND_DECIMALS.exec(amount) ?? [];
  const isThousandsComma = language === 'en' && mark === ',' && GROUPED_INTEGER.test(amount);
  const hasDecimalMark = mark && !integer.includes(mark) && !isThousandsComma;
  return hasDecimalMark ? [integer, decimals] : [amount, ''];
}

function parseAmount(amount: string, language: Language): PriceInputResult {
  const [integer, decimals] = splitDecimals(amount, language);
  if (/\D/.test(integer) && !GROUPED_INTEGER.test(integer)) {
    return { errorCode: 'invalid_grouping' };
  }
  if (decimals.length > 2) return { errorCode: 'too_many_decimals' };

  const minorUnits = Number(integer.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return minorUnits > MAX_PRICE_MINOR_UNITS ? { errorCode: 'too_large' } : { minorUnits };
}

/** Reads a typed or pasted price. `currency` is set only if `text` names one unambiguously. */
export function parsePriceInput(text: string, language: Language): PriceInputResult {
  const normalizedText = normalizePriceText(text);
  if (normalizedText === '') return { errorCode: 'empty' };

  const parts = normalizedText.length <= MAX_INPUT_LENGTH && splitCurrencyMarker(normalizedText);
  if (!parts) return { errorCode: 'not_a_number' };
  const { amount, marker } = parts;
  if (MINUS_SIGN.test(marker)) return { errorCode: 'negative' };

  const currency = CURRENCIES.find((code) => CURRENCY_MARKERS[code].test(marker));
  if (!currency && marker !== '' && !UNSPECIFIED_DOLLAR_MARKER.test(marker)) {
    return {
      errorCode: OTHER_CURRENCY_MARKER.test(marker) ? 'unsupported_currency' : 'not_a_number',
    };
  }

  const result = parseAmount(amount, language);
  return currency && 'minorUnits' in result ? { ...result, currency } : result;
}

/** Formats an amount for the price field, in a form that `parsePriceInput` reads back exactly. */
export function formatPriceInput(minorUnits: number, language: Language): string {
  const text = (minorUnits / MINOR_UNITS_PER_MAJOR_UNIT).toFixed(2);
  return language === 'fr' ? text.replace('.', ',') : text;
}
