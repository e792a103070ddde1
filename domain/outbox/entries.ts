import type { Operation } from '../../types/api.generated';

type WithoutEnvelope<Variant> = Variant extends Operation ? Omit<Variant, 'id' | 'createdAt'> : never;

interface PhotoUpload {
  op: 'media.upload';
  payload: { jobId: string; mediaId: string; fileName: string; caption: string | null; width: number; height: number };
}

/** One user action, as a screen passes it to the outbox. */
export type Change = WithoutEnvelope<Operation> | PhotoUpload;
export type ChangeOf<Op extends Change['op']> = Extract<Change, { op: Op }>;

/**
 * - pending: waits to be sent.
 * - acknowledged: the server has it; it is removed when a later pull is stored.
 * - exhausted: flagged after repeated transient failures; it stays on screen and holds back its job or customer.
 * - rejected: flagged because the server refused it; it is out of the queue until the user retries or discards it.
 */
export type EntryState = 'pending' | 'acknowledged' | 'exhausted' | 'rejected';

export type OutboxEntry = Change & {
  /** Identifies the entry on the device and orders the queue. */
  sequence: number;
  /** The operation id, by which the server recognizes a repeat. */
  id: string;
  orgId: string;
  /** Names the job or customer for the user, also after it is deleted: "#1042 Nora Whitfield". */
  subject: string;
  createdAt: string;
  state: EntryState;
  attempts: number;
  /** An error code. */
  lastError: string | null;
  /** Epoch milliseconds. */
  nextAttemptAt: number | null;
};
/** A change that the outbox can store while no workspace is loaded. */
export type NewEntry = Change & Pick<OutboxEntry, 'orgId' | 'subject' | 'createdAt'>;
export type EntryOf<Op extends Change['op']> = Extract<OutboxEntry, { op: Op }>;
export type UploadEntry = EntryOf<'media.upload'>;
export type OperationEntry = Exclude<OutboxEntry, UploadEntry>;

export const isFlagged = ({ state }: OutboxEntry) => state === 'exhausted' || state === 'rejected';
export const isQueued = ({ state }: OutboxEntry) => state !== 'rejected';

const ORGANIZATION_ENTITY_ID = 'organization';

/** Returns the id of the job, customer or template that `change` modifies. */
export function getEntityId({ payload }: Change): string {
  if ('jobId' in payload) return payload.jobId;
  if ('customerId' in payload) return payload.customerId;
  if ('templateId' in payload) return payload.templateId;
  return ORGANIZATION_ENTITY_ID;
}

/** Returns the ids of the entities that must exist on the server for `change` to apply. */
export function getReferencedIds(change: Change): string[] {
  if (change.op === 'job.create') return [change.payload.jobId, change.payload.customerId];
  if (change.op === 'job.update' && change.payload.changedFields.customerId) {
    return [change.payload.jobId, change.payload.changedFields.customerId];
  }
  return [getEntityId(change)];
}

const isCreate = ({ op }: Change) => op === 'job.create' || op === 'customer.create';

/** Returns `root` and, when it is a create, every later entry that needs what it creates, directly or transitively. */
export function getEntryGroup(root: OutboxEntry, entries: readonly OutboxEntry[]): OutboxEntry[] {
  if (!isCreate(root)) return [root];
  const createdIds = new Set([getEntityId(root)]);
  const group: OutboxEntry[] = [root];
  for (const entry of entries) {
    if (entry.sequence <= root.sequence || !getReferencedIds(entry).some((id) => createdIds.has(id))) continue;
    group.push(entry);
    if (isCreate(entry)) createdIds.add(getEntityId(entry));
  }
  return group;
}
