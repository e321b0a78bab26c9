import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { motion, sizes } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled control that dims while pressed. Its role defaults to `button`. */
export function Touchable({ label, onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { opacity: motion.pressedOpacity }]}
    />
  );
}

/** Centres a control that is drawn smaller than 44 pt inside a full-size target. */
export const touchTargetStyle: ViewStyle = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  justifyContent: 'center',
};
