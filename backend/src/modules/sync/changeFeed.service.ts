import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Database, definePreparedQuery, type Queryable, readConsistently } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';
import { idSchema } from '../../core/validation.js';
import type { Caller } from '../auth/tokens.service.js';
import { listCustomers } from '../customers/customers.queries.js';
import { listJobsById } from '../jobs/jobs.queries.js';
import { listMembers } from '../members/members.queries.js';
import { toOrganization } from '../organizations/organizations.service.js';
import { organizations } from '../organizations/organizations.tables.js';
import { listTemplates } from '../templates/templates.queries.js';
import type { EntityChange } from './changeLog.service.js';
import { IS_NEWEST_CHANGE, readFeedPosition } from './feedPosition.js';
import { changeLog } from './sync.tables.js';
import type { ChangeFeed } from './sync.validation.js';

/** Above this, a snapshot is cheaper to send than the changes. */
const MAX_CHANGED_JOBS = 3 * LIMITS.MAX_CACHED_FINISHED_JOBS;

/** Reads in progress, by cursor range. A change ends all long polls of its organization, and they share one read. */
const pendingDeltas = new Map<string, Promise<ChangeFeed>>();

const sinceChange = alias(changeLog, 'since_change');

const getDeltaRangeQuery = definePreparedQuery((database) =>
  database
    .select({ sinceSequence: sinceChange.sequence, organization: organizations, cursor: changeLog.cursor })
    .from(sinceChange)
    .innerJoin(organizations, eq(organizations.id, sinceChange.orgId))
    .innerJoin(changeLog, IS_NEWEST_CHANGE)
    .where(and(eq(sinceChange.orgId, sql.placeholder('orgId')), eq(sinceChange.cursor, sql.placeholder('since'))))
    .prepare('delta_range'),
);

const getChangesQuery = definePreparedQuery((database) =>
  database
    .selectDistinct({ entityType: changeLog.entityType, entityId: changeLog.entityId })
    .from(changeLog)
    .where(and(eq(changeLog.orgId, sql.placeholder('orgId')), gt(changeLog.sequence, sql.placeholder('sinceSequence'))))
    .prepare('changed_entities'),
);

/** Returns the sequence of `since`, and the organization with its newest cursor. */
async function readDeltaRange(transaction: Queryable, orgId: string, since: string) {
  if (idSchema.safeParse(since).success) {
    const [range] = await getDeltaRangeQuery(transaction).execute({ orgId, since });
    if (range) return { ...range, organization: toOrganization(range.organization) };
  }
  throw new ApiError('CURSOR_EXPIRED', 'since is malformed, unknown or pruned', { field: 'since' });
}

async function listChangedIds(transaction: Queryable, orgId: string, sinceSequence: number) {
  const changes = await getChangesQuery(transaction).execute({ orgId, sinceSequence });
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

async function readDelta(transaction: Queryable, orgId: string, since: string): Promise<ChangeFeed> {
  const { cursor, organization, sinceSequence } = await readDeltaRange(transaction, orgId, since);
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

export async function readChanges(
  database: Database,
  caller: Caller,
  orgId: string,
  since: string,
): Promise<ChangeFeed> {
  // Most pulls find no change, which needs no transaction.
  const { cursor, organization } = await readFeedPosition(database, caller, orgId);
  if (cursor === since) {
    return { cursor, organization, jobs: [], customers: [], members: [], templates: [], deletedIds: [] };
  }

  const key = `${cursor}/${since}`;
  const delta =
    pendingDeltas.get(key) ??
    readConsistently(database, (transaction) => readDelta(transaction, orgId, since)).finally(() =>
      pendingDeltas.delete(key),
    );
  pendingDeltas.set(key, delta);
  return delta;
}
