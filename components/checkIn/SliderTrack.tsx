import { View } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { MAX_DESIRE } from '@/domain/challenge';
import { createStyleHook } from '@/hooks/createStyleHook';

export const THUMB_SIZE = 30;
const STEP_DOT_SIZE = 4;
const STEPS = Array.from({ length: MAX_DESIRE + 1 }, (_, step) => step);

/** Draws the slider's track, steps and thumb. It handles no input. */
export function SliderTrack({ desire }: { desire: number }) {
  const styles = useStyles();
  const thumbPercent = (100 * desire) / MAX_DESIRE;
  return (
    <View style={styles.track}>
      {STEPS.map((step) => (
        <View key={step} style={styles.stepDot} />
      ))}
      <View style={styles.thumbRange}>
        <View style={[styles.fill, { right: `${100 - thumbPercent}%` }]} />
        <View style={[styles.thumb, { left: `${thumbPercent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: (THUMB_SIZE - STEP_DOT_SIZE) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  stepDot: {
    width: STEP_DOT_SIZE,
    height: STEP_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.chartNeutral,
  },
  thumbRange: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.controlThumb,
    boxShadow: shadows.control,
  },
}));
