import { test } from '../support/fixtures';

test('New Challenge', async ({ app, page }) => {
  const { t } = app;
  await app.pressButton(t('home:startChallenge'));
  await app.captureScreen('new-1-empty');

  await app.fillField(t('itemForm:title.label'), 'Wireless headphones');
  await app.fillField(t('itemForm:price.label'), '129');
  await app.pressButton(t('itemForm:currency'));
  await app.captureScreen('new-1-currency');
  await app.pressControl('radio', t('currencies.EUR'));

  await app.pressButton(t('itemForm:photo.add'));
  await app.captureScreen('new-1-photo');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(t('itemForm:photo.library'));
  await (await fileChooser).setFiles('assets/icon.png');
  await app.waitForText(t('itemForm:photo.change'));
  await app.captureScreen('new-1-filled');

  await app.pressButton(t('newChallenge:continue'));
  await app.fillField(t('newChallenge:reason.title'), 'The train is loud.');
  await app.captureScreen('new-2');

  await app.pressButton(t('newChallenge:continue'));
  await app.pressControl('radio', t('challenge:prediction.hold'));
  await app.captureScreen('new-3');

  await app.pressButton(t('newChallenge:start'));
  await app.waitForText(t('reminders:offer.title'));
  await app.captureScreen('detail-day-1');
});

test('New Challenge errors', async ({ app }) => {
  const { t } = app;
  await app.pressButton(t('home:startChallenge'));
  await app.fillField(t('itemForm:link.label'), 'ftp://shop.example');
  await app.fillField(t('itemForm:price.label'), '1.299');
  await app.pressButton(t('newChallenge:continue'));
  await app.captureScreen('new-1-errors');

  await app.pressButton(t('actions.close'));
  await app.captureScreen('new-discard');
});

test('a share during a draft', async ({ app }) => {
  await app.pressButton(app.t('home:startChallenge'));
  await app.fillField(app.t('itemForm:title.label'), 'Brass desk lamp');
  await app.runDevAction('/complete');
  await app.waitForText(app.t('newChallenge:replaceDraft.title'));
  await app.captureScreen('new-replace-draft');
});
