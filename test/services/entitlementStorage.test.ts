import * as SecureStore from 'expo-secure-store';

import { createEntitlementStorage } from '@/services/entitlementStorage';

const mockValues = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => mockValues.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void mockValues.set(key, value)),
}));

const PREMIUM = { isPremium: true, purchaseToken: 'token' };
const NOT_PREMIUM = { isPremium: false, purchaseToken: null };

const storage = createEntitlementStorage();

beforeEach(() => mockValues.clear());

test('a fresh install is not premium', async () => {
  expect(await storage.readEntitlement()).toEqual(NOT_PREMIUM);
});

test('the entitlement survives a restart', async () => {
  await storage.writeEntitlement(PREMIUM);
  expect(await createEntitlementStorage().readEntitlement()).toEqual(PREMIUM);
});

test('a write replaces the earlier entitlement', async () => {
  await storage.writeEntitlement(PREMIUM);
  await storage.writeEntitlement(NOT_PREMIUM);
  expect(await storage.readEntitlement()).toEqual(NOT_PREMIUM);
});

test('the keychain item is bound to the device and readable after the first unlock', async () => {
  await storage.writeEntitlement(PREMIUM);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.any(String),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('a failed read rejects', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(storage.readEntitlement()).rejects.toThrow('Keychain is locked');
});

test.each(['{', '{"isPremium":"yes"}'])('reading the malformed value %s rejects', async (value) => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce(value);
  await expect(storage.readEntitlement()).rejects.toThrow();
});

test('a failed write rejects', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(storage.writeEntitlement(PREMIUM)).rejects.toThrow('Keychain is locked');
});
