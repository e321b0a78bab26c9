import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { FadeIn } from '@/components/ui/FadeIn';
import { Column } from '@/components/ui/Layout';
import type { ColorName } from '@/constants/theme';
import { CHALLENGE_DAY_COUNT } from '@/domain/challenge';
import type { ChallengeDay } from '@/domain/challengeProgress';
import { useColors } from '@/hooks/useColors';

export type RingDay = Pick<ChallengeDay, 'dayIndex' | 'state' | 'isCurrent'>;

interface DayRingProps {
  days: readonly RingDay[];
  size: number;
  /** Shown at the centre. */
  children: ReactNode;
}

// Radii in the units of the 100 x 100 view box.
const OUTER_RADIUS = 48;
const INNER_RADIUS = 41;
const CURRENT_DAY_INNER_RADIUS = 35;

const TICK_COLORS: Record<ChallengeDay['state'], ColorName> = {
  answered: 'accent',
  due: 'accent',
  missed: 'chartNeutral',
  upcoming: 'border',
};

export function DayRing({ days, size, children }: DayRingProps) {
  const colors = useColors();
  return (
    <Column gap="none" align="center" justify="center" style={{ width: size, height: size }}>
      <FadeIn aria-hidden effect="turn" style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {days.map(({ dayIndex, state, isCurrent }) => (
            <Line
              key={dayIndex}
              y1={-OUTER_RADIUS}
              y2={isCurrent ? -CURRENT_DAY_INNER_RADIUS : -INNER_RADIUS}
              transform={`rotate(${((dayIndex - 0.5) * 360) / CHALLENGE_DAY_COUNT})`}
              stroke={colors[TICK_COLORS[state]]}
              strokeWidth={3.8}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </FadeIn>
      {children}
    </Column>
  );
}
