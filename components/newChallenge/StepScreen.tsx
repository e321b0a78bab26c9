import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScreenTitle } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { BackButton, CloseButton } from '@/components/ui/NavigationButtons';
import { Screen } from '@/components/ui/Screen';
import { radii } from '@/constants/theme';
import { useDraftStore } from '@/contexts/StoresContext';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const STEP_INDEXES = [0, 1, 2];

interface StepScreenProps {
  title: string;
  description?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of each New Challenge step. */
export function StepScreen({ title, description, footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = useDraftStore((state) => state.stepIndex);
  const setStepIndex = useDraftStore((state) => state.setStepIndex);
  useAnnouncement(title);

  const header = (
    <>
      {stepIndex > 0 ? <BackButton onPress={() => setStepIndex(stepIndex - 1)} /> : <CloseButton />}
      <Row gap="xs" isFlexible>
        {STEP_INDEXES.map((index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <AppText variant="overline">
        {t('position', { position: stepIndex + 1, total: STEP_INDEXES.length })}
      </AppText>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenTitle title={title} />
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
      {children}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
