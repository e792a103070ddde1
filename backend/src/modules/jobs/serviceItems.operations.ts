import { ApiError } from '../../core/errors.js';
import { requireCapacity } from '../sync/operationRules.js';
import type { OperationOf } from '../sync/operations.validation.js';
import { clampToServerClock, requireJob, reserveIds, type WorkingSet } from '../sync/workingSet.js';
import type { Job, ServiceItem } from './jobs.validation.js';

export function buildServiceItem(fields: Pick<ServiceItem, 'id' | 'jobId' | 'title' | 'position'>): ServiceItem {
  return { ...fields, done: false, doneBy: null, doneAt: null };
}

export function requireServiceItem(workingSet: WorkingSet, ids: { jobId: string; serviceItemId: string }) {
  const job = requireJob(workingSet, ids.jobId);
  const item = job.serviceItems.find(({ id }) => id === ids.serviceItemId);
  if (!item) {
    const message = `job ${job.id} has no service item ${ids.serviceItemId}`;
    throw new ApiError('SERVICE_ITEM_NOT_FOUND', message, { field: 'serviceItemId' });
  }
  return { job, item, index: job.serviceItems.indexOf(item) };
}

/** Replaces the job's items, and numbers their positions from 0. */
function setServiceItems(workingSet: WorkingSet, job: Job, items: ServiceItem[]): void {
  workingSet.jobs.set(job.id, { ...job, serviceItems: items.map((item, position) => ({ ...item, position })) });
}

export function createServiceItem(workingSet: WorkingSet, { payload }: OperationOf<'serviceItem.create'>): void {
  const { jobId, serviceItemId, title } = payload;
  const job = requireJob(workingSet, jobId);
  requireCapacity('MAX_SERVICE_ITEMS_PER_JOB', job.serviceItems.length, 'serviceItems');
  reserveIds(workingSet, [serviceItemId]);

  const item = buildServiceItem({ id: serviceItemId, jobId, title, position: job.serviceItems.length });
  setServiceItems(workingSet, job, [...job.serviceItems, item]);
}

export function renameServiceItem(workingSet: WorkingSet, { payload }: OperationOf<'serviceItem.rename'>): void {
  const { job, item, index } = requireServiceItem(workingSet, payload);
  setServiceItems(workingSet, job, job.serviceItems.with(index, { ...item, title: payload.title }));
}

export function reorderServiceItem(workingSet: WorkingSet, { payload }: OperationOf<'serviceItem.reorder'>): void {
  const { job, item, index } = requireServiceItem(workingSet, payload);
  const otherItems = job.serviceItems.toSpliced(index, 1);
  setServiceItems(workingSet, job, otherItems.toSpliced(payload.position, 0, item));
}

export function deleteServiceItem(workingSet: WorkingSet, { payload }: OperationOf<'serviceItem.delete'>): void {
  const job = workingSet.jobs.get(payload.jobId);
  if (!job?.serviceItems.some(({ id }) => id === payload.serviceItemId)) return;

  const remainingItems = job.serviceItems.filter(({ id }) => id !== payload.serviceItemId);
  setServiceItems(workingSet, job, remainingItems);
  workingSet.usedIds.delete(payload.serviceItemId);
}

export function setServiceItemDone(workingSet: WorkingSet, operation: OperationOf<'serviceItem.setDone'>): void {
  const { job, item, index } = requireServiceItem(workingSet, operation.payload);
  const { done } = operation.payload;
  if (item.done === done) return;

  const doneBy = done ? workingSet.actor.userId : null;
  const doneAt = done ? clampToServerClock(workingSet, operation.createdAt) : null;
  setServiceItems(workingSet, job, job.serviceItems.with(index, { ...item, done, doneBy, doneAt }));
}
