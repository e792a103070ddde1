import * as SecureStore from 'expo-secure-store';

import { credentials } from './credentials';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, String(value))),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

const CREDENTIALS = { token: 'token-1', userId: 'user-1' };

test('written credentials are read back', async () => {
  await credentials.write(CREDENTIALS);

  expect(await credentials.read()).toEqual(CREDENTIALS);
});

test('cleared credentials are read as null', async () => {
  await credentials.write(CREDENTIALS);

  await credentials.clear();

  expect(await credentials.read()).toBeNull();
});

test('the keychain item is readable after the first unlock, on this device only', async () => {
  await credentials.write(CREDENTIALS);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a locked keychain rejects instead of reporting no credentials', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(credentials.read()).rejects.toThrow('User interaction is not allowed.');
});
