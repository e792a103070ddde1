import { LIMITS } from '../../constants/rules.generated';
import { isFinishedStatus } from '../status';
import { getEntityId, getReferencedIds, type OperationEntry, type OutboxEntry, type UploadEntry } from './entries';

export const UNDO_WINDOW_MS = 5000;
const RETRY_DELAYS_MS = [5000, 30_000, 120_000, 600_000];

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BATCH_LENGTH = LIMITS.MAX_SYNC_BYTES / 3;

/** Returns how much longer a Delivered or Cancelled entry is held for Undo; 0 for every other entry. */
export function getRemainingHoldMs(entry: OutboxEntry, now: number): number {
  if (entry.op !== 'status.change' || entry.state !== 'pending' || !isFinishedStatus(entry.payload.to)) return 0;
  const age = now - Date.parse(entry.createdAt);
  // A negative age means that the device clock was set back.
  return age >= 0 && age < UNDO_WINDOW_MS ? UNDO_WINDOW_MS - age : 0;
}

function getRemainingBackoffMs({ attempts, nextAttemptAt }: OutboxEntry, now: number): number {
  const remainingMs = Math.max(0, (nextAttemptAt ?? now) - now);
  // More than the whole retry delay remains only when the device clock was set back.
  return remainingMs <= (RETRY_DELAYS_MS[attempts - 1] ?? 0) ? remainingMs : 0;
}

/** Returns the time until the next hold or backoff ends, or Infinity. */
export function getNextWakeDelayMs(entries: readonly OutboxEntry[], now: number): number {
  return entries
    .map((entry) => getRemainingHoldMs(entry, now) || getRemainingBackoffMs(entry, now) || Infinity)
    .reduce((shortest, delay) => Math.min(shortest, delay), Infinity);
}

/** An entry in backoff stops the queue. An exhausted or held entry stops only later entries of its job or customer. */
function listSendableOperations(entries: readonly OutboxEntry[], now: number): OperationEntry[] {
  const blockedIds = new Set<string>();
  const sendable: OperationEntry[] = [];
  for (const entry of entries) {
    if (entry.op === 'media.upload' || entry.state === 'acknowledged' || entry.state === 'rejected') continue;
    const isBlocked =
      entry.state === 'exhausted' ||
      getRemainingHoldMs(entry, now) > 0 ||
      getReferencedIds(entry).some((id) => blockedIds.has(id));
    if (isBlocked) blockedIds.add(getEntityId(entry));
    else if (getRemainingBackoffMs(entry, now) > 0) break;
    else sendable.push(entry);
  }
  return sendable;
}

/** Returns the operations for the next request, in order. An entry that has failed before is sent alone. */
export function selectBatch(entries: readonly OutboxEntry[], now: number): OperationEntry[] {
  const sendable = listSendableOperations(entries, now);
  const maxCount = sendable[0]?.attempts ? 1 : LIMITS.MAX_SYNC_OPERATIONS;
  const batch: OperationEntry[] = [];
  let batchLength = 0;
  for (const entry of sendable.slice(0, maxCount)) {
    batchLength += JSON.stringify(entry).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

/** Returns the next photo to upload. Photos have their own FIFO queue, and wait for their job.create. */
export function selectUpload(entries: readonly OutboxEntry[], now: number): UploadEntry | undefined {
  const unsentJobIds = new Set(
    entries.filter((entry) => entry.op === 'job.create' && entry.state !== 'acknowledged').map(getEntityId),
  );
  const upload = entries
    .filter((entry) => entry.op === 'media.upload')
    .find((entry) => entry.state === 'pending' && !unsentJobIds.has(entry.payload.jobId));
  return upload && getRemainingBackoffMs(upload, now) === 0 ? upload : undefined;
}

export function applyTransientFailure(entry: OutboxEntry, lastError: string, now: number): OutboxEntry {
  const retryDelay = RETRY_DELAYS_MS[entry.attempts];
  const failedEntry = { ...entry, attempts: entry.attempts + 1, lastError };
  return retryDelay === undefined
    ? { ...failedEntry, state: 'exhausted', nextAttemptAt: null }
    : { ...failedEntry, nextAttemptAt: now + retryDelay };
}

/** True after a transient failure, until the entry is sent or reset. */
export const isAwaitingRetry = ({ state, nextAttemptAt }: OutboxEntry) =>
  state === 'exhausted' || (state === 'pending' && nextAttemptAt !== null);

/** `attempts` is kept, so an exhausted entry that fails again is flagged at once instead of stopping the queue. */
export const resetToPending = (entry: OutboxEntry): OutboxEntry => ({
  ...entry,
  state: 'pending',
  nextAttemptAt: null,
});
