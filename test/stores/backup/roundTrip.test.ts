import * as fc from 'fast-check';

import {
  MAX_CONFIDENCE,
  MAX_DESIRE,
  MAX_NOTE_LENGTH,
  MAX_PRICE_MINOR_UNITS,
  MAX_REASON_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/challenge';
import { isDecisionDue, isMilestoneUnlocked } from '@/domain/challengeProgress';
import { CURRENCIES } from '@/domain/currency';
import { LANGUAGES } from '@/domain/locale';
import { MILESTONE_DAYS } from '@/domain/milestone';
import { REMINDER_SLOTS } from '@/domain/settings';
import { normalizeText, truncateText } from '@/domain/textInput';
import type { Stores } from '@/stores/stores';

import { startBackupStore } from './support';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import type { TestServices } from '../../support/testServices';

function createTextArbitrary(maxLength: number) {
  return fc
    .string({ unit: 'binary', maxLength: 2 * maxLength, size: 'max' })
    .map((text) => truncateText(normalizeText(text), maxLength))
    .filter((text) => text !== '');
}

const settingsArbitrary = fc.record({
  reminderEnabled: fc.boolean(),
  reminderSlot: fc.constantFrom(...REMINDER_SLOTS),
  language: fc.constantFrom(...LANGUAGES),
  defaultCurrency: fc.constantFrom(...CURRENCIES),
});

const stepArbitrary = fc.record({
  clockChangeDayCount: fc.constantFrom(-400, -2, 0, 1, 1, 6, 29, 45, 3650),
  newChallenge: fc.record({
    title: createTextArbitrary(MAX_TITLE_LENGTH),
    priceMinorUnits: fc.nat(MAX_PRICE_MINOR_UNITS),
    currency: fc.constantFrom(...CURRENCIES),
    sourceUrl: fc.constantFrom(null, 'https://shop.example/p?q=%C3%A9', 'http://shop.example/'),
    reason: createTextArbitrary(MAX_REASON_LENGTH),
    predictedHold: fc.boolean(),
    confidence: fc.integer({ min: 1, max: MAX_CONFIDENCE }),
  }),
  photo: fc.option(fc.uint8Array({ size: 'large' })),
  answer: fc.record({
    desire: fc.nat(MAX_DESIRE),
    note: fc.option(createTextArbitrary(MAX_NOTE_LENGTH)),
  }),
  outcome: fc.constantFrom(null, 'skipped', 'bought', 'deleted'),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Moves the clock, starts a challenge, answers all running ones and may end the oldest. */
async function applyStep(services: TestServices, stores: Stores, step: Step) {
  const actions = stores.challenges.getState();
  services.clock.advanceDays(step.clockChangeDayCount);
  await actions.refreshChallenges();
  const photoFileName = step.photo && (await services.photoStorage.writePhoto(step.photo));
  await actions.createChallenge({ ...step.newChallenge, photoFileName });

  const { runningChallenges, today } = stores.challenges.getState();
  for (const { id } of runningChallenges) {
    await actions.saveCheckIn({ challengeId: id, ...step.answer });
  }
  const [oldest] = runningChallenges;
  for (const day of MILESTONE_DAYS) {
    if (isMilestoneUnlocked(oldest, day, today)) await actions.markMilestoneViewed(oldest.id, day);
  }
  if (step.outcome === 'deleted') {
    await actions.deleteChallenge(oldest);
  } else if (step.outcome) {
    const status = isDecisionDue(oldest, today) ? step.outcome : 'gave_in';
    await actions.finishChallenge(oldest.id, status);
  }
}

test('back up, delete all data, restore: every value and photo is equal', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary),
    settingsArbitrary,
    async (steps, settings) => {
      const { services, stores, saveBytes, restoreBytes, readAllData } = await startBackupStore({
        isPremium: true,
      });
      for (const step of steps) await applyStep(services, stores, step);
      await stores.settings.getState().updateSettings(settings);
      const expectedData = await readAllData();

      const bytes = await saveBytes();
      await stores.app.getState().deleteAllData();
      await restoreBytes(bytes);

      expect(await readAllData()).toEqual(expectedData);
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
});
