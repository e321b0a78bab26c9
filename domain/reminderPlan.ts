import type { ChallengeWithHistory } from './challenge';
import { listDueChallenges } from './challengeProgress';
import { addDays, type LocalDate } from './localDate';
import { REMINDER_SLOT_HOURS, type ReminderSlot } from './settings';
import { type CurrentTime, getInstant } from './timeZone';

/** Must stay below iOS's limit of 64 pending notifications. */
const PLANNED_DATE_COUNT = 30;

export type DueCountsByDate = Record<LocalDate, number>;

/** Returns today, or tomorrow if the slot's time has passed. */
export function getFirstReminderDate(slot: ReminderSlot, currentTime: CurrentTime): LocalDate {
  const { timestamp, today, timeZone } = currentTime;
  const slotTime = getInstant(today, REMINDER_SLOT_HOURS[slot], timeZone);
  return slotTime > new Date(timestamp) ? today : addDays(today, 1);
}

/** Counts the check-ins due on each of 30 dates from `firstDate`, assuming no further answers. */
export function planReminders(
  runningChallenges: readonly ChallengeWithHistory[],
  firstDate: LocalDate,
): DueCountsByDate {
  const dates = Array.from({ length: PLANNED_DATE_COUNT }, (_, offset) =>
    addDays(firstDate, offset),
  );
  return Object.fromEntries(
    dates.map((date) => [date, listDueChallenges(runningChallenges, date).length]),
  );
}
