import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { DayRing } from '@/components/charts/DayRing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row, StackingRow } from '@/components/ui/Layout';
import { CHALLENGE_DAY_COUNT } from '@/domain/challenge';
import {
  getCurrentDayIndex,
  getCurrentStreak,
  listChallengeDays,
} from '@/domain/challengeProgress';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';

export function ProgressCard({ challenge }: ChallengeProps) {
  const { t } = useTranslation(['challengeDetail', 'challenge']);
  const today = useToday();
  const ringSize = useIsLargeText() ? 220 : 136;
  const dayIndex = getCurrentDayIndex(challenge, today);
  const streak = getCurrentStreak(challenge, today);
  const { checkIns } = challenge;
  const count = checkIns.length;

  const ringLabel = [
    t('challenge:dayOfTotal', { dayIndex }),
    t('challenge:answeredDays', { count, dayIndex }),
  ].join(', ');
  const desireRange = { count, first: checkIns[0]?.desire, last: checkIns.at(-1)?.desire };

  // A streak of 0 is never shown.
  function getProgressFigure() {
    if (streak > 0)
      return { label: t('progress.streak'), value: t('progress.days', { count: streak }) };
    if (dayIndex === 1)
      return { label: t('progress.remaining'), value: `${CHALLENGE_DAY_COUNT - 1}` };
    return {
      label: t('progress.answered'),
      value: t('progress.answeredRatio', { answerCount: count, dayIndex }),
    };
  }

  return (
    <Card>
      <StackingRow gap="screen">
        <View accessible role="img" aria-label={ringLabel}>
          <DayRing days={listChallengeDays(challenge, today)} size={ringSize}>
            <AppText variant="overline">{t('progress.day')}</AppText>
            <Row gap="none" align="baseline">
              <AppText variant="title">{dayIndex}</AppText>
              <AppText variant="figure" color="textTertiary">
                /{CHALLENGE_DAY_COUNT}
              </AppText>
            </Row>
          </DayRing>
        </View>
        <Column style={{ flexShrink: 1 }}>
          <Figure {...getProgressFigure()} />
          <Figure
            label={t('progress.desire')}
            value={count > 0 ? t('progress.desireRange', desireRange) : t('challenge:noAnswers')}
          />
        </Column>
      </StackingRow>
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none" accessible>
      <AppText variant="overline">{label}</AppText>
      <AppText variant="figure">{value}</AppText>
    </Column>
  );
}
