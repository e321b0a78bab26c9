import { addDays, type LocalDate } from './localDate';

/** Counts the consecutive dates in `checkInDates` that end on `today` or on the day before. */
export function calculateStreak(checkInDates: readonly LocalDate[], today: LocalDate): number {
  const answeredDates = new Set(checkInDates);
  const endDate = answeredDates.has(today) ? today : addDays(today, -1);
  let streak = 0;
  while (answeredDates.has(addDays(endDate, -streak))) {
    streak += 1;
  }
  return streak;
}
