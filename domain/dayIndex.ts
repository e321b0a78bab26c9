import { CHALLENGE_DAY_COUNT } from './challenge';
import { addDays, countDaysBetween, type LocalDate } from './localDate';

/** Returns the day number from 1 to 30. It is never below `highestDayIndex`. */
export function calculateDayIndex(
  startDate: LocalDate,
  today: LocalDate,
  highestDayIndex: number,
): number {
  const calendarDayIndex = countDaysBetween(startDate, today) + 1;
  return Math.min(Math.max(calendarDayIndex, highestDayIndex, 1), CHALLENGE_DAY_COUNT);
}

export function getDateOfDay(startDate: LocalDate, dayIndex: number): LocalDate {
  return addDays(startDate, dayIndex - 1);
}

export function getDecisionDate(startDate: LocalDate): LocalDate {
  return getDateOfDay(startDate, CHALLENGE_DAY_COUNT);
}
