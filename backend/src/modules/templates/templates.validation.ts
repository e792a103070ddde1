import { z } from 'zod';

import { LIMITS } from '../../core/rules.js';
import { idSchema, nameSchema } from '../../core/validation.js';

export const templateFieldsSchema = z.object({
  name: nameSchema,
  itemTitles: z.array(nameSchema).max(LIMITS.MAX_SERVICE_ITEMS_PER_JOB),
});

export const templateSchema = z
  .object({ id: idSchema, orgId: idSchema, ...templateFieldsSchema.shape })
  .meta({ id: 'Template' });

export type Template = z.infer<typeof templateSchema>;
