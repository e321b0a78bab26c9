import { buildChallenge } from '@/dev/sampleData/sampleChallenge';
import { calculateLiveSavings, listTotals } from '@/domain/savings';

const TODAY = '2027-01-08';

test('live savings add the rounded pro rata price of each running challenge', () => {
  const challenge = buildChallenge({ priceMinorUnits: 100, startedDaysAgo: 1 }, TODAY);

  expect(calculateLiveSavings({ EUR: 1000 }, [challenge, challenge], TODAY)).toEqual({ EUR: 1014 });
});

test('live savings keep currencies apart', () => {
  const challenge = buildChallenge({ priceMinorUnits: 3000, currency: 'GBP' }, TODAY);

  expect(calculateLiveSavings({ EUR: 1000 }, [challenge], TODAY)).toEqual({ EUR: 1000, GBP: 100 });
});

test('the default currency is listed first', () => {
  expect(listTotals({ EUR: 900, CHF: 100 }, 'CHF')).toEqual([
    { currency: 'CHF', minorUnits: 100 },
    { currency: 'EUR', minorUnits: 900 },
  ]);
});

test('no savings are listed as zero in the default currency', () => {
  expect(listTotals({}, 'CAD')).toEqual([{ currency: 'CAD', minorUnits: 0 }]);
});
