import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Touchable, touchTargetStyle } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import type { Currency } from '@/domain/currency';
import { createStyleHook } from '@/hooks/createStyleHook';

interface CurrencySwitchProps {
  currencies: readonly Currency[];
  selectedCurrency: Currency;
  onSelect(currency: Currency): void;
}

/** Wraps, unlike `SegmentedControl`, so that six currencies keep their touch targets at 320 pt. */
export function CurrencySwitch({ currencies, selectedCurrency, onSelect }: CurrencySwitchProps) {
  const { t } = useTranslation(['stats', 'common']);
  const styles = useStyles();

  return (
    <Row
      role="radiogroup"
      aria-label={t('chart.currency')}
      gap="none"
      isWrapping
      style={styles.group}
    >
      {currencies.map((currency) => {
        const isSelected = currency === selectedCurrency;
        return (
          <Touchable
            key={currency}
            role="radio"
            aria-checked={isSelected}
            label={`${currency}, ${t(`common:currencies.${currency}`)}`}
            onPress={() => onSelect(currency)}
            style={touchTargetStyle}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText variant="captionStrong" color={isSelected ? 'surface' : 'textSecondary'}>
                {currency}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { maxWidth: '100%' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
