import { sql } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { rebuildJobDocuments } from '../jobs/jobs.queries.js';
import type { changeLog } from './sync.tables.js';

/** The NOTIFY channel. The payload is the id of the organization that changed. */
export const CHANGE_CHANNEL = 'organization_changed';

const RETENTION_DAYS = 30;

export type EntityChange = Pick<typeof changeLog.$inferSelect, 'entityType' | 'entityId'>;

/**
 * Publishes `changes` to the feed, after their rows are written. The caller must hold the organization lock, which
 * makes sequence order equal commit order.
 */
export async function appendChanges(transaction: Queryable, orgId: string, changes: EntityChange[]): Promise<void> {
  if (changes.length === 0) return;
  const jobIds = changes.filter((change) => change.entityType === 'job').map((change) => change.entityId);
  await rebuildJobDocuments(transaction, jobIds);

  const entityTypes = sql.param(changes.map((change) => change.entityType));
  const entityIds = sql.param(changes.map((change) => change.entityId));
  await transaction.execute(sql`
    WITH counter AS (
      UPDATE organizations SET change_sequence = change_sequence + ${changes.length}
      WHERE id = ${orgId}
      RETURNING id, change_sequence - ${changes.length} AS previous_sequence
    ), inserted AS (
      INSERT INTO change_log (org_id, sequence, entity_type, entity_id)
      SELECT counter.id, counter.previous_sequence + change.ordinality, change.entity_type, change.entity_id
      FROM counter, unnest(${entityTypes}::entity_type[], ${entityIds}::uuid[])
        WITH ORDINALITY AS change (entity_type, entity_id, ordinality)
    )
    SELECT pg_notify(${CHANGE_CHANNEL}, ${orgId})
  `);
}

/**
 * Deletes a prefix of each organization's log, so every change after a known cursor is still there.
 * The newest expired change stays: it is the cursor of a phone that was up to date when the retention period began.
 */
export async function pruneChangeLog(database: Queryable): Promise<void> {
  await database.execute(sql`
    DELETE FROM change_log USING (
      SELECT org_id, max(sequence) AS sequence FROM change_log
      WHERE created_at < now() - make_interval(days => ${RETENTION_DAYS})
      GROUP BY org_id
    ) newest_expired
    WHERE change_log.org_id = newest_expired.org_id AND change_log.sequence < newest_expired.sequence
  `);
}
