import { StyleSheet } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import type { AchievementProgress } from '@/domain/achievementProgress';
import { useColors } from '@/hooks/useColors';

import { ACHIEVEMENT_ICONS } from './achievementIcons';

interface BadgeProps {
  achievement: AchievementProgress;
  size: number;
}

// In the units of the 100 x 100 view box.
const RING_PROPS = { r: 47, strokeWidth: 4.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;
const TILE_SIZE_RATIO = 5 / 6;

/** The achievement's icon inside its progress ring. Decorative: adjacent text gives the state. */
export function Badge({ achievement, size }: BadgeProps) {
  const { code, currentValue, threshold, unlockDate } = achievement;
  const colors = useColors();

  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={unlockDate ? colors.highlight : colors.border} />
        {!unlockDate && currentValue > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.chartNeutral}
            strokeDasharray={[(CIRCUMFERENCE * currentValue) / threshold, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <IconTile
        icon={ACHIEVEMENT_ICONS[code]}
        size={size * TILE_SIZE_RATIO}
        tone={unlockDate ? 'highlight' : 'neutral'}
        isRound
      />
    </Column>
  );
}
