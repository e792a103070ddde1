import { and, eq, sql } from 'drizzle-orm';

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

const getPositionQuery = definePreparedQuery((database) =>
  database
    .select({ organization: organizations, cursor: changeLog.cursor, tokenId: tokens.id })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .innerJoin(changeLog, IS_NEWEST_CHANGE)
    .leftJoin(tokens, eq(tokens.id, sql.placeholder('tokenId')))
    .where(
      and(
        eq(memberships.orgId, sql.placeholder('orgId')),
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.active, true),
      ),
    )
    .prepare('feed_position'),
);

/**
 * Returns the organization and its newest cursor. Every long poll runs this before and after its wait, so the same
 * query checks that the caller is still a member and that their token is not revoked.
 */
export async function readFeedPosition(database: Queryable, caller: Caller, orgId: string) {
  const [row] = await getPositionQuery(database).execute({ ...caller, orgId });
  const { organization, cursor, tokenId } = requireAccess(caller, orgId, row);
  if (!tokenId) throw new ApiError('UNAUTHENTICATED', 'bearer token is revoked');
  return { cursor, organization: toOrganization(organization) };
}
