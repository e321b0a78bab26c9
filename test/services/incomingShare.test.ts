import { Platform } from 'react-native';

import { createIncomingShare } from '@/services/incomingShare';

let mockPayloads;

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockPayloads,
  clearSharedPayloads: () => (mockPayloads = []),
}));

const { consumeSharedText } = createIncomingShare();

beforeEach(() => {
  mockPayloads = [{ shareType: 'text', value: 'Lamp https://shop.example/p/1' }];
});

test('shared text is read on Android only', () => {
  const expectedText = Platform.select({ android: 'Lamp https://shop.example/p/1', ios: '' });

  expect(consumeSharedText()).toBe(expectedText);
});

test('shared text is returned once', () => {
  consumeSharedText();

  expect(consumeSharedText()).toBe('');
});
