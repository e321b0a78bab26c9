import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startBackupStore } from './support';
import {
  BACKUP_V1_PATH,
  DATABASE_V1_PATH,
  PHOTO_V1_PATH,
  SNAPSHOT_V1,
} from '../../fixtures/version1';
import { startStores } from '../../support/startStores';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'unbought-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('a version 1 database opens with every value', async () => {
  const databasePath = join(temporaryDirectory, 'unbought.db');
  copyFileSync(DATABASE_V1_PATH, databasePath);

  const { services, stores } = await startStores({ databasePath });

  expect(stores.app.getState().loadStatus).toBe('loaded');
  expect(await services.readDatabase()).toEqual(SNAPSHOT_V1);
});

test('a version 1 backup file restores every value and its photo', async () => {
  const { services, restoreBytes } = await startBackupStore();
  const [lamp, shoes] = SNAPSHOT_V1.challenges;

  await restoreBytes(readFileSync(BACKUP_V1_PATH));

  const [[photoFileName, photo]] = services.photoStorage.files;
  expect(Buffer.from(photo)).toEqual(readFileSync(PHOTO_V1_PATH));
  expect(await services.readDatabase()).toEqual({
    ...SNAPSHOT_V1,
    challenges: [{ ...lamp, photoFileName }, shoes],
  });
});
