import { Animated, View } from 'react-native';

import { motion, radii, shadows } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { AppText } from './AppText';
import { listRowStyle } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, which gives it a full-size touch target and one spoken label. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const durationMs = useReducedMotion() ? 0 : motion.transitionMs;
  const translateX = useAnimatedProgress(isOn ? THUMB_TRAVEL : 0, durationMs);

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      style={listRowStyle}
    >
      <AppText isFlexible>{label}</AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.chartNeutral },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.controlThumb,
    boxShadow: shadows.control,
  },
}));
