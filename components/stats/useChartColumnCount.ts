import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 6;

/** Returns how many months fit in a card, each as wide as a touch target and its scaled label. */
export function useChartColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const chartWidth = width - 2 * (spacing.screen + spacing.lg);
  const columnCount = Math.floor(chartWidth / (sizes.touchTarget * Math.max(fontScale, 1)));
  return Math.min(Math.max(columnCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
}
