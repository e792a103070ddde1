import { z } from 'zod';

import { ROLES } from '../../core/rules.js';
import { idSchema, organizationParamsSchema } from '../../core/validation.js';

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

export const memberSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    userId: idSchema,
    role: roleSchema,
    active: z.boolean(),
    displayName: z.string(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'Member' });

export const memberListSchema = z.object({ members: z.array(memberSchema) }).meta({ id: 'MemberList' });

export const memberParamsSchema = organizationParamsSchema.extend({ userId: idSchema });

export type Member = z.infer<typeof memberSchema>;
