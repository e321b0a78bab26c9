import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

function getGapSize(gap: LayoutProps['gap'] = 'md'): number {
  return gap === 'none' ? 0 : spacing[gap];
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: LayoutProps) {
  const layout = { rowGap: getGapSize(gap), alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({ gap, isWrapping, style, ...props }: LayoutProps & { isWrapping?: boolean }) {
  const rowStyle = [styles.row, { columnGap: getGapSize(gap) }, isWrapping && styles.wrapping];
  return <Column gap="none" align="center" {...props} style={[rowStyle, style]} />;
}

/** A `Row` that becomes a `Column` at large text sizes. */
export function StackingRow(props: LayoutProps) {
  return useIsLargeText() ? <Column {...props} align="stretch" /> : <Row {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
