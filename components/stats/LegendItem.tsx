import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { type ColorName, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function LegendItem({ label, color }: { label: string; color: ColorName }) {
  const colors = useColors();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 9, height: 9, borderRadius: radii.pill } });
