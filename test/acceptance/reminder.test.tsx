import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressControl, pressTab } from '../support/userActions';

describe('acceptance 8: reminder permission denied', () => {
  test('a warning links to the system settings', async () => {
    const { externalLinks, notifier } = await renderApp({ challenges: [{}] });
    notifier.permission = 'denied';

    await pressTab('Settings');
    await pressControl('switch', 'Daily reminder');
    await pressControl('link', 'Open system settings');

    expect(screen.getByText('Notifications are off for Unbought.')).toBeOnTheScreen();
    expect(externalLinks.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
