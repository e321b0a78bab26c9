import { test } from '../support/fixtures';

test('Challenge Detail', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('Mid-challenge');
  await app.pressButton('Wireless headphones');
  await app.captureScreen('detail');

  await app.pressButton(t('challengeDetail:edit'));
  await app.captureScreen('edit');
  await app.pressButton(t('actions.close'));

  await app.getControl('link', t('challengeDetail:sourceLink.label')).scrollIntoViewIfNeeded();
  await app.captureScreen('detail-timeline');

  await app.pressButton(t('challengeDetail:giveIn.label'));
  await app.captureScreen('detail-give-in');
  await app.pressButton(t('challengeDetail:giveIn.confirm'));
  await app.waitForText(t('challengeDetail:outcome.gave_in.message'));
  await app.captureScreen('detail-gave-in');

  await app.pressButton(t('challengeDetail:delete.label'));
  await app.captureScreen('detail-delete');
});

test('Daily Check-in', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('Mid-challenge');
  await app.pressButton(t('challenge:actions.checkIn'));
  await app.captureScreen('check-in');

  await app.runDevAction('Writes fail');
  await app.fillField(t('checkIn:note.label'), 'Borrowed a pair.');
  await app.pressButton(t('actions.save'));
  await app.captureScreen('check-in-save-error');
});

test('Milestone Notes', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('Day 30');
  await app.pressButton('Brass desk lamp');
  await app.captureScreen('detail-day-30');
  for (const day of [3, 7, 14, 21]) {
    await app.pressButton(t('milestones:label', { day }));
    await app.captureScreen(`milestone-${day}`);
    await app.pressButton(t('milestones:done'));
  }
  await app.pressButton(t('challenge:actions.decide'));
  await app.captureScreen('decision-not-enough-data');
});

test('Decision', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('Day 30');
  await app.pressButton(t('challenge:actions.decide'));
  await app.captureScreen('decision');

  await app.pressButton(t('decision:skip'));
  await app.pressButton('Wireless headphones');
  await app.captureScreen('detail-skipped');
});

test('longest values', async ({ app, page }) => {
  const { t } = app;
  await app.runDevAction('Longest values');
  await app.getControl('button', t('challenge:actions.checkIn')).scrollIntoViewIfNeeded();
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 420);
  await app.captureScreen('home-longest-values-cards');

  await page
    .getByRole('button', { name: /^Bibliothèque/ })
    .first()
    .click();
  await app.captureScreen('detail-longest-values');

  await app.pressButton(t('challenge:actions.checkIn'));
  await app.captureScreen('check-in-longest-values');
  await app.pressButton(t('actions.close'));

  await app.pressButton(t('challenge:actions.decide'));
  await page.getByText(t('decision:saving')).scrollIntoViewIfNeeded();
  await app.captureScreen('decision-longest-values');
});
