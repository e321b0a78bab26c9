import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator } from 'react-native';

import { type ColorName, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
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

export const listRowStyle = {
  minHeight: sizes.button,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingVertical: spacing.sm,
} as const;
