import { sql } from 'drizzle-orm';
import type { Response } from 'express';

import { type Database, type Queryable, readConsistently } from '../../core/database.js';
import { LIMITS } from '../../core/rules.js';
import type { Caller } from '../auth/tokens.service.js';
import { listCustomers } from '../customers/customers.queries.js';
import { listSerializedJobs } from '../jobs/jobs.queries.js';
import { listMembers } from '../members/members.queries.js';
import { listTemplates } from '../templates/templates.queries.js';
import { readFeedPosition } from './feedPosition.js';
import type { ChangeFeed } from './sync.validation.js';

const JOBS_PER_CHUNK = 100;

async function listSnapshotJobIds(transaction: Queryable, orgId: string): Promise<string[]> {
  const { rows } = await transaction.execute<{ id: string }>(sql`
    SELECT id FROM jobs WHERE org_id = ${orgId} AND completed_at IS NULL
    UNION ALL (
      SELECT id FROM jobs WHERE org_id = ${orgId} AND completed_at IS NOT NULL
      ORDER BY completed_at DESC, id DESC LIMIT ${LIMITS.MAX_CACHED_FINISHED_JOBS}
    )
  `);
  return rows.map((row) => row.id);
}

/**
 * Sends a `ChangeFeed`. Its jobs are megabytes of JSON, so they pass from PostgreSQL to the response unparsed, in
 * chunks: one chunk is compressed and sent while the next is built. Writes do not wait for the client, which would
 * let a slow phone hold a pooled connection.
 */
export async function sendSnapshot(database: Database, caller: Caller, orgId: string, response: Response) {
  await readConsistently(database, async (transaction) => {
    const feed: Omit<ChangeFeed, 'jobs'> = {
      ...(await readFeedPosition(transaction, caller, orgId)),
      customers: await listCustomers(transaction, orgId),
      members: await listMembers(transaction, orgId),
      templates: await listTemplates(transaction, orgId),
      deletedIds: [],
    };
    const unclosedJson = JSON.stringify(feed).slice(0, -1);
    response.type('json').write(`${unclosedJson},"jobs":[`);

    const jobIds = await listSnapshotJobIds(transaction, orgId);
    for (let offset = 0; offset < jobIds.length; offset += JOBS_PER_CHUNK) {
      const serializedJobs = await listSerializedJobs(
        transaction,
        orgId,
        jobIds.slice(offset, offset + JOBS_PER_CHUNK),
      );
      response.write(`${offset > 0 ? ',' : ''}${serializedJobs.join()}`);
    }
  });
  response.end(']}');
}
