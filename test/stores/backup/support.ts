import { createBackupStore } from '@/stores/backup/backupStore';

import { flushPromises, startStores } from '../../support/startStores';
import type { TestOptions } from '../../support/testServices';

export async function startBackupStore(options?: TestOptions) {
  const { services, stores } = await startStores(options);
  const { getState } = createBackupStore(services, stores);

  async function pickBytes(bytes: Uint8Array) {
    services.fileExchange.pickedBytes = Uint8Array.from(bytes);
    await getState().prepareRestore();
  }

  return {
    services,
    stores,
    getState,
    pickBytes,

    async saveBytes() {
      await getState().saveBackup();
      expect(getState().failure).toBeNull();
      return services.fileExchange.sharedFiles.at(-1).bytes;
    },

    async restoreBytes(bytes: Uint8Array) {
      await pickBytes(bytes);
      expect(getState().failure).toBeNull();
      await getState().confirmRestore();
      expect(getState().failure).toBeNull();
      await flushPromises();
    },

    /** Every row and photo. Bytes replace each photo's file name, which a restore changes. */
    async readAllData() {
      const { files } = services.photoStorage;
      const snapshot = await services.readDatabase();
      const challenges = snapshot.challenges.map(({ photoFileName, ...challenge }) => ({
        ...challenge,
        photo: photoFileName && files.get(photoFileName),
      }));
      return { ...snapshot, challenges, photoFileCount: files.size };
    },
  };
}
