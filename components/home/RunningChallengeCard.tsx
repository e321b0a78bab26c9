import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { ItemPhoto } from '@/components/challenge/ItemPhoto';
import { useAnswerSummary } from '@/components/challenge/useAnswerSummary';
import { AnswerChart } from '@/components/charts/AnswerChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row, StackingRow } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import {
  getCurrentDayIndex,
  getCurrentStreak,
  listChallengeDays,
} from '@/domain/challengeProgress';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { CardAction } from './CardAction';

export const RunningChallengeCard = memo(function RunningChallengeCard({
  challenge,
}: ChallengeProps) {
  const { id, title, priceMinorUnits, currency, photoFileName, checkIns } = challenge;
  const today = useToday();
  const answerSummary = useAnswerSummary(checkIns);
  const price = useFormatters().formatPrice(priceMinorUnits, currency);

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${title}, ${price}`}
        accessibilityHint={answerSummary}
        onPress={() => router.navigate(`/challenge/${id}`)}
        style={styles.summary}
      >
        <Row>
          <ItemPhoto fileName={photoFileName} size={52} />
          <Row gap="sm" justify="space-between" isFlexible isWrapping>
            <AppText variant="label" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="figure">{price}</AppText>
          </Row>
        </Row>
        <AnswerChart days={listChallengeDays(challenge, today)} height={26} label={answerSummary} />
      </Touchable>
      <StackingRow gap="sm" justify="space-between" style={styles.footer}>
        <ProgressText challenge={challenge} />
        <CardAction challenge={challenge} />
      </StackingRow>
    </Card>
  );
});

function ProgressText({ challenge }: ChallengeProps) {
  const { t } = useTranslation('challenge');
  const today = useToday();
  const dayIndex = getCurrentDayIndex(challenge, today);
  const streak = getCurrentStreak(challenge, today);
  const detail =
    streak > 0
      ? t('streak', { count: streak })
      : t('answeredDays', { count: challenge.checkIns.length, dayIndex });

  return (
    <AppText variant="caption">
      <AppText variant="captionStrong" color="textSecondary">
        {t('dayOfTotal', { dayIndex })}
      </AppText>
      {(streak > 0 || dayIndex > 1) && ` · ${detail}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  footer: { minHeight: sizes.touchTarget, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
