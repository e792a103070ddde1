import * as SecureStore from 'expo-secure-store';

import type { Credentials, CredentialStorage } from '../coreServices';

const KEY = 'credentials';

/** The item stays readable while the screen is locked, and is never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentials: CredentialStorage = {
  async read() {
    const json = await SecureStore.getItemAsync(KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },
  write: (value) => SecureStore.setItemAsync(KEY, JSON.stringify(value), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
