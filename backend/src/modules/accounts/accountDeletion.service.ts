import { eq, inArray } from 'drizzle-orm';

import type { AppContext } from '../../core/context.js';
import type { Queryable } from '../../core/database.js';
import { revokeUserTokens } from '../auth/sessions.service.js';
import type { Caller } from '../auth/tokens.service.js';
import { deleteOrganizationFiles } from '../media/mediaFiles.js';
import { listMembers } from '../members/members.queries.js';
import { deactivateMember } from '../members/members.service.js';
import { organizations } from '../organizations/organizations.tables.js';
import { appendChanges } from '../sync/changeLog.service.js';
import { lockUserOrganizations } from './accounts.service.js';
import { users } from './accounts.tables.js';
import { lockAccount } from './lockAccount.js';

const DELETED_USER_NAME = 'Former member';

/** Returns the ids of the organizations that it deletes because the user was their only member. */
async function leaveOrganizations(transaction: Queryable, userId: string): Promise<string[]> {
  const emptyOrgIds: string[] = [];
  for (const { orgId, membershipId } of await lockUserOrganizations(transaction, userId)) {
    const activeMembers = (await listMembers(transaction, orgId)).filter(({ active }) => active);
    const member = activeMembers.find((activeMember) => activeMember.userId === userId);
    if (!member) {
      // An organization that removed the user earlier still shows their name on past work.
      await appendChanges(transaction, orgId, [{ entityType: 'member', entityId: membershipId }]);
    } else if (activeMembers.length > 1) {
      await appendChanges(transaction, orgId, await deactivateMember(transaction, member));
    } else {
      emptyOrgIds.push(orgId);
    }
  }
  await transaction.delete(organizations).where(inArray(organizations.id, emptyOrgIds));
  return emptyOrgIds;
}

/** The row stays, because past work refers to it. The new `authSubject` is not an email address. */
async function anonymizeUser(transaction: Queryable, userId: string): Promise<void> {
  await transaction
    .update(users)
    .set({
      authSubject: `deleted:${userId}`,
      displayName: DELETED_USER_NAME,
      phone: null,
      passwordHash: null,
      recoveryCodeHash: null,
    })
    .where(eq(users.id, userId));
}

export async function deleteAccount(context: AppContext, caller: Caller): Promise<void> {
  const deletedOrgIds = await context.database.transaction(async (transaction) => {
    await lockAccount(transaction, caller);
    const orgIds = await leaveOrganizations(transaction, caller.userId);
    await revokeUserTokens(transaction, caller.userId);
    await anonymizeUser(transaction, caller.userId);
    return orgIds;
  });
  for (const orgId of deletedOrgIds) await deleteOrganizationFiles(context, orgId);
}
