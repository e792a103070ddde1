import { z } from 'zod';

import { errorBodySchema } from '../../core/errors.js';
import { idSchema } from '../../core/validation.js';
import { customerSchema } from '../customers/customers.validation.js';
import { jobSchema, jobStatusSchema } from '../jobs/jobs.validation.js';
import { memberSchema } from '../members/members.validation.js';
import { organizationSchema } from '../organizations/organizations.validation.js';
import { templateSchema } from '../templates/templates.validation.js';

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

export type ChangeFeed = z.infer<typeof changeFeedSchema>;
export type OperationResult = z.infer<typeof operationResultSchema>;
