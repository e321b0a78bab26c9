import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { radii } from '@/constants/theme';
import type { OutcomeSummary } from '@/domain/stats/outcomeSummary';
import { useColors } from '@/hooks/useColors';

import { LegendItem } from './LegendItem';
import { RateHeader } from './RateHeader';

const SEGMENTS = [
  { status: 'skipped', color: 'accent' },
  { status: 'bought', color: 'chartNeutral' },
  { status: 'gave_in', color: 'chartFaint' },
] as const;

export function HoldRateCard({ outcomes }: { outcomes: OutcomeSummary }) {
  const { countsByStatus, finishedCount, heldCount } = outcomes;
  const { t } = useTranslation('stats');
  const colors = useColors();
  const segments = SEGMENTS.filter(({ status }) => countsByStatus[status] > 0);

  return (
    <Card>
      <RateHeader
        title={t('holdRate.title')}
        summary={t('holdRate.summary', { count: heldCount, total: finishedCount })}
        ratio={heldCount / finishedCount}
      />
      <Row gap="xs">
        {segments.map(({ status, color }) => (
          <View
            key={status}
            style={[
              styles.segment,
              { flex: countsByStatus[status], backgroundColor: colors[color] },
            ]}
          />
        ))}
      </Row>
      <Row isWrapping accessible>
        {segments.map(({ status, color }) => (
          <LegendItem
            key={status}
            label={t(`holdRate.${status}`, { count: countsByStatus[status] })}
            color={color}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ segment: { minWidth: 8, height: 8, borderRadius: radii.pill } });
