import { and, eq, sql } from 'drizzle-orm';

import { type Database, definePreparedQuery, type Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import type { Role } from '../../core/rules.js';
import type { Caller } from '../auth/tokens.service.js';
import { memberships } from '../members/members.tables.js';
import { appendChanges, type EntityChange } from '../sync/changeLog.service.js';
import { organizations } from './organizations.tables.js';

export interface Actor {
  orgId: string;
  userId: string;
  role: Role;
}

/** A transaction that holds the organization lock on behalf of a verified member. */
export interface OrganizationWrite extends Actor {
  transaction: Queryable;
  /** Adds the entity to the change log at commit. A change to a child row logs its job. */
  logChange(entityType: EntityChange['entityType'], entityId: string): void;
}

export const isTokenInScope = ({ tokenOrgId }: Caller, orgId: string) => tokenOrgId === null || tokenOrgId === orgId;

/** Returns the caller's active `membership`. Throws if it is absent, or if the API token is another organization's. */
export function requireAccess<Membership>(
  caller: Caller,
  orgId: string,
  membership: Membership | undefined,
): Membership {
  if (!membership || !isTokenInScope(caller, orgId)) {
    throw new ApiError('NOT_A_MEMBER', `caller is not a member of organization ${orgId}`);
  }
  return membership;
}

const getRoleQuery = definePreparedQuery((database) => {
  const { orgId, userId, role, active } = memberships;
  return database
    .select({ role })
    .from(memberships)
    .where(and(eq(orgId, sql.placeholder('orgId')), eq(userId, sql.placeholder('userId')), eq(active, true)))
    .prepare('member_role');
});

export async function requireMember(database: Queryable, caller: Caller, orgId: string): Promise<Actor> {
  const { userId } = caller;
  const [membership] = await getRoleQuery(database).execute({ orgId, userId });
  return { orgId, userId, role: requireAccess(caller, orgId, membership).role };
}

export function requireManager({ role }: Actor): void {
  if (role !== 'manager') throw new ApiError('MANAGER_REQUIRED', `role is ${role}, expected manager`);
}

const getLockQuery = definePreparedQuery((database) =>
  database
    .select({ id: organizations.id })
    .from(organizations)
    .where(eq(organizations.id, sql.placeholder('orgId')))
    .for('no key update')
    .prepare('organization_lock'),
);

/** This one lock orders the change log, numbers jobs and protects the last manager. */
export async function lockOrganization(transaction: Queryable, orgId: string): Promise<void> {
  await getLockQuery(transaction).execute({ orgId });
}

/** Runs `applyWrite` in one transaction: lock, check membership, write, append to the change log. */
export function writeOrganization<Result>(
  database: Database,
  caller: Caller,
  orgId: string,
  applyWrite: (write: OrganizationWrite) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await lockOrganization(transaction, orgId);
    const actor = await requireMember(transaction, caller, orgId);
    const changes = new Map<string, EntityChange>();
    const result = await applyWrite({
      ...actor,
      transaction,
      logChange: (entityType, entityId) => changes.set(`${entityType}/${entityId}`, { entityType, entityId }),
    });
    await appendChanges(transaction, orgId, [...changes.values()]);
    return result;
  });
}
