import { eq, getTableColumns } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { users } from '../accounts/accounts.tables.js';
import { memberships } from './members.tables.js';
import type { Member } from './members.validation.js';

/** Includes removed members, without their phone numbers. */
export async function listMembers(database: Queryable, orgId: string): Promise<Member[]> {
  const rows = await database
    .select({ ...getTableColumns(memberships), displayName: users.displayName, phone: users.phone })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.orgId, orgId))
    .orderBy(users.displayName, users.id);
  return rows.map((member) => (member.active ? member : { ...member, phone: null }));
}
