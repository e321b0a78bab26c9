import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

interface ImportProgressRowProps {
  message: string;
  onCancel(): void;
}

export function ImportProgressRow({ message, onCancel }: ImportProgressRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(message);

  return (
    <Row gap="sm">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText color="textSecondary" isFlexible>
        {message}
      </AppText>
      <Button label={t('actions.cancel')} variant="text" onPress={onCancel} />
    </Row>
  );
}
