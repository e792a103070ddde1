import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../services/coreServices';

const store = createStore('spokeday-storage', 'values');

/** AsyncStorage's web build uses localStorage, which holds only 5 MB. */
export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
