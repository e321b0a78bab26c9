import {
  buildChartPage,
  findInitialMonth,
  listChartCurrencies,
  type MonthlyTotal,
} from '@/domain/stats/monthlyChart';

const CURRENT_MONTH = '2027-01-01';

function buildTotal(month: string): MonthlyTotal {
  return { month, currency: 'EUR', savedMinorUnits: 500, spentMinorUnits: 200 };
}

function buildPage(months: string[], selectedMonth: string) {
  return buildChartPage(months.map(buildTotal), {
    selectedMonth,
    currentMonth: CURRENT_MONTH,
    columnCount: 3,
  });
}

describe('buildChartPage', () => {
  test('a month without a decision stays on the axis', () => {
    expect(buildPage(['2026-11-01', '2027-01-01'], CURRENT_MONTH).columns).toMatchObject([
      { month: '2026-11-01', savedMinorUnits: 500, spentMinorUnits: 200 },
      { month: '2026-12-01', savedMinorUnits: 0, spentMinorUnits: 0 },
      { month: '2027-01-01', savedMinorUnits: 500, spentMinorUnits: 200 },
    ]);
  });

  test.each([
    ['2026-10-01', '2026-08-01', '2026-10-01'],
    ['2026-11-01', '2026-11-01', '2027-01-01'],
    ['2027-01-01', '2026-11-01', '2027-01-01'],
    ['2027-02-01', '2027-02-01', '2027-04-01'],
  ])('%s is on the page from %s to %s', (selectedMonth, firstMonth, lastMonth) => {
    expect(buildPage([], selectedMonth)).toMatchObject({ firstMonth, lastMonth });
  });

  test('a decision decades away is one page away', () => {
    expect(buildPage(['1970-01-01', '2026-12-01', '2087-06-01'], '2026-12-01')).toMatchObject({
      previousMonth: '1970-01-01',
      nextMonth: '2087-06-01',
    });
  });

  test('a series that fits one page has no adjacent page', () => {
    expect(buildPage(['2026-11-01', '2027-01-01'], CURRENT_MONTH)).toMatchObject({
      previousMonth: undefined,
      nextMonth: undefined,
    });
  });
});

describe('findInitialMonth', () => {
  test('it is the latest month with a decision that is not in the future', () => {
    const series = ['2026-03-01', '2026-05-01', '2087-06-01'].map(buildTotal);

    expect(findInitialMonth(series, CURRENT_MONTH)).toBe('2026-05-01');
  });

  test('it is the current month if every decision is in the future', () => {
    expect(findInitialMonth([buildTotal('2087-06-01')], CURRENT_MONTH)).toBe(CURRENT_MONTH);
  });
});

describe('listChartCurrencies', () => {
  const totals: MonthlyTotal[] = [
    buildTotal(CURRENT_MONTH),
    { ...buildTotal(CURRENT_MONTH), currency: 'CHF' },
  ];

  test('the default currency comes first', () => {
    expect(listChartCurrencies(totals, 'CHF')).toEqual(['CHF', 'EUR']);
  });

  test('a default currency without a decision is omitted', () => {
    expect(listChartCurrencies(totals, 'USD')).toEqual(['EUR', 'CHF']);
  });
});
