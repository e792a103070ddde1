import { resolveConflict, resolveSupersededStatus } from '../../domain/outbox/conflicts';
import { getEntryGroup, type OperationEntry } from '../../domain/outbox/entries';
import { selectBatch } from '../../domain/outbox/queue';
import { toRequestFailure } from '../../services/api/requestFailure';
import { postOperations } from '../../services/api/syncApi';
import type { OperationResult } from '../../types/api.generated';
import { matchEntries } from './Outbox';
import { isPermanentFailure, recordSendFailure } from './sendFailure';
import type { SyncContext } from './syncContext';

/** Resolves to true when the entry needs no further request. A notice is stored before its entry changes. */
async function storeResult(
  { outbox, services }: SyncContext,
  entry: OperationEntry,
  result: OperationResult,
): Promise<boolean> {
  if (result.outcome === 'rejected') {
    // The server keeps the rejection under the old operation id, so Retry needs a new one.
    await outbox.rejectEntry(entry, result.code, () => services.createId());
    return false;
  }
  if (result.outcome === 'superseded' && entry.op === 'status.change') {
    await outbox.addNotices(resolveSupersededStatus(entry, result.currentStatus, outbox.entries));
  }
  const serverEntity = result.outcome === 'conflict' && (result.job ?? result.customer);
  if (serverEntity && (entry.op === 'job.update' || entry.op === 'customer.update')) {
    const { rebasedEntry, notices } = resolveConflict(entry, serverEntity);
    await outbox.addNotices(notices);
    if (rebasedEntry) await outbox.updateEntries(matchEntries([entry]), () => rebasedEntry);
    else await outbox.removeEntries(matchEntries([entry]));
    return false;
  }
  return true;
}

async function storeResults(context: SyncContext, batch: OperationEntry[], results: OperationResult[]): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const acknowledgedEntries: OperationEntry[] = [];
  for (const entry of batch) {
    // A conflict ends the batch, so later entries have no result and stay pending.
    const result = resultsById.get(entry.id);
    if (!result) continue;
    if (await storeResult(context, entry, result)) acknowledgedEntries.push(entry);
    // The dependents of a rejected create are flagged with it. Their own results only say that its entity is missing.
    if (result.outcome === 'rejected') for (const { id } of getEntryGroup(entry, batch)) resultsById.delete(id);
  }
  await context.outbox.acknowledgeEntries(acknowledgedEntries);
}

/** Resolves to true when the queue can continue. */
async function pushBatch(context: SyncContext, batch: OperationEntry[], signal: AbortSignal): Promise<boolean> {
  const [firstEntry] = batch;
  if (!firstEntry) return false;
  try {
    await storeResults(context, batch, await postOperations(context.http, firstEntry.orgId, batch, signal));
    return true;
  } catch (error) {
    const failure = toRequestFailure(error);
    // A rejection of the whole request does not say which entry caused it.
    if (isPermanentFailure(failure) && batch.length > 1) return pushBatch(context, [firstEntry], signal);
    await recordSendFailure(context, firstEntry, failure);
    return isPermanentFailure(failure) && failure.code !== 'NOT_A_MEMBER';
  }
}

/** Sends the organization's operations in order, until none is due or a request fails. */
export async function pushOperations(context: SyncContext, orgId: string, signal: AbortSignal): Promise<void> {
  let canContinue = true;
  while (canContinue) {
    const batch = selectBatch(await context.outbox.readEntries(orgId), context.services.clock.getTime());
    canContinue = await pushBatch(context, batch, signal);
  }
}
