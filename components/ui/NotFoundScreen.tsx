import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';
import { Screen } from './Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        illustration={<IconTile icon={SearchX} size={72} isRound />}
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </Screen>
  );
}
