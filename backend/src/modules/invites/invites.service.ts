import assert from 'node:assert';

import { and, desc, eq, gt, isNull, not, sql } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { LIMITS, type Role } from '../../core/rules.js';
import { lockAccount } from '../accounts/lockAccount.js';
import { generateReadableCode, normalizeReadableCode } from '../auth/readableCodes.js';
import type { Caller } from '../auth/tokens.service.js';
import { memberships } from '../members/members.tables.js';
import {
  type Actor,
  lockOrganization,
  type OrganizationWrite,
  requireManager,
} from '../organizations/access.service.js';
import { listUserOrganizations } from '../organizations/organizations.service.js';
import type { UserOrganization } from '../organizations/organizations.validation.js';
import { appendChanges } from '../sync/changeLog.service.js';
import { invites } from './invites.tables.js';
import type { Invite } from './invites.validation.js';

type InviteRow = typeof invites.$inferSelect;

const INVITE_EXPIRY = sql`now() + interval '7 days'`;

const isUnexpired = gt(invites.expiresAt, sql`now()`);
const isUnused = isNull(invites.usedBy);

function toInvite({ id, orgId, code, role, createdBy, expiresAt }: InviteRow): Invite {
  return { id, orgId, code, role, createdBy, expiresAt: expiresAt.toISOString() };
}

export async function listOpenInvites(database: Queryable, actor: Actor): Promise<Invite[]> {
  requireManager(actor);
  const rows = await database
    .select()
    .from(invites)
    .where(and(eq(invites.orgId, actor.orgId), isUnused, isUnexpired))
    .orderBy(desc(invites.expiresAt), invites.id);
  return rows.map(toInvite);
}

export async function createInvite(write: OrganizationWrite, role: Role): Promise<Invite> {
  requireManager(write);
  const { transaction, orgId, userId } = write;
  await transaction.delete(invites).where(and(eq(invites.orgId, orgId), isUnused, not(isUnexpired)));

  const code = generateReadableCode(LIMITS.INVITE_CODE_LENGTH);
  const [row] = await transaction
    .insert(invites)
    .values({ orgId, code, role, createdBy: userId, expiresAt: INVITE_EXPIRY })
    .returning();
  assert(row);
  return toInvite(row);
}

export async function revokeInvite(write: OrganizationWrite, inviteId: string): Promise<void> {
  requireManager(write);
  const { rowCount } = await write.transaction
    .delete(invites)
    .where(and(eq(invites.id, inviteId), eq(invites.orgId, write.orgId), isUnused));
  if (rowCount === 0) throw new ApiError('INVITE_NOT_FOUND', `invite ${inviteId} does not exist or is already used`);
}

async function findUserOrganization(database: Queryable, userId: string, orgId: string) {
  return (await listUserOrganizations(database, userId)).find(({ id }) => id === orgId);
}

/** Reactivates the membership of a removed member. */
async function addMember(transaction: Queryable, userId: string, { orgId, role }: InviteRow): Promise<void> {
  const [membership] = await transaction
    .insert(memberships)
    .values({ orgId, userId, role })
    .onConflictDoUpdate({ target: [memberships.orgId, memberships.userId], set: { role, active: true } })
    .returning({ id: memberships.id });
  assert(membership);
  await appendChanges(transaction, orgId, [{ entityType: 'member', entityId: membership.id }]);
}

/**
 * Resolves to undefined when `code` is unknown, expired, revoked or used.
 * An active member keeps their role and does not consume the invite, which also makes a retry succeed.
 */
export function acceptInvite(database: Queryable, caller: Caller, code: string): Promise<UserOrganization | undefined> {
  const { userId } = caller;
  return database.transaction(async (transaction) => {
    const [invite] = await transaction
      .select()
      .from(invites)
      .where(and(eq(invites.code, normalizeReadableCode(code)), isUnexpired));
    if (!invite) return undefined;

    await lockAccount(transaction, caller);
    await lockOrganization(transaction, invite.orgId);
    const joinedOrganization = await findUserOrganization(transaction, userId, invite.orgId);
    if (joinedOrganization) return joinedOrganization;

    const { rowCount } = await transaction
      .update(invites)
      .set({ usedBy: userId })
      .where(and(eq(invites.id, invite.id), isUnused));
    if (rowCount === 0) return undefined;

    await addMember(transaction, userId, invite);
    return findUserOrganization(transaction, userId, invite.orgId);
  });
}
