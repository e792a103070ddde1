import { z } from 'zod';

import { dateTimeSchema, idSchema } from '../../core/validation.js';
import { userOrganizationSchema } from '../organizations/organizations.validation.js';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    phone: z.string().nullable(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'User' });

export const accountSchema = z
  .object({ user: userSchema, organizations: z.array(userOrganizationSchema) })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
