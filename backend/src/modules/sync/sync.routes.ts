import { defineRoute } from '../../core/route.js';
import { organizationParamsSchema } from '../../core/validation.js';
import { pollChanges } from './longPoll.js';
import { sendSnapshot } from './snapshot.service.js';
import { syncOperations } from './sync.service.js';
import {
  changeFeedQuerySchema,
  changeFeedSchema,
  syncEnvelopeSchema,
  syncRequestSchema,
  syncResponseSchema,
} from './sync.validation.js';

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync',
    tag: 'Sync',
    summary: 'Apply a batch of operations, in order',
    description:
      'An invalid or forbidden operation is rejected and the others apply. A repeated operation id returns its first result.',
    authentication: 'token',
    body: syncEnvelopeSchema,
    documentedBody: syncRequestSchema,
    status: 200,
    result: syncResponseSchema,
    otherResponses: {
      409: {
        description: 'The last result is a conflict. Earlier operations are committed; later ones were not processed.',
        content: { 'application/json': { schema: syncResponseSchema } },
      },
    },
    async handle({ context, caller, body, response }) {
      const results = await syncOperations(context, caller, body);
      if (results.at(-1)?.outcome === 'conflict') response.status(409);
      return { results };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/jobs',
    tag: 'Sync',
    summary: 'Read a snapshot of the organization, or its changes since a cursor',
    description:
      'A snapshot has every open job, the latest 1,000 finished jobs, and all customers, members and templates. After 410 CURSOR_EXPIRED, take a new snapshot.',
    authentication: 'token',
    params: organizationParamsSchema,
    query: changeFeedQuerySchema,
    status: 200,
    otherResponses: { 200: { description: 'Success.', content: { 'application/json': { schema: changeFeedSchema } } } },
    async handle({ context, caller, params: { orgId }, query: { since, timeoutSeconds = 0 }, response }) {
      if (since === undefined) await sendSnapshot(context.database, caller, orgId, response);
      else response.json(await pollChanges(context, { caller, orgId, since, timeoutSeconds, response }));
    },
  }),
];
