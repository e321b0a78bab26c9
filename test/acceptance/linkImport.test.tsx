import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/renderApp';
import { createTestServices, type TestServices } from '../support/testServices';
import {
  dispatchEvent,
  fillField,
  fillNewChallenge,
  getControl,
  pressButton,
} from '../support/userActions';

describe('acceptance 9: import failure offline', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await createTestServices({ isPremium: true });
    services.networkStatus.emitStatus(false);
    await launchApp(services, '/challenge/new');
    fillField('Link', 'https://shop.example/complete');
    await pressButton('Import');
  });

  test('an offline message appears and nothing is fetched', () => {
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(getControl('button', 'Import')).toBeDisabled();
    expect(services.pageFetcher.requests).toEqual([]);
  });

  test('the manual fields remain usable', async () => {
    await fillNewChallenge({ title: 'Typed by hand' });
    await pressButton('Start my 30 days');

    expect((await services.readDatabase()).challenges).toMatchObject([{ title: 'Typed by hand' }]);
  });

  test('reconnecting enables Import', async () => {
    await dispatchEvent(() => services.networkStatus.emitStatus(true));

    expect(getControl('button', 'Import')).toBeEnabled();
  });
});
