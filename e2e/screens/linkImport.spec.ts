import { type AppDriver, test } from '../support/fixtures';

async function importLink(app: AppDriver, link: string) {
  await app.fillField(app.t('itemForm:link.label'), link);
  await app.pressButton(app.t('linkImport:import'));
}

test('Link import without Premium', async ({ app }) => {
  await app.pressButton(app.t('home:startChallenge'));
  await app.captureScreen('import-locked');

  await app.pressButton(app.t('linkImport:browse'));
  await app.waitForText(app.t('premium:buy', { price: '€4.99' }));
  await app.captureScreen('browser-locked');
});

test.describe('with Premium', () => {
  test.beforeEach(async ({ app }) => {
    await app.runDevAction('Grant Premium');
    await app.pressButton(app.t('home:startChallenge'));
    await app.waitForTextToHide(app.t('premium:unlocked'));
  });

  test('Link import results', async ({ app }) => {
    const { t } = app;
    await importLink(app, 'shop.example/redirecting');
    await app.waitForText(t('linkImport:complete'));
    await app.captureScreen('import-complete');

    await importLink(app, 'shop.example/partial');
    await app.waitForText(t('linkImport:incomplete'));
    await app.captureScreen('import-partial');

    await importLink(app, 'shop.example/foreign-currency');
    await app.waitForText(t('linkImport:errors.unsupported_currency', { currency: 'JPY' }));
    await app.captureScreen('import-foreign-currency');
  });

  test('Link import failures', async ({ app }) => {
    const { t } = app;
    await importLink(app, 'shop.example/slow');
    await app.captureScreen('import-reading');
    await app.waitForText(t('linkImport:errors.timeout'));
    await app.captureScreen('import-timeout');

    await importLink(app, 'shop.example/blocked');
    await app.waitForText(t('linkImport:errors.blocked'));
    await app.captureScreen('import-blocked');

    await importLink(app, 'shop.example/oversized');
    await app.waitForText(t('linkImport:errors.too_large'));
    await app.captureScreen('import-oversized');
  });

  test('Link import without a request', async ({ app }) => {
    await importLink(app, '');
    await app.captureScreen('import-missing-link');

    await importLink(app, 'ftp://shop.example');
    await app.captureScreen('import-invalid-link');

    await app.fillField(app.t('itemForm:link.label'), 'shop.example/complete');
    await app.runDevAction('Go offline');
    await app.captureScreen('import-offline');
  });
});
