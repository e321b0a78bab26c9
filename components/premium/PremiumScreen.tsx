import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Globe from 'lucide-react-native/icons/globe';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { CloseButton } from '@/components/ui/NavigationButtons';
import { Screen } from '@/components/ui/Screen';
import { TitledText } from '@/components/ui/TitledText';
import { usePremiumStore } from '@/contexts/StoresContext';

import { PremiumHeader } from './PremiumHeader';
import { PurchaseActions } from './PurchaseActions';

export const PREMIUM_FEATURES = ['limit', 'import', 'browser', 'chart'] as const;

const ICONS = { limit: InfinityIcon, import: Link, browser: Globe, chart: ChartColumn };

interface PremiumScreenProps {
  /** The locked feature that led here. */
  reason?: (typeof PREMIUM_FEATURES)[number];
}

export function PremiumScreen({ reason }: PremiumScreenProps) {
  const { t } = useTranslation('premium');
  const isPremium = usePremiumStore((state) => state.isPremium);

  return (
    <Screen
      header={
        <Row justify="flex-end" isFlexible>
          <CloseButton />
        </Row>
      }
      footer={
        isPremium ? <Button label={t('owned.done')} onPress={router.back} /> : <PurchaseActions />
      }
    >
      <PremiumHeader
        title={t(isPremium ? 'owned.title' : 'title')}
        message={t(isPremium ? 'owned.message' : `reasons.${reason ?? 'none'}`)}
      />
      {PREMIUM_FEATURES.map((feature) => (
        <Row key={feature} accessible>
          <IconTile icon={ICONS[feature]} size={44} tone="highlight" />
          <TitledText
            title={t(`benefits.${feature}.title`)}
            caption={t(`benefits.${feature}.description`)}
          />
        </Row>
      ))}
    </Screen>
  );
}
