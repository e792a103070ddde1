import { defineRoute } from '../../core/route.js';
import { organizationParamsSchema } from '../../core/validation.js';
import { requireMember, writeOrganization } from '../organizations/access.service.js';
import { createApiToken, listApiTokens, revokeApiToken } from './apiTokens.service.js';
import {
  apiTokenListSchema,
  apiTokenParamsSchema,
  apiTokenSchema,
  createdApiTokenSchema,
} from './apiTokens.validation.js';

export const apiTokenRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/api-tokens',
    tag: 'API tokens',
    summary: "List the organization's API tokens, newest first",
    description: 'Managers only.',
    authentication: 'session',
    params: organizationParamsSchema,
    status: 200,
    result: apiTokenListSchema,
    async handle({ context, caller, params }) {
      const actor = await requireMember(context.database, caller, params.orgId);
      return { apiTokens: await listApiTokens(context.database, actor) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/api-tokens',
    tag: 'API tokens',
    summary: 'Create an API token',
    description:
      'Managers only. The token acts as the caller in this organization until it is revoked. ' +
      'It cannot manage accounts, members, invites or tokens.',
    authentication: 'session',
    params: organizationParamsSchema,
    body: apiTokenSchema.pick({ name: true }),
    status: 201,
    result: createdApiTokenSchema,
    handle: ({ context, caller, params, body }) => createApiToken(context.database, caller, params.orgId, body.name),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/api-tokens/{tokenId}',
    tag: 'API tokens',
    summary: 'Revoke an API token',
    description: 'Managers only.',
    authentication: 'session',
    params: apiTokenParamsSchema,
    status: 204,
    handle: ({ context, caller, params }) =>
      writeOrganization(context.database, caller, params.orgId, (write) => revokeApiToken(write, params.tokenId)),
  }),
];
