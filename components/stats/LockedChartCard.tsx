import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Pill } from '@/components/ui/Pill';
import type { MonthlyAmounts } from '@/domain/stats/monthlyChart';

import { MonthlyBars } from './MonthlyBars';
import { useChartColumnCount } from './useChartColumnCount';

/** Only the proportions and the month names are displayed. */
const EXAMPLE_COLUMNS: MonthlyAmounts[] = [
  { month: '2000-01-01', savedMinorUnits: 3, spentMinorUnits: 2 },
  { month: '2000-02-01', savedMinorUnits: 7, spentMinorUnits: 1 },
  { month: '2000-03-01', savedMinorUnits: 4, spentMinorUnits: 5 },
  { month: '2000-04-01', savedMinorUnits: 10, spentMinorUnits: 2 },
  { month: '2000-05-01', savedMinorUnits: 6, spentMinorUnits: 3 },
  { month: '2000-06-01', savedMinorUnits: 8, spentMinorUnits: 1 },
];

export function LockedChartCard() {
  const { t } = useTranslation('stats');
  const columnCount = useChartColumnCount();

  return (
    <Card>
      <CardHeader title={t('chart.title')}>
        <Pill label={t('lockedChart.example')} icon={Lock} tone="highlight" />
      </CardHeader>
      <AppText variant="caption">{t('lockedChart.message')}</AppText>
      <MonthlyBars
        columns={EXAMPLE_COLUMNS.slice(0, columnCount)}
        label={t('lockedChart.summary')}
        currency={null}
      />
      <Button
        label={t('lockedChart.action')}
        variant="secondary"
        onPress={() => router.navigate('/premium?reason=chart')}
      />
    </Card>
  );
}
