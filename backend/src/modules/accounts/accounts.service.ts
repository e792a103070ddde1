import assert from 'node:assert';

import { eq } from 'drizzle-orm';

import type { AppContext } from '../../core/context.js';
import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { generateRecoveryCode, hashPassword, hashRecoveryCode, verifyPassword } from '../auth/credentials.js';
import { revokeUserTokens } from '../auth/sessions.service.js';
import type { Caller } from '../auth/tokens.service.js';
import { memberships } from '../members/members.tables.js';
import { lockOrganization } from '../organizations/access.service.js';
import { listUserOrganizations } from '../organizations/organizations.service.js';
import { appendChanges } from '../sync/changeLog.service.js';
import { users } from './accounts.tables.js';
import type { Account, ProfileChanges } from './accounts.validation.js';
import { lockAccount } from './lockAccount.js';

interface PasswordConfirmation {
  /** Name of the request field that holds `password`. */
  field: string;
  password: string;
  ipAddress: string | undefined;
}

export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  assert(user, `user ${userId} does not exist`);
  const { id, authSubject, displayName, phone, createdAt } = user;
  return {
    user: { id, email: authSubject, displayName, phone, createdAt: createdAt.toISOString() },
    organizations: await listUserOrganizations(database, userId),
  };
}

/** Locks each organization that has or had the user as a member. Locking in id order prevents a deadlock. */
export async function lockUserOrganizations(transaction: Queryable, userId: string) {
  const userMemberships = await transaction
    .select({ membershipId: memberships.id, orgId: memberships.orgId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.orgId);
  for (const { orgId } of userMemberships) await lockOrganization(transaction, orgId);
  return userMemberships;
}

export function updateProfile(database: Queryable, caller: Caller, changes: ProfileChanges): Promise<Account> {
  const { userId } = caller;
  if (Object.keys(changes).length === 0) return getAccount(database, userId);

  return database.transaction(async (transaction) => {
    await lockAccount(transaction, caller);
    const userMemberships = await lockUserOrganizations(transaction, userId);
    await transaction
      .update(users)
      .set({ displayName: changes.displayName, phone: changes.phone === '' ? null : changes.phone })
      .where(eq(users.id, userId));
    for (const { orgId, membershipId } of userMemberships) {
      await appendChanges(transaction, orgId, [{ entityType: 'member', entityId: membershipId }]);
    }
    return getAccount(transaction, userId);
  });
}

/** A wrong password is 400, because the app signs out on 401. */
export async function confirmPassword(
  { database, attemptLimiter }: AppContext,
  { userId }: Caller,
  { field, password, ipAddress }: PasswordConfirmation,
): Promise<void> {
  const attempt = { action: 'confirm-password', account: userId, ipAddress } as const;
  const confirmedUser = await attemptLimiter.runAttempt(attempt, async () => {
    const [user] = await database.select().from(users).where(eq(users.id, userId));
    return (await verifyPassword(user?.passwordHash, password)) ? user : undefined;
  });
  if (!confirmedUser) throw new ApiError('INVALID_PASSWORD', `${field} is not the account's password`, { field });
}

export async function changePassword(database: Queryable, caller: Caller, newPassword: string): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  await database.transaction(async (transaction) => {
    await lockAccount(transaction, caller);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, caller.userId));
    await revokeUserTokens(transaction, caller.userId, caller.tokenId);
  });
}

/** Returns a new recovery code. The previous one stops working. */
export async function replaceRecoveryCode(database: Queryable, userId: string): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  await database
    .update(users)
    .set({ recoveryCodeHash: hashRecoveryCode(recoveryCode) })
    .where(eq(users.id, userId));
  return recoveryCode;
}

export function replaceOwnRecoveryCode(database: Queryable, caller: Caller): Promise<string> {
  return database.transaction(async (transaction) => {
    await lockAccount(transaction, caller);
    return replaceRecoveryCode(transaction, caller.userId);
  });
}
