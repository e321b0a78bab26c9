import { getSampleId } from '@/dev/sampleData/sampleChallenge';
import { LIMITS } from '@/domain/backup/format';

import { readBackupBytes } from './readBytes';
import {
  editJsonEntry,
  LAMP_ENTRY,
  MANIFEST_ENTRY,
  SHOES_ENTRY,
} from '../../fixtures/backupVariants';
import { LAMP_ID, SHOES_ID, SNAPSHOT_V1 } from '../../fixtures/version1';

const [CHECK_IN] = SNAPSHOT_V1.checkIns;
const [VIEW] = SNAPSHOT_V1.milestoneViews;
const [UNLOCK] = SNAPSHOT_V1.achievementUnlocks;
const OTHER_ID = getSampleId(99);

/** The error must name the first key of `changes`. */
async function expectInconsistent(entryName: string, changes: object) {
  await expect(readBackupBytes(editJsonEntry(entryName, changes))).rejects.toMatchObject({
    code: 'inconsistent',
    message: expect.stringContaining(Object.keys(changes)[0]),
  });
}

test.each([
  { id: SHOES_ID },
  { title: undefined },
  { title: ' ' },
  { title: '\0Lamp' },
  { title: 'a'.repeat(121) },
  { priceMinorUnits: -1 },
  { priceMinorUnits: 84.5 },
  { priceMinorUnits: '8450' },
  { priceMinorUnits: 1_000_000_001 },
  { currency: 'JPY' },
  { sourceUrl: 'javascript:alert(1)' },
  { sourceUrl: 'https://' },
  { reason: '' },
  { predictedHold: 1 },
  { confidence: 6 },
  { startDate: '2026-02-30' },
  { startDate: '01/11/2026' },
  { highestDayIndex: 29 },
  { status: 'paused' },
  { decidedAt: null },
  { desireScore: 101 },
  { createdAt: '2026-11-01' },
  { checkIns: [CHECK_IN, { ...CHECK_IN, id: OTHER_ID }] },
  { milestoneViews: [VIEW, VIEW] },
  { milestoneViews: [{ ...VIEW, day: 4 }] },
])('a skipped challenge with %j is refused', (changes) => expectInconsistent(LAMP_ENTRY, changes));

test.each([
  { decidedAt: '2027-01-08T09:00:00.000Z' },
  { highestDayIndex: 30 },
  { desireScore: 50 },
  { checkIns: [{ ...CHECK_IN, id: OTHER_ID, dayIndex: 2, date: '2027-01-09' }] },
])('a challenge on day 1 with %j is refused', (changes) =>
  expectInconsistent(SHOES_ENTRY, changes),
);

test.each([
  { desire: 11 },
  { note: '' },
  { note: 'a'.repeat(141) },
  { dayIndex: 0 },
  { dayIndex: 1, date: '2026-11-02' },
  { dayIndex: 30, date: '2026-11-29' },
])('a check-in with %j is refused', (changes) =>
  expectInconsistent(LAMP_ENTRY, { checkIns: [{ ...CHECK_IN, ...changes }] }),
);

test('a check-in id that two challenges share is refused', () =>
  expectInconsistent(SHOES_ENTRY, { checkIns: [{ ...CHECK_IN, date: '2027-01-08' }] }));

test.each([
  { version: 0 },
  { createdAt: 'yesterday' },
  { settings: { ...SNAPSHOT_V1.settings, language: 'de' } },
  { challengeIds: [LAMP_ID, LAMP_ID] },
  { challengeIds: [LAMP_ID, '../unbought'] },
  { achievementUnlocks: [UNLOCK, UNLOCK] },
  { achievementUnlocks: [{ ...UNLOCK, code: 'count_2' }] },
  { achievementUnlocks: [{ ...UNLOCK, challengeId: OTHER_ID }] },
])('a manifest with %j is refused', (changes) => expectInconsistent(MANIFEST_ENTRY, changes));

test('a manifest with too many challenges is refused', async () => {
  const challengeIds = Array.from({ length: LIMITS.challengeCount + 1 }, (_, index) =>
    getSampleId(index),
  );
  const bytes = editJsonEntry(MANIFEST_ENTRY, { challengeIds, achievementUnlocks: [] });

  await expect(readBackupBytes(bytes)).rejects.toMatchObject({ code: 'too_large' });
});

test.each([
  ['a title of 120 emoji', LAMP_ENTRY, { title: '💡'.repeat(120) }],
  ['a decision before the creation', LAMP_ENTRY, { decidedAt: '2001-01-01T00:00:00.000Z' }],
  ['a start date years ahead', SHOES_ENTRY, { startDate: '2040-01-01' }],
  [
    'day 30 ahead of the calendar',
    SHOES_ENTRY,
    { status: 'awaiting_decision', highestDayIndex: 30 },
  ],
  ['a milestone view above the stored day', SHOES_ENTRY, { milestoneViews: [VIEW] }],
])('%s is accepted', async (_description, entryName, changes) => {
  await expect(readBackupBytes(editJsonEntry(entryName, changes))).resolves.toBeDefined();
});
