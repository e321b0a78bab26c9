import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackingRow } from '@/components/ui/Layout';
import { getNextCheckInDate, isCheckInDue, isDecisionDue } from '@/domain/challengeProgress';
import { addDays } from '@/domain/localDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

export function RunningActions({ challenge, onGiveIn }: ChallengeProps & { onGiveIn(): void }) {
  const { t } = useTranslation(['challengeDetail', 'challenge']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const canCheckIn = isCheckInDue(challenge, today);
  const canDecide = isDecisionDue(challenge, today);
  const nextDate = getNextCheckInDate(challenge, today);

  return (
    <>
      {!canCheckIn && !canDecide && (
        <AppText variant="caption" align="center">
          {nextDate === addDays(today, 1)
            ? t('nextCheckInTomorrow')
            : t('nextCheckInOn', { date: formatDate(nextDate, 'longDate') })}
        </AppText>
      )}
      <StackingRow gap="sm" align="stretch">
        {!canDecide && (
          <Button label={t('giveIn.label')} variant="secondary" onPress={onGiveIn} isFlexible />
        )}
        {(canCheckIn || !canDecide) && (
          <Button
            label={t(canCheckIn ? 'challenge:actions.checkIn' : 'challenge:checkedIn')}
            variant={canDecide ? 'secondary' : 'primary'}
            isDisabled={!canCheckIn}
            onPress={() => router.navigate(`/challenge/${challenge.id}/check-in`)}
            isFlexible
          />
        )}
        {canDecide && (
          <Button
            label={t('challenge:actions.decide')}
            onPress={() => router.navigate(`/challenge/${challenge.id}/decision`)}
            isFlexible
          />
        )}
      </StackingRow>
    </>
  );
}
