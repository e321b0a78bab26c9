import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { radii, spacing, typography } from '@/constants/theme';
import type { Currency } from '@/domain/currency';
import type { LocalMonth } from '@/domain/stats/localMonth';
import type { MonthlyAmounts } from '@/domain/stats/monthlyChart';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useFormatters } from '@/hooks/useFormatters';

import { BAR_COLORS, BarPair, MAX_BAR_HEIGHT } from './BarPair';

/** The longest value label that fits the narrowest column. */
const MAX_VALUE_LABEL_LENGTH = 7;

interface MonthlyBarsProps {
  columns: readonly MonthlyAmounts[];
  /** The spoken summary. */
  label: string;
  /** Null for example data, which is dimmed and has no value labels. */
  currency: Currency | null;
  selectedMonth?: LocalMonth;
}

export function MonthlyBars({ columns, label, currency, selectedMonth }: MonthlyBarsProps) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const plotHeight = MAX_BAR_HEIGHT + spacing.xs + typography.small.lineHeight * fontScale;
  const maxMinorUnits = Math.max(...columns.map(getLargerAmount));

  return (
    <Row accessible role="img" aria-label={label} gap="none" align="stretch">
      {columns.map((amounts) => {
        const isSelected = amounts.month === selectedMonth;
        return (
          <Column
            key={amounts.month}
            gap="xs"
            isFlexible
            style={[styles.column, isSelected && styles.selected]}
          >
            <Column gap="xs" align="center" justify="flex-end" style={{ minHeight: plotHeight }}>
              {currency && <ValueLabel amounts={amounts} currency={currency} />}
              <View style={!currency && styles.example}>
                <BarPair amounts={amounts} maxMinorUnits={maxMinorUnits} />
              </View>
            </Column>
            <AppText variant={isSelected ? 'captionStrong' : 'caption'} align="center">
              {formatDate(amounts.month, 'shortMonth')}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

function getLargerAmount({ savedMinorUnits, spentMinorUnits }: MonthlyAmounts): number {
  return Math.max(savedMinorUnits, spentMinorUnits);
}

/** Shows the rounded amount of the taller bar, if it fits. */
function ValueLabel({ amounts, currency }: { amounts: MonthlyAmounts; currency: Currency }) {
  const minorUnits = getLargerAmount(amounts);
  const text = useFormatters().formatRoundedPrice(minorUnits, currency);
  if (minorUnits === 0 || text.length > MAX_VALUE_LABEL_LENGTH) return null;

  return (
    <AppText
      variant="small"
      color={minorUnits === amounts.savedMinorUnits ? BAR_COLORS.saved : 'textTertiary'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { paddingVertical: spacing.xs, borderRadius: radii.field },
  example: { opacity: 0.4 },
  selected: { backgroundColor: colors.surfaceMuted },
}));
