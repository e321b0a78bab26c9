import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const CLOSE_DISTANCE = 96;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.5;

/** Tracks a downward drag, and calls `onRequestClose` if it ends far or fast enough. */
export function useDragToClose(onRequestClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));

  const panResponder = useMemo(() => {
    // The offset always returns to 0, because the owner can refuse to close.
    function resetOffset(): void {
      Animated.spring(dragOffset, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease(_, { dy, vy }) {
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) onRequestClose();
        resetOffset();
      },
      onPanResponderTerminate: resetOffset,
    });
  }, [dragOffset, onRequestClose]);

  return { dragOffset, dragHandlers: panResponder.panHandlers };
}
