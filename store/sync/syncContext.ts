import type { AxiosInstance } from 'axios';

import type { CoreServices } from '../../services/coreServices';
import type { AppStore } from '../createStore';
import type { ScopedStorage } from '../persistence/ScopedStorage';
import type { Outbox } from './Outbox';

/** One signed-in user's resources, which every phase of sync shares. */
export interface SyncContext {
  services: CoreServices;
  http: AxiosInstance;
  storage: ScopedStorage;
  store: AppStore;
  outbox: Outbox;
}
