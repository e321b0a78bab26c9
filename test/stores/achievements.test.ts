import {
  getSampleId,
  SAMPLE_NEW_CHALLENGE,
  type SampleChallenge,
} from '@/dev/sampleData/sampleChallenge';
import { type AchievementCode, type AchievementKind, ACHIEVEMENTS } from '@/domain/achievements';
import { CHALLENGE_DAY_COUNT } from '@/domain/challenge';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '@/domain/currency';
import { loadAchievements } from '@/stores/loadAchievements';

import { startStores } from '../support/startStores';
import { TODAY } from '../support/testServices';

type TestContext = Awaited<ReturnType<typeof startStores>>;

const SKIPPED: SampleChallenge = { startedDaysAgo: 40, outcome: 'skipped' };

/** Returns finished challenges that put the metric of `kind` at `value`. */
function buildHistory(kind: AchievementKind, value: number): SampleChallenge[] {
  switch (kind) {
    case 'savings':
      return [{ ...SKIPPED, priceMinorUnits: value * MINOR_UNITS_PER_MAJOR_UNIT }];
    case 'streak':
      return Array.from({ length: value }, (_, index) => ({
        startedDaysAgo: index,
        desires: [5],
        outcome: 'gave_in',
      }));
    case 'count':
    case 'hold':
      return Array(value).fill(SKIPPED);
  }
}

/** Adds 1 to the metric of `kind` through store actions, on a later date. */
async function incrementMetric({ services, stores }: TestContext, kind: AchievementKind) {
  const { createChallenge, finishChallenge, saveCheckIn } = stores.challenges.getState();
  services.clock.advanceDays(1);
  const priceMinorUnits = MINOR_UNITS_PER_MAJOR_UNIT;
  const { id } = (await createChallenge({ ...SAMPLE_NEW_CHALLENGE, priceMinorUnits }))!;

  if (kind === 'streak') await saveCheckIn({ challengeId: id, desire: 5, note: null });
  if (kind === 'savings' || kind === 'hold') {
    services.clock.advanceDays(CHALLENGE_DAY_COUNT);
    await finishChallenge(id, 'skipped');
  }
}

async function findProgress({ services }: TestContext, code: AchievementCode) {
  return (await loadAchievements(services)).find((achievement) => achievement.code === code);
}

describe.each(ACHIEVEMENTS)('$code', ({ code, kind, threshold }) => {
  let context: TestContext;

  beforeEach(async () => {
    const challenges = buildHistory(kind, Math.max(threshold - 2, 0));
    context = await startStores({ challenges, isPremium: true });
    // An action, unlike sample data, makes the store evaluate the value below the threshold.
    if (threshold > 1) await incrementMetric(context, kind);
  });

  test('is locked one below its threshold', async () => {
    expect(await findProgress(context, code)).toMatchObject({
      unlockDate: null,
      currentValue: threshold - 1,
    });
  });

  test('unlocks at its threshold', async () => {
    await incrementMetric(context, kind);

    const { today } = context.services.clock.getCurrentTime();
    expect(await findProgress(context, code)).toMatchObject({ unlockDate: today });
  });

  test('does not unlock again above its threshold', async () => {
    await incrementMetric(context, kind);
    const unlockDate = context.services.clock.getCurrentTime().today;

    await incrementMetric(context, kind);

    expect(await findProgress(context, code)).toMatchObject({ unlockDate });
  });

  test('stays unlocked after every challenge is deleted', async () => {
    await incrementMetric(context, kind);

    for (const challenge of (await context.services.readDatabase()).challenges) {
      await context.stores.challenges.getState().deleteChallenge(challenge);
    }

    expect(await findProgress(context, code)).toMatchObject({
      unlockDate: expect.any(String),
      currentValue: threshold,
    });
  });
});

test('several unlocks share one toast', async () => {
  const { stores } = await startStores({ challenges: [{ startedDaysAgo: 29 }] });
  const messages: (string | undefined)[] = [];
  stores.toast.subscribe(({ toast }) => messages.push(toast?.message));

  await stores.challenges.getState().finishChallenge(getSampleId(0), 'skipped');

  expect(messages).toEqual(['3 achievements unlocked: 50 saved · 100 saved · First one held']);
});

test('savings in different currencies are never added', async () => {
  const context = await startStores({
    challenges: [
      { ...SKIPPED, currency: 'EUR', priceMinorUnits: 4999 },
      { startedDaysAgo: 29, currency: 'USD', priceMinorUnits: 3000 },
    ],
  });

  await context.stores.challenges.getState().finishChallenge(getSampleId(1), 'skipped');

  expect(await findProgress(context, 'savings_50')).toMatchObject({
    unlockDate: null,
    currentValue: 49,
  });
});

test('the streak spans challenges', async () => {
  const context = await startStores({
    challenges: [{ startedDaysAgo: 2, desires: [5, 5], outcome: 'gave_in' }, {}],
  });
  const { saveCheckIn } = context.stores.challenges.getState();

  await saveCheckIn({ challengeId: getSampleId(1), desire: 5, note: null });

  expect(await findProgress(context, 'streak_3')).toMatchObject({ unlockDate: TODAY });
});

test('a missed day resets the progress of a locked streak', async () => {
  const context = await startStores({ challenges: [{ startedDaysAgo: 3, desires: [5, 5] }] });

  expect(await findProgress(context, 'streak_3')).toMatchObject({ currentValue: 0 });
});

test('giving in does not count as held', async () => {
  const context = await startStores({ challenges: [{ startedDaysAgo: 9 }] });

  await context.stores.challenges.getState().finishChallenge(getSampleId(0), 'gave_in');

  expect(await findProgress(context, 'hold_1')).toMatchObject({ unlockDate: null });
});

test('the unlock date is local', async () => {
  const context = await startStores({ time: '2027-01-09T02:00:00Z', timeZone: 'America/Chicago' });

  await context.stores.challenges.getState().createChallenge(SAMPLE_NEW_CHALLENGE);

  expect(await findProgress(context, 'count_1')).toMatchObject({ unlockDate: '2027-01-08' });
});
