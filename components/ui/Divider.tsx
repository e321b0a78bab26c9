import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function Divider({ color = 'border' }: { color?: ColorName }) {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
