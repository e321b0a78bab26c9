import { Rect, Svg } from 'react-native-svg';

import { FadeIn } from '@/components/ui/FadeIn';
import type { MonthlyAmounts } from '@/domain/stats/monthlyChart';
import { useColors } from '@/hooks/useColors';

export const BAR_COLORS = { saved: 'accent', spent: 'chartNeutral' } as const;
export const MAX_BAR_HEIGHT = 96;

const ZERO_BAR_HEIGHT = 2;
/** The smallest non-zero amount stays taller than zero. */
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH = 14;
const BAR_GAP = 3;

interface BarPairProps {
  amounts: MonthlyAmounts;
  /** The amount that a bar of full height represents. */
  maxMinorUnits: number;
}

function calculateBarHeight(minorUnits: number, maxMinorUnits: number): number {
  if (minorUnits === 0) return ZERO_BAR_HEIGHT;
  return Math.max(Math.round((MAX_BAR_HEIGHT * minorUnits) / maxMinorUnits), MIN_BAR_HEIGHT);
}

/** Draws the saved bar beside the spent bar. It is as tall as the taller one. */
export function BarPair({ amounts, maxMinorUnits }: BarPairProps) {
  const colors = useColors();
  const bars = [
    { minorUnits: amounts.savedMinorUnits, color: BAR_COLORS.saved },
    { minorUnits: amounts.spentMinorUnits, color: BAR_COLORS.spent },
  ].map(({ minorUnits, color }, index) => ({
    x: index * (BAR_WIDTH + BAR_GAP),
    height: calculateBarHeight(minorUnits, maxMinorUnits),
    fill: minorUnits === 0 ? colors.border : colors[color],
  }));
  const pairHeight = Math.max(...bars.map(({ height }) => height));

  return (
    <FadeIn effect="grow">
      <Svg width={2 * BAR_WIDTH + BAR_GAP} height={pairHeight}>
        {bars.map((bar) => (
          <Rect
            key={bar.x}
            {...bar}
            y={pairHeight - bar.height}
            width={BAR_WIDTH}
            rx={Math.min(bar.height / 2, 4)}
          />
        ))}
      </Svg>
    </FadeIn>
  );
}
