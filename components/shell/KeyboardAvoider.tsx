import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps a route above the keyboard. It wraps the route and not `Screen`, because a view that mounts
 * while the keyboard is open, as each New Challenge step does, receives no keyboard event.
 */
export function KeyboardAvoider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which footers already add.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
