import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import { fillNewChallenge, getControl, pressButton, pressTab } from '../support/userActions';

describe('acceptance 3: free limit', () => {
  test('the FAB opens Premium and creates no third challenge', async () => {
    const { readDatabase } = await renderApp({ challenges: [{}, {}] });

    await pressButton('Start a challenge');

    expect(screen.getByText('Unbought Premium')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Item')).toBeNull();
    expect((await readDatabase()).challenges).toHaveLength(2);
  });
});

describe('acceptance 10: premium restore', () => {
  async function deleteAllData() {
    await renderApp({ challenges: [{}], isPremium: true, url: '/settings' });
    await pressButton('Delete all data');
    await pressButton('Delete everything');
  }

  // The store is unreachable at launch, because the launch check would restore the purchase first.
  async function reinstallApp() {
    const services = await createTestServices();
    Object.assign(services.billing, { accountStatus: 'purchased', isStoreAvailable: false });
    await launchApp(services, '/settings');
    expect(getControl('button', 'Status, Free')).toBeOnTheScreen();
    services.billing.isStoreAvailable = true;
  }

  async function createChallenge() {
    await pressButton('Start a challenge');
    await fillNewChallenge();
    await pressButton('Start my 30 days');
  }

  describe.each([
    ['"Delete all data"', deleteAllData],
    ['a reinstall', reinstallApp],
  ])('after %s', (_, wipeData) => {
    beforeEach(async () => {
      await wipeData();
      await pressButton('Restore purchase');
      await pressTab('Home');
    });

    test('the limit is lifted', async () => {
      for (let index = 0; index < 3; index += 1) {
        await createChallenge();
        await pressButton('Back');
      }

      expect(screen.getByText('Running · 3')).toBeOnTheScreen();
    });

    test('the chart is unlocked', async () => {
      await createChallenge();
      await pressButton('I bought it');
      await pressButton('Yes, I bought it');
      await pressButton('Back');

      await pressTab('Stats');

      expect(getControl('radio', 'January 2027, €0.00 saved, €129.00 spent')).toBeOnTheScreen();
    });
  });
});
