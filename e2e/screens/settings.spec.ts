import { test } from '../support/fixtures';

const ROW_KEYS_BY_SHEET = {
  'settings-time': 'reminders:time',
  'settings-language': 'settings:language',
  'settings-delete-all': 'settings:deleteAll.label',
};

test('Settings', async ({ app }) => {
  const { t } = app;
  await app.pressControl('tab', t('tabs.settings'));
  await app.captureScreen('settings');

  for (const [screenName, rowKey] of Object.entries(ROW_KEYS_BY_SHEET)) {
    await app.pressButton(t(rowKey));
    await app.captureScreen(screenName);
    await app.pressButton(t('actions.close'));
  }

  await app.runDevAction('Permission denied');
  await app.pressControl('switch', t('reminders:title'));
  await app.pressButton(t('premium:restore'));
  await app.waitForText(t('premium:results.not_owned'));
  await app.captureScreen('settings-notices');
});
