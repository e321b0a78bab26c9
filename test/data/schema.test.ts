import { createTestServices } from '../support/testServices';

const CONSTRAINT_ERROR = { code: expect.stringMatching(/^SQLITE_CONSTRAINT/) };

test.each([
  ['challenges', 'title', ''],
  ['challenges', 'title', '🎧'.repeat(121)],
  ['challenges', 'priceMinorUnits', -1],
  ['challenges', 'priceMinorUnits', 1.5],
  ['challenges', 'priceMinorUnits', 1_000_000_001],
  ['challenges', 'currency', 'JPY'],
  ['challenges', 'photoFileName', '../photo.webp'],
  ['challenges', 'sourceUrl', 'javascript:alert(1)'],
  ['challenges', 'reason', 'a'.repeat(501)],
  ['challenges', 'confidence', 6],
  ['challenges', 'startDate', '08/01/2027'],
  ['challenges', 'highestDayIndex', 0],
  ['challenges', 'status', 'skipped'],
  ['challenges', 'desireScore', 50],
  ['check_ins', 'challengeId', 'unknown'],
  ['check_ins', 'dayIndex', 1],
  ['check_ins', 'date', '2027-01-08'],
  ['check_ins', 'desire', 11],
  ['check_ins', 'note', 'a'.repeat(141)],
  ['milestone_views', 'day', 4],
  ['settings', 'id', 2],
  ['settings', 'language', 'de'],
  ['settings', 'reminderSlot', 'dawn'],
])('%s.%s rejects an invalid or duplicate value (case %#)', async (table, column, value) => {
  const { connection } = await createTestServices({
    challenges: [{ startedDaysAgo: 2, desires: [8, 7, 6] }],
  });

  const update = connection.runAsync(`UPDATE ${table} SET ${column} = ?`, [value]);

  await expect(update).rejects.toMatchObject(CONSTRAINT_ERROR);
});

test('challenges.status rejects an unknown value', async () => {
  const { connection } = await createTestServices({
    challenges: [{ startedDaysAgo: 40, outcome: 'skipped' }],
  });

  const update = connection.runAsync('UPDATE challenges SET status = ?', ['paused']);

  await expect(update).rejects.toMatchObject(CONSTRAINT_ERROR);
});
