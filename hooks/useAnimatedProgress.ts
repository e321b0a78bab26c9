import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { motion } from '@/constants/theme';

/** Returns a value that starts at 0 and animates to each new `targetValue`. */
export function useAnimatedProgress(
  targetValue: number,
  durationMs: number,
  onAnimationEnd?: () => void,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const handleAnimationEnd = useEffectEvent(() => onAnimationEnd?.());

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: targetValue,
      duration: durationMs,
      easing: Easing.bezier(...motion.easing),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && handleAnimationEnd());
    return () => animation.stop();
  }, [durationMs, progress, targetValue]);

  return progress;
}
