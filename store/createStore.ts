import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { ScopedStorage } from './persistence/ScopedStorage';
import { serverApi } from './serverApi';
import { accountSlice } from './slices/account';
import { cachesSlice } from './slices/caches';
import { connectionSlice } from './slices/connection';
import { draftsSlice } from './slices/drafts';
import { filtersSlice } from './slices/filters';
import { outboxSlice } from './slices/outbox';
import { preferencesSlice } from './slices/preferences';

const PERSISTED_STATE_KEY = 'state';

const rootReducer = combineSlices(
  accountSlice,
  cachesSlice,
  connectionSlice,
  draftsSlice,
  filtersSlice,
  outboxSlice,
  preferencesSlice,
  serverApi,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Awaited<ReturnType<typeof createStore>>;

/** Creates one user's store. Rejects when the persisted state cannot be read, where redux-persist would overwrite it. */
export async function createStore(userId: string, storage: ScopedStorage, http: AxiosInstance) {
  const [persistedState] = await storage.readValues([PERSISTED_STATE_KEY]);
  const reducer = persistReducer<RootState>(
    {
      key: PERSISTED_STATE_KEY,
      whitelist: [accountSlice.name, draftsSlice.name, preferencesSlice.name],
      timeout: 0,
      storage: {
        getItem: async () => persistedState,
        setItem: (_key: string, value: string) => storage.writeValues([[PERSISTED_STATE_KEY, value]]),
        removeItem: () => storage.removeValues([PERSISTED_STATE_KEY]),
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    // Both checks walk the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: http }, immutableCheck: false, serializableCheck: false }).concat(
        serverApi.middleware,
      ),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor: Persistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  store.dispatch(accountSlice.actions.setUserId(userId));
  return { ...store, persistor };
}
