import { Mutex } from 'async-mutex';

import { listRunningChallengesWithHistory } from '@/data/challengeHistory';
import { findSettings } from '@/data/settingsRepository';
import { addDays } from '@/domain/localDate';
import { getFirstReminderDate, planReminders } from '@/domain/reminderPlan';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';

// Module scope, because the app and the background task can share one JavaScript runtime.
const rebuildMutex = new Mutex();

/**
 * Rebuilds the pending reminders from the database. `future_dates` leaves today's reminder as it
 * is, because Android may be about to deliver it late.
 */
export function rebuildReminders(
  { clock, database, notifier }: Services,
  scope: 'all_dates' | 'future_dates',
): Promise<void> {
  return rebuildMutex.runExclusive(async () => {
    const settings = await database.runQuery(findSettings);
    if (!settings?.reminderEnabled || (await notifier.getPermission()) !== 'granted') {
      return notifier.cancelAllReminders();
    }

    const { reminderSlot, language } = settings;
    const runningChallenges = await database.runQuery(listRunningChallengesWithHistory);
    const currentTime = clock.getCurrentTime();
    const preservedDate = scope === 'future_dates' ? currentTime.today : undefined;
    const firstDate = preservedDate
      ? addDays(preservedDate, 1)
      : getFirstReminderDate(reminderSlot, currentTime);
    const t = i18n.getFixedT(language, 'reminders');
    const title = t('notification.title');

    await notifier.scheduleDailyReminders(
      reminderSlot,
      planReminders(runningChallenges, firstDate),
      {
        timeZone: currentTime.timeZone,
        channelName: t('title'),
        createContent: (count) => ({ title, body: t('notification.body', { count }) }),
        preservedDate,
      },
    );
  });
}
