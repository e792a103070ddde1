import { and, eq, gte, isNotNull, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import { matchAnyId } from '../../core/bulkWrite.js';
import { type Queryable, readConsistently } from '../../core/database.js';
import { listJobsById } from '../jobs/jobs.queries.js';
import { jobs } from '../jobs/jobs.tables.js';
import { formatHistoryCursor, type HistoryPage, type HistoryQuery, UNASSIGNED } from './history.validation.js';

const RECENT_SCAN_JOB_COUNT = 400;
const NEWEST_FIRST = sql`ORDER BY completed_at DESC, id DESC`;

function matchMechanics(mechanicIds: string[]): SQL | undefined {
  const userIds = mechanicIds.filter((id) => id !== UNASSIGNED);
  return or(
    userIds.length > 0 ? matchAnyId(jobs.assignedMechanicId, userIds) : undefined,
    mechanicIds.includes(UNASSIGNED) ? isNull(jobs.assignedMechanicId) : undefined,
  );
}

function buildFilter(orgId: string, query: HistoryQuery): SQL | undefined {
  const { completedFrom, completedBefore, mechanicIds, customerId, cursor } = query;
  return and(
    eq(jobs.orgId, orgId),
    isNotNull(jobs.completedAt),
    completedFrom ? gte(jobs.completedAt, new Date(completedFrom)) : undefined,
    completedBefore ? lt(jobs.completedAt, new Date(completedBefore)) : undefined,
    customerId ? eq(jobs.customerId, customerId) : undefined,
    mechanicIds && matchMechanics(mechanicIds),
    cursor && sql`(${jobs.completedAt}, ${jobs.id}) < (${cursor[0]}, ${cursor[1]})`,
  );
}

function buildSearchPattern(search: string): SQL {
  const pattern = `%${search.replaceAll(/[%_\\]/g, '\\$&')}%`;
  return sql`normalize_search_text(${pattern})`;
}

async function selectJobIds(database: Queryable, query: SQL, limit: number): Promise<string[]> {
  const { rows } = await database.execute<{ id: string }>(sql`${query} ${NEWEST_FIRST} LIMIT ${limit}`);
  return rows.map((row) => row.id);
}

/**
 * A common term fills a page from the most recent jobs, while the trigram indexes would return most of the table.
 * A term that does not fill the page is rare, and the indexes find it quickly.
 */
async function searchJobIds(database: Queryable, filter: SQL | undefined, search: string, limit: number) {
  const pattern = buildSearchPattern(search);
  const recentMatches = sql`
    SELECT id FROM (SELECT * FROM jobs WHERE ${filter} ${NEWEST_FIRST} LIMIT ${RECENT_SCAN_JOB_COUNT}) job
    WHERE search_text LIKE ${pattern}
      OR (SELECT search_text LIKE ${pattern} FROM customers WHERE id = job.customer_id)
      OR (SELECT bool_or(search_text LIKE ${pattern}) FROM notes WHERE job_id = job.id)
  `;
  const recentIds = await selectJobIds(database, recentMatches, limit);
  if (recentIds.length === limit) return recentIds;

  // With the array, PostgreSQL looks up each match. With a join, it reads all of the organization's jobs.
  const allMatches = sql`
    SELECT id FROM jobs WHERE ${filter} AND id = ANY(ARRAY(
      SELECT id FROM jobs WHERE search_text LIKE ${pattern}
      UNION ALL
      SELECT jobs.id FROM jobs JOIN customers ON customers.id = customer_id WHERE customers.search_text LIKE ${pattern}
      UNION ALL
      SELECT job_id FROM notes WHERE search_text LIKE ${pattern}
    ))
  `;
  return selectJobIds(database, allMatches, limit);
}

export function readHistoryPage(database: Queryable, orgId: string, query: HistoryQuery): Promise<HistoryPage> {
  const { search, limit } = query;
  const filter = buildFilter(orgId, query);
  return readConsistently(database, async (transaction) => {
    // The extra id shows whether a next page exists.
    const jobIds = search
      ? await searchJobIds(transaction, filter, search, limit + 1)
      : await selectJobIds(transaction, sql`SELECT id FROM jobs WHERE ${filter}`, limit + 1);
    const pageJobs = await listJobsById(transaction, orgId, jobIds.slice(0, limit));
    const lastJob = pageJobs.at(-1);
    return { jobs: pageJobs, nextCursor: lastJob && jobIds.length > limit ? formatHistoryCursor(lastJob) : null };
  });
}
