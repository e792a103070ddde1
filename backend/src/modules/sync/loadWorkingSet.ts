import assert from 'node:assert';

import { and, count, eq, not, sql } from 'drizzle-orm';

import { matchAnyId } from '../../core/bulkWrite.js';
import { definePreparedQuery } from '../../core/database.js';
import { listCustomers } from '../customers/customers.queries.js';
import { customers } from '../customers/customers.tables.js';
import { listJobsById } from '../jobs/jobs.queries.js';
import { jobs, notes, serviceItems, statusEvents } from '../jobs/jobs.tables.js';
import { listMembers } from '../members/members.queries.js';
import type { OrganizationWrite } from '../organizations/access.service.js';
import { organizations } from '../organizations/organizations.tables.js';
import { listTemplates } from '../templates/templates.queries.js';
import { templates } from '../templates/templates.tables.js';
import type { Operation } from './operations.validation.js';
import type { WorkingSet } from './workingSet.js';

function listReferencedIds(operations: Operation[], key: 'jobId' | 'customerId' | 'templateId'): string[] {
  return operations
    .map(({ payload }): Record<string, unknown> => ({
      ...payload,
      ...('changedFields' in payload && payload.changedFields),
    }))
    .map((fields) => fields[key])
    .filter((id) => typeof id === 'string');
}

function listNewIds({ id, op, payload }: Operation): string[] {
  switch (op) {
    case 'job.create':
      return [payload.jobId, ...(payload.serviceItems ?? []).map((item) => item.id)];
    case 'status.change':
      return [id];
    case 'note.create':
      return [payload.noteId];
    case 'serviceItem.create':
      return [payload.serviceItemId];
    case 'customer.create':
      return [payload.customerId];
    case 'template.save':
      return [payload.templateId];
    default:
      return [];
  }
}

/** Checks every entity table for every id, because `deletedIds` in the change feed does not name entity types. */
const getUsedIdsQuery = definePreparedQuery((database) => {
  const queries = [jobs, serviceItems, notes, statusEvents, customers, templates].map(
    (table) => sql`SELECT id FROM ${table} WHERE ${matchAnyId(table.id, sql.placeholder('ids'))}`,
  );
  return database
    .select({ id: sql<string>`id` })
    .from(sql`(${sql.join(queries, sql` UNION ALL `)}) entity`)
    .prepare('used_ids');
});

async function findUsedIds({ transaction }: OrganizationWrite, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await getUsedIdsQuery(transaction).execute({ ids });
  return new Set(rows.map((row) => row.id));
}

function countUnloadedRows(write: OrganizationWrite, table: typeof customers | typeof templates, loadedIds: string[]) {
  return write.transaction.$count(table, and(eq(table.orgId, write.orgId), not(matchAnyId(table.id, loadedIds))));
}

async function countUnloadedJobs(write: OrganizationWrite, customerIds: string[], loadedIds: string[]) {
  const rows = await write.transaction
    .select({ customerId: jobs.customerId, jobCount: count() })
    .from(jobs)
    .where(
      and(eq(jobs.orgId, write.orgId), matchAnyId(jobs.customerId, customerIds), not(matchAnyId(jobs.id, loadedIds))),
    )
    .groupBy(jobs.customerId);
  return new Map(rows.map((row) => [row.customerId, row.jobCount]));
}

const getOrganizationQuery = definePreparedQuery((database) => {
  const { id, name, defaultScope, lastJobNumber } = organizations;
  return database
    .select({ id, name, defaultScope, lastJobNumber })
    .from(organizations)
    .where(eq(id, sql.placeholder('orgId')))
    .prepare('working_set_organization');
});

async function loadOrganization({ transaction, orgId }: OrganizationWrite): Promise<WorkingSet['organization']> {
  const [organization] = await getOrganizationQuery(transaction).execute({ orgId });
  assert(organization);
  return organization;
}

function indexById<Entity extends { id: string }>(entities: Entity[]): Map<string, Entity> {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

/** The number of queries does not depend on the number of operations. A count is loaded only for the `op` that reads it. */
export async function loadWorkingSet(write: OrganizationWrite, operations: Operation[]): Promise<WorkingSet> {
  const { transaction, orgId, userId, role } = write;
  const jobIds = listReferencedIds(operations, 'jobId');
  const customerIds = listReferencedIds(operations, 'customerId');
  const templateIds = listReferencedIds(operations, 'templateId');
  const ops = new Set(operations.map(({ op }) => op));
  return {
    actor: { orgId, userId, role },
    now: new Date().toISOString(),
    organization: await loadOrganization(write),
    members: ops.has('job.create') || ops.has('job.update') ? await listMembers(transaction, orgId) : [],
    jobs: indexById(await listJobsById(transaction, orgId, jobIds)),
    customers: indexById(await listCustomers(transaction, orgId, customerIds)),
    templates: indexById(await listTemplates(transaction, orgId, templateIds)),
    appliedOperations: [],
    usedIds: await findUsedIds(write, operations.flatMap(listNewIds)),
    unloadedCounts: {
      customers: ops.has('customer.create') ? await countUnloadedRows(write, customers, customerIds) : 0,
      templates: ops.has('template.save') ? await countUnloadedRows(write, templates, templateIds) : 0,
      jobsByCustomerId: ops.has('customer.delete') ? await countUnloadedJobs(write, customerIds, jobIds) : new Map(),
    },
  };
}
