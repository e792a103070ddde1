import type { Customer, Job, JobStatus } from '../types';
import { type EntryOf, getEntityId, isQueued, type OutboxEntry } from './entries';
import { type EditableField, type FieldValues, isFieldEqual, listEditableFields, pickFields } from './updates';

/** A change that lost to another device's change. It keeps the lost value until the user dismisses it. */
export type OverwriteNotice = { id: string; orgId: string; entityId: string; subject: string; createdAt: string } & (
  | { entityType: 'job' | 'customer'; field: EditableField; lostValues: FieldValues }
  | { entityType: 'job'; field: 'status'; lostStatus: JobStatus }
);

type UpdateEntry = EntryOf<'job.update' | 'customer.update'>;

/** The id is derived from the entry, so handling the same result twice stores one notice. */
function getNoticeHeader(entry: OutboxEntry, field: OverwriteNotice['field']) {
  const { orgId, subject, createdAt } = entry;
  return { id: `${entry.id}.${field}`, orgId, entityId: getEntityId(entry), subject, createdAt };
}

/** A pin that the server added to the same address is not a difference. */
function matchesServer(field: EditableField, values: FieldValues, serverEntity: FieldValues): boolean {
  if (field === 'address' && values.lat === null) return values.address === serverEntity.address;
  return isFieldEqual(field, values, serverEntity);
}

/**
 * Applies the conflict rule: a field that is untouched on the server is sent again, and any other field keeps the
 * server's value. `rebasedEntry` is null when no field is left to send.
 */
export function resolveConflict(
  entry: UpdateEntry,
  serverEntity: Job | Customer,
): { rebasedEntry: UpdateEntry | null; notices: OverwriteNotice[] } {
  const { changedFields, baseValues } = entry.payload;
  const fields = listEditableFields(changedFields);
  const rebasedFields = fields.filter((field) => matchesServer(field, baseValues, serverEntity));
  const notices = fields
    .filter((field) => !rebasedFields.includes(field) && !matchesServer(field, changedFields, serverEntity))
    .map((field): OverwriteNotice => ({
      ...getNoticeHeader(entry, field),
      entityType: entry.op === 'job.update' ? 'job' : 'customer',
      field,
      lostValues: pickFields(changedFields, [field]),
    }));
  if (rebasedFields.length === 0) return { rebasedEntry: null, notices };

  const kept = {
    changedFields: pickFields(changedFields, rebasedFields),
    baseValues: pickFields(serverEntity, rebasedFields),
  };
  const rebasedEntry: UpdateEntry =
    'version' in serverEntity
      ? { ...entry, op: 'job.update', version: serverEntity.version, payload: { jobId: serverEntity.id, ...kept } }
      : { ...entry, op: 'customer.update', payload: { customerId: serverEntity.id, ...kept } };
  return { rebasedEntry, notices };
}

/** Returns no notice when the job has the requested status already, or a later status change of it is queued. */
export function resolveSupersededStatus(
  entry: EntryOf<'status.change'>,
  currentStatus: JobStatus,
  entries: readonly OutboxEntry[],
): OverwriteNotice[] {
  const { jobId, to } = entry.payload;
  const hasLaterChange = entries.some(
    (other) =>
      other.sequence > entry.sequence &&
      other.op === 'status.change' &&
      other.payload.jobId === jobId &&
      isQueued(other),
  );
  if (to === currentStatus || hasLaterChange) return [];
  return [{ ...getNoticeHeader(entry, 'status'), entityType: 'job', field: 'status', lostStatus: to }];
}
