import { Mutex } from 'async-mutex';

import { createHttpClient } from '../../services/api/httpClient';
import { fetchAccount } from '../../services/api/syncApi';
import type { CoreServices, Credentials, Unsubscribe } from '../../services/coreServices';
import { mergeAccount } from '../slices/account';
import { closeSession, openSession, type Session } from './session';
import { deleteAllData, deleteCachedData } from './userData';

type SessionState =
  | { status: 'loading' }
  /** The keychain or the device storage could not be read. Nothing was changed, and `restoreSession` can be repeated. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; session: Session };

/** Opens and closes the user's session. Its transitions run one at a time. */
export class SessionManager {
  private state: SessionState = { status: 'loading' };
  private readonly listeners = new Set<() => void>();
  private readonly mutex = new Mutex();

  constructor(private readonly services: CoreServices) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session without waiting for the server. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status === 'signedIn') return;
      try {
        const credentials = await this.services.credentials.read();
        if (credentials) this.startSession(await this.loadSession(credentials));
        else this.setState({ status: 'signedOut', hasExpired: false });
      } catch {
        this.setState({ status: 'unreadable' });
      }
    });
  }

  signIn(token: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = await fetchAccount(createHttpClient(this.services, token));
      await this.endSession({ status: 'loading' });
      const credentials = { token, userId: account.user.id };
      const session = await this.loadSession(credentials);
      await this.services.credentials.write(credentials);
      session.store.dispatch(mergeAccount(account));
      this.startSession(session);
    });
  }

  /** Deletes all of the user's data on the device, unsent changes included. The caller confirms that first. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.services.credentials.clear();
      const session = await this.endSession({ status: 'signedOut', hasExpired: false });
      if (!session) return;
      // Sign-out works offline too. The token is then deleted here, and expires on the server.
      session.http.delete('/auth/session').catch(() => {});
      await deleteAllData(this.services, session.credentials.userId);
    });
  }

  /** Deletes all data of an account that the server has deleted. A 401 on the long poll can have ended its session first. */
  removeDeletedAccount(userId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const signedOutState = { status: 'signedOut', hasExpired: false } as const;
      const session = await this.endSession(signedOutState);
      if (!session) this.setState(signedOutState);
      await deleteAllData(this.services, userId);
      await this.services.credentials.clear();
    });
  }

  /** Stops sync and keeps everything that is stored. */
  async close(): Promise<void> {
    await this.mutex.runExclusive(() => this.endSession({ status: 'loading' }));
  }

  /** Handles a 401. The outbox stays, and syncs when the same user signs in again. */
  private expireSession(credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status !== 'signedIn' || this.state.session.credentials !== credentials) return;
      await this.endSession({ status: 'signedOut', hasExpired: true });
      await deleteCachedData(this.services, credentials.userId);
      await this.services.credentials.clear();
    });
  }

  private loadSession(credentials: Credentials): Promise<Session> {
    // When the cleanup fails, the stored token gets another 401 at the next start, which repeats it.
    return openSession(this.services, credentials, () => this.expireSession(credentials).catch(() => {}));
  }

  private startSession(session: Session): void {
    session.sync.start();
    this.setState({ status: 'signedIn', session });
  }

  /** Resolves to the session that it closed, if one was open. */
  private async endSession(nextState: SessionState): Promise<Session | undefined> {
    if (this.state.status !== 'signedIn') return undefined;
    const { session } = this.state;
    this.setState(nextState);
    await closeSession(session);
    return session;
  }

  private setState(state: SessionState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
