import { createListenerSet } from '@/domain/listenerSet';
import type { LocalDate } from '@/domain/localDate';
import type { ReminderSlot } from '@/domain/settings';
import type { NotificationPermission, Notifier } from '@/services/notifier';

export interface RecordedReminder {
  date: LocalDate;
  slot: ReminderSlot;
  timeZone: string;
  dueCount: number;
  title: string;
  body: string;
}

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The permission that results from the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  pendingReminders: RecordedReminder[];
  deliveredCount: number;
  shouldFailScheduling: boolean;
  /** Set it before launch to simulate a tap while the app is closed. */
  hasLaunchingTap: boolean;
  tapReminder(): void;
}

export function createFakeNotifier(): FakeNotifier {
  const tapListeners = createListenerSet<[]>();

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    pendingReminders: [],
    deliveredCount: 0,
    shouldFailScheduling: false,
    hasLaunchingTap: false,
    tapReminder: tapListeners.emitEvent,

    getPermission: async () => notifier.permission,

    async requestPermission() {
      notifier.promptCount += 1;
      notifier.permission = notifier.promptResult;
      return notifier.permission;
    },

    async scheduleDailyReminders(
      slot,
      dueCountsByDate,
      { timeZone, createContent, preservedDate },
    ) {
      if (notifier.shouldFailScheduling) {
        throw new Error('scheduleDailyReminders failed: shouldFailScheduling is set');
      }
      notifier.pendingReminders = [
        ...notifier.pendingReminders.filter(({ date }) => date === preservedDate),
        ...Object.entries(dueCountsByDate)
          .filter(([, dueCount]) => dueCount > 0)
          .map(([date, dueCount]) => ({
            date,
            slot,
            timeZone,
            dueCount,
            ...createContent(dueCount),
          })),
      ];
    },

    async cancelAllReminders() {
      notifier.pendingReminders = [];
    },

    async dismissDeliveredReminders() {
      notifier.deliveredCount = 0;
    },

    addTapListener(listener) {
      if (notifier.hasLaunchingTap) listener();
      notifier.hasLaunchingTap = false;
      return tapListeners.addListener(listener);
    },
  };
  return notifier;
}
