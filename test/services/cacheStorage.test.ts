import { Image } from 'expo-image';
import { Networking } from 'react-native';

import { createCacheStorage } from '@/services/cacheStorage';

const mockDeleteEntry = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: { list: () => [{ delete: mockDeleteEntry }, { delete: mockDeleteEntry }] } },
}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation();

beforeAll(() => createCacheStorage().clearCaches());

test('each entry of the cache directory is deleted', () => {
  expect(mockDeleteEntry).toHaveBeenCalledTimes(2);
});

test('decoded images are dropped', () => {
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('cookies are cleared', () => {
  expect(clearCookies).toHaveBeenCalledTimes(1);
});
