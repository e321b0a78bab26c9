import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_SETS } from '@/dev/sampleData/sampleSets';

import { startStores } from '../support/startStores';

const challenges = SAMPLE_SETS['A year of history'];
const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'unbought-'));

afterAll(() => rmSync(databaseDirectory, { recursive: true }));

function listFilesContaining(text) {
  return readdirSync(databaseDirectory).filter((fileName) =>
    readFileSync(path.join(databaseDirectory, fileName)).includes(text),
  );
}

test('the database equals that of a fresh install', async () => {
  const freshInstall = await startStores();
  const { services, stores } = await startStores({ challenges, settings: { language: 'fr' } });

  await stores.app.getState().deleteAllData();

  expect(await services.readDatabase()).toEqual(await freshInstall.services.readDatabase());
});

test('a stored title is in neither the database file nor its write-ahead log', async () => {
  const databasePath = path.join(databaseDirectory, 'unbought.db');
  const { stores } = await startStores({ challenges, databasePath });
  expect(listFilesContaining('Espresso grinder')).not.toEqual([]);

  await stores.app.getState().deleteAllData();

  expect(listFilesContaining('Espresso grinder')).toEqual([]);
});

test('photos are deleted', async () => {
  const { services, stores } = await startStores({ challenges: [{ photoFileName: 'a.webp' }] });
  services.photoStorage.files.set('a.webp', new Uint8Array(1));

  await stores.app.getState().deleteAllData();

  expect(await services.photoStorage.listPhotos()).toEqual([]);
});

test('it rejects if a photo cannot be deleted', async () => {
  const { services, stores } = await startStores({ challenges: [{ photoFileName: 'a.webp' }] });
  services.photoStorage.files.set('a.webp', new Uint8Array(1));
  jest.spyOn(services.photoStorage, 'deletePhoto').mockRejectedValue(new Error('injected failure'));

  await expect(stores.app.getState().deleteAllData()).rejects.toThrow('injected failure');
});

test('caches are cleared', async () => {
  const { services, stores } = await startStores();

  await stores.app.getState().deleteAllData();

  expect(services.cacheStorage.clearCaches).toHaveBeenCalledTimes(1);
});

test('the premium flag is kept', async () => {
  const { services, stores } = await startStores({ challenges, isPremium: true });

  await stores.app.getState().deleteAllData();

  expect(services.entitlementStorage.entitlement.isPremium).toBe(true);
});
