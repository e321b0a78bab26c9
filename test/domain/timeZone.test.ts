import {
  calculateMsUntilNextDate,
  createCurrentTime,
  getInstant,
  getLocalDate,
} from '@/domain/timeZone';

test.each([
  ['2027-01-08T23:00:00Z', 'Europe/Paris', '2027-01-09'],
  ['2027-01-09T01:00:00Z', 'America/Chicago', '2027-01-08'],
  ['2027-01-08T18:15:00Z', 'Asia/Kathmandu', '2027-01-09'],
])('%s in %s is on %s', (isoTime, timeZone, expectedDate) => {
  expect(getLocalDate(new Date(isoTime), timeZone)).toBe(expectedDate);
});

test.each([
  ['2027-03-27', 'Europe/Paris', '2027-03-27T07:00:00Z'],
  ['2027-03-28', 'Europe/Paris', '2027-03-28T06:00:00Z'],
  ['2027-03-14', 'America/Vancouver', '2027-03-14T15:00:00Z'],
  ['2027-04-04', 'Australia/Sydney', '2027-04-03T22:00:00Z'],
])('08:00 on %s in %s is %s', (date, timeZone, expectedIsoTime) => {
  expect(getInstant(date, 8, timeZone)).toEqual(new Date(expectedIsoTime));
});

test.each([
  ['an ordinary evening', '2027-01-08T22:00:00+01:00', 'Europe/Paris', 2],
  ['a 23-hour day', '2027-03-28T00:00:00+01:00', 'Europe/Paris', 23],
  ['a 25-hour day', '2027-10-31T00:00:00+02:00', 'Europe/Paris', 25],
  ['a night that skips 00:00', '2027-03-13T23:30:00-05:00', 'America/Havana', 0.5],
])('the time until the next date on %s', (_, isoTime, timeZone, expectedHourCount) => {
  const currentTime = createCurrentTime(new Date(isoTime), timeZone);

  expect(calculateMsUntilNextDate(currentTime)).toBe(expectedHourCount * 3_600_000);
});

test('a zone id that Intl rejects uses the default zone', () => {
  expect(getLocalDate(new Date(2027, 0, 8, 23), 'Unknown/Zone')).toBe('2027-01-08');
});
