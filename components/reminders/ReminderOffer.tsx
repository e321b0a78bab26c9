import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row, StackingRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { TitledText } from '@/components/ui/TitledText';
import { useReminderStore, useSettingsStore } from '@/contexts/StoresContext';
import { REMINDER_SLOT_HOURS } from '@/domain/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';

import { ReminderWarning } from './ReminderWarning';
import { useReminderProblem } from './useReminderProblem';

/** Offers the daily reminder, then shows the result of accepting it. */
export function ReminderOffer() {
  const { t } = useTranslation('reminders');
  const { reminderEnabled, reminderSlot } = useSettingsStore((state) => state.settings);
  const enableAction = useAsyncAction(useReminderStore((state) => state.enableReminder));
  const problem = useReminderProblem();
  const time = useFormatters().formatHour(REMINDER_SLOT_HOURS[reminderSlot]);
  const [isHidden, setIsHidden] = useState(reminderEnabled);

  if (isHidden) return null;
  if (reminderEnabled) {
    if (problem) return <ReminderWarning problem={problem} />;
    return <Notice tone="accent" icon={Bell} message={t('offer.accepted', { time })} />;
  }
  return (
    <Card>
      <Row>
        <IconTile icon={Bell} size={44} tone="accent" />
        <TitledText title={t('offer.title')} caption={t('offer.message', { time })} />
      </Row>
      {enableAction.hasFailed && <SaveErrorNotice />}
      <StackingRow gap="sm" align="stretch">
        <Button
          label={t('offer.decline')}
          variant="text"
          onPress={() => setIsHidden(true)}
          isFlexible
        />
        <Button
          label={t('offer.accept')}
          variant="secondary"
          isBusy={enableAction.isPending}
          onPress={enableAction.runAction}
          isFlexible
        />
      </StackingRow>
    </Card>
  );
}
