import type { Session } from '../store/session/session';
import type { SessionManager } from '../store/session/SessionManager';
import { createRequiredContext } from './createRequiredContext';

export const [SessionManagerProvider, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerProvider');
export const [SessionProvider, useSession] = createRequiredContext<Session>('SessionProvider');
