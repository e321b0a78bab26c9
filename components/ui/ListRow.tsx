import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const DESTINATION_ICONS = { internal: ChevronRight, external: ArrowUpRight };

interface ListRowProps {
  label: string;
  labelColor?: ColorName;
  value?: string;
  /** `internal` opens a screen or sheet and `external` leaves the app. Omit it to act in place. */
  destination?: keyof typeof DESTINATION_ICONS;
  isBusy?: boolean;
  onPress(): void;
}

export function ListRow({ label, labelColor, value, destination, isBusy, onPress }: ListRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role={destination === 'external' ? 'link' : 'button'}
      label={value ? `${label}, ${value}` : label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={listRowStyle}
    >
      <Row justify="space-between" isFlexible isWrapping>
        <AppText color={labelColor}>{label}</AppText>
        {value !== undefined && <AppText variant="caption">{value}</AppText>}
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={colors.textTertiary} />}
      {destination && <Icon icon={DESTINATION_ICONS[destination]} size={16} />}
    </Touchable>
  );
}

/** A card with a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export const listRowStyle = {
  minHeight: sizes.button,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingVertical: spacing.sm,
} as const;

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0, borderRadius: radii.control },
});
