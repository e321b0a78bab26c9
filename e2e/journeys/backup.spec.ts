import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a backup file brings back a year of history after deleting all data', async ({
  app,
  page,
}) => {
  const savingsCard = page.getByText('Total saved').locator('..');
  await app.runDevAction('A year of history');
  await app.waitForText('Day 12/30');
  const expectedSavings = await savingsCard.textContent();

  await app.pressControl('tab', 'Settings');
  await app.pressButton('Backup');
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Save a backup file');
  const backupPath = await (await downloadPromise).path();

  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.waitForText('All data deleted');

  await app.pressButton('Backup');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.pressButton('Restore from a file');
  await (await fileChooserPromise).setFiles(backupPath);
  await app.pressButton('Restore');
  await app.waitForText('Backup restored');

  await page.goto('/');
  await expect(page.getByText('Day 12/30')).toBeVisible();
  await expect(savingsCard).toHaveText(expectedSavings);
});
