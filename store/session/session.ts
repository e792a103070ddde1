import { createHttpClient } from '../../services/api/httpClient';
import { toRequestFailure } from '../../services/api/requestFailure';
import type { CoreServices, Credentials } from '../../services/coreServices';
import { createStore } from '../createStore';
import { ScopedStorage } from '../persistence/ScopedStorage';
import { Outbox } from '../sync/Outbox';
import type { SyncContext } from '../sync/syncContext';
import { SyncCoordinator } from '../sync/SyncCoordinator';

/** Everything that belongs to one signed-in user. No part is reused, so a late response cannot reach the next user. */
export interface Session extends SyncContext {
  credentials: Credentials;
  sync: SyncCoordinator;
}

/** Rejects when the user's stored data cannot be read. Makes no request until `sync.start()`. */
export async function openSession(
  services: CoreServices,
  credentials: Credentials,
  onUnauthenticated: () => void,
): Promise<Session> {
  const http = createHttpClient(services, credentials.token);
  http.interceptors.response.use(null, (error: unknown) => {
    if (toRequestFailure(error).code === 'UNAUTHENTICATED') onUnauthenticated();
    throw error;
  });

  const storage = new ScopedStorage(services.storage, credentials.userId);
  const store = await createStore(credentials.userId, storage, http);
  const outbox = new Outbox(storage, store, services);
  await outbox.load();

  const context = { services, http, storage, store, outbox };
  return { ...context, credentials, sync: new SyncCoordinator(context) };
}

export async function closeSession(session: Session): Promise<void> {
  await session.sync.stop();
  // redux-persist writes on a timer, so the latest draft can still be in memory only.
  session.store.persistor.pause();
  await session.store.persistor.flush();
  await session.storage.close();
}
