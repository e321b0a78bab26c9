/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is chronological order. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

// `Date.parse` reads `YYYY-MM-DD` as UTC midnight, and UTC has no daylight saving time.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getLaterDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate > secondDate ? firstDate : secondDate;
}
