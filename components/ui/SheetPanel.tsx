import type { ReactNode } from 'react';
import {
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { useDragToClose } from '@/hooks/useDragToClose';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Column, Row } from './Layout';
import { CloseButton } from './NavigationButtons';
import { PrivacyCover } from './PrivacyCover';

export interface SheetPanelProps {
  isOpen: boolean;
  /** Shown to the left of the close button. */
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** Shown directly above the panel. */
  overlay?: ReactNode;
  /** Called on a close button press, a backdrop press, a drag or the VoiceOver escape gesture. */
  onRequestClose(): void;
  onExitAnimationEnd?(): void;
}

/** The backdrop and panel of a bottom sheet. It fills its parent, a transparent modal. */
export function SheetPanel(props: SheetPanelProps) {
  const { isOpen, header, children, footer, overlay, onRequestClose, onExitAnimationEnd } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const { dragOffset, dragHandlers } = useDragToClose(onRequestClose);
  const progress = useAnimatedProgress(
    isOpen ? 1 : 0,
    motion.transitionMs,
    isOpen ? undefined : onExitAnimationEnd,
  );

  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : windowHeight, 0],
  });
  const animatedStyle = {
    opacity: isMotionReduced ? progress : 1,
    transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
  };

  return (
    <View
      onAccessibilityEscape={onRequestClose}
      style={[styles.container, { paddingTop: insets.top + spacing.sm }, !isOpen && styles.inert]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, { opacity: progress }]}>
        <Pressable tabIndex={-1} onPress={onRequestClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {overlay}
      <Animated.View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, animatedStyle]}
      >
        <View {...dragHandlers} style={styles.section}>
          <View style={styles.handle} />
          <Row>
            {header}
            <CloseButton onPress={onRequestClose} />
          </Row>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <Column style={styles.section}>{children}</Column>
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.section}>
            {footer}
          </Column>
        )}
      </Animated.View>
      <PrivacyCover />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  section: { paddingHorizontal: spacing.screen },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
