import type { Page } from '@playwright/test';

import {
  editJsonEntry,
  editPhotoHeader,
  LAMP_ENTRY,
  MANIFEST_ENTRY,
  readBackupFixture,
} from '@/test/fixtures/backupVariants';
import { SNAPSHOT_V1 } from '@/test/fixtures/version1';

import { type AppDriver, test } from '../support/fixtures';

const FILES_BY_ERROR_CODE = {
  truncated: readBackupFixture().subarray(0, 100),
  corrupted: editPhotoHeader('byteCount', 1),
  foreign: Buffer.from('Item,Price'),
  unsupported_zip: editPhotoHeader('flags', 1),
  inconsistent: editJsonEntry(LAMP_ENTRY, { decidedAt: null }),
  newer_version: editJsonEntry(MANIFEST_ENTRY, { version: 2 }),
  too_large: editPhotoHeader('byteCount', 2 ** 31),
};

function createBackupBytes(locale: string): Uint8Array {
  const settings = { ...SNAPSHOT_V1.settings, language: locale.slice(0, 2) };
  return editJsonEntry(MANIFEST_ENTRY, { settings });
}

async function openBackupScreen(app: AppDriver) {
  await app.pressControl('tab', app.t('tabs.settings'));
  await app.pressButton(app.t('settings:backup'));
}

async function pickFile(app: AppDriver, page: Page, bytes: Uint8Array) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.pressButton(app.t('backup:actions.pick.label'));
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
  await (await fileChooserPromise).setFiles(file);
}

/** Stops the next task at its first yield, by dropping `createProgressReporter`'s timer. */
function suspendNextTask(page: Page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => {
      const isPromiseResolver = callback.length === 1;
      if (delayMs !== 0 || !isPromiseResolver) return startTimer(callback, delayMs);
      window.setTimeout = startTimer;
      return 0;
    };
  });
}

test('Backup saving', async ({ app, page }) => {
  const { t } = app;
  await app.runDevAction('A year of history');
  await openBackupScreen(app);
  await app.captureScreen('backup');

  await app.runDevAction('Reads fail');
  for (const task of ['csv', 'save']) {
    await app.pressButton(t(`backup:actions.${task}.label`));
    await app.waitForText(t(`backup:failures.${task}`));
    await app.captureScreen(`backup-${task}-failed`);
  }

  await app.runDevAction('No failures');
  await suspendNextTask(page);
  await app.pressButton(t('backup:actions.save.label'));
  await app.waitForText(t('backup:progress.save'));
  await app.captureScreen('backup-saving');
});

test('Backup on a new phone', async ({ app, page, locale }) => {
  const { t } = app;
  await openBackupScreen(app);
  await app.captureScreen('backup-empty');

  await pickFile(app, page, createBackupBytes(locale));
  await app.waitForText(t('backup:confirmation.title'));
  await app.captureScreen('backup-confirm-empty');

  await app.pressButton(t('backup:confirmation.empty.confirm'));
  await app.waitForText(t('backup:restored'));
  await app.captureScreen('backup-restored');

  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.endsWith('.webp')) localStorage.removeItem(key);
    }
  });
  await app.pressButton(t('backup:actions.save.label'));
  await app.waitForText(t('backup:missingPhotos', { count: 1 }));
  await app.captureScreen('backup-missing-photo');
});

test('Backup replacing data', async ({ app, page, locale }) => {
  const { t } = app;
  await app.runDevAction('Five years of history');
  await app.runDevAction('Writes fail');
  await openBackupScreen(app);
  await pickFile(app, page, createBackupBytes(locale));
  await app.waitForText(t('backup:confirmation.title'));
  await app.captureScreen('backup-confirm');

  await app.pressButton(t('backup:confirmation.replacing.confirm'));
  await app.waitForText(t('backup:failures.restore'));
  await app.captureScreen('backup-restore-failed');

  await suspendNextTask(page);
  await app.pressButton(t('backup:confirmation.replacing.confirm'));
  await app.waitForText(t('backup:progress.restore'));
  await app.captureScreen('backup-restoring');
});

test('Backup refusals', async ({ app, page }) => {
  await app.runDevAction('Mid-challenge');
  await openBackupScreen(app);

  for (const [errorCode, bytes] of Object.entries(FILES_BY_ERROR_CODE)) {
    await pickFile(app, page, bytes);
    await app.waitForText(app.t(`backup:validationErrors.${errorCode}`));
    await app.captureScreen(`backup-refused-${errorCode.replace('_', '-')}`);
  }
});
