import * as v from 'valibot';

import {
  CHALLENGE_DAY_COUNT,
  CHALLENGE_STATUSES,
  isHeldStatus,
  isRunningStatus,
  MAX_CONFIDENCE,
  MAX_DESIRE,
  MAX_NOTE_LENGTH,
  MAX_PRICE_MINOR_UNITS,
  MAX_REASON_LENGTH,
  MAX_TITLE_LENGTH,
} from '../challenge';
import { CURRENCIES } from '../currency';
import { MAX_DESIRE_SCORE } from '../desireScore';
import { countDaysBetween } from '../localDate';
import { MILESTONE_DAYS } from '../milestone';
import {
  areUnique,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  sourceUrlSchema,
  timestampSchema,
} from './valueSchemas';

const dayIndexSchema = createIntegerSchema(1, CHALLENGE_DAY_COUNT);

const checkInSchema = v.object({
  id: idSchema,
  dayIndex: dayIndexSchema,
  date: localDateSchema,
  desire: createIntegerSchema(0, MAX_DESIRE),
  note: v.nullable(createTextSchema(MAX_NOTE_LENGTH)),
});

const milestoneViewSchema = v.object({ day: v.picklist(MILESTONE_DAYS), seenAt: timestampSchema });

/**
 * Timestamps are not compared with each other or with today, because the clock can move in either
 * direction. A milestone view can exceed `highestDayIndex` if storing the day index failed.
 */
export const challengeRecordSchema = v.pipe(
  v.object({
    id: idSchema,
    title: createTextSchema(MAX_TITLE_LENGTH),
    priceMinorUnits: createIntegerSchema(0, MAX_PRICE_MINOR_UNITS),
    currency: v.picklist(CURRENCIES),
    hasPhoto: v.boolean(),
    sourceUrl: v.nullable(sourceUrlSchema),
    reason: createTextSchema(MAX_REASON_LENGTH),
    predictedHold: v.boolean(),
    confidence: createIntegerSchema(1, MAX_CONFIDENCE),
    startDate: localDateSchema,
    highestDayIndex: dayIndexSchema,
    status: v.picklist(CHALLENGE_STATUSES),
    decidedAt: v.nullable(timestampSchema),
    desireScore: v.nullable(createIntegerSchema(0, MAX_DESIRE_SCORE)),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    checkIns: v.array(checkInSchema),
    milestoneViews: v.array(milestoneViewSchema),
  }),
  v.check(
    ({ status, decidedAt }) => isRunningStatus(status) === (decidedAt === null),
    'decidedAt must be null if and only if the status is running',
  ),
  v.check(
    ({ status, highestDayIndex }) =>
      (status === 'awaiting_decision' || isHeldStatus(status)) ===
      (highestDayIndex === CHALLENGE_DAY_COUNT),
    'highestDayIndex must be 30 if and only if the status is awaiting_decision or held',
  ),
  v.check(
    ({ status, desireScore }) => desireScore === null || isHeldStatus(status),
    'desireScore must be null unless the status is held',
  ),
  v.check(
    ({ checkIns }) => areUnique(checkIns.map(({ dayIndex }) => dayIndex)),
    'checkIns must have unique dayIndex values',
  ),
  v.check(
    ({ checkIns, highestDayIndex }) =>
      checkIns.every(({ dayIndex }) => dayIndex <= highestDayIndex),
    'checkIns must have no dayIndex above highestDayIndex',
  ),
  v.check(
    ({ checkIns, startDate }) =>
      checkIns.every(
        ({ date, dayIndex }) =>
          Math.min(countDaysBetween(startDate, date) + 1, CHALLENGE_DAY_COUNT) === dayIndex,
      ),
    'checkIns must have the date of their dayIndex or, for dayIndex 30, a later one',
  ),
  v.check(
    ({ milestoneViews }) => areUnique(milestoneViews.map(({ day }) => day)),
    'milestoneViews must have unique day values',
  ),
);

/** The content of one entry in `challenges/`. */
export type ChallengeRecord = v.InferOutput<typeof challengeRecordSchema>;
