import { useTranslation } from 'react-i18next';

import { Sparkline } from '@/components/charts/Sparkline';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import {
  calculateDesireScore,
  calculateDesireTrend,
  FIRST_DOUBLE_WEIGHT_DAY,
  MAX_DESIRE_SCORE,
} from '@/domain/desireScore';

import type { ChallengeProps } from './ChallengeLoader';
import { useAnswerSummary } from './useAnswerSummary';

export function ScoreCard({ challenge: { checkIns } }: ChallengeProps) {
  const { t } = useTranslation('challenge');
  const answerSummary = useAnswerSummary(checkIns);
  const score = calculateDesireScore(checkIns);
  const trend = calculateDesireTrend(checkIns);

  return (
    <Card>
      <AppText variant="overline">{t('score.label')}</AppText>
      {score === null || trend === null ? (
        <>
          <AppText variant="heading">{t('score.notEnoughData')}</AppText>
          <AppText variant="caption">{t('score.notEnoughDataHint')}</AppText>
        </>
      ) : (
        <>
          <Row align="baseline" justify="space-between" isWrapping>
            <Row gap="xs" align="baseline" accessible>
              <AppText variant="display">{score}</AppText>
              <AppText variant="figure" color="textTertiary">
                /{MAX_DESIRE_SCORE}
              </AppText>
            </Row>
            <AppText variant="caption">{t(`score.trend.${trend}`)}</AppText>
          </Row>
          <Sparkline
            answers={checkIns}
            label={answerSummary}
            firstShadedDayIndex={FIRST_DOUBLE_WEIGHT_DAY}
          />
          <Row justify="space-between" isWrapping>
            <AppText variant="caption">{t('day', { dayIndex: 1 })}</AppText>
            <AppText variant="caption">{t('score.weighting')}</AppText>
          </Row>
        </>
      )}
    </Card>
  );
}
