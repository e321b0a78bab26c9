import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import type { TestServices } from '../support/testServices';
import { advanceDays, getControl, pressButton, pressTab } from '../support/userActions';

describe('acceptance 12: streak achievement', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderApp({ challenges: [{ startedDaysAgo: 6, desires: Array(6).fill(5) }] });
    await pressButton('Check in');
    await pressButton('Save');
  });

  test('the seventh consecutive check-in announces the 7-day streak badge', () => {
    expect(screen.getByText('Achievement unlocked: 7-day streak')).toBeOnTheScreen();
  });

  test('the badge shows its unlock date', async () => {
    await pressButton('Close');
    await pressTab('Achievements');

    expect(getControl('button', '7-day streak, Unlocked on January 8, 2027')).toBeOnTheScreen();
  });

  test('the eighth check-in does not unlock it again', async () => {
    await pressButton('Close');
    await advanceDays(services, 1);
    await pressButton('Check in');
    await pressButton('Save');

    expect(screen.getByText('Answer saved')).toBeOnTheScreen();
    expect(screen.queryByText(/unlocked/)).toBeNull();
  });
});
