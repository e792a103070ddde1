import type { Change } from '../outbox/entries';
import { buildJobUpdate } from '../outbox/updates';
import type { Job } from '../types';
import type { Workspace } from '../workspace';
import { buildCustomerCreate, type PinnedAddress } from './customerForm';
import type { JobFormValues } from './jobForm';

interface JobSubmission {
  values: JobFormValues;
  location: PinnedAddress;
  /** The job as it was when the editor opened; undefined for a new job. */
  baseJob: Job | undefined;
  /** The data at the time of saving. */
  workspace: Workspace;
  createId: () => string;
}

/** Compares `items` with those of `baseJob`, so that items and ticks from other devices stay as they are. */
function buildServiceItemChanges(
  items: JobFormValues['serviceItems'],
  baseJob: Job,
  currentJob: Job,
  createId: () => string,
): Change[] {
  const jobId = baseJob.id;
  const deletions = baseJob.serviceItems
    .filter(({ id }) => !items.some(({ savedId }) => savedId === id))
    .map(({ id }): Change => ({ op: 'serviceItem.delete', payload: { jobId, serviceItemId: id } }));

  const writes = items
    .filter(({ savedId, title }) => title !== baseJob.serviceItems.find(({ id }) => id === savedId)?.title)
    .map(({ savedId, title }): Change => {
      const currentItem = currentJob.serviceItems.find(({ id }) => id === savedId);
      return currentItem
        ? { op: 'serviceItem.rename', payload: { jobId, serviceItemId: currentItem.id, title } }
        : { op: 'serviceItem.create', payload: { jobId, serviceItemId: createId(), title } };
    });

  // Deletions go first, to make room below MAX_SERVICE_ITEMS_PER_JOB.
  return [...deletions, ...writes];
}

/** A job or customer that was deleted while the editor was open is created again, with a new id. */
export function buildJobChanges({ values, location, baseJob, workspace, createId }: JobSubmission) {
  const { contact, bike, collectionAt, dropoffAt, assignedMechanicId, requirements } = values;
  const existingCustomer = values.customerId === null ? undefined : workspace.customers.get(values.customerId);
  const customerId = existingCustomer?.id ?? createId();
  const fields = { customerId, bike, ...location, collectionAt, dropoffAt, assignedMechanicId, requirements };
  const changes: Change[] = existingCustomer ? [] : [buildCustomerCreate(customerId, contact, location)];

  if (baseJob && !workspace.deletedIds.includes(baseJob.id)) {
    // A new snapshot leaves out an older job, which the server still has.
    const currentJob = workspace.jobs.get(baseJob.id) ?? baseJob;
    changes.push(...buildJobUpdate(baseJob, fields));
    changes.push(...buildServiceItemChanges(values.serviceItems, baseJob, currentJob, createId));
    return { jobId: baseJob.id, changes };
  }

  const jobId = createId();
  const serviceItems = values.serviceItems.map(({ title }) => ({ id: createId(), title }));
  changes.push({ op: 'job.create', payload: { jobId, ...fields, serviceItems } });
  return { jobId, changes };
}
