import { getNextStatuses } from '../status';
import type { Role } from '../types';
import type { Workspace } from '../workspace';
import type { OverwriteNotice } from './conflicts';
import { type Change, getEntryGroup, isFlagged, type OutboxEntry } from './entries';
import { buildCustomerUpdate, buildJobUpdate, type FieldValues } from './updates';

/** A flagged entry, and the entries that Retry and Discard apply to with it. */
export interface FlaggedGroup {
  root: OutboxEntry;
  dependents: OutboxEntry[];
}

/** Splits the unsent entries into those that need the user's decision and those that sync sends by itself. */
export function partitionEntries(entries: readonly OutboxEntry[]) {
  const flaggedGroups: FlaggedGroup[] = [];
  const queuedEntries: OutboxEntry[] = [];
  const groupedEntries = new Set<OutboxEntry>();
  for (const entry of entries) {
    if (groupedEntries.has(entry)) continue;
    if (isFlagged(entry)) {
      const dependents = getEntryGroup(entry, entries).slice(1);
      for (const dependent of dependents) groupedEntries.add(dependent);
      flaggedGroups.push({ root: entry, dependents });
    } else if (entry.state === 'pending') {
      queuedEntries.push(entry);
    }
  }
  return { flaggedGroups, queuedEntries };
}

function hasValidReferences({ customerId, assignedMechanicId }: FieldValues, workspace: Workspace): boolean {
  if (customerId && !workspace.customers.get(customerId)) return false;
  return !assignedMechanicId || workspace.members.some(({ userId, active }) => active && userId === assignedMechanicId);
}

/** Returns the change that applies the lost value of `notice` again, or an empty list when that is no longer possible. */
export function buildRestoreChanges(notice: OverwriteNotice, workspace: Workspace, role: Role): Change[] {
  const job = workspace.jobs.get(notice.entityId);
  if (notice.field === 'status') {
    if (!job || !getNextStatuses(job.status, role).includes(notice.lostStatus)) return [];
    return [{ op: 'status.change', payload: { jobId: job.id, from: job.status, to: notice.lostStatus } }];
  }

  if (role !== 'manager' || !hasValidReferences(notice.lostValues, workspace)) return [];
  if (job) return buildJobUpdate(job, notice.lostValues);
  const customer = workspace.customers.get(notice.entityId);
  return customer ? buildCustomerUpdate(customer, notice.lostValues) : [];
}
