import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalDate } from '@/domain/localDate';
import type { DueCountsByDate } from '@/domain/reminderPlan';
import { REMINDER_SLOT_HOURS, type ReminderSlot } from '@/domain/settings';
import { getInstant } from '@/domain/timeZone';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderOptions {
  timeZone: string;
  /** The name that Android's settings show for the notification channel. */
  channelName: string;
  createContent(dueCount: number): { title: string; body: string };
  /** A date whose pending reminder is left as it is. */
  preservedDate?: LocalDate;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Replaces the pending reminders with one for each date that has a non-zero count. */
  scheduleDailyReminders(
    slot: ReminderSlot,
    dueCountsByDate: DueCountsByDate,
    options: ReminderOptions,
  ): Promise<void>;
  cancelAllReminders(): Promise<void>;
  dismissDeliveredReminders(): Promise<void>;
  /**
   * Calls `listener` once per tapped reminder, including the one that launched the app. Returns
   * the function that removes it.
   */
  addTapListener(listener: () => void): () => void;
}

const CHANNEL_ID = 'daily-reminder';

function getReminderId(date: LocalDate): string {
  return `reminder-${date}`;
}

// A fresh Android 13 install reports the status `denied` with `canAskAgain` true.
function mapPermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function upsertChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// A CALENDAR trigger follows the wall clock across time zones, but only iOS supports it.
function createTrigger(
  date: LocalDate,
  hour: number,
  timeZone: string,
): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') {
    return { type: DATE, date: getInstant(date, hour, timeZone), channelId: CHANNEL_ID };
  }
  const [year, month, day] = date.split('-').map(Number);
  return { type: CALENDAR, year, month, day, hour, minute: 0, repeats: false };
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows the prompt only once a channel exists.
      await upsertChannel(channelName);
      const request = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
      return mapPermission(await Notifications.requestPermissionsAsync(request));
    },

    async scheduleDailyReminders(slot, dueCountsByDate, options) {
      const { timeZone, channelName, createContent, preservedDate } = options;
      const reminders = Object.entries(dueCountsByDate).filter(([, dueCount]) => dueCount > 0);
      const retainedIds = new Set(reminders.map(([date]) => getReminderId(date)));
      if (preservedDate) retainedIds.add(getReminderId(preservedDate));

      await upsertChannel(channelName);
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!retainedIds.has(identifier)) {
          await Notifications.cancelScheduledNotificationAsync(identifier);
        }
      }
      // An existing identifier is replaced, which also re-arms an alarm that a force-stop cleared.
      for (const [date, dueCount] of reminders) {
        await Notifications.scheduleNotificationAsync({
          identifier: getReminderId(date),
          content: { ...createContent(dueCount), sound: true },
          trigger: createTrigger(date, REMINDER_SLOT_HOURS[slot], timeZone),
        });
      }
    },

    cancelAllReminders: () => Notifications.cancelAllScheduledNotificationsAsync(),

    dismissDeliveredReminders: () => Notifications.dismissAllNotificationsAsync(),

    addTapListener(listener) {
      // The launching tap can arrive both as the last response and as an event.
      let handledDeliveryTime: number | undefined;
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response || response.notification.date === handledDeliveryTime) return;
        handledDeliveryTime = response.notification.date;
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
