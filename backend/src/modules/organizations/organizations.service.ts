import assert from 'node:assert';

import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { lockAccount } from '../accounts/lockAccount.js';
import type { Caller } from '../auth/tokens.service.js';
import { memberships } from '../members/members.tables.js';
import { appendChanges } from '../sync/changeLog.service.js';
import { organizations } from './organizations.tables.js';
import type { Organization, UserOrganization } from './organizations.validation.js';

export function toOrganization(row: typeof organizations.$inferSelect): Organization {
  const { id, name, defaultScope, createdBy, createdAt } = row;
  return { id, name, defaultScope, createdBy, createdAt: createdAt.toISOString() };
}

export async function listUserOrganizations(database: Queryable, userId: string): Promise<UserOrganization[]> {
  const rows = await database
    .select({ organization: organizations, role: memberships.role })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(and(eq(memberships.userId, userId), eq(memberships.active, true)))
    .orderBy(organizations.name, organizations.id);
  return rows.map(({ organization, role }) => ({ ...toOrganization(organization), role }));
}

export function createOrganization(database: Queryable, caller: Caller, name: string): Promise<UserOrganization> {
  const { userId } = caller;
  return database.transaction(async (transaction) => {
    await lockAccount(transaction, caller);
    const [organization] = await transaction.insert(organizations).values({ name, createdBy: userId }).returning();
    assert(organization);
    await transaction.insert(memberships).values({ orgId: organization.id, userId, role: 'manager' });
    await appendChanges(transaction, organization.id, [{ entityType: 'organization', entityId: organization.id }]);
    return { ...toOrganization(organization), role: 'manager' };
  });
}
