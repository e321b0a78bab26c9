import { unzipSync, zipSync } from 'fflate';

import { startBackupStore } from './support';
import { editJsonEntry, MANIFEST_ENTRY, readBackupFixture } from '../../fixtures/backupVariants';
import { LAMP_ID, SNAPSHOT_V1 } from '../../fixtures/version1';
import { launchStores } from '../../support/startStores';

const FIXTURE = readBackupFixture();

describe('picking a file', () => {
  test('previews its content beside the current content', async () => {
    const { getState, pickBytes } = await startBackupStore({ challenges: [{ desires: [8] }] });

    await pickBytes(FIXTURE);

    expect(getState().preview).toEqual({
      backupDate: '2027-01-08',
      backupCounts: { challenges: 2, checkIns: 3, photos: 1, achievements: 3 },
      currentCounts: { challenges: 1, checkIns: 1, photos: 0, achievements: 1 },
    });
  });

  test.each([
    ['valid', FIXTURE],
    ['refused', FIXTURE.subarray(0, -1)],
  ])('changes nothing if it is %s', async (_description, bytes) => {
    const { pickBytes, readAllData } = await startBackupStore({ challenges: [{}] });
    const expectedData = await readAllData();

    await pickBytes(bytes);

    expect(await readAllData()).toEqual(expectedData);
  });

  test('reports nothing if the picker is cancelled', async () => {
    const { getState } = await startBackupStore();

    await getState().prepareRestore();

    expect(getState()).toMatchObject({ runningTask: null, failure: null, isConfirming: false });
  });
});

describe('the picked file', () => {
  test.each(['closeConfirmation', 'confirmRestore'] as const)('is closed by %s', async (action) => {
    const { services, getState, pickBytes } = await startBackupStore();
    await pickBytes(FIXTURE);

    await getState()[action]();

    expect(services.fileExchange.openFileCount).toBe(0);
  });

  test('is closed when it is refused', async () => {
    const { services, pickBytes } = await startBackupStore();

    await pickBytes(Uint8Array.of(1));

    expect(services.fileExchange.openFileCount).toBe(0);
  });
});

describe('a running restore', () => {
  test('keeps its confirmation open', async () => {
    const { getState, pickBytes } = await startBackupStore();
    await pickBytes(FIXTURE);

    const restorePromise = getState().confirmRestore();
    getState().closeConfirmation();

    expect(getState().isConfirming).toBe(true);
    await restorePromise;
  });

  test('ignores a second confirmation', async () => {
    const { services, getState, pickBytes } = await startBackupStore();
    const writePhoto = jest.spyOn(services.photoStorage, 'writePhoto');
    await pickBytes(FIXTURE);

    await Promise.all([getState().confirmRestore(), getState().confirmRestore()]);

    expect(writePhoto).toHaveBeenCalledTimes(1);
  });
});

describe('reminders', () => {
  const bytesWithoutReminder = editJsonEntry(MANIFEST_ENTRY, {
    settings: { ...SNAPSHOT_V1.settings, reminderEnabled: false },
  });

  test('are scheduled after a permission prompt if the backup had them on', async () => {
    const { services, restoreBytes } = await startBackupStore();

    await restoreBytes(FIXTURE);

    expect(services.notifier.promptCount).toBe(1);
    expect(services.notifier.pendingReminders[0]).toMatchObject({ slot: 'night', dueCount: 1 });
  });

  test('cause no prompt if the backup had them off', async () => {
    const { services, restoreBytes } = await startBackupStore();

    await restoreBytes(bytesWithoutReminder);

    expect(services.notifier.promptCount).toBe(0);
  });

  test('are cancelled if the backup had them off', async () => {
    const { services, restoreBytes } = await startBackupStore();
    await restoreBytes(FIXTURE);

    await restoreBytes(bytesWithoutReminder);

    expect(services.notifier.pendingReminders).toEqual([]);
  });
});

test('a backup file cannot set the premium flag', async () => {
  const { services, stores, restoreBytes } = await startBackupStore();
  const entitlement = { isPremium: true, purchaseToken: 'token' };
  const settings = { ...SNAPSHOT_V1.settings, ...entitlement };

  await restoreBytes(editJsonEntry(MANIFEST_ENTRY, { ...entitlement, settings }));

  expect(stores.premium.getState().isPremium).toBe(false);
  expect((await launchStores(services)).premium.getState().isPremium).toBe(false);
});

test('a free user keeps every restored running challenge', async () => {
  const source = await startBackupStore({ isPremium: true, challenges: [{}, {}, {}, {}] });
  const { stores, restoreBytes } = await startBackupStore();

  await restoreBytes(await source.saveBytes());

  expect(stores.challenges.getState().runningChallenges).toHaveLength(4);
});

test("an entry name does not choose a photo's file name", async () => {
  const { services, restoreBytes } = await startBackupStore();

  await restoreBytes(zipSync({ '../../SQLite': unzipSync(FIXTURE) }));

  expect(await services.photoStorage.listPhotos()).toEqual([
    expect.not.stringMatching(`/|${LAMP_ID}`),
  ]);
});
