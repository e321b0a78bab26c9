import { useTranslation } from 'react-i18next';

import { Sparkline } from '@/components/charts/Sparkline';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { CHALLENGE_DAY_COUNT } from '@/domain/challenge';
import type { DesireAnswer } from '@/domain/desireScore';
import { summarizeDesireCurve } from '@/domain/stats/desireCurve';
import { useFormatters } from '@/hooks/useFormatters';

interface DesireCurveProps {
  curve: readonly DesireAnswer[];
}

export function DesireCurveCard({ curve }: DesireCurveProps) {
  const { t } = useTranslation('stats');
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('desireCurve.title')}
      </AppText>
      <DesireCurve curve={curve} />
    </Card>
  );
}

function DesireCurve({ curve }: DesireCurveProps) {
  const { t } = useTranslation(['stats', 'challenge']);
  const { formatNumber } = useFormatters();
  const summary = summarizeDesireCurve(curve);
  if (!summary) return <AppText variant="caption">{t('desireCurve.notEnoughData')}</AppText>;

  const values = {
    start: formatNumber(summary.start.desire),
    startDay: summary.start.dayIndex,
    end: formatNumber(summary.end.desire),
    endDay: summary.end.dayIndex,
  };
  return (
    <>
      <AppText variant="caption">{t(`desireCurve.shapes.${summary.shape}`, values)}</AppText>
      <Column gap="none">
        <Sparkline answers={curve} label={t('desireCurve.summary', values)} />
        <Divider />
      </Column>
      <Row aria-hidden justify="space-between" isWrapping>
        <AppText variant="caption">{t('challenge:day', { dayIndex: 1 })}</AppText>
        <AppText variant="caption">{t('challenge:day', { dayIndex: CHALLENGE_DAY_COUNT })}</AppText>
      </Row>
    </>
  );
}
