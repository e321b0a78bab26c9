import type { ColorName, TextVariant } from '@/constants/theme';
import type { Money } from '@/domain/currency';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from './AppText';

/** Longer amounts use the next smaller size, so that they fit a 320 pt screen. */
const MAX_FULL_SIZE_LENGTH = 12;

const SMALLER_VARIANTS = {
  hero: 'title',
  title: 'heading',
  heading: 'figure',
  figure: 'figure',
} satisfies Partial<Record<TextVariant, TextVariant>>;

interface AmountProps extends Money {
  variant?: keyof typeof SMALLER_VARIANTS;
  color?: ColorName;
}

export function Amount({ minorUnits, currency, variant = 'figure', color }: AmountProps) {
  const text = useFormatters().formatPrice(minorUnits, currency);
  return (
    <AppText
      variant={text.length > MAX_FULL_SIZE_LENGTH ? SMALLER_VARIANTS[variant] : variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
