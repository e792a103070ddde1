import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Database, type Queryable, readConsistently } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';
import type { Caller } from '../auth/tokens.service.js';
import { listCustomers } from '../customers/customers.queries.js';
import { listJobs, listJobsById } from '../jobs/jobs.queries.js';
import { listMembers } from '../members/members.queries.js';
import { requireMember } from '../organizations/access.service.js';
import { toOrganization } from '../organizations/organizations.service.js';
import { organizations } from '../organizations/organizations.tables.js';
import { listTemplates } from '../templates/templates.queries.js';
import type { EntityChange } from './changeLog.service.js';
import { changeLog } from './sync.tables.js';
import type { ChangeFeed } from './sync.validation.js';

/** Above this, a snapshot is cheaper to send than the changes. */
const MAX_CHANGED_JOBS = 3 * LIMITS.MAX_CACHED_FINISHED_JOBS;

/** Returns the organization, its newest cursor, and the sequence of `since` if the change log has that cursor. */
async function readFeedPosition(database: Queryable, caller: Caller, orgId: string, since: string | null) {
  await requireMember(database, caller, orgId);
  const sinceChange = alias(changeLog, 'since_change');
  const [row] = await database
    .select({ organization: organizations, cursor: changeLog.cursor, sinceSequence: sinceChange.sequence })
    .from(organizations)
    .innerJoin(changeLog, and(eq(changeLog.orgId, orgId), eq(changeLog.sequence, organizations.changeSequence)))
    .leftJoin(sinceChange, and(eq(sinceChange.orgId, orgId), sql`${sinceChange.cursor} = ${since}`))
    .where(eq(organizations.id, orgId));
  if (!row) throw new ApiError('NOT_A_MEMBER', `organization ${orgId} does not exist`);
  return { ...row, organization: toOrganization(row.organization) };
}

async function listChangedIds(transaction: Queryable, orgId: string, sinceSequence: number) {
  const changes = await transaction
    .selectDistinct({ entityType: changeLog.entityType, entityId: changeLog.entityId })
    .from(changeLog)
    .where(and(eq(changeLog.orgId, orgId), gt(changeLog.sequence, sinceSequence)));
  const idsByType: Record<EntityChange['entityType'], string[]> = {
    organization: [],
    member: [],
    job: [],
    customer: [],
    template: [],
  };
  for (const { entityType, entityId } of changes) idsByType[entityType].push(entityId);
  return idsByType;
}

export function readSnapshot(database: Database, caller: Caller, orgId: string): Promise<ChangeFeed> {
  const isOpenOrRecent = sql`id = ANY(ARRAY(
    SELECT id FROM jobs WHERE org_id = ${orgId} AND completed_at IS NULL
    UNION ALL (
      SELECT id FROM jobs WHERE org_id = ${orgId} AND completed_at IS NOT NULL
      ORDER BY completed_at DESC, id DESC LIMIT ${LIMITS.MAX_CACHED_FINISHED_JOBS}
    )
  ))`;
  return readConsistently(database, async (transaction) => {
    const { cursor, organization } = await readFeedPosition(transaction, caller, orgId, null);
    return {
      cursor,
      organization,
      jobs: await listJobs(transaction, orgId, isOpenOrRecent),
      customers: await listCustomers(transaction, orgId),
      members: await listMembers(transaction, orgId),
      templates: await listTemplates(transaction, orgId),
      deletedIds: [],
    };
  });
}

async function readDelta(transaction: Queryable, caller: Caller, orgId: string, since: string | null) {
  const { cursor, organization, sinceSequence } = await readFeedPosition(transaction, caller, orgId, since);
  if (sinceSequence === null) throw new ApiError('CURSOR_EXPIRED', 'since is unknown or pruned', { field: 'since' });
  const ids = await listChangedIds(transaction, orgId, sinceSequence);
  if (ids.job.length > MAX_CHANGED_JOBS) {
    const message = `changed job count ${ids.job.length} exceeds MAX_CHANGED_JOBS ${MAX_CHANGED_JOBS}`;
    throw new ApiError('CURSOR_EXPIRED', message, { field: 'since' });
  }

  const jobs = await listJobsById(transaction, orgId, ids.job);
  const customers = await listCustomers(transaction, orgId, ids.customer);
  const templates = await listTemplates(transaction, orgId, ids.template);
  const members = ids.member.length > 0 ? await listMembers(transaction, orgId) : [];
  const existingIds = new Set([...jobs, ...customers, ...templates].map((entity) => entity.id));
  const deletedIds = [...ids.job, ...ids.customer, ...ids.template].filter((id) => !existingIds.has(id));
  return { cursor, organization, jobs, customers, members, templates, deletedIds };
}

/** `since` is null for a malformed cursor. */
export async function readChanges(
  database: Database,
  caller: Caller,
  orgId: string,
  since: string | null,
): Promise<ChangeFeed> {
  // Most pulls find no change, which needs no transaction.
  const { cursor, organization } = await readFeedPosition(database, caller, orgId, since);
  if (cursor === since) {
    return { cursor, organization, jobs: [], customers: [], members: [], templates: [], deletedIds: [] };
  }
  return readConsistently(database, (transaction) => readDelta(transaction, caller, orgId, since));
}
