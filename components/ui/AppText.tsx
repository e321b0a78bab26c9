import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, maxFontScales, type TextVariant, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a `Row`. */
  isFlexible?: boolean;
}

const LARGE_SERIF_VARIANTS: readonly TextVariant[] = ['display', 'hero', 'title', 'heading'];

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  caption: 'textSecondary',
  overline: 'textTertiary',
  small: 'textSecondary',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'textPrimary',
  align,
  isFlexible,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const isLargeSerif = LARGE_SERIF_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isLargeSerif ? maxFontScales.largeSerif : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isFlexible ? styles.flexible : styles.shrinkable,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
});
