import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';
import { BackButton } from './NavigationButtons';
import { Screen } from './Screen';

interface ErrorScreenProps {
  cause: 'read_failed' | 'unsupported_schema' | 'render_failed';
  onRetry(): void;
  hasBackButton?: boolean;
}

export function ErrorScreen({ cause, onRetry, hasBackButton }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={hasBackButton && <BackButton />}
      footer={<Button label={t('actions.retry')} onPress={onRetry} />}
    >
      <EmptyState
        illustration={<IconTile icon={CircleAlert} size={72} tone="warning" isRound />}
        title={t(`errors.${cause}.title`)}
        message={t(`errors.${cause}.message`)}
      />
    </Screen>
  );
}
