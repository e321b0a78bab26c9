import { screen } from '@testing-library/react-native';
import { Socket } from 'node:net';

import { renderApp } from '../support/renderApp';
import { advanceDays, fillNewChallenge, pressButton, pressTab } from '../support/userActions';

test('a whole free journey makes no network request', async () => {
  const recordRequest = jest.fn();
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: recordRequest, configurable: true });
  }
  const connectSocket = jest.spyOn(Socket.prototype, 'connect').mockImplementation(recordRequest);

  const services = await renderApp({ url: '/challenge/new?text=https://shop.example/complete' });
  await pressButton('Add a photo (optional)');
  await pressButton('Choose from library');
  await fillNewChallenge();
  for (const label of ['Start my 30 days', 'Remind me', 'Check in', 'Save'])
    await pressButton(label);
  await advanceDays(services, 6);
  for (const label of ['Check in', 'Save', 'Got it']) await pressButton(label);
  await advanceDays(services, 23);
  for (const label of ['Decide', 'Skip it']) await pressButton(label);
  for (const label of ['Stats', 'Achievements', 'Settings']) await pressTab(label);
  for (const label of ['Backup', 'Save a backup file']) await pressButton(label);
  services.fileExchange.pickedBytes = services.fileExchange.sharedFiles[0].bytes;
  for (const label of ['Restore from a file', 'Replace my data']) await pressButton(label);

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(recordRequest).not.toHaveBeenCalled();
  expect([...services.pageFetcher.requests, ...services.imageDownloader.requests]).toEqual([]);
  connectSocket.mockRestore();
});
