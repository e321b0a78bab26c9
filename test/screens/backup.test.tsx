import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readBackupFixture } from '../fixtures/backupVariants';
import { renderApp } from '../support/renderApp';
import { dispatchEvent, getControl, pressButton } from '../support/userActions';

async function pickFile(bytes: Uint8Array = readBackupFixture()) {
  const services = await renderApp({ url: '/backup', challenges: [{}] });
  services.fileExchange.pickedBytes = Uint8Array.from(bytes);
  await pressButton('Restore from a file');
  return services;
}

test('the screen says that cloud backups omit the data and that files are not encrypted', async () => {
  await renderApp({ url: '/backup' });

  expect(screen.getByText(/left out of iCloud and Google cloud backups/)).toBeOnTheScreen();
  expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
});

test('saving reports a photo that is missing from storage', async () => {
  await renderApp({ url: '/backup', challenges: [{ photoFileName: 'missing.webp' }] });

  await pressButton('Save a backup file');

  expect(screen.getByText(/One photo is missing from this phone/)).toBeOnTheScreen();
});

test('exporting shares a CSV file', async () => {
  const { fileExchange } = await renderApp({ url: '/backup', challenges: [{}] });

  await pressButton('Export a spreadsheet');

  expect(fileExchange.sharedFiles).toMatchObject([{ fileName: 'unbought-2027-01-08.csv' }]);
});

test('a refused file gets a message that names the cause', async () => {
  await pickFile(readBackupFixture().subarray(0, 100));

  expect(screen.getByText(/This file is incomplete/)).toBeOnTheScreen();
});

test('the confirmation shows what the file holds and what it replaces', async () => {
  await pickFile();

  expect(screen.getByText(/Saved on January 8, 2027/)).toBeOnTheScreen();
  expect(screen.getByText('Challenges: 1 now, 2 in the backup')).toBeOnTheScreen();
});

test('Home shows the restored challenges instead of the earlier ones', async () => {
  await pickFile();

  await pressButton('Replace my data');
  await pressButton('Back');

  expect(getControl('button', 'Trail shoes')).toBeOnTheScreen();
  expect(screen.queryByText('Wireless headphones')).toBeNull();
});

test('a failed restore says that nothing changed and allows a retry', async () => {
  const { sqlFaults } = await pickFile();
  sqlFaults.shouldFailStatement = (sql) => sql === 'COMMIT';

  await pressButton('Replace my data');

  expect(screen.getByText(/Couldn't restore. Nothing was changed/)).toBeOnTheScreen();
  expect(getControl('button', 'Replace my data')).toBeEnabled();
});

test('the screen cannot be left during the replacement', async () => {
  const { photoStorage } = await pickFile();
  photoStorage.writePhoto = () => new Promise(() => {});
  await pressButton('Replace my data');

  await pressButton('Close');
  await dispatchEvent(router.back);

  expect(screen.getByRole('progressbar', { name: 'Restoring your backup' })).toBeOnTheScreen();
  expect(getControl('button', 'Cancel')).toBeDisabled();
});
