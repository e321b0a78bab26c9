import type { Clipboard } from '@/services/clipboard';

export interface FakeClipboard extends Clipboard {
  text: string;
  readCount: number;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    readCount: 0,
    hasText: async () => clipboard.text !== '',
    async readText() {
      clipboard.readCount += 1;
      return clipboard.text;
    },
  };
  return clipboard;
}
