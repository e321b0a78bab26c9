import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useReminderStore } from '@/contexts/StoresContext';

import type { ReminderProblem } from './useReminderProblem';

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
