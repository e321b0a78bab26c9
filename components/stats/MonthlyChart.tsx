import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { Currency } from '@/domain/currency';
import type { LocalMonth } from '@/domain/stats/localMonth';
import {
  type ChartPage,
  type MonthlyAmounts,
  sumMonthlyAmounts,
} from '@/domain/stats/monthlyChart';
import { useFormatters } from '@/hooks/useFormatters';

import { MonthlyBars } from './MonthlyBars';

interface MonthlyChartProps {
  page: ChartPage;
  currency: Currency;
  selectedMonth: LocalMonth;
  onSelectMonth(month: LocalMonth): void;
}

/** The controls overlay the bars, because screen readers skip the children of a labelled image. */
export function MonthlyChart({ page, currency, selectedMonth, onSelectMonth }: MonthlyChartProps) {
  const { t } = useTranslation('stats');
  const { formatDate, formatPrice } = useFormatters();

  function formatAmounts({ savedMinorUnits, spentMinorUnits }: Omit<MonthlyAmounts, 'month'>) {
    return {
      saved: formatPrice(savedMinorUnits, currency),
      spent: formatPrice(spentMinorUnits, currency),
    };
  }

  return (
    <View>
      <MonthlyBars
        columns={page.columns}
        label={t('chart.summary', {
          firstMonth: formatDate(page.firstMonth, 'monthYear'),
          lastMonth: formatDate(page.lastMonth, 'monthYear'),
          ...formatAmounts(sumMonthlyAmounts(page.columns)),
        })}
        currency={currency}
        selectedMonth={selectedMonth}
      />
      <View role="radiogroup" aria-label={t('chart.month')} style={styles.overlay}>
        {page.columns.map((amounts) => (
          <Touchable
            key={amounts.month}
            role="radio"
            aria-checked={amounts.month === selectedMonth}
            label={t('chart.monthSummary', {
              month: formatDate(amounts.month, 'monthYear'),
              ...formatAmounts(amounts),
            })}
            onPress={() => onSelectMonth(amounts.month)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
