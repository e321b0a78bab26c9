import { createHaptics } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: () => Promise.reject(new Error('injected failure')),
  notificationAsync: () => Promise.reject(new Error('injected failure')),
}));

test.each(['playSelection', 'playSuccess'])(
  'a failure of %s is only logged',
  async (methodName) => {
    const loggedError = await new Promise((logError) => createHaptics({ logError })[methodName]());

    expect(loggedError).toEqual(new Error('injected failure'));
  },
);
