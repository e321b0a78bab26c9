import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('an item goes from day 1 to 129.00 EUR saved', async ({ app, page }) => {
  async function advanceDays(devAction: string, repeatCount: number) {
    for (let index = 0; index < repeatCount; index += 1) await app.runDevAction(devAction);
  }

  async function saveCheckIn(desire: number) {
    await app.pressButton('Check in');
    const slider = page.getByRole('slider');
    const track = slider.getByRole('slider', { includeHidden: true });
    await track.hover();
    const { width } = await track.boundingBox();
    await track.click({ position: { x: (width * desire) / 10, y: 10 } });
    await expect(slider).toHaveAttribute('aria-valuenow', String(desire));
    await app.pressButton('Save');
    await expect(slider).toBeHidden();
  }

  await app.pressButton('Start a challenge');
  await app.fillField('Item', 'Wireless headphones');
  await app.fillField('Price', '129.00 EUR');
  await app.pressButton('Continue');
  await app.fillField('Why do I want it?', 'The train is loud.');
  await app.pressButton('Continue');
  await app.pressControl('radio', "I'll hold");
  await app.pressButton('Start my 30 days');

  await saveCheckIn(9);
  await app.pressButton('Back');
  await advanceDays('+1 day', 1);
  await saveCheckIn(6);
  await advanceDays('+1 day', 5);
  await saveCheckIn(3);
  await expect(page.getByRole('heading', { name: 'Whose deadline was it?' })).toBeVisible();
  await app.pressButton('Got it');

  await page.reload();
  await expect(page.getByText('Day 7/30')).toBeVisible();

  await advanceDays('+7 days', 3);
  await advanceDays('+1 day', 2);
  await saveCheckIn(1);
  await app.pressButton('Decide');
  await expect(page.getByText('40', { exact: true })).toBeVisible();
  await app.pressButton('Skip it');

  await expect(page.getByText('Skipped · €129.00 saved')).toBeVisible();
  await expect(page.getByText('Total saved').locator('..')).toContainText('€129.00');
});
