import { FAKE_PURCHASE_TOKEN } from '@/dev/fakes/fakeBilling';
import { shareBackup } from '@/stores/backup/exportActions';

import { startBackupStore } from './support';

const PHOTO = new Uint8Array(5000).fill(7);

async function startWithTwoPhotos() {
  const context = await startBackupStore({
    challenges: [{ photoFileName: 'first.webp' }, { photoFileName: 'second.webp' }],
  });
  context.services.photoStorage.files.set('first.webp', PHOTO).set('second.webp', PHOTO);
  return context;
}

afterEach(() => jest.restoreAllMocks());

test('the file is named after the local date', async () => {
  const { services, saveBytes } = await startBackupStore({ time: '2027-01-08T23:30:00Z' });

  await saveBytes();

  expect(services.fileExchange.sharedFiles).toMatchObject([
    { fileName: 'unbought-2027-01-09.zip', mimeType: 'application/zip' },
  ]);
});

test('the file holds neither the premium flag nor the purchase token', async () => {
  const { saveBytes } = await startBackupStore({ isPremium: true });

  const text = Buffer.from(await saveBytes()).toString();

  expect(text).toContain('defaultCurrency');
  expect(text).not.toMatch(new RegExp(`premium|${FAKE_PURCHASE_TOKEN}`, 'i'));
});

test('a challenge whose photo file is missing is saved without a photo', async () => {
  const { services, saveBytes, restoreBytes, readAllData } = await startWithTwoPhotos();
  services.photoStorage.files.delete('first.webp');

  await restoreBytes(await saveBytes());

  expect((await readAllData()).challenges.map(({ photo }) => photo)).toEqual([null, PHOTO]);
});

test('an existing photo that cannot be read fails the backup', async () => {
  const { services, getState } = await startWithTwoPhotos();
  jest.spyOn(services.photoStorage, 'readPhoto').mockRejectedValue(new Error('injected failure'));

  await getState().saveBackup();

  expect(getState().failure).toEqual({ task: 'save', code: null });
  expect(services.fileExchange.sharedFiles).toEqual([]);
});

test('each photo is written before the next one is read', async () => {
  const { services } = await startWithTwoPhotos();
  const events: string[] = [];
  services.photoStorage.readPhoto = async () => {
    events.push('read');
    return PHOTO;
  };
  services.fileExchange.shareFile = ({ writeContent }) =>
    writeContent((bytes) => bytes.length === PHOTO.length && events.push('write'));

  await shareBackup(services);

  expect(events).toEqual(['read', 'write', 'read', 'write']);
});

test('slow work lets timers run after each progress report', async () => {
  const { services } = await startWithTwoPhotos();
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 1000));
  const ratios: number[] = [];

  await shareBackup(services, (ratio) => setTimeout(() => ratios.push(ratio), 0));

  expect(ratios).toEqual([0, 0.5, 1]);
});
