import { randomUUID } from 'node:crypto';

import { addHours, min, subDays, subHours, subMinutes } from 'date-fns';

import type { Customer, JobStatus, NoteKind } from '../../types/api.generated';
import type { OperationInput } from './ApiClient';
import { getLocalTime } from './localTime';
import { ITEM_TITLES_BY_TEMPLATE, type JobRow } from './seedData';
import { listTransitions } from './statusPaths';

const DONE_FRACTION_BY_STATUS: Record<JobStatus, number> = {
  booked: 0,
  collected: 0,
  in_progress: 0.5,
  awaiting_parts: 0.4,
  ready: 1,
  delivered: 1,
  cancelled: 0,
};

function parseScheduleTime(cell: string): string | null {
  const [dayOffset, time] = cell.split(' ');
  return time ? getLocalTime(Number(dayOffset), time) : null;
}

/** Returns when the work on a job happened: between its appointments, and in the past at any time of day. */
function getWorkInterval(collectionAt: string | null, dropoffAt: string | null) {
  const now = new Date();
  const plannedStart = collectionAt ?? dropoffAt ?? subDays(now, 2);
  const plannedEnd = collectionAt && dropoffAt ? dropoffAt : addHours(plannedStart, 5);
  const end = min([plannedEnd, subMinutes(now, 10)]);
  return { start: min([plannedStart, subHours(end, 1)]), end };
}

function spreadOverInterval(operations: OperationInput[], start: Date, end: Date): OperationInput[] {
  const stepMs = (end.getTime() - start.getTime()) / Math.max(operations.length - 1, 1);
  return operations.map((operation, index) => ({
    ...operation,
    createdAt: new Date(start.getTime() + index * stepMs).toISOString(),
  }));
}

function listWorkOperations(row: JobRow, jobId: string, serviceItemIds: string[]): OperationInput[] {
  const buildNotes = (kind: NoteKind, body: string): OperationInput[] =>
    body ? [{ op: 'note.create', payload: { jobId, noteId: randomUUID(), kind, body } }] : [];
  const buildStatusChanges = (statuses: JobStatus[]): OperationInput[] =>
    listTransitions(row.status)
      .filter(({ to }) => statuses.includes(to))
      .map((transition) => ({ op: 'status.change', payload: { jobId, ...transition } }));
  const itemUpdates: OperationInput[] = serviceItemIds
    .slice(0, Math.floor(serviceItemIds.length * DONE_FRACTION_BY_STATUS[row.status]))
    .map((serviceItemId) => ({ op: 'serviceItem.setDone', payload: { jobId, serviceItemId, done: true } }));

  return [
    ...buildStatusChanges(['collected', 'in_progress']),
    ...itemUpdates,
    ...buildNotes('internal', row.internalNote),
    ...buildStatusChanges(['awaiting_parts', 'ready']),
    ...buildNotes('customer', row.customerNote),
    ...buildStatusChanges(['delivered', 'cancelled']),
  ];
}

/** Returns the operation that books the job of `row`, and the operations that take it to its status. */
export function buildJobOperations(row: JobRow, customer: Customer, assignedMechanicId: string | null) {
  const jobId = randomUUID();
  const collectionAt = parseScheduleTime(row.collection);
  const dropoffAt = parseScheduleTime(row.dropoff);
  const { start, end } = getWorkInterval(collectionAt, dropoffAt);
  const itemTitles = ITEM_TITLES_BY_TEMPLATE[row.checklist] ?? row.checklist.split(';');
  const serviceItems = itemTitles.map((title) => ({ id: randomUUID(), title }));
  const serviceItemIds = serviceItems.map(({ id }) => id);

  const createOperation: OperationInput = {
    op: 'job.create',
    createdAt: subDays(start, 3).toISOString(),
    payload: {
      jobId,
      customerId: customer.id,
      address: customer.address,
      lat: customer.lat,
      lng: customer.lng,
      bike: row.bike,
      requirements: row.requirements,
      report: row.report,
      collectionAt,
      dropoffAt,
      assignedMechanicId,
      serviceItems,
    },
  };
  const workOperations = spreadOverInterval(listWorkOperations(row, jobId, serviceItemIds), start, end);
  return { jobId, startedAt: start, createOperation, workOperations };
}
