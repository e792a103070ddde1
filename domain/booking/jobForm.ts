import { z } from 'zod';

import { LIMITS } from '../../constants/rules.generated';
import { formatDateTime } from '../dateFormat';
import { createTextSchema } from '../fieldSchemas';
import type { Customer, Job } from '../types';
import { customerFormSchema, getContactInput, pickPinnedAddress } from './customerForm';

export const SERVICE_ITEM_LIMIT_MESSAGE = `A job holds up to ${LIMITS.MAX_SERVICE_ITEMS_PER_JOB} service items.`;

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

export function getJobFormInput(job: Job, customer: Customer | undefined): JobFormInput {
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

/** Tells the user where a new job is listed, since the current filters can hide it. */
export function describeBooking({ collectionAt, dropoffAt }: Pick<Job, 'collectionAt' | 'dropoffAt'>, now: number) {
  const events = [
    collectionAt && `Collect ${formatDateTime(collectionAt, now)}`,
    dropoffAt && `Drop-off ${formatDateTime(dropoffAt, now)}`,
  ];
  return events.filter(Boolean).join(' · ') || 'Listed under Unscheduled, in scope All';
}
