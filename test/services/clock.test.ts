import { getCalendars } from 'expo-localization';

import { createClock } from '@/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('the date follows a zone change without a restart', () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T01:00:00Z') });
  const clock = createClock();

  getCalendars.mockReturnValue([{ timeZone: 'Europe/Paris' }]);
  expect(clock.getCurrentTime().today).toBe('2027-01-09');

  getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);
  expect(clock.getCurrentTime().today).toBe('2027-01-08');
});
