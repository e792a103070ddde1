import { z } from 'zod';

import { dateTimeSchema, idSchema, nameSchema, organizationParamsSchema } from '../../core/validation.js';

export const apiTokenSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    userId: idSchema.describe('The manager that the token acts as.'),
    createdAt: dateTimeSchema,
    lastUsedAt: dateTimeSchema.nullable().describe('Updated at most once an hour.'),
  })
  .meta({ id: 'ApiToken' });

export const createdApiTokenSchema = z
  .object({ ...apiTokenSchema.shape, token: z.string().describe('The bearer token. No other response includes it.') })
  .meta({ id: 'CreatedApiToken' });

export const apiTokenListSchema = z.object({ apiTokens: z.array(apiTokenSchema) }).meta({ id: 'ApiTokenList' });

export const apiTokenParamsSchema = organizationParamsSchema.extend({ tokenId: idSchema });

export type ApiToken = z.infer<typeof apiTokenSchema>;
export type CreatedApiToken = z.infer<typeof createdApiTokenSchema>;
