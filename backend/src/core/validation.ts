import { z } from 'zod';

import { ApiError } from './errors.js';
import { EMAIL_PATTERN, type LimitName, LIMITS } from './rules.js';

/** Returns a schema for trimmed text that PostgreSQL can store unchanged. */
export function createTextSchema(limitName: LimitName) {
  const limit = LIMITS[limitName];
  return z
    .string()
    .trim()
    .max(limit, {
      abort: true,
      error: ({ input }) => `length ${(input as string).length} exceeds ${limitName} ${limit}`,
    })
    .refine((text) => !text.includes('\0'), 'contains a NUL character')
    .refine((text) => text.isWellFormed(), 'contains an unpaired surrogate');
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema('MAX_NAME_LENGTH').min(1, 'must not be empty');
export const phoneSchema = createTextSchema('MAX_PHONE_LENGTH');
export const emailSchema = createTextSchema('MAX_EMAIL_LENGTH').regex(
  new RegExp(EMAIL_PATTERN),
  'is not an email address',
);
export const addressSchema = createTextSchema('MAX_ADDRESS_LENGTH');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** An ISO 8601 date-time, normalized to UTC so that equal instants are equal strings. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .refine((text) => text >= '1900' && text < '3000', 'year must be from 1900 to 2999');

export const organizationParamsSchema = z.object({ orgId: idSchema });

/** Throws VALIDATION_FAILED, naming the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  const limit = issue?.code === 'too_big' ? Number(issue.maximum) : undefined;
  throw new ApiError('VALIDATION_FAILED', `${field}: ${issue?.message}`, { field, limit });
}
