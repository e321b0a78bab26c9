import { findCurrencySign } from './currencySigns';
import { convertToMinorUnits, parsePagePrice } from './parsePagePrice';

export interface PriceCandidate {
  minorUnits: number;
  /** An ISO 4217 code or a symbol, as the page wrote it. */
  currencySign: string | undefined;
}

/** What one source says about the product. Lists are in order of preference. */
export interface ProductCandidates {
  title: string | undefined;
  prices: PriceCandidate[];
  imageAddresses: string[];
}

const THREE_DECIMALS = /^\d{1,3}\.\d{3}$/;
const NEGATIVE_NUMBER = /^-\d/;

/**
 * Returns the possible readings of a machine-readable price. "1.299" has two: the decimal that
 * the standards prescribe, then the grouped thousands that some shops write instead.
 */
export function parseTaggedPrice(amount: string | undefined, currency = ''): PriceCandidate[] {
  if (amount === undefined || NEGATIVE_NUMBER.test(amount)) return [];
  const minorUnits = parsePagePrice(amount);
  if (minorUnits === null) return [];
  const currencySign =
    findCurrencySign(currency.toUpperCase()) ?? findCurrencySign(`${currency} ${amount}`);
  const readings = THREE_DECIMALS.test(amount)
    ? [convertToMinorUnits(Number(amount)), minorUnits]
    : [minorUnits];
  return readings.map((reading) => ({ minorUnits: reading, currencySign }));
}
