import { getSampleId, SAMPLE_NEW_CHALLENGE } from '@/dev/sampleData/sampleChallenge';
import { createEmptyDraft, parseDraft } from '@/domain/challengeDraft';

import { launchStores, startStores } from '../support/startStores';
import { createTestServices } from '../support/testServices';

const ID = getSampleId(0);
const ANSWER = { challengeId: ID, desire: 4, note: null };
const DAY_30 = { startedDaysAgo: 29, desires: [6, 6, 6] };

async function startChallengeStore(challenges) {
  const { services, stores } = await startStores({ challenges });
  return { ...services, ...stores.challenges.getState(), stores };
}

async function startWithPhoto() {
  const context = await startChallengeStore([{ photoFileName: 'stored.webp' }]);
  context.photoStorage.files.set('stored.webp', new Uint8Array(1));
  return { ...context, challenge: context.runningChallenges[0] };
}

test('emoji texts that the form accepts at their limits are stored whole', async () => {
  const { createChallenge, readDatabase } = await startChallengeStore([]);
  const texts = { title: '🎧'.repeat(120), reason: '🎧'.repeat(500) };
  const draft = { ...createEmptyDraft('EUR'), ...texts, priceText: '1', predictedHold: true };

  await createChallenge(parseDraft(draft, 'en'));

  expect((await readDatabase()).challenges).toMatchObject([texts]);
});

test('SQL in a title is stored as text', async () => {
  const { createChallenge, readDatabase } = await startChallengeStore([]);
  const title = "Kid's desk'); DELETE FROM challenges; --";

  await createChallenge({ ...SAMPLE_NEW_CHALLENGE, title });

  expect((await readDatabase()).challenges).toMatchObject([{ title }]);
});

test('two simultaneous check-ins store the first', async () => {
  const { saveCheckIn, readDatabase } = await startChallengeStore([{}]);

  await Promise.all([saveCheckIn(ANSWER), saveCheckIn({ ...ANSWER, desire: 9 })]);

  expect((await readDatabase()).checkIns).toMatchObject([{ desire: 4 }]);
});

test('two simultaneous decisions store the first', async () => {
  const { finishChallenge, readDatabase } = await startChallengeStore([DAY_30]);

  await Promise.all([finishChallenge(ID, 'skipped'), finishChallenge(ID, 'bought')]);

  expect((await readDatabase()).challenges).toMatchObject([{ status: 'skipped', desireScore: 60 }]);
});

test('check-ins close after the day-30 answer', async () => {
  const { saveCheckIn, clock } = await startChallengeStore([DAY_30]);
  await saveCheckIn(ANSWER);

  clock.advanceDays(1);

  expect(await saveCheckIn(ANSWER)).toBeNull();
});

test('"Buy it" adds no savings', async () => {
  const { finishChallenge, stores } = await startChallengeStore([DAY_30]);

  await finishChallenge(ID, 'bought');

  expect(stores.challenges.getState().savings).toEqual({});
});

test('a decision before day 30 is rejected', async () => {
  const { finishChallenge } = await startChallengeStore([{ startedDaysAgo: 28 }]);

  await expect(finishChallenge(ID, 'skipped')).rejects.toThrow('requires dayIndex 30');
});

test('giving in stores no score', async () => {
  const { finishChallenge } = await startChallengeStore([{ ...DAY_30, startedDaysAgo: 9 }]);

  expect(await finishChallenge(ID, 'gave_in')).toMatchObject({
    status: 'gave_in',
    desireScore: null,
  });
});

test('"I bought it" confirmed after day 30 has begun counts as bought', async () => {
  const { finishChallenge, clock } = await startChallengeStore([{ startedDaysAgo: 28 }]);

  clock.advanceDays(1);

  expect(await finishChallenge(ID, 'gave_in')).toMatchObject({ status: 'bought' });
});

test('deleting a challenge removes its check-ins and milestone views', async () => {
  const { deleteChallenge, runningChallenges, connection } = await startChallengeStore([DAY_30]);

  await deleteChallenge(runningChallenges[0]);

  const sql = 'SELECT challengeId FROM check_ins UNION SELECT challengeId FROM milestone_views';
  expect(await connection.getAllAsync(sql, [])).toEqual([]);
});

test('deleting a challenge deletes its photo', async () => {
  const { deleteChallenge, challenge, photoStorage } = await startWithPhoto();

  await deleteChallenge(challenge);

  expect(await photoStorage.listPhotos()).toEqual([]);
});

test('removing the photo of an item deletes the file', async () => {
  const { updateItem, challenge, photoStorage } = await startWithPhoto();

  await updateItem(challenge, { ...challenge, photoFileName: null });

  expect(await photoStorage.listPhotos()).toEqual([]);
});

test('editing the title keeps the photo', async () => {
  const { updateItem, challenge, photoStorage } = await startWithPhoto();

  await updateItem(challenge, { ...challenge, title: 'Earbuds' });

  expect(await photoStorage.listPhotos()).toEqual(['stored.webp']);
});

test('launch deletes only the photos that no challenge uses', async () => {
  const services = await createTestServices({ challenges: [{ photoFileName: 'used.webp' }] });
  services.photoStorage.files.set('used.webp', new Uint8Array(1));
  services.photoStorage.files.set('unused.webp', new Uint8Array(1));

  await launchStores(services);

  expect(await services.photoStorage.listPhotos()).toEqual(['used.webp']);
});

test('launch stores the day index and the awaiting_decision status', async () => {
  const services = await createTestServices({ challenges: [{}] });
  services.clock.advanceDays(29);

  await launchStores(services);

  expect((await services.readDatabase()).challenges).toMatchObject([
    { highestDayIndex: 30, status: 'awaiting_decision' },
  ]);
});
