import { View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';

interface CardProps extends ViewProps {
  variant?: 'surface' | 'accent' | 'highlight';
}

export function Card({ variant = 'surface', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  accent: { backgroundColor: colors.accentSubtle },
  highlight: { backgroundColor: colors.highlightSubtle },
}));
