import { test } from '../support/fixtures';

const DEV_ACTIONS_BY_RESULT = {
  cancelled: 'Purchase is cancelled',
  failed: 'Purchase fails',
};

test('Premium purchase', async ({ app }) => {
  const { t } = app;
  const buyLabel = t('premium:buy', { price: '€4.99' });
  await app.runDevAction('Mid-challenge');
  await app.pressButton(t('home:startChallenge'));
  await app.waitForText(buyLabel);
  await app.captureScreen('premium');

  for (const [result, devAction] of Object.entries(DEV_ACTIONS_BY_RESULT)) {
    await app.runDevAction(devAction);
    await app.pressButton(buyLabel);
    await app.waitForText(t(`premium:results.${result}`));
    await app.captureScreen(`premium-${result}`);
  }

  await app.runDevAction('Purchase is deferred');
  await app.pressButton(buyLabel);
  await app.captureScreen('premium-buying');
  await app.waitForText(t('premium:results.timed_out'));
  await app.captureScreen('premium-timed-out');

  await app.runDevAction('Purchase is pending');
  await app.runDevAction('Complete deferred calls');
  await app.waitForText(t('premium:results.pending'));
  await app.captureScreen('premium-pending');
});

test('Premium status', async ({ app }) => {
  const { t } = app;
  await app.runDevAction('Price is deferred');
  await app.pressControl('tab', t('tabs.settings'));
  await app.pressButton(t('premium:status.label'));
  await app.captureScreen('premium-loading-price');

  await app.runDevAction('Store unavailable');
  await app.runDevAction('Complete deferred calls');
  await app.waitForText(t('premium:results.store_unavailable'));
  await app.captureScreen('premium-store-unavailable');

  await app.runDevAction('Grant Premium');
  await app.captureScreen('premium-owned');
});
