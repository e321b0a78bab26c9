import { useReminderStore, useSettingsStore } from '@/contexts/StoresContext';

export type ReminderProblem = 'permission_missing' | 'scheduling_failed';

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
