import { useTranslation } from 'react-i18next';

import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { useReminderProblem } from '@/components/reminders/useReminderProblem';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { SectionTitle } from '@/components/ui/Headings';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useReminderStore, useSettingsStore } from '@/contexts/StoresContext';
import { REMINDER_SLOT_HOURS, REMINDER_SLOTS } from '@/domain/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useSheetState } from '@/hooks/useSheetState';

export function ReminderSection() {
  const { t } = useTranslation('reminders');
  const { formatHour } = useFormatters();
  const { reminderEnabled, reminderSlot } = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const enableReminder = useReminderStore((state) => state.enableReminder);
  const problem = useReminderProblem();
  const slotSheet = useSheetState();
  const toggleAction = useAsyncAction((isOn: boolean) =>
    isOn ? enableReminder() : updateSettings({ reminderEnabled: false }),
  );

  return (
    <>
      <SectionTitle title={t('section')} />
      <ListGroup>
        <SwitchRow label={t('title')} isOn={reminderEnabled} onChange={toggleAction.runAction} />
        <ListRow
          label={t('time')}
          value={`${t(`slots.${reminderSlot}`)} · ${formatHour(REMINDER_SLOT_HOURS[reminderSlot])}`}
          destination="internal"
          onPress={slotSheet.openSheet}
        />
      </ListGroup>
      {problem && <ReminderWarning problem={problem} />}
      {toggleAction.hasFailed && <SaveErrorNotice />}
      <ChoiceSheet
        {...slotSheet.sheetProps}
        title={t('timeTitle')}
        choices={REMINDER_SLOTS.map((slot) => ({
          value: slot,
          label: t(`slots.${slot}`),
          // Android delivers inexact alarms, which can be late.
          detail: t('approximateTime', { time: formatHour(REMINDER_SLOT_HOURS[slot]) }),
        }))}
        selectedValue={reminderSlot}
        onSelect={(slot) => updateSettings({ reminderSlot: slot })}
      />
    </>
  );
}
