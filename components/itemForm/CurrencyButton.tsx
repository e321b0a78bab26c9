import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable, touchTargetStyle } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import type { Currency } from '@/domain/currency';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useSheetState } from '@/hooks/useSheetState';

interface CurrencyButtonProps {
  currency: Currency;
  onSelect(currency: Currency): void;
}

export function CurrencyButton({ currency, onSelect }: CurrencyButtonProps) {
  const { t } = useTranslation('itemForm');
  const styles = useStyles();
  const { openSheet, sheetProps } = useSheetState();

  return (
    <>
      <Touchable
        label={`${t('currency')}, ${currency}`}
        onPress={openSheet}
        style={touchTargetStyle}
      >
        <Row gap="xs" style={styles.chip}>
          <AppText variant="bodyStrong">{currency}</AppText>
          <Icon icon={ChevronDown} size={16} />
        </Row>
      </Touchable>
      <CurrencySheet
        {...sheetProps}
        title={t('currency')}
        selectedValue={currency}
        onSelect={onSelect}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
