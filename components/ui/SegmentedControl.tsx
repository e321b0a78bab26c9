import { radii, shadows, sizes } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/hooks/createStyleHook';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly { value: Value; accessibilityLabel: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(value: Value): void {
    if (value === selectedValue) return;
    haptics.playSelection();
    onSelect(value);
  }

  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {segments.map(({ value, accessibilityLabel }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={accessibilityLabel}
            onPress={() => selectValue(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {value}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    padding: TRACK_PADDING,
    borderRadius: radii.control + TRACK_PADDING,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
