import { ApiError } from '../../core/errors.js';
import { ConflictError, matchesBaseValues, mergeFields, requireCapacity } from '../sync/operationRules.js';
import type { OperationOf } from '../sync/operations.validation.js';
import { requireCustomer, reserveIds, type WorkingSet } from '../sync/workingSet.js';
import type { CustomerFields } from './customers.validation.js';

const DEFAULT_FIELDS: CustomerFields = { name: '', phone: '', email: null, address: '', lat: null, lng: null };

export function createCustomer(workingSet: WorkingSet, { payload }: OperationOf<'customer.create'>): void {
  const { customerId, ...fields } = payload;
  const { customers, organization, unloadedCounts } = workingSet;
  const customer = mergeFields({ id: customerId, orgId: organization.id, ...DEFAULT_FIELDS }, fields);
  requireCapacity('MAX_CUSTOMERS', unloadedCounts.customers + customers.size, 'customers');
  reserveIds(workingSet, [customerId]);

  customers.set(customerId, customer);
}

export function updateCustomer(workingSet: WorkingSet, { payload }: OperationOf<'customer.update'>): void {
  const customer = requireCustomer(workingSet, payload.customerId);
  if (!matchesBaseValues(customer, payload.baseValues)) throw new ConflictError({ customer });

  workingSet.customers.set(customer.id, mergeFields(customer, payload.changedFields));
}

export function deleteCustomer(workingSet: WorkingSet, { payload }: OperationOf<'customer.delete'>): void {
  const { customerId } = payload;
  const loadedJobs = [...workingSet.jobs.values()].filter((job) => job.customerId === customerId);
  const count = loadedJobs.length + (workingSet.unloadedCounts.jobsByCustomerId.get(customerId) ?? 0);
  if (count > 0) throw new ApiError('CUSTOMER_HAS_JOBS', `customer ${customerId} has ${count} jobs`, { count });

  if (workingSet.customers.delete(customerId)) workingSet.usedIds.delete(customerId);
}
