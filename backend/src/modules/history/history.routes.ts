import { defineRoute } from '../../core/route.js';
import { organizationParamsSchema } from '../../core/validation.js';
import { requireMember } from '../organizations/access.service.js';
import { readHistoryPage } from './history.service.js';
import { historyPageSchema, jobHistoryQuerySchema } from './history.validation.js';

export const historyRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/history',
    tag: 'Jobs',
    summary: 'Search and page through finished jobs, newest first',
    authentication: 'token',
    params: organizationParamsSchema,
    query: jobHistoryQuerySchema,
    status: 200,
    result: historyPageSchema,
    async handle({ context, caller, params: { orgId }, query }) {
      await requireMember(context.database, caller, orgId);
      return readHistoryPage(context.database, orgId, query);
    },
  }),
];
