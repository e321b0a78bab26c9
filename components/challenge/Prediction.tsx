import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';

import type { ChallengeProps } from './ChallengeLoader';

export function Prediction({ challenge: { predictedHold, confidence } }: ChallengeProps) {
  const { t } = useTranslation('challenge');
  return (
    <Column gap="none">
      <AppText variant="overline">{t('prediction.label')}</AppText>
      <AppText variant="caption">
        <AppText variant="label">
          {t(predictedHold ? 'prediction.hold' : 'prediction.giveIn')}
        </AppText>
        {` · ${t('prediction.confidence', { confidence })}`}
      </AppText>
    </Column>
  );
}
