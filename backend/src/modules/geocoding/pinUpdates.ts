import { and, eq, or } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { insertRows, matchAnyId, updateRows } from '../../core/bulkWrite.js';
import type { Customer } from '../customers/customers.validation.js';
import { jobs } from '../jobs/jobs.tables.js';
import type { Job } from '../jobs/jobs.validation.js';
import type { OrganizationWrite } from '../organizations/access.service.js';
import type { Operation } from '../sync/operations.validation.js';
import type { WorkingSet } from '../sync/workingSet.js';
import { findMatches } from './geocoding.service.js';
import { confirmedPins } from './geocoding.tables.js';
import { getWordsKey, normalizeAddress } from './normalization.js';

type PinOwner = Job | Customer;

/** Returns the entities whose address or pin is new or changed. */
function listRelocated<Entity extends PinOwner>(stored: Map<string, Entity>, current: Map<string, Entity>) {
  return [...current.values()].filter(({ id, address, lat, lng }) => {
    const previous = stored.get(id) ?? { address: '', lat: null, lng: null };
    return address !== previous.address || lat !== previous.lat || lng !== previous.lng;
  });
}

/** Returns the id of the job or customer whose location `operation` sets. */
function getLocatedEntityId({ op, payload }: Operation): string | undefined {
  const hasLocationField = (fields: object) => 'address' in fields || 'lat' in fields || 'lng' in fields;
  if (op === 'job.create') return payload.jobId;
  if (op === 'customer.create') return payload.customerId;
  if (op === 'job.update' && hasLocationField(payload.changedFields)) return payload.jobId;
  if (op === 'customer.update' && hasLocationField(payload.changedFields)) return payload.customerId;
  return undefined;
}

/** Sorts `entities` by the last of `operations` that sets their location. */
function sortByOperationOrder(entities: PinOwner[], operations: Operation[]): PinOwner[] {
  const lastIndexById = new Map(operations.map((operation, index) => [getLocatedEntityId(operation), index]));
  return sortBy(entities, [({ id }) => lastIndexById.get(id)]);
}

/** Of two entities with the same address, the later one's pin takes precedence. */
export async function insertConfirmedPins({ transaction, orgId }: OrganizationWrite, entities: PinOwner[]) {
  const rows = entities.flatMap((entity) => {
    const { id, address, lat, lng } = entity;
    if (lat === null || lng === null) return [];
    const { words, unitKey } = normalizeAddress(address);
    if (words.length === 0) return [];
    const source = 'customerId' in entity ? { jobId: id, customerId: null } : { jobId: null, customerId: id };
    return { orgId, ...source, address, addressKey: getWordsKey(words), unitKey, lat, lng };
  });
  await insertRows(transaction, confirmedPins, rows);
}

async function deleteConfirmedPins({ transaction, orgId }: OrganizationWrite, entities: PinOwner[]) {
  if (entities.length === 0) return;
  const ids = entities.map(({ id }) => id);
  await transaction
    .delete(confirmedPins)
    .where(
      and(
        eq(confirmedPins.orgId, orgId),
        or(matchAnyId(confirmedPins.jobId, ids), matchAnyId(confirmedPins.customerId, ids)),
      ),
    );
}

/** A pin that the server adds is not a confirmed pin, and does not increment the job's version. */
async function addMatchedPins({ transaction, orgId }: OrganizationWrite, unpinnedJobs: Job[]) {
  if (unpinnedJobs.length === 0) return;
  const addresses = unpinnedJobs.map(({ address }) => address);
  const matches = await findMatches(transaction, orgId, addresses);
  const rows = unpinnedJobs.flatMap(({ id }, index) => {
    const match = matches[index];
    return match ? { id, lat: match.lat, lng: match.lng } : [];
  });
  await updateRows(transaction, jobs, rows);
}

/**
 * Runs after `current` is saved and logged. Records the pins that members saved, then pins each job whose new address
 * has an exact match. The number of queries does not depend on the number of jobs.
 */
export async function updatePins(write: OrganizationWrite, stored: WorkingSet, current: WorkingSet): Promise<void> {
  const relocatedJobs = listRelocated(stored.jobs, current.jobs);
  const relocatedEntities = [...listRelocated(stored.customers, current.customers), ...relocatedJobs];
  await deleteConfirmedPins(write, relocatedEntities);
  await insertConfirmedPins(write, sortByOperationOrder(relocatedEntities, current.appliedOperations));
  // A pin that a member removed from an unchanged address stays removed.
  const unpinnedJobs = relocatedJobs.filter(
    ({ id, address, lat }) => lat === null && address !== stored.jobs.get(id)?.address,
  );
  await addMatchedPins(write, unpinnedJobs);
}
