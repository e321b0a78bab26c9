import { getSampleId } from '@/dev/sampleData/sampleChallenge';
import { rebuildReminders } from '@/stores/reminderSchedule';

import { flushPromises, launchStores, startStores } from '../support/startStores';
import { createTestServices, TODAY } from '../support/testServices';

const TOMORROW = '2027-01-09';
const ANSWER = { challengeId: getSampleId(0), desire: 4, note: null };

async function startWithReminder(options = {}) {
  const settings = { reminderEnabled: true, reminderSlot: 'evening' };
  const services = await createTestServices({ challenges: [{}], settings, ...options });
  services.notifier.permission = 'granted';
  const stores = await launchStores(services);
  return { services, stores, notifier: services.notifier };
}

test('a due check-in schedules 30 dates from today', async () => {
  const { notifier } = await startWithReminder();

  expect(notifier.pendingReminders).toHaveLength(30);
  expect(notifier.pendingReminders[0]).toMatchObject({ date: TODAY, slot: 'evening' });
});

test('the text holds the count, and no title or price', async () => {
  const { notifier } = await startWithReminder({ challenges: [{}, {}] });

  expect(notifier.pendingReminders[0]).toMatchObject({
    title: 'Do you still want it?',
    body: '2 check-ins are due today.',
  });
});

test('with everything answered at 10:00, the first reminder is tomorrow', async () => {
  const { notifier, stores } = await startWithReminder();

  await stores.challenges.getState().saveCheckIn(ANSWER);
  await flushPromises();

  expect(notifier.pendingReminders[0].date).toBe(TOMORROW);
});

test('with the slot time past, the first reminder is tomorrow', async () => {
  const { notifier } = await startWithReminder({ time: `${TODAY}T18:01:00+01:00` });

  expect(notifier.pendingReminders[0].date).toBe(TOMORROW);
});

test('each date has the right count without the app or the background task running', async () => {
  const unansweredToday = {};
  const answeredToday = { desires: [5] };
  const answeredOnDay30 = { startedDaysAgo: 29, desires: Array(30).fill(5) };

  const { notifier } = await startWithReminder({
    challenges: [unansweredToday, answeredToday, answeredOnDay30],
  });

  expect(notifier.pendingReminders.map(({ dueCount }) => dueCount)).toEqual([
    1,
    ...Array(29).fill(2),
  ]);
});

test.each([
  [
    'finishing the last challenge',
    ({ challenges }) => challenges.getState().finishChallenge(getSampleId(0), 'gave_in'),
  ],
  [
    'deleting the last challenge',
    ({ challenges }) => challenges.getState().deleteChallenge({ id: getSampleId(0) }),
  ],
  [
    'turning the reminder off',
    ({ settings }) => settings.getState().updateSettings({ reminderEnabled: false }),
  ],
  ['deleting all data', ({ app }) => app.getState().deleteAllData()],
])('%s leaves nothing pending', async (_, runAction) => {
  const { notifier, stores } = await startWithReminder();

  await runAction(stores);
  await flushPromises();

  expect(notifier.pendingReminders).toEqual([]);
});

test('a language change translates the pending reminders', async () => {
  const { notifier, stores } = await startWithReminder();

  await stores.settings.getState().updateSettings({ language: 'fr' });
  await flushPromises();

  expect(notifier.pendingReminders[0].body).toBe('1 question vous attend aujourd’hui.');
});

test('a zone change reschedules the reminders on foreground', async () => {
  const { notifier, services, stores } = await startWithReminder();

  services.clock.timeZone = 'Pacific/Auckland';
  await stores.app.getState().refreshApp();
  await flushPromises();

  expect(notifier.pendingReminders[0]).toMatchObject({
    date: TOMORROW,
    timeZone: 'Pacific/Auckland',
  });
});

test("the background task keeps today's reminder after the slot time", async () => {
  const { notifier, services } = await startWithReminder();

  services.clock.setTime(`${TODAY}T18:10:00+01:00`);
  await rebuildReminders(services, 'future_dates');

  expect(notifier.pendingReminders[0].date).toBe(TODAY);
});

test('the background task extends the plan to 30 dates ahead', async () => {
  const { notifier, services } = await startWithReminder();

  services.clock.advanceDays(10);
  await rebuildReminders(services, 'future_dates');

  expect(notifier.pendingReminders.at(-1).date).toBe('2027-02-17');
});

test('answering dismisses a delivered reminder', async () => {
  const { notifier, stores } = await startWithReminder();
  notifier.deliveredCount = 1;

  await stores.challenges.getState().saveCheckIn(ANSWER);
  await flushPromises();

  expect(notifier.deliveredCount).toBe(0);
});

test('a scheduling failure does not block a save', async () => {
  const { notifier, services, stores } = await startWithReminder();
  notifier.shouldFailScheduling = true;

  await stores.challenges.getState().saveCheckIn(ANSWER);

  expect((await services.readDatabase()).checkIns).toHaveLength(1);
});

test('launch shows no permission prompt', async () => {
  const { services } = await startStores({ challenges: [{}], settings: { reminderEnabled: true } });

  expect(services.notifier.promptCount).toBe(0);
});
