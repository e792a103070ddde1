import { z } from 'zod';

import { SCOPES } from '../../core/rules.js';
import { dateTimeSchema, idSchema, nameSchema } from '../../core/validation.js';
import { roleSchema } from '../members/members.validation.js';

const scopeSchema = z.enum(SCOPES).meta({ id: 'Scope' });

export const organizationFieldsSchema = z.object({ name: nameSchema, defaultScope: scopeSchema });

export const organizationSchema = z
  .object({ id: idSchema, ...organizationFieldsSchema.shape, createdBy: idSchema, createdAt: dateTimeSchema })
  .meta({ id: 'Organization' });

export const userOrganizationSchema = z
  .object({ ...organizationSchema.shape, role: roleSchema })
  .meta({ id: 'UserOrganization' });

export type Organization = z.infer<typeof organizationSchema>;
export type UserOrganization = z.infer<typeof userOrganizationSchema>;
