import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { ScreenTitle } from '@/components/ui/Headings';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { loadAchievements } from '@/stores/loadAchievements';

import { AchievementGrid } from './AchievementGrid';

export function AchievementsScreen() {
  const { t } = useTranslation('achievements');
  const services = useServices();
  const query = useQuery(useCallback(() => loadAchievements(services), [services]));

  if (query.status === 'loading') return <LoadingScreen />;
  if (query.status === 'failed') {
    return <ErrorScreen cause="read_failed" onRetry={query.retryQuery} />;
  }

  const achievements = query.data;
  const unlockedCount = achievements.filter(({ unlockDate }) => unlockDate !== null).length;
  return (
    <Screen>
      <ScreenTitle
        title={t('title')}
        subtitle={t('unlockedCount', { count: unlockedCount, total: achievements.length })}
      />
      <AchievementGrid achievements={achievements} />
    </Screen>
  );
}
