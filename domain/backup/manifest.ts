import * as v from 'valibot';

import { ACHIEVEMENTS } from '../achievements';
import { CURRENCIES } from '../currency';
import { LANGUAGES } from '../locale';
import { REMINDER_SLOTS } from '../settings';
import { FORMAT_NAME, FORMAT_VERSION } from './format';
import { areUnique, idSchema, timestampSchema } from './valueSchemas';

/** The fields that the manifest has in every version of the format. */
export const manifestHeaderSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.number(),
});

const settingsSchema = v.object({
  reminderEnabled: v.boolean(),
  reminderSlot: v.picklist(REMINDER_SLOTS),
  language: v.picklist(LANGUAGES),
  defaultCurrency: v.picklist(CURRENCIES),
});

const achievementUnlockSchema = v.object({
  code: v.picklist(ACHIEVEMENTS.map(({ code }) => code)),
  unlockedAt: timestampSchema,
  challengeId: v.nullable(idSchema),
});

export const manifestSchema = v.pipe(
  v.object({
    ...manifestHeaderSchema.entries,
    version: v.literal(FORMAT_VERSION),
    createdAt: timestampSchema,
    settings: settingsSchema,
    achievementUnlocks: v.array(achievementUnlockSchema),
    challengeIds: v.array(idSchema),
  }),
  v.check(({ challengeIds }) => areUnique(challengeIds), 'challengeIds must be unique'),
  v.check(
    ({ achievementUnlocks }) => areUnique(achievementUnlocks.map(({ code }) => code)),
    'achievementUnlocks must have unique code values',
  ),
  v.check(
    ({ achievementUnlocks, challengeIds }) =>
      achievementUnlocks.every(
        ({ challengeId }) => challengeId === null || challengeIds.includes(challengeId),
      ),
    'achievementUnlocks must have a challengeId that is null or in challengeIds',
  ),
);

export type Manifest = v.InferOutput<typeof manifestSchema>;
