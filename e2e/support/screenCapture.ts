import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { motion, sizes } from '@/constants/theme';

const COLOR_SCHEMES = ['dark', 'light'] as const;
// The default viewport comes last, so that the scenario continues with it.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const CONTROL_SELECTOR =
  ':is(button, input, textarea, [role=link], [role=radio], [role=switch], [role=tab]):not([aria-label="Dev panel"]):visible';

function waitForAnimations(page: Page): Promise<void> {
  return page.waitForTimeout(motion.chartMs);
}

export async function saveScreenshots(page: Page, screenName: string, language: string) {
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      await page.screenshot({
        path: `screenshots/${language}-${colorScheme}-${viewport.width}/${screenName}.png`,
        style: '[aria-label="Dev panel"], .__expo_fast_refresh { display: none !important }',
      });
    }
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export async function checkAccessibility(page: Page, screenName: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page);
    // Polling tolerates the low contrast of text that is still fading in.
    await expect
      .poll(() => listSeriousViolations(page), `axe on ${screenName}, ${colorScheme}`)
      .toEqual([]);
  }

  const undersizedControls = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      sizes.touchTarget,
    );
  expect.soft(undersizedControls, `touch targets on ${screenName}`).toEqual([]);
}
