import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('buying Premium from Import, then saving an imported item with its photo', async ({
  app,
  page,
}) => {
  await app.pressButton('Start a challenge');
  await app.fillField('Link', 'Look at this! https://shop.example/redirecting so good');
  await app.pressButton('Import');
  await app.pressButton('Buy for €4.99');

  await app.pressButton('Import');
  await app.waitForText('Imported.');
  await app.pressButton('Continue');
  await app.fillField('Why do I want it?', 'The train is loud.');
  await app.pressButton('Continue');
  await app.pressControl('radio', "I'll hold");
  await app.pressButton('Start my 30 days');
  await app.waitForText('Want a daily reminder?');
  await page.reload();

  await app.waitForText('Studio wireless headphones');
  await app.waitForText('€129.00');
  const photo = page.locator('img[src^="data:image/webp"]:visible');
  await expect(photo).toHaveJSProperty('naturalWidth', 800);
});
