import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/locales/i18n';
import type { NotificationPermission } from '@/services/notifier';
import type { Services } from '@/services/services';

import { rebuildReminders } from './reminderSchedule';
import type { SettingsState } from './settingsStore';

export interface ReminderState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  hasSchedulingFailed: boolean;
  /** Re-reads the permission and rebuilds the pending reminders. It never rejects. */
  syncReminders(): Promise<void>;
  /** Shows the system prompt if it can still be shown, then syncs. It never rejects. */
  requestPermission(): Promise<void>;
  /** The setting is stored even if permission is refused, so a later grant takes effect. */
  enableReminder(): Promise<void>;
}

export function createReminderStore(services: Services, settings: StoreApi<SettingsState>) {
  const { logger, notifier } = services;

  async function promptIfUndetermined(): Promise<void> {
    if ((await notifier.getPermission()) === 'undetermined') {
      await notifier.requestPermission(i18n.t('title', { ns: 'reminders' }));
    }
  }

  return createStore<ReminderState>()((set, get) => ({
    permission: null,
    hasSchedulingFailed: false,

    async syncReminders() {
      try {
        set({ permission: await notifier.getPermission() });
        await rebuildReminders(services, 'all_dates');
        // The app is open, so a delivered reminder is redundant and its count soon wrong.
        await notifier.dismissDeliveredReminders();
        set({ hasSchedulingFailed: false });
      } catch (error) {
        logger.logError(error);
        set({ hasSchedulingFailed: true });
      }
    },

    async requestPermission() {
      await promptIfUndetermined().catch(logger.logError);
      await get().syncReminders();
    },

    async enableReminder() {
      await get().requestPermission();
      await settings.getState().updateSettings({ reminderEnabled: true });
    },
  }));
}
