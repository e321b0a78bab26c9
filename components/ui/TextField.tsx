import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { maxFontScales, radii, spacing, typography } from '@/constants/theme';
import { countCodePoints, normalizeText } from '@/domain/textInput';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength' | 'multiline'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** The label is then only announced by screen readers. */
  isLabelHidden?: boolean;
  variant?: 'line' | 'multiline' | 'amount';
  errorMessage?: string;
  /** Shows a counter near this length. Longer text is kept, so that a paste loses nothing. */
  lengthLimit?: number;
  icon?: LucideIcon;
  trailingControl?: ReactNode;
}

const COUNTER_THRESHOLD_RATIO = 0.8;

export function TextField({
  label,
  isLabelHidden,
  variant = 'line',
  errorMessage,
  lengthLimit = Infinity,
  icon,
  trailingControl,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  const length = countCodePoints(normalizeText(inputProps.value));
  const hasCounter = length >= lengthLimit * COUNTER_THRESHOLD_RATIO;
  const hasError = errorMessage !== undefined;

  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="overline">{label}</AppText>}
      <Row gap="sm" style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon icon={icon} size={16} color="textTertiary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          multiline={variant === 'multiline'}
          maxFontSizeMultiplier={variant === 'amount' ? maxFontScales.largeSerif : undefined}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant]]}
        />
        {trailingControl}
      </Row>
      {(hasError || hasCounter) && (
        <Row align="flex-start">
          <AppText variant="caption" color="danger" isFlexible>
            {errorMessage}
          </AppText>
          {hasCounter && (
            <AppText variant="caption" color={length > lengthLimit ? 'danger' : 'textTertiary'}>
              {length}/{lengthLimit}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

// Single-line inputs omit `lineHeight`, which shifts their text down on iOS.
const useStyles = createStyleHook((colors) => ({
  frame: {
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  line: { minHeight: 46 },
  multiline: { ...typography.quote, minHeight: 160, textAlignVertical: 'top' },
  amount: { fontFamily: typography.title.fontFamily, fontSize: typography.title.fontSize },
}));
