import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { RingIllustration } from '@/components/charts/RingIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle } from '@/components/ui/Headings';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useChallengeStore } from '@/contexts/StoresContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { hasNoChallenges } from '@/stores/challengeLists';

import { AddButton } from './AddButton';
import { ChallengeList } from './ChallengeList';
import { SavingsCard } from './SavingsCard';

function openNewChallenge(): void {
  router.navigate('/challenge/new');
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const today = useToday();
  const isEmpty = useChallengeStore(hasNoChallenges);

  const summary = (
    <Column>
      <ScreenTitle title={t('title')} subtitle={formatDate(today, 'weekdayMonthDay')} />
      <SavingsCard />
    </Column>
  );

  if (isEmpty) {
    return (
      <Screen>
        {summary}
        <EmptyState
          illustration={<RingIllustration icon={ShoppingBag} />}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button label={t('startChallenge')} onPress={openNewChallenge} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      floatingAction={<AddButton label={t('startChallenge')} onPress={openNewChallenge} />}
    >
      <ChallengeList header={summary} />
    </Screen>
  );
}
