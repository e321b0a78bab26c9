import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Column, Row } from '@/components/ui/Layout';
import type { Currency } from '@/domain/currency';
import type { MonthlyAmounts } from '@/domain/stats/monthlyChart';

import { BAR_COLORS } from './BarPair';
import { LegendItem } from './LegendItem';

interface MonthFiguresProps {
  amounts: MonthlyAmounts;
  currency: Currency;
}

/** The exact amounts of one month. Their captions are also the chart's legend. */
export function MonthFigures({ amounts, currency }: MonthFiguresProps) {
  const { t } = useTranslation('stats');
  return (
    <Row isWrapping>
      <Column gap="none" accessible style={styles.figure}>
        <LegendItem label={t('chart.saved')} color={BAR_COLORS.saved} />
        <Amount
          minorUnits={amounts.savedMinorUnits}
          currency={currency}
          variant="heading"
          color="accent"
        />
      </Column>
      <Column gap="none" accessible style={styles.figure}>
        <LegendItem label={t('chart.spent')} color={BAR_COLORS.spent} />
        <Amount minorUnits={amounts.spentMinorUnits} currency={currency} variant="heading" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '45%', maxWidth: '100%' } });
