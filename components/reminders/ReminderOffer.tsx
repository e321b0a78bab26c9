import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row, StackingRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { useReminderStore, useSettingsStore } from '@/contexts/StoresContext';
import { REMINDER_SLOT_HOURS } from '@/domain/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';

import { ReminderWarning, useReminderProblem } from './ReminderWarning';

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
        <Column gap="none" isFlexible>
          <AppText variant="label">{t('offer.title')}</AppText>
          <AppText variant="caption">{t('offer.message', { time })}</AppText>
        </Column>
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
