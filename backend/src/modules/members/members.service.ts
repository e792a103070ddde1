import { and, eq, isNull, ne, sql } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import type { Role } from '../../core/rules.js';
import { tokens } from '../auth/auth.tables.js';
import { invites } from '../invites/invites.tables.js';
import { jobs } from '../jobs/jobs.tables.js';
import { type OrganizationWrite, requireManager } from '../organizations/access.service.js';
import type { EntityChange } from '../sync/changeLog.service.js';
import { listMembers } from './members.queries.js';
import { memberships } from './members.tables.js';
import type { Member } from './members.validation.js';

async function getActiveMember({ transaction, orgId }: OrganizationWrite, userId: string): Promise<Member> {
  const member = (await listMembers(transaction, orgId)).find((candidate) => candidate.userId === userId);
  if (!member?.active)
    throw new ApiError('MEMBER_NOT_FOUND', `user ${userId} is not a member of organization ${orgId}`);
  return member;
}

/** Throws LAST_MANAGER unless another manager remains, then revokes the manager's unused invites and API tokens. */
async function revokeManagerAccess(transaction: Queryable, { orgId, userId }: Member): Promise<void> {
  const otherManagerCount = await transaction.$count(
    memberships,
    and(
      eq(memberships.orgId, orgId),
      eq(memberships.role, 'manager'),
      eq(memberships.active, true),
      ne(memberships.userId, userId),
    ),
  );
  if (otherManagerCount === 0) {
    throw new ApiError('LAST_MANAGER', `user ${userId} is the only manager of organization ${orgId}`);
  }
  await transaction
    .delete(invites)
    .where(and(eq(invites.orgId, orgId), eq(invites.createdBy, userId), isNull(invites.usedBy)));
  await transaction.delete(tokens).where(and(eq(tokens.orgId, orgId), eq(tokens.userId, userId)));
}

async function unassignOpenJobs(transaction: Queryable, { orgId, userId }: Member): Promise<EntityChange[]> {
  const unassignedJobs = await transaction
    .update(jobs)
    .set({ assignedMechanicId: null, version: sql`${jobs.version} + 1`, updatedAt: new Date() })
    .where(and(eq(jobs.orgId, orgId), eq(jobs.assignedMechanicId, userId), isNull(jobs.completedAt)))
    .returning({ id: jobs.id });
  return unassignedJobs.map((job) => ({ entityType: 'job', entityId: job.id }));
}

/** Returns the changes to log. The caller must hold the organization lock. */
export async function deactivateMember(transaction: Queryable, member: Member): Promise<EntityChange[]> {
  if (member.role === 'manager') await revokeManagerAccess(transaction, member);
  await transaction.update(memberships).set({ active: false }).where(eq(memberships.id, member.id));
  const jobChanges = await unassignOpenJobs(transaction, member);
  return [{ entityType: 'member', entityId: member.id }, ...jobChanges];
}

export async function changeMemberRole(write: OrganizationWrite, userId: string, role: Role): Promise<Member> {
  requireManager(write);
  const member = await getActiveMember(write, userId);
  if (member.role === role) return member;

  if (member.role === 'manager') await revokeManagerAccess(write.transaction, member);
  await write.transaction.update(memberships).set({ role }).where(eq(memberships.id, member.id));
  write.logChange('member', member.id);
  return { ...member, role };
}

export async function removeMember(write: OrganizationWrite, userId: string): Promise<void> {
  requireManager(write);
  const member = await getActiveMember(write, userId);
  const changes = await deactivateMember(write.transaction, member);
  for (const { entityType, entityId } of changes) write.logChange(entityType, entityId);
}
