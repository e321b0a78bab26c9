import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { AppText } from '@/components/ui/AppText';
import { FadeIn } from '@/components/ui/FadeIn';
import { Pill } from '@/components/ui/Pill';
import { Touchable, touchTargetStyle } from '@/components/ui/Touchable';
import { motion, radii, spacing } from '@/constants/theme';
import { isCheckInDue, isDecisionDue } from '@/domain/challengeProgress';
import { createStyleHook } from '@/hooks/createStyleHook';
import { startCheckInSequence } from '@/hooks/useCheckInSequence';
import { useToday } from '@/hooks/useToday';

/** A running card's "Check in" or "Decide" button, or its "Checked in" status. */
export function CardAction({ challenge }: ChallengeProps) {
  const { t } = useTranslation('challenge');
  const styles = useStyles();
  const today = useToday();

  function renderButton(label: string, onPress: () => void) {
    return (
      <Touchable label={`${label}, ${challenge.title}`} onPress={onPress} style={touchTargetStyle}>
        <View style={styles.button}>
          <AppText variant="bodyStrong" color="onAccent" align="center">
            {label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  if (isCheckInDue(challenge, today)) {
    return renderButton(t('actions.checkIn'), () => startCheckInSequence(challenge.id));
  }
  if (isDecisionDue(challenge, today)) {
    return renderButton(t('actions.decide'), () =>
      router.navigate(`/challenge/${challenge.id}/decision`),
    );
  }
  return (
    <FadeIn effect="pulse" durationMs={motion.pulseMs}>
      <Pill label={t('checkedIn')} icon={Check} tone="accent" />
    </FadeIn>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
