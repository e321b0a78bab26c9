import { type AppDriver, test } from '../support/fixtures';

async function openAddress(app: AppDriver, address: string) {
  const addressField = app.getControl('searchbox', app.t('browser:address.label'));
  await addressField.click();
  await addressField.fill(address);
  await addressField.press('Enter');
}

test.beforeEach(async ({ app }) => {
  await app.runDevAction('Grant Premium');
  await app.runDevAction('/blocked');
  await app.pressButton(app.t('linkImport:browse'));
  await app.waitForTextToHide(app.t('premium:unlocked'));
});

test('Browser', async ({ app, page }) => {
  const { t } = app;
  await app.captureScreen('browser-start');

  await openAddress(app, 'instant camera');
  await app.captureScreen('browser-search');

  await page.frameLocator('iframe').getByRole('link', { name: 'Instant camera' }).click();
  await app.captureScreen('browser-page');

  await app.pressButton(t('browser:usePage'));
  await app.waitForText(t('linkImport:complete'));
});

test('Browser failures', async ({ app }) => {
  await openAddress(app, 'ftp://shop.example');
  await app.captureScreen('browser-invalid-address');

  await openAddress(app, 'shop.example/missing');
  await app.captureScreen('browser-error');

  await app.runDevAction('Go offline');
  await app.captureScreen('browser-offline');

  await app.runDevAction('Go online');
  await openAddress(app, 'shop.example/slow');
  await app.captureScreen('browser-loading');
  await app.pressButton(app.t('browser:usePage'));
  await app.captureScreen('browser-read-failed');
});

test('Browser return', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('Copy plain text');
  await app.pressButton(t('actions.close'));
  await app.waitForText(t('linkImport:paste.title'));
  await app.captureScreen('browser-paste-offer');

  await app.pressButton(t('linkImport:paste.confirm'));
  await app.captureScreen('browser-paste-no-link');
});
