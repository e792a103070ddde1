import { defineRoute } from '../../core/route.js';
import { organizationParamsSchema } from '../../core/validation.js';
import { requireMember, writeOrganization } from '../organizations/access.service.js';
import { listMembers } from './members.queries.js';
import { changeMemberRole, removeMember } from './members.service.js';
import { memberListSchema, memberParamsSchema, memberSchema } from './members.validation.js';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/members',
    tag: 'Members',
    summary: 'List the members',
    description: 'Includes removed members with `active: false`, because past work refers to them.',
    authentication: 'token',
    params: organizationParamsSchema,
    status: 200,
    result: memberListSchema,
    async handle({ context, caller, params }) {
      await requireMember(context.database, caller, params.orgId);
      return { members: await listMembers(context.database, params.orgId) };
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/members/{userId}',
    tag: 'Members',
    summary: "Change a member's role",
    description: "Managers only. Demotion revokes the member's unused invites and API tokens. One manager must remain.",
    authentication: 'session',
    params: memberParamsSchema,
    body: memberSchema.pick({ role: true }),
    status: 200,
    result: memberSchema,
    handle: ({ context, caller, params, body }) =>
      writeOrganization(context.database, caller, params.orgId, (write) =>
        changeMemberRole(write, params.userId, body.role),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/members/{userId}',
    tag: 'Members',
    summary: 'Remove a member',
    description:
      "Managers only. Unassigns the member's open jobs, and revokes their unused invites and API tokens. " +
      'One manager must remain.',
    authentication: 'session',
    params: memberParamsSchema,
    status: 204,
    handle: ({ context, caller, params }) =>
      writeOrganization(context.database, caller, params.orgId, (write) => removeMember(write, params.userId)),
  }),
];
