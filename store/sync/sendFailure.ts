import type { OutboxEntry } from '../../domain/outbox/entries';
import { applyTransientFailure } from '../../domain/outbox/queue';
import type { RequestFailure } from '../../services/api/requestFailure';
import { matchEntries } from './Outbox';
import type { SyncContext } from './syncContext';

/** 401 ends the session, and the outbox waits for the same user. 408 and 429 are transient. */
const NON_REFUSAL_STATUSES = [401, 408, 429];

/** True when repeating the request cannot succeed. A 4xx from a proxy or a captive portal says nothing about that. */
export function isPermanentFailure({ code, status }: RequestFailure): boolean {
  if (status === null || code === 'UNEXPECTED_RESPONSE') return false;
  return status >= 400 && status < 500 && !NON_REFUSAL_STATUSES.includes(status);
}

/** Flags `entry`, or counts an attempt. A missing connection, an abort and a suspended app change nothing. */
export async function recordSendFailure(
  { outbox, services, store }: SyncContext,
  entry: OutboxEntry,
  failure: RequestFailure,
): Promise<void> {
  if (isPermanentFailure(failure)) return outbox.rejectEntry(entry, failure.code);

  const isServerFailure = failure.status !== null && failure.status !== 401;
  const isServerTimeout =
    failure.code === 'TIMEOUT' && services.appState.isForeground() && store.getState().connection.isConnected;
  if (!isServerFailure && !isServerTimeout) return;
  await outbox.updateEntries(matchEntries([entry]), (current) =>
    applyTransientFailure(current, failure.code, services.clock.getTime()),
  );
}
