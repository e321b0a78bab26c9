import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Column, Row } from './Layout';
import { ToastHost } from './ToastHost';

interface ScreenProps {
  children?: ReactNode;
  /** A fixed row above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Set it to false if `children` scroll by themselves. They then receive no padding. */
  isScrollable?: boolean;
}

/** The frame of every screen: safe areas, scrolling and the toast. */
export function Screen({
  children,
  header,
  footer,
  floatingAction,
  isScrollable = true,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The line above the footer shows that more content lies below it.
  const borderColor =
    Math.round(contentHeight - viewportHeight) > 0 ? colors.border : 'transparent';
  const contentBottomPadding = footer ? spacing.md : insets.bottom + spacing.xl;

  return (
    <View style={[styles.flexible, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {header && <Row style={styles.header}>{header}</Row>}
      <View style={styles.flexible}>
        {isScrollable ? (
          <ScrollView
            // Lets a hardware keyboard scroll content that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            contentContainerStyle={[styles.content, { paddingBottom: contentBottomPadding }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <View style={styles.overlay}>
          <ToastHost />
          {floatingAction}
        </View>
      </View>
      {footer && (
        <Column
          gap="sm"
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md, borderColor }]}
        >
          {footer}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.screen },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
});
