import type { Locator } from '@playwright/test';

import { test } from '../support/fixtures';

const SAMPLE_SETS_BY_SCREEN = {
  'stats-year': 'A year of history',
  'stats-five-years': 'Five years of history',
  'stats-longest-values': 'Longest values',
};

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

for (const [screenName, sampleSet] of Object.entries(SAMPLE_SETS_BY_SCREEN)) {
  test(`Stats with Premium: ${sampleSet}`, async ({ app, page }) => {
    const { t } = app;
    await app.runDevAction('Grant Premium');
    await app.runDevAction(sampleSet);
    await app.pressControl('tab', t('tabs.stats'));
    await app.waitForText(t('stats:chart.spent'));
    await app.waitForTextToHide(t('premium:unlocked'));
    await app.captureScreen(screenName);

    await scrollToTop(app.getControl('heading', t('stats:chart.title')));
    await app.captureScreen(`${screenName}-chart`);
  });
}

test('Stats without Premium', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('A year of history');
  await app.pressControl('tab', t('tabs.stats'));
  await app.waitForText(t('stats:lockedChart.message'));
  await app.captureScreen('stats-locked');

  await scrollToTop(app.getControl('heading', t('stats:desireCurve.title')));
  await app.captureScreen('stats-insights');
});

test('Stats up to the first decision', async ({ app, page }) => {
  const { t } = app;
  await app.pressControl('tab', t('tabs.stats'));
  await app.waitForText(t('stats:empty.title'));
  await app.captureScreen('stats-empty');

  await app.runDevAction('Grant Premium');
  await app.runDevAction('Day 30');
  await app.pressControl('tab', t('tabs.index'));
  await app.pressButton(t('challenge:actions.decide'));
  await app.pressButton(t('decision:skip'));
  await app.pressControl('tab', t('tabs.stats'));
  await app.waitForText(t('stats:pendingInsights.title'));
  await app.waitForTextToHide(t('badges:hold_1.title'));
  await app.captureScreen('stats-one-month');
});

test('Stats read error', async ({ app }) => {
  await app.runDevAction('Reads fail');
  await app.pressControl('tab', app.t('tabs.stats'));
  await app.waitForText(app.t('errors.read_failed.message'));
  await app.captureScreen('stats-read-error');
});
