import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { useServices } from '@/contexts/ServicesContext';
import { useSettingsStore } from '@/contexts/StoresContext';
import type { Currency } from '@/domain/currency';
import { getLocalMonth, type LocalMonth } from '@/domain/stats/localMonth';
import {
  buildChartPage,
  findInitialMonth,
  getMonthlyAmounts,
  listChartCurrencies,
  type MonthlyTotal,
} from '@/domain/stats/monthlyChart';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { ChartPager } from './ChartPager';
import { CurrencySwitch } from './CurrencySwitch';
import { MonthFigures } from './MonthFigures';
import { MonthlyChart } from './MonthlyChart';
import { useChartColumnCount } from './useChartColumnCount';

interface Selection {
  currency?: Currency;
  month?: LocalMonth;
}

export function MonthlyChartCard({ totals }: { totals: readonly MonthlyTotal[] }) {
  const { t } = useTranslation('stats');
  const { formatDate } = useFormatters();
  const { haptics } = useServices();
  const defaultCurrency = useSettingsStore((state) => state.settings.defaultCurrency);
  const currentMonth = getLocalMonth(useToday());
  const columnCount = useChartColumnCount();
  const [selection, setSelection] = useState<Selection>({});

  const currencies = listChartCurrencies(totals, defaultCurrency);
  // Deleting a challenge can remove the selected currency from `currencies`.
  const currency =
    currencies.find((code) => code === selection.currency) ?? currencies[0] ?? defaultCurrency;
  const series = totals.filter((total) => total.currency === currency);
  const selectedMonth = selection.month ?? findInitialMonth(series, currentMonth);
  const page = buildChartPage(series, { selectedMonth, currentMonth, columnCount });

  function changeSelection(newSelection: Selection): void {
    haptics.playSelection();
    setSelection(newSelection);
  }
  const selectMonth = (month: LocalMonth) => changeSelection({ currency, month });

  return (
    <Card>
      <CardHeader title={t('chart.title')}>
        {currencies.length > 1 && (
          <CurrencySwitch
            currencies={currencies}
            selectedCurrency={currency}
            onSelect={(code) => changeSelection({ currency: code })}
          />
        )}
      </CardHeader>
      {(page.previousMonth || page.nextMonth) && (
        <ChartPager page={page} onSelectMonth={selectMonth} />
      )}
      <MonthlyChart
        page={page}
        currency={currency}
        selectedMonth={selectedMonth}
        onSelectMonth={selectMonth}
      />
      <Divider />
      <AppText variant="overline">{formatDate(selectedMonth, 'monthYear')}</AppText>
      <MonthFigures amounts={getMonthlyAmounts(series, selectedMonth)} currency={currency} />
    </Card>
  );
}
