import { z } from 'zod';

import { createTextSchema, dateTimeSchema, idSchema } from '../../core/validation.js';

const reportedSideSchema = z.string().optional().describe('Ignored: the server measures the photo.');

export const mediaFieldsSchema = z.object({
  id: idSchema.optional().describe('Makes a retry idempotent. The server generates one if it is omitted.'),
  caption: createTextSchema('MAX_NAME_LENGTH').optional(),
  width: reportedSideSchema,
  height: reportedSideSchema,
  createdAt: dateTimeSchema.optional().describe('Capture time, clamped to the server clock.'),
});

export const storedMediaSchema = z.object({ id: idSchema, storageKey: z.string() }).meta({ id: 'StoredMedia' });

export const photoSizeSchema = z.enum(['full', 'thumbnail']);

export type MediaFields = z.infer<typeof mediaFieldsSchema>;
export type StoredMedia = z.infer<typeof storedMediaSchema>;
export type PhotoSize = z.infer<typeof photoSizeSchema>;
