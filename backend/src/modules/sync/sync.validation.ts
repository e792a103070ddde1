import { z } from 'zod';

import { errorBodySchema } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';
import { idSchema } from '../../core/validation.js';
import { customerSchema } from '../customers/customers.validation.js';
import { jobSchema, jobStatusSchema } from '../jobs/jobs.validation.js';
import { memberSchema } from '../members/members.validation.js';
import { organizationSchema } from '../organizations/organizations.validation.js';
import { templateSchema } from '../templates/templates.validation.js';
import { operationSchema } from './operations.validation.js';

const MAX_POLL_TIMEOUT_SECONDS = 60;

export const changeFeedQuerySchema = z.object({
  since: z.string().optional().describe('The `cursor` of an earlier response. Omit it for a snapshot.'),
  timeoutSeconds: z.coerce
    .number()
    .min(0)
    .max(MAX_POLL_TIMEOUT_SECONDS)
    .optional()
    .describe('With `since`: how long to wait for a change.'),
});

function createBatchSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ orgId: idSchema, operations: z.array(itemSchema).max(LIMITS.MAX_SYNC_OPERATIONS) });
}

export const syncRequestSchema = createBatchSchema(operationSchema);

/** The part of the request that must be valid as a whole. Each operation is then validated on its own. */
export const syncEnvelopeSchema = createBatchSchema(z.looseObject({ id: idSchema }));

export const changeFeedSchema = z
  .object({
    cursor: z.string(),
    organization: organizationSchema,
    jobs: z.array(jobSchema),
    customers: z.array(customerSchema),
    members: z.array(memberSchema),
    templates: z.array(templateSchema),
    deletedIds: z.array(idSchema).describe('Ids of deleted jobs, customers and templates.'),
  })
  .meta({ id: 'ChangeFeed' });

const operationResultSchema = z
  .discriminatedUnion('outcome', [
    z.object({ id: idSchema, outcome: z.literal('applied') }),
    z.object({ id: idSchema, outcome: z.literal('superseded'), currentStatus: jobStatusSchema }),
    z.object({ id: idSchema, outcome: z.literal('rejected'), ...errorBodySchema.shape }),
    z.object({
      id: idSchema,
      outcome: z.literal('conflict'),
      job: jobSchema.optional(),
      customer: customerSchema.optional(),
    }),
  ])
  .meta({ id: 'OperationResult' });

export const syncResponseSchema = z.object({ results: z.array(operationResultSchema) }).meta({ id: 'SyncResponse' });

export type SyncRequest = z.infer<typeof syncEnvelopeSchema>;
export type ChangeFeed = z.infer<typeof changeFeedSchema>;
export type OperationResult = z.infer<typeof operationResultSchema>;
