import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { FadeIn } from './FadeIn';
import { Column } from './Layout';
import { Screen } from './Screen';

// Most reads end within a frame. The slow fade keeps the spinner invisible for those.
const FADE_DURATION_MS = 2000;

export function LoadingScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Screen>
      <Column justify="center" isFlexible>
        <FadeIn effect="rise" durationMs={FADE_DURATION_MS}>
          <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
        </FadeIn>
      </Column>
    </Screen>
  );
}
