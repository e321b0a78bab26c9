import { getStringAsync, getUrlAsync } from 'expo-clipboard';

import { createClipboard } from '@/services/clipboard';

const mockContent = { text: '', isUrl: false };

// iOS keeps a URL apart from text. Android has text only, and its URL functions throw.
jest.mock('expo-clipboard', () => {
  const isIos = require('react-native').Platform.OS === 'ios';
  const getText = () => (isIos && mockContent.isUrl ? '' : mockContent.text);
  function getUrl() {
    if (!isIos) throw new Error('the URL functions are unavailable on Android');
    return mockContent.isUrl ? mockContent.text : null;
  }
  return {
    hasStringAsync: async () => getText() !== '',
    hasUrlAsync: async () => getUrl() !== null,
    getStringAsync: jest.fn(async () => getText()),
    getUrlAsync: jest.fn(async () => getUrl()),
  };
});

describe.each([
  { text: 'A lamp', isUrl: false },
  { text: 'https://shop.example/complete', isUrl: true },
])('with $text copied', (content) => {
  beforeEach(() => {
    jest.clearAllMocks();
    Object.assign(mockContent, content);
  });

  test('hasText detects it without reading it', async () => {
    expect(await createClipboard().hasText()).toBe(true);
    expect(getStringAsync).not.toHaveBeenCalled();
    expect(getUrlAsync).not.toHaveBeenCalled();
  });

  test('readText returns it', async () => {
    expect(await createClipboard().readText()).toBe(content.text);
  });
});

test('an empty clipboard has no text', async () => {
  Object.assign(mockContent, { text: '', isUrl: false });

  expect(await createClipboard().hasText()).toBe(false);
});
