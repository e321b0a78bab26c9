import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useReminderStore, useSettingsStore } from '@/contexts/StoresContext';

type ReminderProblem = 'permission_missing' | 'scheduling_failed';

/** Returns what prevents reminders from being delivered, or null. */
export function useReminderProblem(): ReminderProblem | null {
  const { permission, hasSchedulingFailed } = useReminderStore((state) => state);
  const isEnabled = useSettingsStore((state) => state.settings.reminderEnabled);
  // After a first refusal Android can still prompt, so it reports `undetermined`.
  if (permission === 'denied' || (isEnabled && permission === 'undetermined')) {
    return 'permission_missing';
  }
  return isEnabled && hasSchedulingFailed ? 'scheduling_failed' : null;
}

export function ReminderWarning({ problem }: { problem: ReminderProblem }) {
  const { t } = useTranslation(['reminders', 'common']);
  const { externalLinks } = useServices();
  const syncReminders = useReminderStore((state) => state.syncReminders);
  const link =
    problem === 'permission_missing'
      ? { label: t('common:actions.openSystemSettings'), onPress: externalLinks.openSystemSettings }
      : { label: t('common:actions.retry'), onPress: syncReminders };
  return <Notice icon={BellOff} message={t(`problems.${problem}`)} link={link} />;
}
