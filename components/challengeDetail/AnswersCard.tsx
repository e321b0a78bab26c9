import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { useAnswerSummary } from '@/components/challenge/useAnswerSummary';
import { AnswerChart } from '@/components/charts/AnswerChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Row } from '@/components/ui/Layout';
import { sizes, spacing } from '@/constants/theme';
import { listChallengeDays } from '@/domain/challengeProgress';
import { listTimelineEntries, type TimelineEntry } from '@/domain/timeline';
import { useToday } from '@/hooks/useToday';

export function AnswersCard({ challenge }: ChallengeProps) {
  const { t } = useTranslation('challengeDetail');
  const answerSummary = useAnswerSummary(challenge.checkIns);
  const days = listChallengeDays(challenge, useToday());

  return (
    <Card style={styles.card}>
      <AppText variant="overline">{t('timeline.label')}</AppText>
      <AnswerChart days={days} height={48} label={answerSummary} />
      <DividedList>
        {listTimelineEntries(days).map((entry) => (
          <TimelineRow key={entry.dayIndex} entry={entry} />
        ))}
      </DividedList>
    </Card>
  );
}

function TimelineRow({ entry }: { entry: TimelineEntry }) {
  const { firstDayIndex, dayIndex, state, desire, note } = entry;
  const { t } = useTranslation(['challengeDetail', 'challenge']);
  const isUnanswered = state === 'missed' || state === 'due';
  return (
    <Row accessible style={styles.row}>
      <Row isFlexible isWrapping>
        <AppText variant="bodyStrong" color={state === 'missed' ? 'textTertiary' : 'textPrimary'}>
          {firstDayIndex < dayIndex
            ? t('timeline.dayRange', { firstDayIndex, dayIndex })
            : t('challenge:day', { dayIndex })}
        </AppText>
        <AppText variant="caption" color={isUnanswered ? 'textTertiary' : 'textSecondary'}>
          {isUnanswered ? t(`timeline.${state}`) : note}
        </AppText>
      </Row>
      <AppText variant="figure">{desire}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
