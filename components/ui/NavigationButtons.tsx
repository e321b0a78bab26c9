import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface NavigationButtonProps {
  /** Defaults to returning to the previous screen. */
  onPress?(): void;
}

export function BackButton({ onPress = router.back }: NavigationButtonProps) {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={onPress} />;
}

export function CloseButton({ onPress = router.back }: NavigationButtonProps) {
  const { t } = useTranslation();
  return <IconButton icon={X} label={t('actions.close')} onPress={onPress} />;
}
