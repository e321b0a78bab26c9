import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { MIN_INSIGHT_CHALLENGE_COUNT, type OutcomeSummary } from '@/domain/stats/outcomeSummary';
import type { Stats } from '@/stores/loadStats';

import { DesireCurveCard } from './DesireCurveCard';
import { RateHeader } from './RateHeader';

export function Insights({ outcomes, desireCurve }: Pick<Stats, 'outcomes' | 'desireCurve'>) {
  const remainingCount = MIN_INSIGHT_CHALLENGE_COUNT - outcomes.finishedCount;
  if (remainingCount > 0) return <PendingInsightsCard remainingCount={remainingCount} />;
  return (
    <>
      <DesireCurveCard curve={desireCurve} />
      <PredictionCard outcomes={outcomes} />
    </>
  );
}

function PendingInsightsCard({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation('stats');
  return (
    <Card>
      <Row gap="sm">
        <Icon icon={Hourglass} />
        <AppText role="heading" variant="label">
          {t('pendingInsights.title')}
        </AppText>
      </Row>
      <AppText variant="caption">{t('pendingInsights.message', { count: remainingCount })}</AppText>
    </Card>
  );
}

function PredictionCard({ outcomes }: { outcomes: OutcomeSummary }) {
  const { correctPredictionCount, finishedCount, unexpectedHoldCount } = outcomes;
  const { t } = useTranslation('stats');
  return (
    <Card>
      <RateHeader
        title={t('predictions.title')}
        summary={t('predictions.summary', { count: correctPredictionCount, total: finishedCount })}
        ratio={correctPredictionCount / finishedCount}
      />
      {unexpectedHoldCount > 0 && (
        <>
          <Divider />
          <AppText variant="caption">
            {t('predictions.unexpectedHolds', { count: unexpectedHoldCount })}
          </AppText>
        </>
      )}
    </Card>
  );
}
