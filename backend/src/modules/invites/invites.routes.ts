import { ApiError } from '../../core/errors.js';
import { defineRoute } from '../../core/route.js';
import { organizationParamsSchema } from '../../core/validation.js';
import { requireMember, writeOrganization } from '../organizations/access.service.js';
import { userOrganizationSchema } from '../organizations/organizations.validation.js';
import { acceptInvite, createInvite, listOpenInvites, revokeInvite } from './invites.service.js';
import { inviteAcceptanceSchema, inviteListSchema, inviteParamsSchema, inviteSchema } from './invites.validation.js';

export const inviteRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/invites',
    tag: 'Invites',
    summary: 'List the unused, unexpired invites, newest first',
    description: 'Managers only.',
    authentication: 'session',
    params: organizationParamsSchema,
    status: 200,
    result: inviteListSchema,
    async handle({ context, caller, params }) {
      const actor = await requireMember(context.database, caller, params.orgId);
      return { invites: await listOpenInvites(context.database, actor) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/invites',
    tag: 'Invites',
    summary: 'Create an invite code',
    description: 'Managers only. The code works once, within 7 days.',
    authentication: 'session',
    params: organizationParamsSchema,
    body: inviteSchema.pick({ role: true }),
    status: 201,
    result: inviteSchema,
    handle: ({ context, caller, params, body }) =>
      writeOrganization(context.database, caller, params.orgId, (write) => createInvite(write, body.role)),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/invites/{inviteId}',
    tag: 'Invites',
    summary: 'Revoke an unused invite',
    description: 'Managers only.',
    authentication: 'session',
    params: inviteParamsSchema,
    status: 204,
    handle: ({ context, caller, params }) =>
      writeOrganization(context.database, caller, params.orgId, (write) => revokeInvite(write, params.inviteId)),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    tag: 'Invites',
    summary: 'Join an organization with an invite code',
    description: 'A caller who is already a member keeps their role, and the code stays unused.',
    authentication: 'session',
    body: inviteAcceptanceSchema,
    status: 200,
    result: userOrganizationSchema,
    async handle({ context: { database, attemptLimiter }, caller, body, request }) {
      const attempt = { action: 'accept-invite', account: caller.userId, ipAddress: request.ip } as const;
      const organization = await attemptLimiter.runAttempt(attempt, () => acceptInvite(database, caller, body.code));
      if (!organization) {
        throw new ApiError('INVALID_INVITE_CODE', 'code is unknown, expired, revoked or used', { field: 'code' });
      }
      return organization;
    },
  }),
];
