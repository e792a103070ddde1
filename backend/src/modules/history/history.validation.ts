import { z } from 'zod';

import { createTextSchema, dateTimeSchema, idSchema } from '../../core/validation.js';
import { type Job, jobSchema } from '../jobs/jobs.validation.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const UNASSIGNED = 'unassigned';

export const formatHistoryCursor = ({ completedAt, id }: Job) => `${completedAt}_${id}`;

const createListSchema = (separator: string) => z.string().transform((text) => text.split(separator).filter(Boolean));

export const jobHistoryQuerySchema = z.object({
  search: createTextSchema('MAX_SEARCH_LENGTH')
    .optional()
    .describe('Part of a job number, customer name, phone, bike, address or note. Case and accents are ignored.'),
  completedFrom: dateTimeSchema.optional().describe('Inclusive.'),
  completedBefore: dateTimeSchema.optional().describe('Exclusive.'),
  mechanicIds: createListSchema(',')
    .pipe(z.array(z.union([idSchema, z.literal(UNASSIGNED)])))
    .optional()
    .describe('Comma-separated user ids, or `unassigned`.'),
  customerId: idSchema.optional(),
  cursor: createListSchema('_')
    .pipe(z.tuple([dateTimeSchema, idSchema]))
    .optional()
    .describe('The `nextCursor` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const historyPageSchema = z
  .object({ jobs: z.array(jobSchema), nextCursor: z.string().nullable().describe('Null on the last page.') })
  .meta({ id: 'HistoryPage' });

export type HistoryQuery = z.infer<typeof jobHistoryQuerySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
