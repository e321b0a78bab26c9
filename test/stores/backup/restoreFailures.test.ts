import { startBackupStore } from './support';

type Context = Awaited<ReturnType<typeof startBackupStore>>;
/** Makes an operation call `shouldFail` each time, and reject when it returns true. */
type FaultInjector = (services: Context['services'], shouldFail: () => boolean) => void;

async function startWithPhotos(title: string, language: 'en' | 'fr') {
  const fileNames = [`${title}-1.webp`, `${title}-2.webp`];
  const context = await startBackupStore({
    settings: { language },
    challenges: fileNames.map((photoFileName) => ({
      title,
      photoFileName,
      startedDaysAgo: 3,
      desires: [9, 8, 7],
    })),
  });
  for (const fileName of fileNames) {
    context.services.photoStorage.files.set(fileName, Uint8Array.from(Buffer.from(fileName)));
  }
  return context;
}

const FAULT_INJECTORS: Record<string, FaultInjector> = {
  'file read'({ fileExchange }, shouldFail) {
    const { pickFile } = fileExchange;
    fileExchange.pickFile = async (assertByteCount) => {
      const file = await pickFile(assertByteCount);
      return {
        ...file,
        async readBytes(offset, length) {
          if (shouldFail()) throw new Error('injected failure in readBytes');
          return file.readBytes(offset, length);
        },
      };
    };
  },
  'photo write'({ photoStorage }, shouldFail) {
    const { writePhoto } = photoStorage;
    photoStorage.writePhoto = async (bytes) => {
      if (!shouldFail()) return writePhoto(bytes);
      await writePhoto(bytes.subarray(0, 1));
      throw new Error('injected failure after a partial writePhoto');
    };
  },
  'SQL write'({ sqlFaults }, shouldFail) {
    let isCommitted = false;
    sqlFaults.shouldFailStatement = (sql) => {
      if (isCommitted || sql.startsWith('SELECT')) return false;
      if (shouldFail()) return true;
      isCommitted = sql === 'COMMIT';
      return false;
    };
  },
};

/** Restores over existing data, failing the call at `failingCallIndex`, if any. */
async function restoreWithFault(injectFault: FaultInjector, failingCallIndex?: number) {
  const source = await startWithPhotos('Restored', 'fr');
  const bytes = await source.saveBytes();
  const context = await startWithPhotos('Earlier', 'en');
  const earlierData = await context.readAllData();
  let callCount = 0;
  injectFault(context.services, () => callCount++ === failingCallIndex);

  await context.pickBytes(bytes);
  if (context.getState().isConfirming) await context.getState().confirmRestore();

  return { ...context, callCount, earlierData, backupData: await source.readAllData() };
}

test.each(Object.entries(FAULT_INJECTORS))(
  'a failure in any %s leaves the earlier data and photos whole',
  async (_operation, injectFault) => {
    const { callCount } = await restoreWithFault(injectFault);
    expect(callCount).toBeGreaterThan(1);

    for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
      const { getState, readAllData, earlierData } = await restoreWithFault(injectFault, callIndex);

      expect(getState().failure).toMatchObject({ code: null });
      expect(await readAllData()).toEqual(earlierData);
    }
  },
);

test('a failed restore can be retried without picking the file again', async () => {
  const { getState, readAllData, backupData } = await restoreWithFault(
    FAULT_INJECTORS['photo write'],
    1,
  );

  await getState().confirmRestore();

  expect(await readAllData()).toEqual(backupData);
});

test('a failure to delete the earlier photos does not fail the restore', async () => {
  const { getState, readAllData, backupData } = await restoreWithFault(({ photoStorage }) => {
    photoStorage.deletePhoto = () => Promise.reject(new Error('injected failure in deletePhoto'));
  });

  expect(getState().failure).toBeNull();
  expect(await readAllData()).toEqual({ ...backupData, photoFileCount: 4 });
});
