import { test as baseTest, type Page } from '@playwright/test';

import { i18n } from '@/locales/i18n';
import { createLabelPattern } from '@/test/support/labelPattern';

import { checkAccessibility, saveScreenshots } from './screenCapture';

type Role = Parameters<Page['getByRole']>[0];

function createAppDriver(page: Page, language: string, projectName: string) {
  function getControl(role: Role, name: string) {
    return page.getByRole(role, { name: createLabelPattern(name) }).first();
  }

  return {
    /** Translates a `namespace:key`, so that one scenario serves both languages. */
    t: i18n.getFixedT(language),
    getControl,
    pressControl: (role: Role, name: string) => getControl(role, name).click(),
    pressButton: (name: string) => getControl('button', name).click(),
    fillField: (name: string, text: string) => getControl('textbox', name).fill(text),
    waitForText: (text: string) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    waitForTextToHide: (text: string) => page.getByText(text).last().waitFor({ state: 'hidden' }),

    async runDevAction(label: string) {
      const panel = page.getByRole('dialog', { name: 'Dev panel' });
      await page.getByRole('button', { name: 'Dev panel' }).click();
      await panel.getByRole('button', { name: label, exact: true }).click();
      await panel.waitFor({ state: 'detached' });
    },

    /** Saves the current screen in each size and appearance, or checks its accessibility. */
    captureScreen: (screenName: string) =>
      projectName === 'accessibility'
        ? checkAccessibility(page, screenName)
        : saveScreenshots(page, screenName, language),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Each test starts on the Home screen of a fresh install. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, locale }, provideFixture, testInfo) {
    await page.goto('/', { timeout: testInfo.timeout });
    await page.getByRole('tablist').waitFor();
    await provideFixture(createAppDriver(page, locale.slice(0, 2), testInfo.project.name));
  },
});
