import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { RingIllustration } from '@/components/charts/RingIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useChallengeStore } from '@/contexts/StoresContext';

export function EmptyStats() {
  const { t } = useTranslation(['stats', 'home']);
  const hasRunningChallenge = useChallengeStore((state) => state.runningChallenges.length > 0);

  return (
    <EmptyState
      illustration={<RingIllustration icon={ChartColumn} />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      {hasRunningChallenge ? (
        <Button
          label={t('empty.action')}
          variant="secondary"
          onPress={() => router.navigate('/')}
        />
      ) : (
        <Button
          label={t('home:startChallenge')}
          onPress={() => router.navigate('/challenge/new')}
        />
      )}
    </EmptyState>
  );
}
