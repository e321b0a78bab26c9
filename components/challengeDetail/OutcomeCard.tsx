import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { Prediction } from '@/components/challenge/Prediction';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { type FinishedStatus, isPredictionCorrect } from '@/domain/challenge';
import { useFormatters } from '@/hooks/useFormatters';

export function OutcomeCard({ challenge, status }: ChallengeProps & { status: FinishedStatus }) {
  const { priceMinorUnits, currency, highestDayIndex, predictedHold } = challenge;
  const { t } = useTranslation('challengeDetail');
  const price = useFormatters().formatPrice(priceMinorUnits, currency);
  const accent = status === 'skipped' ? 'accent' : undefined;
  const isCorrect = isPredictionCorrect(predictedHold, status);

  return (
    <>
      <Card variant={accent}>
        <AppText variant="overline" color={accent}>
          {t('outcome.label')}
        </AppText>
        <AppText variant="heading" color={accent}>
          {t(`outcome.${status}.title`, { price, dayIndex: highestDayIndex })}
        </AppText>
        <AppText color="textSecondary">{t(`outcome.${status}.message`)}</AppText>
      </Card>
      <Card>
        <Prediction challenge={challenge} />
        <AppText variant="caption">
          {t(isCorrect ? 'outcome.predictionCorrect' : 'outcome.predictionIncorrect')}
        </AppText>
      </Card>
    </>
  );
}
