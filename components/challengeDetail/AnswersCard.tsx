import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { useAnswerSummary } from '@/components/challenge/useAnswerSummary';
import { AnswerChart } from '@/components/charts/AnswerChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Layout';
import { sizes, spacing } from '@/constants/theme';
import { type ChallengeDay, listChallengeDays } from '@/domain/challengeProgress';
import { useToday } from '@/hooks/useToday';

export function AnswersCard({ challenge }: ChallengeProps) {
  const { t } = useTranslation('challengeDetail');
  const answerSummary = useAnswerSummary(challenge.checkIns);
  const days = listChallengeDays(challenge, useToday());
  const timelineDays = days.filter((day) => day.state !== 'upcoming').reverse();

  return (
    <Card style={styles.card}>
      <AppText variant="overline">{t('timeline.label')}</AppText>
      <AnswerChart days={days} height={48} label={answerSummary} />
      <View>
        {timelineDays.map((day, index) => (
          <Fragment key={day.dayIndex}>
            {index > 0 && <Divider />}
            <TimelineRow day={day} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

function TimelineRow({ day: { dayIndex, state, desire, note } }: { day: ChallengeDay }) {
  const { t } = useTranslation(['challengeDetail', 'challenge']);
  const isUnanswered = state === 'missed' || state === 'due';
  return (
    <Row accessible style={styles.row}>
      <Row isFlexible isWrapping>
        <AppText variant="bodyStrong" color={state === 'missed' ? 'textTertiary' : 'textPrimary'}>
          {t('challenge:day', { dayIndex })}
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
