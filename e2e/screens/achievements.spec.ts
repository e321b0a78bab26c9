import { test } from '../support/fixtures';

test('Achievements on a fresh install', async ({ app }) => {
  await app.pressControl('tab', app.t('tabs.achievements'));
  await app.waitForText(app.t('badges:savings_50.title'));
  await app.captureScreen('achievements-locked');
});

test('Achievements with history', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('A year of history');
  await app.pressControl('tab', t('tabs.achievements'));
  await app.waitForText(t('badges:savings_50.title'));
  await app.captureScreen('achievements');

  await app.getControl('button', t('badges:hold_25.title')).scrollIntoViewIfNeeded();
  await app.captureScreen('achievements-end');

  await app.pressButton(t('badges:hold_10.title'));
  await app.captureScreen('achievements-unlocked-sheet');
  await app.pressButton(t('actions.close'));

  await app.pressButton(t('badges:hold_25.title'));
  await app.captureScreen('achievements-locked-sheet');
});

test('Achievements read error', async ({ app }) => {
  await app.runDevAction('Reads fail');
  await app.pressControl('tab', app.t('tabs.achievements'));
  await app.waitForText(app.t('errors.read_failed.message'));
  await app.captureScreen('achievements-read-error');
});
