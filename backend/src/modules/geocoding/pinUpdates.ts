import { and, eq, or } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { matchAnyId, updateRows } from '../../core/bulkWrite.js';
import type { Customer } from '../customers/customers.validation.js';
import { jobs } from '../jobs/jobs.tables.js';
import type { Job } from '../jobs/jobs.validation.js';
import type { OrganizationWrite } from '../organizations/access.service.js';
import type { WorkingSet } from '../sync/workingSet.js';
import { findMatches } from './geocoding.service.js';
import { confirmedPins } from './geocoding.tables.js';
import { getWordsKey, normalizeAddress } from './normalization.js';

/** Keeps an INSERT under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 5000;

/** Returns the entities whose address or pin is new or changed. */
function listRelocated<Entity extends Job | Customer>(stored: Map<string, Entity>, current: Map<string, Entity>) {
  return [...current.values()].filter(({ id, address, lat, lng }) => {
    const previous = stored.get(id) ?? { address: '', lat: null, lng: null };
    return address !== previous.address || lat !== previous.lat || lng !== previous.lng;
  });
}

async function replaceConfirmedPins({ transaction, orgId }: OrganizationWrite, entities: (Job | Customer)[]) {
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

  const rows = entities.flatMap((entity) => {
    const { id, address, lat, lng } = entity;
    const { words, unitKey } = normalizeAddress(address);
    if (lat === null || lng === null || words.length === 0) return [];
    const source = 'customerId' in entity ? { jobId: id } : { customerId: id };
    return { orgId, ...source, address, addressKey: getWordsKey(words), unitKey, lat, lng };
  });
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) await transaction.insert(confirmedPins).values(batch);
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
  await replaceConfirmedPins(write, [...listRelocated(stored.customers, current.customers), ...relocatedJobs]);
  // A pin that a member removed from an unchanged address stays removed.
  const unpinnedJobs = relocatedJobs.filter(
    ({ id, address, lat }) => lat === null && address !== stored.jobs.get(id)?.address,
  );
  await addMatchedPins(write, unpinnedJobs);
}
