import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { listRowStyle } from '@/components/ui/ListRow';
import { TitledText } from '@/components/ui/TitledText';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  description: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ActionRow(props: ActionRowProps) {
  const { icon, label, description, isBusy, isDisabled, onPress } = props;
  const colors = useColors();
  return (
    <Touchable
      role="button"
      label={`${label}, ${description}`}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} size={sizes.touchTarget} />
      <TitledText
        title={label}
        titleColor={isDisabled ? 'textTertiary' : 'textPrimary'}
        caption={description}
      />
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textTertiary} />
      ) : (
        <Icon icon={ChevronRight} size={16} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...listRowStyle, gap: spacing.md, paddingVertical: spacing.md },
});
