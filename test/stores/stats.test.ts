import { getSampleId, type SampleChallenge } from '@/dev/sampleData/sampleChallenge';
import { loadStats } from '@/stores/loadStats';

import { startStores } from '../support/startStores';
import { createTestServices } from '../support/testServices';

// Each is decided in December 2026.
const SKIPPED: SampleChallenge = { startedDaysAgo: 38, outcome: 'skipped' };
const BOUGHT: SampleChallenge = { startedDaysAgo: 38, outcome: 'bought' };
const GAVE_IN: SampleChallenge = { startedDaysAgo: 38, outcome: 'gave_in' };

async function loadSampleStats(challenges: SampleChallenge[]) {
  return loadStats(await createTestServices({ challenges }));
}

describe('amounts in different currencies are never added', () => {
  const challenges: SampleChallenge[] = [
    { ...SKIPPED, currency: 'EUR', priceMinorUnits: 1000 },
    { ...SKIPPED, currency: 'EUR', priceMinorUnits: 200 },
    { ...SKIPPED, currency: 'GBP', priceMinorUnits: 30 },
  ];

  test('in the totals', async () => {
    expect((await loadSampleStats(challenges)).savings).toEqual({ EUR: 1200, GBP: 30 });
  });

  test('in a month', async () => {
    expect((await loadSampleStats(challenges)).monthlyTotals).toMatchObject([
      { currency: 'EUR', savedMinorUnits: 1200 },
      { currency: 'GBP', savedMinorUnits: 30 },
    ]);
  });
});

describe('outcomes', () => {
  test('skipped and bought challenges are held', async () => {
    const { outcomes } = await loadSampleStats([SKIPPED, SKIPPED, BOUGHT, GAVE_IN]);

    expect(outcomes).toMatchObject({ heldCount: 3, finishedCount: 4 });
  });

  test('a running challenge is not counted', async () => {
    const { outcomes } = await loadSampleStats([{}, { startedDaysAgo: 40 }]);

    expect(outcomes.finishedCount).toBe(0);
  });

  test.each([
    { ...SKIPPED, predictedHold: true, expectedCount: 1 },
    { ...BOUGHT, predictedHold: true, expectedCount: 1 },
    { ...GAVE_IN, predictedHold: true, expectedCount: 0 },
    { ...SKIPPED, predictedHold: false, expectedCount: 0 },
    { ...BOUGHT, predictedHold: false, expectedCount: 0 },
    { ...GAVE_IN, predictedHold: false, expectedCount: 1 },
  ])(
    '$outcome with predictedHold $predictedHold adds $expectedCount to the correct predictions',
    async ({ expectedCount, ...challenge }) => {
      const { outcomes } = await loadSampleStats([challenge]);

      expect(outcomes.correctPredictionCount).toBe(expectedCount);
    },
  );
});

describe('monthly totals', () => {
  test('spent is bought plus gave in', async () => {
    const { monthlyTotals } = await loadSampleStats([
      { ...SKIPPED, priceMinorUnits: 100 },
      { ...BOUGHT, priceMinorUnits: 20 },
      { ...GAVE_IN, priceMinorUnits: 3 },
    ]);

    expect(monthlyTotals).toEqual([
      { month: '2026-12-01', currency: 'EUR', savedMinorUnits: 100, spentMinorUnits: 23 },
    ]);
  });

  test.each([
    ['Europe/Paris', '2027-01-31T22:59:30Z', '2027-01-01'],
    ['Europe/Paris', '2027-01-31T23:00:00Z', '2027-02-01'],
    ['Europe/Paris', '2027-03-31T22:00:00Z', '2027-04-01'],
    ['America/Chicago', '2027-02-01T05:59:30Z', '2027-01-01'],
    ['Asia/Kolkata', '2027-01-31T18:30:00Z', '2027-02-01'],
    ['Pacific/Kiritimati', '2027-12-31T10:00:00Z', '2028-01-01'],
  ])('in %s a decision at %s belongs to %s', async (timeZone, decidedAt, expectedMonth) => {
    const { services, stores } = await startStores({
      challenges: [{ startedDaysAgo: 29 }],
      timeZone,
    });
    services.clock.setTime(decidedAt);

    await stores.challenges.getState().finishChallenge(getSampleId(0), 'skipped');

    expect((await loadStats(services)).monthlyTotals).toMatchObject([{ month: expectedMonth }]);
  });

  test('the months between decisions that are decades apart are not loaded', async () => {
    const { monthlyTotals } = await loadSampleStats([
      SKIPPED,
      { ...SKIPPED, startedDaysAgo: 20_000 },
    ]);

    expect(monthlyTotals.map(({ month }) => month)).toEqual(['1972-05-01', '2026-12-01']);
  });
});

describe('desire curve', () => {
  test('each day averages the challenges that answered it', async () => {
    const { desireCurve } = await loadSampleStats([
      { ...SKIPPED, desires: [9, null, 4] },
      { ...GAVE_IN, desires: [8] },
    ]);

    expect(desireCurve).toEqual([
      { dayIndex: 1, desire: 8.5 },
      { dayIndex: 3, desire: 4 },
    ]);
  });

  test('the answers of a running challenge are excluded', async () => {
    const { desireCurve } = await loadSampleStats([{ ...SKIPPED, desires: [9] }, { desires: [1] }]);

    expect(desireCurve).toEqual([{ dayIndex: 1, desire: 9 }]);
  });
});
