import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Layout';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action to take next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <Column align="center">
        {illustration}
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingBottom: spacing.xl },
  message: { maxWidth: 320 },
});
