import { Circle, Polyline, Rect, Svg } from 'react-native-svg';

import { FadeIn } from '@/components/ui/FadeIn';
import { CHALLENGE_DAY_COUNT, MAX_DESIRE } from '@/domain/challenge';
import type { DesireAnswer } from '@/domain/desireScore';
import { useColors } from '@/hooks/useColors';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

interface SparklineProps {
  /** In ascending `dayIndex` order. */
  answers: readonly DesireAnswer[];
  /** The spoken summary. */
  label: string;
  /** Shades the days from this one to day 30. */
  firstShadedDayIndex?: number;
}

const HEIGHT = 76;
const PADDING = 6;

/** Plots desire (0-10) against the 30 days. */
export function Sparkline({ answers, label, firstShadedDayIndex }: SparklineProps) {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();

  function calculateX(dayIndex: number): number {
    return PADDING + ((dayIndex - 1) / (CHALLENGE_DAY_COUNT - 1)) * (width - 2 * PADDING);
  }
  const points = answers.map(({ dayIndex, desire }) => ({
    x: calculateX(dayIndex),
    y: PADDING + (1 - desire / MAX_DESIRE) * (HEIGHT - 2 * PADDING),
  }));
  const lastPoint = points.at(-1);
  const shadeX = firstShadedDayIndex === undefined ? width : calculateX(firstShadedDayIndex - 0.5);

  return (
    <FadeIn
      accessible
      role="img"
      aria-label={label}
      effect="grow"
      onLayout={onLayout}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            x={shadeX}
            width={width - shadeX}
            height={HEIGHT}
            rx={6}
            fill={colors.surfaceMuted}
          />
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {lastPoint && (
            <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.textPrimary} />
          )}
        </Svg>
      )}
    </FadeIn>
  );
}
