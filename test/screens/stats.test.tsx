import { screen } from '@testing-library/react-native';

import type { SampleChallenge } from '@/dev/sampleData/sampleChallenge';
import { en } from '@/locales/en';

import { renderApp } from '../support/renderApp';
import type { TestOptions } from '../support/testServices';
import { getControl, pressButton, pressControl, pressTab } from '../support/userActions';

const SKIPPED_IN_DECEMBER: SampleChallenge = { startedDaysAgo: 38, outcome: 'skipped' };

const HISTORY: SampleChallenge[] = [
  { ...SKIPPED_IN_DECEMBER, priceMinorUnits: 24000 },
  { ...SKIPPED_IN_DECEMBER, priceMinorUnits: 6000, currency: 'GBP', predictedHold: false },
  { startedDaysAgo: 90, outcome: 'gave_in', priceMinorUnits: 9500 },
  { startedDaysAgo: 400, outcome: 'skipped', priceMinorUnits: 3100 },
];

function renderStats(challenges: SampleChallenge[], options?: TestOptions) {
  return renderApp({ url: '/stats', challenges, ...options });
}

test('the empty state shows until a challenge is finished', async () => {
  await renderStats([{ startedDaysAgo: 29 }]);

  expect(getControl('heading', 'Finish a challenge to see stats')).toBeOnTheScreen();
});

test('each currency has its own total', async () => {
  await renderStats(HISTORY);

  expect(screen.getByText('€271.00')).toBeOnTheScreen();
  expect(screen.getByText('£60.00')).toBeOnTheScreen();
});

test('the hold rate is held over finished', async () => {
  await renderStats(HISTORY);

  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByText('3 of 4 reached day 30')).toBeOnTheScreen();
});

test('Retry loads the stats after a failed read', async () => {
  const { sqlFaults } = await renderApp({ challenges: HISTORY });
  sqlFaults.shouldFailStatement = () => true;
  await pressTab('Stats');
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  sqlFaults.shouldFailStatement = () => false;
  await pressButton('Retry');

  expect(getControl('heading', 'Hold rate')).toBeOnTheScreen();
});

describe('the chart without Premium', () => {
  beforeEach(() => renderStats(HISTORY));

  test('it is marked as an example', () => {
    expect(screen.getByText('Example')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Example chart/ })).toBeOnTheScreen();
  });

  test('it neither shows nor speaks a real monthly figure', () => {
    const monthlyAmountPattern = /€(240|95|31)/;

    expect(screen.queryByText(monthlyAmountPattern, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByLabelText(monthlyAmountPattern)).toBeNull();
  });

  test('its button opens Premium with the chart as the reason', async () => {
    await pressButton('Unlock with Premium');

    expect(screen.getByText(en.premium.reasons.chart)).toBeOnTheScreen();
  });
});

describe('the chart with Premium', () => {
  beforeEach(() => renderStats(HISTORY, { isPremium: true }));

  test('it opens on the latest month with a decision', () => {
    expect(getControl('radio', 'December 2026, €240.00 saved, €0.00 spent')).toBeChecked();
  });

  test('it has a spoken summary', () => {
    const name = 'Chart, August 2026 to January 2027: €240.00 saved, €95.00 spent';

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('pressing a month shows its figures', async () => {
    await pressControl('radio', 'October 2026');

    expect(screen.getByText('€95.00')).toBeOnTheScreen();
  });

  test('the switch changes the currency', async () => {
    await pressControl('radio', 'GBP');

    expect(getControl('radio', 'December 2026, £60.00 saved')).toBeChecked();
  });

  test('"Earlier months" opens the previous page that has a decision', async () => {
    await pressButton('Earlier months');

    expect(getControl('radio', 'January 2026, €31.00 saved')).toBeChecked();
  });

  test('"Later months" is disabled on the latest page', () => {
    expect(getControl('button', 'Later months')).toBeDisabled();
  });
});

describe('insights', () => {
  test('below three finished challenges, a card says when they appear', async () => {
    await renderStats([SKIPPED_IN_DECEMBER, SKIPPED_IN_DECEMBER]);

    expect(screen.getByText(/^Finish one more challenge to see/)).toBeOnTheScreen();
    expect(screen.queryByText('Your day-one prediction')).toBeNull();
  });

  test.each([
    [[8, 6, 4, 3], 'On average, your wanting had halved by day 3.'],
    [[8, 7, 6], 'On average, your wanting eased from 8 to 6 out of 10.'],
    [[4, 6, 9], 'On average, your wanting grew from 4 to 9 out of 10.'],
    [[7, 7, 7], 'On average, your wanting stayed close to 7 out of 10.'],
    [[7, 2, 7], 'On average, your wanting moved, then ended close to where it began.'],
    [[7], /^The curve appears once/],
  ])('the answers %j read "%s"', async (desires, expectedSentence) => {
    await renderStats(Array(3).fill({ ...SKIPPED_IN_DECEMBER, desires }));

    expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
  });

  test('it counts the correct predictions', async () => {
    await renderStats(HISTORY);

    expect(screen.getByText('Right 2 times out of 4')).toBeOnTheScreen();
  });

  test('it counts the challenges held against the prediction', async () => {
    await renderStats(HISTORY);

    expect(screen.getByText('You held once when you expected to give in.')).toBeOnTheScreen();
  });
});
