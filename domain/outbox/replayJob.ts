import { isFinishedStatus } from '../status';
import type { Job, Media, ServiceItem } from '../types';
import type { EntryOf, EntryState, OutboxEntry } from './entries';

export type JobEntry = Extract<OutboxEntry, { payload: { jobId: string } }>;

const UPLOAD_STATES: Record<EntryState, Media['uploadState']> = {
  pending: 'queued',
  acknowledged: 'done',
  exhausted: 'failed',
  rejected: 'failed',
};

const hasId = (rows: { id: string }[], id: string) => rows.some((row) => row.id === id);
const appendOnce = <Row extends { id: string }>(rows: Row[], row: Row) => (hasId(rows, row.id) ? rows : [...rows, row]);

function createServiceItem(jobId: string, id: string, title: string, position: number): ServiceItem {
  return { id, jobId, title, position, done: false, doneBy: null, doneAt: null };
}

function createJob({ orgId, createdAt, payload }: EntryOf<'job.create'>): Job {
  const { jobId, serviceItems = [], ...fields } = payload;
  return {
    id: jobId,
    orgId,
    number: null,
    bike: '',
    address: '',
    lat: null,
    lng: null,
    collectionAt: null,
    dropoffAt: null,
    assignedMechanicId: null,
    requirements: '',
    report: '',
    ...fields,
    status: 'booked',
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
    version: 1,
    serviceItems: serviceItems.map(({ id, title }, index) => createServiceItem(jobId, id, title, index)),
    notes: [],
    media: [],
    statusEvents: [],
  };
}

function changeStatus(job: Job, { id, createdAt, payload }: EntryOf<'status.change'>, byUserId: string): Job {
  if (hasId(job.statusEvents, id)) return job;
  const superseded = payload.from !== job.status;
  const statusEvents = [...job.statusEvents, { id, ...payload, byUserId, at: createdAt, superseded }];
  if (superseded) return { ...job, statusEvents };
  return { ...job, statusEvents, status: payload.to, completedAt: isFinishedStatus(payload.to) ? createdAt : null };
}

function changeServiceItems(
  items: ServiceItem[],
  { op, payload, createdAt }: Extract<JobEntry, { payload: { serviceItemId: string } }>,
  userId: string,
): ServiceItem[] {
  if (op === 'serviceItem.create') {
    return appendOnce(items, createServiceItem(payload.jobId, payload.serviceItemId, payload.title, items.length));
  }
  const item = items.find(({ id }) => id === payload.serviceItemId);
  if (!item) return items;
  const otherItems = items.filter((other) => other !== item);
  const updateItem = (fields: Partial<ServiceItem>) =>
    items.map((other) => (other === item ? { ...item, ...fields } : other));

  switch (op) {
    case 'serviceItem.rename':
      return updateItem({ title: payload.title });
    case 'serviceItem.reorder':
      return [...otherItems.slice(0, payload.position), item, ...otherItems.slice(payload.position)];
    case 'serviceItem.delete':
      return otherItems;
    case 'serviceItem.setDone':
      if (item.done === payload.done) return items;
      return updateItem(
        payload.done ? { done: true, doneBy: userId, doneAt: createdAt } : { done: false, doneBy: null, doneAt: null },
      );
  }
}

const renumberItems = (items: ServiceItem[]) =>
  items.map((item, position) => (item.position === position ? item : { ...item, position }));

/** Returns `job` with `entry` applied, or undefined when the job does not exist. Idempotent: `job` can already include it. */
export function replayJobEntry(job: Job | undefined, entry: JobEntry, userId: string): Job | undefined {
  if (entry.op === 'job.create') return job ?? createJob(entry);
  if (!job) return undefined;

  const { createdAt } = entry;
  switch (entry.op) {
    case 'job.delete':
      return undefined;
    case 'job.update':
      return { ...job, ...entry.payload.changedFields };
    case 'status.change':
      return changeStatus(job, entry, userId);
    case 'note.create': {
      const { noteId, ...fields } = entry.payload;
      return { ...job, notes: appendOnce(job.notes, { id: noteId, ...fields, authorId: userId, createdAt }) };
    }
    case 'media.upload': {
      const { mediaId, fileName, ...fields } = entry.payload;
      const localFields = { storageKey: '', localFileName: fileName, uploadState: UPLOAD_STATES[entry.state] };
      return {
        ...job,
        media: appendOnce(job.media, { id: mediaId, ...fields, ...localFields, uploaderId: userId, createdAt }),
      };
    }
    default:
      return { ...job, serviceItems: renumberItems(changeServiceItems(job.serviceItems, entry, userId)) };
  }
}
