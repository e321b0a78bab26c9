import { createCurrentTime } from '@/domain/timeZone';
import type { Clock } from '@/services/clock';

const MS_PER_DAY = 86_400_000;

/** Runs at the speed of `Date.now()`, displaced by `offsetMs`. */
export interface FakeClock extends Clock {
  offsetMs: number;
  timeZone: string;
  setTime(isoTime: string): void;
  advanceDays(dayCount: number): void;
}

export function createFakeClock(timeZone: string): FakeClock {
  const clock: FakeClock = {
    offsetMs: 0,
    timeZone,
    getCurrentTime: () => createCurrentTime(new Date(Date.now() + clock.offsetMs), clock.timeZone),
    setTime(isoTime) {
      clock.offsetMs = Date.parse(isoTime) - Date.now();
    },
    advanceDays(dayCount) {
      clock.offsetMs += dayCount * MS_PER_DAY;
    },
  };
  return clock;
}
