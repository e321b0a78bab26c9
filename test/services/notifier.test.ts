import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/services/notifier';

jest.mock('expo-notifications', () => {
  const { Platform: MockPlatform } = require('react-native');
  const requestsById = new Map();
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    async scheduleNotificationAsync(request) {
      if (MockPlatform.OS === 'android' && request.trigger.type === 'calendar') {
        throw new Error('trigger type calendar is not supported on Android');
      }
      requestsById.set(request.identifier, request);
    },
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    cancelScheduledNotificationAsync: async (identifier) => requestsById.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requestsById.clear(),
  };
});

const notifier = createNotifier();

async function scheduleReminders(dueCountsByDate, { slot = 'evening', preservedDate } = {}) {
  await notifier.scheduleDailyReminders(slot, dueCountsByDate, {
    timeZone: 'Europe/Paris',
    channelName: 'Daily reminder',
    createContent: (dueCount) => ({ title: 'Title', body: `${dueCount} due` }),
    preservedDate,
  });
  return Notifications.getAllScheduledNotificationsAsync();
}

beforeEach(async () => {
  jest.resetAllMocks();
  await notifier.cancelAllReminders();
});

describe('scheduling', () => {
  test.each([
    ['morning', 8, '2027-03-28T06:00:00Z'],
    ['noon', 12, '2027-03-28T10:00:00Z'],
    ['evening', 18, '2027-03-28T16:00:00Z'],
    ['night', 21, '2027-03-28T19:00:00Z'],
  ])('the %s trigger fires once at %i:00 local time', async (slot, hour, isoTime) => {
    const [request] = await scheduleReminders({ '2027-03-28': 1 }, { slot });

    expect(request.trigger).toEqual(
      Platform.select({
        ios: { type: 'calendar', year: 2027, month: 3, day: 28, hour, minute: 0, repeats: false },
        android: { type: 'date', date: new Date(isoTime), channelId: 'daily-reminder' },
      }),
    );
  });

  test('a date with nothing due gets no notification', async () => {
    const requests = await scheduleReminders({ '2027-01-08': 0, '2027-01-09': 2 });

    expect(requests).toMatchObject([
      { identifier: 'reminder-2027-01-09', content: { body: '2 due' } },
    ]);
  });

  test('a new plan cancels the dates that it omits', async () => {
    await scheduleReminders({ '2027-01-08': 1, '2027-01-09': 1 });

    const requests = await scheduleReminders({ '2027-01-09': 2 });

    expect(requests.map(({ content }) => content.body)).toEqual(['2 due']);
  });

  test('a new plan keeps the preserved date', async () => {
    await scheduleReminders({ '2027-01-08': 1 });

    const requests = await scheduleReminders({ '2027-01-09': 2 }, { preservedDate: '2027-01-08' });

    expect(requests.map(({ content }) => content.body)).toEqual(['1 due', '2 due']);
  });
});

describe('permission', () => {
  test.each([
    ['a fresh iOS install', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
    ['a fresh Android 13 install', { status: 'denied', canAskAgain: true }, 'undetermined'],
    ['a final refusal', { status: 'denied', canAskAgain: false }, 'denied'],
    ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ])('%s', async (_, systemStatus, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(systemStatus);

    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  test('the Android channel exists before the prompt', async () => {
    let actualChannelCount;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      actualChannelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await notifier.requestPermission('Daily reminder');

    expect(actualChannelCount).toBe(Platform.select({ android: 1, ios: 0 }));
  });
});

describe('taps', () => {
  function launchByTap() {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { date: 1 } });
    notifier.addTapListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    return { listener, emitResponse };
  }

  test('a launching tap that is also emitted as an event is reported once', () => {
    const { listener, emitResponse } = launchByTap();

    emitResponse({ notification: { date: 1 } });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a tap on a later reminder is reported too', () => {
    const { listener, emitResponse } = launchByTap();

    emitResponse({ notification: { date: 2 } });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a handled tap is cleared', () => {
    launchByTap();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
