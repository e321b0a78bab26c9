import { Animated, type ViewProps } from 'react-native';

import { motion } from '@/constants/theme';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { useReducedMotion } from '@/hooks/useReducedMotion';

type Effect = 'rise' | 'grow' | 'turn' | 'pulse';

interface FadeInProps extends ViewProps {
  /** The movement that accompanies the fade. Reduced motion omits it. */
  effect: Effect;
  durationMs?: number;
}

function createEffectStyle(effect: Effect, progress: Animated.Value) {
  function interpolateProgress(outputRange: number[] | string[]) {
    const inputRange = outputRange.map((_, index) => index / (outputRange.length - 1));
    return progress.interpolate({ inputRange, outputRange });
  }
  switch (effect) {
    case 'rise':
      return { transform: [{ translateY: interpolateProgress([8, 0]) }] };
    case 'grow':
      return { transformOrigin: 'bottom', transform: [{ scaleY: interpolateProgress([0.2, 1]) }] };
    case 'turn':
      return { transform: [{ rotate: interpolateProgress(['-24deg', '0deg']) }] };
    case 'pulse':
      return { transform: [{ scale: interpolateProgress([0.9, 1.08, 1]) }] };
  }
}

/** Animates its children once, when it mounts. */
export function FadeIn({ effect, durationMs = motion.chartMs, style, ...viewProps }: FadeInProps) {
  const progress = useAnimatedProgress(1, durationMs);
  const effectStyle = useReducedMotion() ? null : createEffectStyle(effect, progress);
  return <Animated.View {...viewProps} style={[style, { opacity: progress }, effectStyle]} />;
}
