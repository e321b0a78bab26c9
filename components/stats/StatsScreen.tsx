import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { ScreenTitle } from '@/components/ui/Headings';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { usePremiumStore } from '@/contexts/StoresContext';
import { useQuery } from '@/hooks/useQuery';
import { loadStats } from '@/stores/loadStats';

import { EmptyStats } from './EmptyStats';
import { HoldRateCard } from './HoldRateCard';
import { Insights } from './Insights';
import { LockedChartCard } from './LockedChartCard';
import { MonthlyChartCard } from './MonthlyChartCard';
import { SavingsTotals } from './SavingsTotals';

export function StatsScreen() {
  const { t } = useTranslation('stats');
  const services = useServices();
  const isPremium = usePremiumStore((state) => state.isPremium);
  const query = useQuery(useCallback(() => loadStats(services), [services]));

  if (query.status === 'loading') return <LoadingScreen />;
  if (query.status === 'failed') {
    return <ErrorScreen cause="read_failed" onRetry={query.retryQuery} />;
  }

  const { savings, outcomes, monthlyTotals, desireCurve } = query.data;
  return (
    <Screen>
      <ScreenTitle title={t('title')} />
      {outcomes.finishedCount === 0 ? (
        <EmptyStats />
      ) : (
        <>
          <SavingsTotals savings={savings} />
          <HoldRateCard outcomes={outcomes} />
          {isPremium ? <MonthlyChartCard totals={monthlyTotals} /> : <LockedChartCard />}
          <Insights outcomes={outcomes} desireCurve={desireCurve} />
        </>
      )}
    </Screen>
  );
}
