import { isFlagged, type OutboxEntry } from './outbox/entries';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'unreachable' | 'storageFailed' | 'needsAttention';

export interface SyncState {
  status: SyncStatus;
  /** Entries that the server does not have, flagged ones included. */
  unsentCount: number;
  /** Flagged entries and overwrite notices. */
  attentionCount: number;
}

interface SyncInputs {
  entries: readonly OutboxEntry[];
  noticeCount: number;
  isConnected: boolean;
  isSyncing: boolean;
  /** The error code of the last pull: null after a success, undefined before the first result. */
  errorCode: string | null | undefined;
}

export const countUnsentEntries = (entries: readonly OutboxEntry[]) =>
  entries.filter(({ state }) => state !== 'acknowledged').length;

const isRetrying = ({ state, attempts }: OutboxEntry) => state === 'pending' && attempts > 0;

/** A failure takes precedence over `isSyncing`, so the status is stable while retries fail. */
function getSyncStatus({ entries, noticeCount, isConnected, isSyncing, errorCode }: SyncInputs): SyncStatus {
  if (noticeCount > 0 || entries.some(isFlagged)) return 'needsAttention';
  if (errorCode === 'STORAGE_FAILED') return 'storageFailed';
  if (!isConnected) return 'offline';
  if (errorCode || entries.some(isRetrying)) return 'unreachable';
  if (isSyncing || errorCode === undefined || countUnsentEntries(entries) > 0) return 'syncing';
  return 'synced';
}

export function getSyncState(inputs: SyncInputs): SyncState {
  return {
    status: getSyncStatus(inputs),
    unsentCount: countUnsentEntries(inputs.entries),
    attentionCount: inputs.entries.filter(isFlagged).length + inputs.noticeCount,
  };
}

export function formatSyncState({ status, unsentCount, attentionCount }: SyncState): string {
  const unsentSuffix = unsentCount > 0 ? ` · ${unsentCount} to send` : '';
  switch (status) {
    case 'synced':
      return 'Synced';
    case 'syncing':
      return 'Syncing';
    case 'offline':
      return `Offline${unsentSuffix}`;
    case 'unreachable':
      return `No server${unsentSuffix}`;
    case 'storageFailed':
      return 'Storage problem';
    case 'needsAttention':
      return `${attentionCount} to review`;
  }
}
