import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

const TARGET_PADDING = (sizes.touchTarget - sizes.headerButton) / 2;

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <View style={[styles.circle, isDisabled && styles.disabled]}>
        <Icon icon={icon} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { padding: TARGET_PADDING, marginHorizontal: -TARGET_PADDING },
  circle: {
    width: sizes.headerButton,
    height: sizes.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.4 },
}));
