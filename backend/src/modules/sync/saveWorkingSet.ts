import type { PgTable } from 'drizzle-orm/pg-core';

import { deleteRows, diffRows, insertRows, type Row, type RowDiff, updateRows } from '../../core/bulkWrite.js';
import { customers } from '../customers/customers.tables.js';
import { jobs, notes, serviceItems, statusEvents } from '../jobs/jobs.tables.js';
import type { Job } from '../jobs/jobs.validation.js';
import type { OrganizationWrite } from '../organizations/access.service.js';
import { organizations } from '../organizations/organizations.tables.js';
import { templates } from '../templates/templates.tables.js';
import type { EntityChange } from './changeLog.service.js';
import type { WorkingSet } from './workingSet.js';

const getJobs = (workingSet: WorkingSet) => [...workingSet.jobs.values()];
const getStatusEventRows = (job: Job) => job.statusEvents.map((event, position) => ({ ...event, position }));

function logChanges(write: OrganizationWrite, entityType: EntityChange['entityType'], diff: RowDiff): void {
  for (const { id } of [...diff.inserted, ...diff.updated, ...diff.deleted]) write.logChange(entityType, id);
}

/** Writes and logs the differences between `stored` and `current`, with at most three statements per table. */
export async function saveWorkingSet(write: OrganizationWrite, stored: WorkingSet, current: WorkingSet) {
  const { transaction } = write;

  async function insertAndUpdateRows(table: PgTable, getRows: (workingSet: WorkingSet) => Row[]): Promise<RowDiff> {
    const diff = diffRows(table, getRows(stored), getRows(current));
    await insertRows(transaction, table, diff.inserted);
    await updateRows(transaction, table, diff.updated);
    return diff;
  }

  // Foreign keys set the order: a referenced row is inserted first and deleted last.
  const organizationDiff = await insertAndUpdateRows(organizations, (set) => [set.organization]);
  const templateDiff = await insertAndUpdateRows(templates, (set) => [...set.templates.values()]);
  const customerDiff = await insertAndUpdateRows(customers, (set) => [...set.customers.values()]);
  const jobDiff = await insertAndUpdateRows(jobs, getJobs);
  const itemDiff = await insertAndUpdateRows(serviceItems, (set) => getJobs(set).flatMap((job) => job.serviceItems));
  await insertAndUpdateRows(notes, (set) => getJobs(set).flatMap((job) => job.notes));
  await insertAndUpdateRows(statusEvents, (set) => getJobs(set).flatMap(getStatusEventRows));
  await deleteRows(transaction, serviceItems, itemDiff.deleted);
  await deleteRows(transaction, jobs, jobDiff.deleted);
  await deleteRows(transaction, customers, customerDiff.deleted);
  await deleteRows(transaction, templates, templateDiff.deleted);

  logChanges(write, 'organization', organizationDiff);
  logChanges(write, 'template', templateDiff);
  logChanges(write, 'customer', customerDiff);
  // A change to a child row replaces its job without changing the job's own row.
  const replacedJobs = getJobs(current).filter((job) => job !== stored.jobs.get(job.id));
  logChanges(write, 'job', { ...jobDiff, updated: replacedJobs });
  return { deletedJobIds: jobDiff.deleted.map((job) => job.id) };
}
