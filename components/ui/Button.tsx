import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, motion, radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon } from './Icon';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  text: 'textSecondary',
  danger: 'onAccent',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a `StackingRow` equally with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isFlexible,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const labelColor = isDisabled ? 'textTertiary' : LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles[`${variant}Pressed`],
        isDisabled && variant !== 'text' && styles.disabled,
        isFlexible && !isLargeText && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} />}
      <AppText variant="label" color={labelColor} align="center">
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  flexible: { flex: 1 },
  primary: { backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.accentPressed },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  secondaryPressed: { backgroundColor: colors.surfaceMuted },
  text: {},
  textPressed: { opacity: motion.pressedOpacity },
  danger: { backgroundColor: colors.danger },
  dangerPressed: { opacity: 0.85 },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
