import type { ChallengeDay } from './challengeProgress';

/** Covers the days from `firstDayIndex` to `dayIndex`. */
export interface TimelineEntry extends ChallengeDay {
  firstDayIndex: number;
}

/** Lists the elapsed days, latest first. Consecutive missed days share one entry. */
export function listTimelineEntries(days: readonly ChallengeDay[]): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const day of days.filter(({ state }) => state !== 'upcoming')) {
    const previousEntry = entries.at(-1);
    if (day.state === 'missed' && previousEntry?.state === 'missed') {
      previousEntry.dayIndex = day.dayIndex;
    } else {
      entries.push({ ...day, firstDayIndex: day.dayIndex });
    }
  }
  return entries.reverse();
}
