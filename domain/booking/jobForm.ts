import { z } from 'zod';

import { LIMITS } from '../../constants/rules.generated';
import { formatDateTime } from '../dateFormat';
import { createTextSchema } from '../fieldSchemas';
import type { Customer, Job } from '../types';
import type { Workspace } from '../workspace';
import { customerFormSchema, getContactInput, pickPinnedAddress } from './customerForm';

/** `savedId` is null for an item that was added in this form. Such an item may be blank, and is then dropped. */
const serviceItemSchema = z
  .object({ savedId: z.string().nullable(), title: createTextSchema(LIMITS.MAX_NAME_LENGTH) })
  .refine(({ savedId, title }) => savedId === null || title !== '', {
    path: ['title'],
    error: 'Name this item, or remove it.',
  });

export const jobFormSchema = customerFormSchema.extend({
  /** Null while `contact` describes a new customer. */
  customerId: z.string().nullable(),
  bike: createTextSchema(LIMITS.MAX_NAME_LENGTH),
  collectionAt: z.string().nullable(),
  dropoffAt: z.string().nullable(),
  assignedMechanicId: z.string().nullable(),
  serviceItems: z.array(serviceItemSchema).transform((items) => items.filter(({ title }) => title !== '')),
  requirements: createTextSchema(LIMITS.MAX_TEXT_LENGTH),
});

export type JobFormInput = z.input<typeof jobFormSchema>;
export type JobFormValues = z.output<typeof jobFormSchema>;

export const EMPTY_JOB_FORM: JobFormInput = {
  customerId: null,
  contact: getContactInput(undefined),
  bike: '',
  address: '',
  pinnedAddress: null,
  collectionAt: null,
  dropoffAt: null,
  assignedMechanicId: null,
  serviceItems: [],
  requirements: '',
};

/** Returns the values that a new job takes from `customer` and from their latest job that names a bike. */
export function getCustomerPrefill(customer: Customer, jobs: readonly Job[]) {
  const [latestJob] = jobs
    .filter(({ customerId, bike }) => customerId === customer.id && bike !== '')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return {
    customerId: customer.id,
    contact: getContactInput(customer),
    bike: latestJob?.bike ?? '',
    address: customer.address,
    // An imported customer has no pin, so the job geocodes their address.
    pinnedAddress: customer.lat === null ? null : pickPinnedAddress(customer),
  };
}

function getJobFormInput(job: Job, customer: Customer | undefined): JobFormInput {
  const { customerId, bike, address, collectionAt, dropoffAt, assignedMechanicId, requirements } = job;
  return {
    customerId,
    contact: getContactInput(customer),
    bike,
    address,
    pinnedAddress: pickPinnedAddress(job),
    collectionAt,
    dropoffAt,
    assignedMechanicId,
    serviceItems: job.serviceItems.map(({ id, title }) => ({ savedId: id, title })),
    requirements,
  };
}

/** Returns the form for editing `jobId`, for a new job of `customerId`, or an empty one. */
export function getInitialJobForm(
  workspace: Workspace | undefined,
  { jobId, customerId }: { jobId?: string; customerId?: string },
): { baseJob?: Job; input: JobFormInput } {
  const baseJob = jobId ? workspace?.jobs.get(jobId) : undefined;
  if (baseJob) return { baseJob, input: getJobFormInput(baseJob, workspace?.customers.get(baseJob.customerId)) };

  const customer = customerId ? workspace?.customers.get(customerId) : undefined;
  if (!workspace || !customer) return { input: EMPTY_JOB_FORM };
  return { input: { ...EMPTY_JOB_FORM, ...getCustomerPrefill(customer, workspace.jobs.getAll()) } };
}

/** Tells the user where a new job is listed, since the current filters can hide it. */
export function describeBooking({ collectionAt, dropoffAt }: Pick<Job, 'collectionAt' | 'dropoffAt'>, now: number) {
  const events = [
    collectionAt && `Collect ${formatDateTime(collectionAt, now)}`,
    dropoffAt && `Drop-off ${formatDateTime(dropoffAt, now)}`,
  ];
  return events.filter(Boolean).join(' · ') || 'Listed under Unscheduled, in scope All';
}
