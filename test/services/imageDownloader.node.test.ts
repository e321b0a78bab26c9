import { findProductImage } from '@/dev/shop/productImages';
import { createImageDownloader } from '@/services/imageDownloader';

import { type ShopServer, startShopServer } from '../support/shopServer';

const mockDisk = { files: new Map<string, Uint8Array>(), isFull: false };

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      get exists() {
        return mockDisk.files.has(uri);
      },
      write(bytes: Uint8Array) {
        mockDisk.files.set(uri, bytes);
        if (mockDisk.isFull) throw new Error('ENOSPC');
      },
      delete: () => mockDisk.files.delete(uri),
    };
  }),
}));

let shop: ShopServer;

function downloadImage(path: string) {
  const options = { acceptLanguage: 'en', signal: new AbortController().signal };
  return createImageDownloader(shop.httpClient).downloadImage(
    `https://shop.example${path}`,
    options,
  );
}

beforeAll(async () => {
  shop = await startShopServer();
});
beforeEach(() => {
  mockDisk.files.clear();
  mockDisk.isFull = false;
});
afterAll(() => shop.stopServer());

test('it writes the image unchanged to the cache directory', async () => {
  const { temporaryUri } = await downloadImage('/images/lamp.png');

  expect(mockDisk.files.get(temporaryUri)).toEqual(
    new Uint8Array(findProductImage('/images/lamp.png')),
  );
});

test('an oversized response leaves no file', async () => {
  expect(await downloadImage('/oversized')).toEqual({ status: 'failed', errorCode: 'too_large' });
  expect(mockDisk.files.size).toBe(0);
});

test('a failed write leaves no partial file', async () => {
  mockDisk.isFull = true;

  await expect(downloadImage('/images/lamp.png')).rejects.toThrow('ENOSPC');
  expect(mockDisk.files.size).toBe(0);
});
