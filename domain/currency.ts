export const CURRENCIES = ['EUR', 'USD', 'GBP', 'CAD', 'CHF', 'AUD'] as const;
export type Currency = (typeof CURRENCIES)[number];

/** All six currencies have two decimals. */
export const MINOR_UNITS_PER_MAJOR_UNIT = 100;

export interface Money {
  currency: Currency;
  minorUnits: number;
}

export function isCurrency(code: unknown): code is Currency {
  return CURRENCIES.some((currency) => currency === code);
}

/** Lists all six, with `defaultCurrency` first. */
export function listCurrencies(defaultCurrency: Currency): Currency[] {
  return [...new Set([defaultCurrency, ...CURRENCIES])];
}
