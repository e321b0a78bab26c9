import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// The setting is read asynchronously, so one shared value avoids a wrong first frame per component.
const useMotionSetting = create(() => ({ isReduced: false }));

function setReducedMotion(isReduced: boolean): void {
  useMotionSetting.setState({ isReduced });
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

export function useReducedMotion(): boolean {
  return useMotionSetting((state) => state.isReduced);
}
