import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDatabase } from '@/data/database';
import { SCHEMA_VERSION } from '@/data/migrations';
import { getSampleId } from '@/dev/sampleData/sampleChallenge';

import { launchApp, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import { advanceTimers, dispatchEvent, pressButton } from '../support/userActions';

describe('launch errors', () => {
  test('a failed read shows an error screen whose retry loads the data', async () => {
    const services = await createTestServices({ challenges: [{}] });
    services.sqlFaults.shouldFailStatement = () => true;
    await launchApp(services);
    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

    services.sqlFaults.shouldFailStatement = () => false;
    await pressButton('Retry');

    expect(screen.getByText('Wireless headphones')).toBeOnTheScreen();
  });

  test('a database from a newer version asks for an update and is not reset', async () => {
    const services = await createTestServices({ challenges: [{}] });
    await services.connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    const initialSnapshot = await services.readDatabase();

    await launchApp({ ...services, database: createDatabase(async () => services.connection) });
    await pressButton('Retry');

    expect(screen.getByText('Update Unbought to continue')).toBeOnTheScreen();
    expect(await services.readDatabase()).toEqual(initialSnapshot);
  });

  test('the data stays readable when nothing can be written', async () => {
    const services = await createTestServices({ challenges: [{}] });
    services.clock.advanceDays(1);
    services.sqlFaults.shouldFailStatement = (sql) => sql === 'COMMIT';

    await launchApp(services);

    expect(screen.getByText('Day 2/30')).toBeOnTheScreen();
  });
});

test('a render error shows the error boundary, whose retry recovers', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices({ challenges: [{ photoFileName: 'a.webp' }] });
  const getPhotoUri = jest.spyOn(services.photoStorage, 'getPhotoUri').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await launchApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getPhotoUri.mockRestore();
  consoleError.mockRestore();
  await pressButton('Retry');

  expect(screen.getByText('Wireless headphones')).toBeOnTheScreen();
});

test.each(['/unknown', `/challenge/${getSampleId(7)}`])(
  '%s is not found and leads Home',
  async (url) => {
    await renderApp({ url });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();

    await pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  },
);

test('the content is covered while the app is inactive', async () => {
  const { appLifecycle } = await renderApp();

  await dispatchEvent(() => appLifecycle.emitState(false));
  expect(screen.getByText('Unbought')).toBeOnTheScreen();

  await dispatchEvent(() => appLifecycle.emitState(true));
  expect(screen.queryByText('Unbought')).toBeNull();
});

describe('the toast', () => {
  beforeEach(async () => {
    await renderApp({ challenges: [{}] });
    await pressButton('Check in');
    await pressButton('Save');
  });

  test('it is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Answer saved');
  });

  test('it disappears by itself', async () => {
    expect(screen.getByText('Answer saved')).toBeOnTheScreen();

    await advanceTimers(3000);

    expect(screen.queryByText('Answer saved')).toBeNull();
  });
});
