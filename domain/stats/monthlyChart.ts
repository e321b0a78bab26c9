import { type Currency, listCurrencies } from '../currency';
import { addMonths, countMonthsBetween, type LocalMonth } from './localMonth';

export interface MonthlyAmounts {
  month: LocalMonth;
  savedMinorUnits: number;
  /** The sum for the `bought` and `gave_in` statuses. */
  spentMinorUnits: number;
}

/** Exists for each month and currency that has a decision. */
export interface MonthlyTotal extends MonthlyAmounts {
  currency: Currency;
}

export interface ChartPage {
  /** Consecutive months, including those without a decision. */
  columns: MonthlyAmounts[];
  firstMonth: LocalMonth;
  lastMonth: LocalMonth;
  /** The nearest month before the page that has a decision. */
  previousMonth: LocalMonth | undefined;
  /** The nearest month after the page that has a decision. */
  nextMonth: LocalMonth | undefined;
}

interface ChartPageOptions {
  selectedMonth: LocalMonth;
  currentMonth: LocalMonth;
  columnCount: number;
}

/** Lists the currencies that occur in `totals`, with `defaultCurrency` first. */
export function listChartCurrencies(
  totals: readonly MonthlyTotal[],
  defaultCurrency: Currency,
): Currency[] {
  return listCurrencies(defaultCurrency).filter((currency) =>
    totals.some((total) => total.currency === currency),
  );
}

// Below, `series` holds the totals of one currency in ascending `month` order.

export function getMonthlyAmounts(
  series: readonly MonthlyAmounts[],
  month: LocalMonth,
): MonthlyAmounts {
  const amounts = series.find((candidate) => candidate.month === month);
  return amounts ?? { month, savedMinorUnits: 0, spentMinorUnits: 0 };
}

/** Returns the latest month with a decision, ignoring future months written by a wrong clock. */
export function findInitialMonth(
  series: readonly MonthlyAmounts[],
  currentMonth: LocalMonth,
): LocalMonth {
  return series.findLast(({ month }) => month <= currentMonth)?.month ?? currentMonth;
}

/** Returns the page that contains `selectedMonth`. Pages align so that one ends on `currentMonth`. */
export function buildChartPage(
  series: readonly MonthlyAmounts[],
  { selectedMonth, currentMonth, columnCount }: ChartPageOptions,
): ChartPage {
  const pageOffset = Math.ceil(countMonthsBetween(currentMonth, selectedMonth) / columnCount);
  const lastMonth = addMonths(currentMonth, pageOffset * columnCount);
  const firstMonth = addMonths(lastMonth, 1 - columnCount);
  return {
    columns: Array.from({ length: columnCount }, (_, index) =>
      getMonthlyAmounts(series, addMonths(firstMonth, index)),
    ),
    firstMonth,
    lastMonth,
    previousMonth: series.findLast(({ month }) => month < firstMonth)?.month,
    nextMonth: series.find(({ month }) => month > lastMonth)?.month,
  };
}

export function sumMonthlyAmounts(
  series: readonly MonthlyAmounts[],
): Omit<MonthlyAmounts, 'month'> {
  return {
    savedMinorUnits: series.reduce((sum, amounts) => sum + amounts.savedMinorUnits, 0),
    spentMinorUnits: series.reduce((sum, amounts) => sum + amounts.spentMinorUnits, 0),
  };
}
