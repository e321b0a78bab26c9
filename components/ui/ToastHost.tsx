import { useIsFocused } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { motion, radii, shadows, spacing } from '@/constants/theme';
import { useToastStore } from '@/contexts/StoresContext';
import { createStyleHook } from '@/hooks/createStyleHook';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';

const ICONS = { success: Check, achievement: Award, error: CircleAlert };

/** Each screen hosts the toast while it has focus, because a native modal covers root views. */
export function ToastHost() {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  return (
    <FadeIn key={toast.message} effect="rise" durationMs={motion.transitionMs} style={styles.toast}>
      <Icon icon={ICONS[toast.kind]} color="background" strokeWidth={2} />
      <AppText variant="captionStrong" color="background">
        {toast.message}
      </AppText>
    </FadeIn>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
