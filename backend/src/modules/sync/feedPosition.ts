import { and, eq, sql } from 'drizzle-orm';

import { defineBatchedRead } from '../../core/batchedRead.js';
import { matchAnyId } from '../../core/bulkWrite.js';
import { definePreparedQuery, type Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { tokens } from '../auth/auth.tables.js';
import type { Caller } from '../auth/tokens.service.js';
import { memberships } from '../members/members.tables.js';
import { requireAccess } from '../organizations/access.service.js';
import { toOrganization } from '../organizations/organizations.service.js';
import { organizations } from '../organizations/organizations.tables.js';
import { changeLog } from './sync.tables.js';

export const IS_NEWEST_CHANGE = and(
  eq(changeLog.orgId, organizations.id),
  eq(changeLog.sequence, organizations.changeSequence),
);

const ACTIVE_USER_IDS = sql<string[]>`to_json(ARRAY(
  SELECT user_id FROM ${memberships}
  WHERE org_id = ${organizations.id} AND active AND ${matchAnyId(memberships.userId, sql.placeholder('userIds'))}
))`;

const UNREVOKED_TOKEN_IDS = sql<string[]>`to_json(ARRAY(
  SELECT id FROM ${tokens} WHERE ${matchAnyId(tokens.id, sql.placeholder('tokenIds'))}
))`;

const getPositionsQuery = definePreparedQuery((database) => {
  // The limit forces one index lookup per organization, where a plain join can scan the whole log.
  const newestChange = database
    .select({ cursor: changeLog.cursor })
    .from(changeLog)
    .where(IS_NEWEST_CHANGE)
    .limit(1)
    .as('newest_change');
  return database
    .select({
      organization: organizations,
      cursor: newestChange.cursor,
      activeUserIds: ACTIVE_USER_IDS,
      unrevokedTokenIds: UNREVOKED_TOKEN_IDS,
    })
    .from(organizations)
    .innerJoinLateral(newestChange, sql`true`)
    .where(matchAnyId(organizations.id, sql.placeholder('orgIds')))
    .prepare('feed_positions');
});

const findPosition = defineBatchedRead(async (database, keys: readonly { caller: Caller; orgId: string }[]) => {
  const rows = await getPositionsQuery(database).execute({
    orgIds: keys.map(({ orgId }) => orgId),
    userIds: keys.map(({ caller }) => caller.userId),
    tokenIds: keys.map(({ caller }) => caller.tokenId),
  });
  return keys.map(({ caller, orgId }) =>
    rows.find((row) => row.organization.id === orgId && row.activeUserIds.includes(caller.userId)),
  );
});

/**
 * Returns the organization and its newest cursor. Every long poll runs this before and after its wait, so the same
 * query checks that the caller is still a member and that their token is not revoked.
 */
export async function readFeedPosition(database: Queryable, caller: Caller, orgId: string) {
  const position = await findPosition(database, { caller, orgId });
  const { organization, cursor, unrevokedTokenIds } = requireAccess(caller, orgId, position);
  if (!unrevokedTokenIds.includes(caller.tokenId)) throw new ApiError('UNAUTHENTICATED', 'bearer token is revoked');
  return { cursor, organization: toOrganization(organization) };
}
