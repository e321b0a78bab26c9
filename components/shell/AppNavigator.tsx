import { Stack } from 'expo-router';

import { useAppRefresh } from '@/hooks/useAppRefresh';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useReminderTap } from '@/hooks/useReminderTap';
import { useToastLifecycle } from '@/hooks/useToastLifecycle';

import { KeyboardAvoider } from './KeyboardAvoider';

// The route draws its own backdrop and panel.
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function AppNavigator() {
  useAppRefresh();
  useReminderTap();
  useToastLifecycle();
  const isMotionReduced = useReducedMotion();

  // These look like modals but stay in the stack, so sheets and system pickers can open above them.
  const modalOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    gestureEnabled: false,
  } as const;

  return (
    <Stack
      screenLayout={({ children }) => <KeyboardAvoider>{children}</KeyboardAvoider>}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="browser" options={modalOptions} />
      <Stack.Screen name="challenge/new" options={modalOptions} />
      <Stack.Screen name="challenge/[id]/check-in" options={SHEET_OPTIONS} />
      <Stack.Screen name="challenge/[id]/edit" options={modalOptions} />
      <Stack.Screen name="challenge/[id]/milestone/[day]" options={modalOptions} />
      <Stack.Screen name="premium" options={modalOptions} />
      <Stack.Screen name="share" options={{ animation: 'none' }} />
    </Stack>
  );
}
