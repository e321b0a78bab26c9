import { test } from '../support/fixtures';

const SAMPLE_SETS_BY_SCREEN = {
  'home-empty': 'No data',
  'home-history': 'A year of history',
  'home-day-30': 'Day 30',
  'home-longest-values': 'Longest values',
};

test('Home', async ({ app }) => {
  for (const [screenName, sampleSet] of Object.entries(SAMPLE_SETS_BY_SCREEN)) {
    await app.runDevAction(sampleSet);
    await app.captureScreen(screenName);
  }
});

test('not found', async ({ app, page }) => {
  await page.goto('/challenge/deleted');
  await app.waitForText(app.t('notFound.title'));
  await app.captureScreen('not-found');
});

test('read error', async ({ app }) => {
  await app.runDevAction('A year of history');
  await app.runDevAction('Reads fail');
  await app.pressButton('Field watch');
  await app.waitForText(app.t('errors.read_failed.message'));
  await app.captureScreen('read-error');
});
