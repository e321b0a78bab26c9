import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Layout';

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column gap="none" style={styles.heading}>
      <HeaderTitle title={title} />
      {subtitle !== undefined && <AppText variant="overline">{subtitle}</AppText>}
    </Column>
  );
}

/** The title without a margin, for use beside a header button. */
export function HeaderTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="title">
      {title}
    </AppText>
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
