import { getCalendars } from 'expo-localization';

import { createCurrentTime, type CurrentTime } from '@/domain/timeZone';

/** The only reader of the device's time and time zone. */
export interface Clock {
  getCurrentTime(): CurrentTime;
}

export function createClock(): Clock {
  return {
    // `Date` keeps the launch time zone on Hermes; expo-localization reports the current one.
    getCurrentTime: () => createCurrentTime(new Date(), getCalendars()[0].timeZone ?? 'UTC'),
  };
}
