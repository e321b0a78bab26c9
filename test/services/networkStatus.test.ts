import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkStatus } from '@/services/networkStatus';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: jest.fn(),
}));

function observeStatus(initialState: NetworkState) {
  const initialRead = Promise.resolve(initialState);
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialRead);
  const statuses: boolean[] = [];
  const networkStatus = createNetworkStatus({ logError: jest.fn() });
  const removeListener = networkStatus.addStatusListener((isOnline) => statuses.push(isOnline));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  return { statuses, initialRead, emitState, removeListener };
}

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('the initial state %j reports isOnline %s', async (state, expectedStatus) => {
  const { statuses, initialRead } = observeStatus(state);

  await initialRead;

  expect(statuses).toEqual([expectedStatus]);
});

test('a change outranks a slower initial read', async () => {
  const { statuses, initialRead, emitState } = observeStatus({ isConnected: false });

  emitState({ isConnected: true });
  await initialRead;

  expect(statuses).toEqual([true]);
});

test('a removed listener receives nothing', async () => {
  const { statuses, initialRead, removeListener } = observeStatus({ isConnected: false });

  removeListener();
  await initialRead;

  expect(statuses).toEqual([]);
});
