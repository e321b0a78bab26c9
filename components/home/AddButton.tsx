import Plus from 'lucide-react-native/icons/plus';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, shadows, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';

const SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

export function AddButton({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon icon={Plus} size={26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignSelf: 'flex-end',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.screen,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
