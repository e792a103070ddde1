import { getEntityId, type OutboxEntry } from '../../../domain/outbox/entries';
import { type FieldValues, listEditableFields } from '../../../domain/outbox/updates';
import { getNextStatuses } from '../../../domain/status';
import type { JobStatus } from '../../../domain/types';
import type { ChangeFeed, Job, OperationResult } from '../../../types/api.generated';
import type { Device } from '../support/Device';
import { findSavedChange, type SavedChange } from './runScenario';

interface RunResult {
  devices: Device[];
  savedChanges: SavedChange[];
  snapshot: ChangeFeed;
  /** The server's record of the operations that it processed. */
  operationResults: OperationResult[];
}

const sortById = <Entity extends { id: string }>(entities: readonly Entity[]) =>
  entities.toSorted((first, second) => first.id.localeCompare(second.id));

const countApplications = ({ operationResults }: RunResult, { operationIds }: SavedChange) =>
  operationResults.filter(({ id, outcome }) => operationIds.has(id) && outcome !== 'rejected').length;

const listAppliedChanges = (run: RunResult, op: OutboxEntry['op']) =>
  run.savedChanges.filter((saved) => saved.entry.op === op && countApplications(run, saved) > 0);

/** Returns each field of an update that has no overwrite notice, or undefined for another operation. */
function listAppliedWrites({ device, entry, operationIds }: SavedChange) {
  if (entry.op !== 'job.update' && entry.op !== 'customer.update') return undefined;
  const { changedFields, baseValues }: Record<'changedFields' | 'baseValues', FieldValues> = entry.payload;
  const noticeIds = new Set(device.notices.map(({ id }) => id));
  return listEditableFields(changedFields)
    .filter((field) => !Array.from(operationIds).some((id) => noticeIds.has(`${id}.${field}`)))
    .map((field) => ({ entityId: getEntityId(entry), field, base: baseValues[field], value: changedFields[field] }));
}

/** Returns how many rows of `job` the change added, or undefined when it is not append-only. */
function countAppendedRows({ entry: { op, payload }, operationIds }: SavedChange, job: Job) {
  if (op === 'note.create') return job.notes.filter(({ body }) => body === payload.body).length;
  if (op === 'media.upload') return job.media.filter(({ id }) => id === payload.mediaId).length;
  if (op === 'status.change') return job.statusEvents.filter(({ id }) => operationIds.has(id)).length;
  return undefined;
}

export function expectConvergence({ devices, snapshot }: RunResult): void {
  for (const device of devices) {
    const cache = device.state.caches[snapshot.organization.id]!;
    expect(device.entries.filter(({ state }) => state !== 'rejected')).toEqual([]);
    expect(sortById(cache.jobs.getAll())).toEqual(sortById(snapshot.jobs));
    expect(sortById(cache.customers.getAll())).toEqual(sortById(snapshot.customers));
    expect(sortById(cache.templates)).toEqual(sortById(snapshot.templates));
    expect(cache.organization).toEqual(snapshot.organization);
  }
}

/** A saved change is applied once, or flagged, or overwritten with a notice: exactly one of the three. */
export function expectOneOutcomePerChange(run: RunResult): void {
  const { devices, savedChanges, snapshot } = run;
  const flaggedChanges = devices.flatMap((device) =>
    device.entries.map((entry) => findSavedChange(savedChanges, device, entry)),
  );
  for (const saved of savedChanges) {
    const { entry } = saved;
    const job = snapshot.jobs.find(({ id }) => id === getEntityId(entry));
    // The server keeps no record of a photo after its job is deleted.
    if (entry.op === 'media.upload' && !job) continue;

    const appliedCount = (job && countAppendedRows(saved, job)) ?? countApplications(run, saved);
    const isShownAsUnsaved = flaggedChanges.includes(saved) || listAppliedWrites(saved)?.length === 0;
    expect({ entry, appliedCount }).toEqual({ entry, appliedCount: isShownAsUnsaved ? 0 : 1 });
  }
}

/** The writes to a field that got no notice form one chain: each replaced the value that its author saw. */
export function expectNoSilentOverwrite(run: RunResult): void {
  const updates = [...listAppliedChanges(run, 'job.update'), ...listAppliedChanges(run, 'customer.update')];
  const writes = updates.flatMap((saved) => listAppliedWrites(saved) ?? []);
  const entities: (FieldValues & { id: string })[] = [...run.snapshot.jobs, ...run.snapshot.customers];
  for (const { entityId, field } of writes) {
    const entity = entities.find(({ id }) => id === entityId);
    if (!entity) continue;
    const fieldWrites = writes.filter((write) => write.entityId === entityId && write.field === field);
    const storedValues = ['', ...fieldWrites.map(({ value }) => value)];
    const replacedOrFinalValues = [...fieldWrites.map(({ base }) => base), entity[field]];
    expect(replacedOrFinalValues.toSorted()).toEqual(storedValues.toSorted());
  }
}

export function expectLegalTimelines({ snapshot }: RunResult): void {
  for (const { status, statusEvents } of snapshot.jobs) {
    let currentStatus: JobStatus = 'booked';
    for (const { from, to, superseded } of statusEvents) {
      expect(getNextStatuses(from, 'manager')).toContain(to);
      expect(superseded).toBe(from !== currentStatus);
      if (!superseded) currentStatus = to;
    }
    const times = statusEvents.map(({ at }) => at);
    expect(status).toBe(currentStatus);
    expect(times).toEqual(times.toSorted());
  }
}

/** Every created job exists unless it was deleted, and N created jobs have distinct numbers from 1 to N. */
export function expectSequentialJobNumbers(run: RunResult): void {
  const listJobIds = (op: OutboxEntry['op']) => listAppliedChanges(run, op).map(({ entry }) => getEntityId(entry));
  const createdIds = listJobIds('job.create');
  const deletedIds = listJobIds('job.delete');
  const numbers = run.snapshot.jobs.map(({ number }) => number);

  expect(run.snapshot.jobs.map(({ id }) => id).toSorted()).toEqual(
    createdIds.filter((id) => !deletedIds.includes(id)).toSorted(),
  );
  expect(Array.from(new Set(numbers))).toEqual(numbers);
  expect(numbers.filter((number) => number < 1 || number > createdIds.length)).toEqual([]);
}
