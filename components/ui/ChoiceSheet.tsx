import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { AppText } from './AppText';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

export interface ChoiceSheetProps<Value> extends Omit<
  SheetProps,
  'children' | 'footer' | 'onClosed'
> {
  choices: readonly { value: Value; label: string; detail?: string }[];
  selectedValue: Value;
  /** The sheet closes when it resolves, and shows an error if it rejects. */
  onSelect(value: Value): unknown;
}

export function ChoiceSheet<Value extends string>({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  const selectAction = useAsyncAction(async (value: Value) => {
    await onSelect(value);
    sheetProps.onRequestClose();
  });

  return (
    <Sheet
      {...sheetProps}
      footer={selectAction.hasFailed && <SaveErrorNotice />}
      onClosed={selectAction.clearFailure}
    >
      <DividedList role="radiogroup" aria-label={sheetProps.title}>
        {choices.map(({ value, label, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              label={detail ? `${label}, ${detail}` : label}
              onPress={() => selectAction.runAction(value)}
              style={styles.choice}
            >
              <AppText variant={isSelected ? 'label' : 'input'} isFlexible>
                {label}
              </AppText>
              <AppText variant="caption">{detail}</AppText>
              <View style={styles.checkSlot}>
                {isSelected && <Icon icon={Check} color="accent" strokeWidth={2.25} />}
              </View>
            </Touchable>
          );
        })}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  checkSlot: { width: 18 },
});
