import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Layout';

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column gap="none" style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText variant="overline">{subtitle}</AppText>}
    </Column>
  );
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="overline" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
