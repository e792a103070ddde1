import { z } from 'zod';

import { dateTimeSchema, idSchema, organizationParamsSchema } from '../../core/validation.js';
import { readableCodeSchema } from '../auth/auth.validation.js';
import { roleSchema } from '../members/members.validation.js';

export const inviteSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    code: z.string(),
    role: roleSchema,
    createdBy: idSchema,
    expiresAt: dateTimeSchema,
  })
  .meta({ id: 'Invite' });

export const inviteListSchema = z.object({ invites: z.array(inviteSchema) }).meta({ id: 'InviteList' });

export const inviteParamsSchema = organizationParamsSchema.extend({ inviteId: idSchema });

export const inviteAcceptanceSchema = z.object({ code: readableCodeSchema });

export type Invite = z.infer<typeof inviteSchema>;
