import { z } from 'zod';

import { dateTimeSchema, idSchema, nameSchema, phoneSchema } from '../../core/validation.js';
import { newPasswordSchema, passwordSchema } from '../auth/auth.validation.js';
import { userOrganizationSchema } from '../organizations/organizations.validation.js';

const userSchema = z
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

export const profileChangesSchema = z
  .object({ displayName: nameSchema, phone: phoneSchema.nullable().describe('Null or empty removes the number.') })
  .partial()
  .meta({ id: 'ProfileChanges' });

export const passwordChangeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export const passwordConfirmationSchema = z.object({ password: passwordSchema });

export const recoveryCodeSchema = z.object({ recoveryCode: z.string() }).meta({ id: 'RecoveryCode' });

export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type Account = z.infer<typeof accountSchema>;
