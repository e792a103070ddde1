import { resetToPending } from '../../domain/outbox/queue';
import { applyChangeFeed, createWorkspace } from '../../domain/workspace';
import { toRequestFailure } from '../../services/api/requestFailure';
import { fetchChangeFeed } from '../../services/api/syncApi';
import type { OrganizationCache } from './OrganizationCache';
import { matchEntries } from './Outbox';
import type { SyncContext } from './syncContext';

interface PullOptions {
  isLongPoll: boolean;
  signal: AbortSignal;
}

/** The server may have been restored from a backup, so acknowledged entries are sent again. */
async function replaceCache(
  { http, outbox }: SyncContext,
  cache: OrganizationCache,
  signal: AbortSignal,
): Promise<void> {
  const { orgId } = cache;
  await outbox.updateEntriesInMemory(
    (entry) => entry.orgId === orgId && entry.state === 'acknowledged',
    resetToPending,
  );
  await cache.save(
    createWorkspace(await fetchChangeFeed(http, { orgId, cursor: undefined, isLongPoll: false, signal })),
  );
}

/** Stores the server's changes, then removes the entries that were acknowledged before the request started. */
export async function pullChanges(context: SyncContext, cache: OrganizationCache, options: PullOptions): Promise<void> {
  const { http, outbox } = context;
  const { orgId } = cache;
  const acknowledgedEntries = (await outbox.readEntries(orgId)).filter(({ state }) => state === 'acknowledged');
  try {
    const feed = await fetchChangeFeed(http, { orgId, cursor: cache.workspace?.cursor, ...options });
    await cache.save(cache.workspace ? applyChangeFeed(cache.workspace, feed) : createWorkspace(feed));
    await outbox.removeEntries(matchEntries(acknowledgedEntries));
  } catch (error) {
    if (toRequestFailure(error).code !== 'CURSOR_EXPIRED') throw error;
    await replaceCache(context, cache, options.signal);
  }
}

/** Removes the cache of an organization that the user no longer belongs to. Their unsent work stays, flagged. */
export async function removeMembership({ outbox }: SyncContext, cache: OrganizationCache): Promise<void> {
  const { orgId } = cache;
  await outbox.removeEntries((entry) => entry.orgId === orgId && entry.state === 'acknowledged');
  await outbox.updateEntries(
    (entry) => entry.orgId === orgId && entry.state !== 'rejected',
    (entry) => ({ ...entry, state: 'rejected', lastError: 'NOT_A_MEMBER', nextAttemptAt: null }),
  );
  await cache.remove();
}
