import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useSheetState } from './useSheetState';

/**
 * Intercepts leaving the screen while `hasUnsavedInput` is true. Spread `sheetProps` onto a
 * `DiscardSheet`, and call `allowExit` before navigating after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useSheetState();
  const isExitAllowedRef = useRef(false);
  const blockedActionRef = useRef<NavigationAction>(null);

  function allowExit(): void {
    isExitAllowedRef.current = true;
  }

  function resumeAllowedExit(): void {
    if (isExitAllowedRef.current && blockedActionRef.current) {
      navigation.dispatch(blockedActionRef.current);
    }
  }

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    blockedActionRef.current = data.action;
    if (isExitAllowedRef.current) resumeAllowedExit();
    else openSheet();
  });

  return {
    allowExit,
    sheetProps: { ...sheetProps, onConfirm: allowExit, onClosed: resumeAllowedExit },
  };
}
