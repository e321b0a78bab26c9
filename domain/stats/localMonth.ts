import type { LocalDate } from '../localDate';
import { getInstant, type Timestamp } from '../timeZone';

/** A calendar month, as the `LocalDate` of its first day. */
export type LocalMonth = LocalDate;

/** The instants of `month`, from `startsAt` inclusive to `endsAt` exclusive. */
export interface MonthInterval {
  month: LocalMonth;
  startsAt: Timestamp;
  endsAt: Timestamp;
}

const MONTHS_PER_YEAR = 12;

export function getLocalMonth(date: LocalDate): LocalMonth {
  return `${date.slice(0, 7)}-01`;
}

export function getYear(month: LocalMonth): number {
  return new Date(month).getUTCFullYear();
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 10);
}

/** The result is negative when `endMonth` precedes `startMonth`. */
export function countMonthsBetween(startMonth: LocalMonth, endMonth: LocalMonth): number {
  const start = new Date(startMonth);
  const end = new Date(endMonth);
  const yearCount = end.getUTCFullYear() - start.getUTCFullYear();
  return yearCount * MONTHS_PER_YEAR + end.getUTCMonth() - start.getUTCMonth();
}

export function getMonthInterval(month: LocalMonth, timeZone: string): MonthInterval {
  return {
    month,
    startsAt: getInstant(month, 0, timeZone).toISOString(),
    endsAt: getInstant(addMonths(month, 1), 0, timeZone).toISOString(),
  };
}
