import { type Currency, MINOR_UNITS_PER_MAJOR_UNIT } from './currency';
import type { LocalDate } from './localDate';

const DATE_STYLES = {
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  shortDate: { year: 'numeric', month: 'short', day: 'numeric' },
  longDate: { year: 'numeric', month: 'long', day: 'numeric' },
  shortMonth: { month: 'short' },
  monthYear: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatters {
  formatPrice(minorUnits: number, currency: Currency): string;
  /** Rounds to whole major units, for chart labels. */
  formatRoundedPrice(minorUnits: number, currency: Currency): string;
  formatNumber(value: number): string;
  /** `ratio` ranges from 0 to 1. */
  formatPercent(ratio: number): string;
  formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string;
  formatHour(hour: number): string;
}

/** Reuses one `Intl` formatter per set of options, since constructing one is slow on Hermes. */
function memoizeByOptions<Options, Formatter>(createFormatter: (options: Options) => Formatter) {
  const formatters = new Map<string, Formatter>();
  return (options: Options): Formatter => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? createFormatter(options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export function createFormatters(locale: string): Formatters {
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  // A `LocalDate` parses as UTC midnight.
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );

  // Instrument Serif has no glyph for U+202F, the French group separator.
  function formatValue(value: number, options: Intl.NumberFormatOptions): string {
    return getNumberFormat(options).format(value).replaceAll('\u202f', '\u00a0');
  }

  return {
    formatPrice: (minorUnits, currency) =>
      formatValue(minorUnits / MINOR_UNITS_PER_MAJOR_UNIT, { style: 'currency', currency }),
    formatRoundedPrice: (minorUnits, currency) =>
      formatValue(Math.round(minorUnits / MINOR_UNITS_PER_MAJOR_UNIT), {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
    formatNumber: (value) => formatValue(value, { maximumFractionDigits: 1 }),
    formatPercent: (ratio) => formatValue(ratio, { style: 'percent' }),
    formatDate: (date, style) => getDateFormat(DATE_STYLES[style]).format(new Date(date)),
    formatHour: (hour) =>
      getDateFormat({ hour: 'numeric', minute: '2-digit' }).format(Date.UTC(2000, 0, 1, hour)),
  };
}
