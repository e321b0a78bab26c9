import { CHALLENGE_DAY_COUNT, type ChallengeWithHistory } from './challenge';
import { getCurrentDayIndex } from './challengeProgress';
import { type Currency, listCurrencies, type Money } from './currency';
import type { LocalDate } from './localDate';

/** Minor units per currency. Amounts in different currencies are never added. */
export type CurrencyTotals = Partial<Record<Currency, number>>;

/** Adds the elapsed fraction of each running challenge's price to `savings`. */
export function calculateLiveSavings(
  savings: CurrencyTotals,
  runningChallenges: readonly ChallengeWithHistory[],
  today: LocalDate,
): CurrencyTotals {
  const liveSavings = { ...savings };
  for (const challenge of runningChallenges) {
    const { currency, priceMinorUnits } = challenge;
    const dayIndex = getCurrentDayIndex(challenge, today);
    const proRataMinorUnits = Math.round((priceMinorUnits * dayIndex) / CHALLENGE_DAY_COUNT);
    liveSavings[currency] = (liveSavings[currency] ?? 0) + proRataMinorUnits;
  }
  return liveSavings;
}

/** Lists the non-zero totals with `defaultCurrency` first, or one zero amount if there are none. */
export function listTotals(totals: CurrencyTotals, defaultCurrency: Currency): [Money, ...Money[]] {
  const [firstTotal, ...otherTotals] = listCurrencies(defaultCurrency)
    .map((currency) => ({ currency, minorUnits: totals[currency] ?? 0 }))
    .filter((total) => total.minorUnits > 0);
  return [firstTotal ?? { currency: defaultCurrency, minorUnits: 0 }, ...otherTotals];
}
