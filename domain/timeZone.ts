import { addDays, type LocalDate } from './localDate';

// On Hermes, `Date` keeps the launch time zone until a restart, so every conversion names its zone.

/** An instant in the ISO 8601 UTC form of `Date.prototype.toISOString`. */
export type Timestamp = string;

/** One reading of the clock. */
export interface CurrentTime {
  timestamp: Timestamp;
  today: LocalDate;
  timeZone: string;
}

const MS_PER_HOUR = 3_600_000;

// Constructing an `Intl.DateTimeFormat` costs far more than calling it.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

const DATE_TIME_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...DATE_TIME_OPTIONS, timeZone });
  } catch {
    // `timeZone` is the device's, but Hermes rejects some ids that a device can report.
    return new Intl.DateTimeFormat('en-US', DATE_TIME_OPTIONS);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock time in `timeZone` as `YYYY-MM-DDTHH:mm`. */
function getLocalDateTime(instant: Date, timeZone: string): string {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

function getUtcOffsetMs(timestampMs: number, timeZone: string): number {
  return Date.parse(`${getLocalDateTime(new Date(timestampMs), timeZone)}:00Z`) - timestampMs;
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Returns the instant at which the wall clock in `timeZone` shows `hour`:00 on `date`. */
export function getInstant(date: LocalDate, hour: number, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + hour * MS_PER_HOUR;
  // The first offset can lie on the other side of a daylight saving change; the second cannot.
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getUtcOffsetMs(estimateMs, timeZone));
}

export function createCurrentTime(instant: Date, timeZone: string): CurrentTime {
  return { timestamp: instant.toISOString(), today: getLocalDate(instant, timeZone), timeZone };
}

export function calculateMsUntilNextDate({ timestamp, today, timeZone }: CurrentTime): number {
  const midnight = getInstant(addDays(today, 1), 0, timeZone);
  // Where daylight saving time skips 00:00 (Santiago, Havana), the date starts an hour later.
  const skippedMs = getLocalDate(midnight, timeZone) === today ? MS_PER_HOUR : 0;
  return midnight.getTime() + skippedMs - Date.parse(timestamp);
}
