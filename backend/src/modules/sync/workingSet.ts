import { ApiError } from '../../core/errors.js';
import type { Customer } from '../customers/customers.validation.js';
import type { Job } from '../jobs/jobs.validation.js';
import type { Member } from '../members/members.validation.js';
import type { Actor } from '../organizations/access.service.js';
import type { organizations } from '../organizations/organizations.tables.js';
import type { Template } from '../templates/templates.validation.js';
import type { Operation } from './operations.validation.js';

/**
 * The part of an organization that one batch of operations refers to, held in memory under the organization lock.
 * An operation runs all of its checks and then replaces entities, never mutating one. A rejected operation therefore
 * leaves no partial write, and a comparison with the loaded set gives the rows to save.
 */
export interface WorkingSet {
  actor: Actor;
  /** The server clock, as an ISO 8601 string. */
  now: string;
  organization: Pick<typeof organizations.$inferSelect, 'id' | 'name' | 'defaultScope' | 'lastJobNumber'>;
  members: Member[];
  jobs: Map<string, Job>;
  customers: Map<string, Customer>;
  templates: Map<string, Template>;
  /** In the order of their application. */
  appliedOperations: Operation[];
  /** Of the ids that the batch gives to new entities, those that are in use in any organization. */
  usedIds: Set<string>;
  /** Counts of the organization's rows that are not in the maps above. */
  unloadedCounts: { customers: number; templates: number; jobsByCustomerId: Map<string, number> };
}

export function copyWorkingSet(workingSet: WorkingSet): WorkingSet {
  return {
    ...workingSet,
    jobs: new Map(workingSet.jobs),
    customers: new Map(workingSet.customers),
    templates: new Map(workingSet.templates),
    appliedOperations: [...workingSet.appliedOperations],
    usedIds: new Set(workingSet.usedIds),
  };
}

export function requireJob({ jobs }: WorkingSet, jobId: string): Job {
  const job = jobs.get(jobId);
  if (!job) throw new ApiError('JOB_NOT_FOUND', `job ${jobId} does not exist`, { field: 'jobId' });
  return job;
}

export function requireCustomer({ customers }: WorkingSet, customerId: string): Customer {
  const customer = customers.get(customerId);
  if (!customer) {
    throw new ApiError('CUSTOMER_NOT_FOUND', `customer ${customerId} does not exist`, { field: 'customerId' });
  }
  return customer;
}

/** Marks all of `ids` as used, or none. It must be an operation's last check. */
export function reserveIds({ usedIds }: WorkingSet, ids: string[]): void {
  const duplicateId = ids.find((id, index) => usedIds.has(id) || ids.indexOf(id) < index);
  if (duplicateId) throw new ApiError('DUPLICATE_ID', `id ${duplicateId} is already in use`);
  for (const id of ids) usedIds.add(id);
}

export function clampToServerClock({ now }: WorkingSet, time: string): string {
  return time < now ? time : now;
}
