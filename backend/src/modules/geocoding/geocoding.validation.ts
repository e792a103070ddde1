import { z } from 'zod';

import { addressSchema, idSchema, latitudeSchema, longitudeSchema } from '../../core/validation.js';

export const MAX_CANDIDATES = 5;

export const geocodeRequestSchema = z.object({ orgId: idSchema, address: addressSchema.min(1, 'must not be empty') });

const geocodeCandidateSchema = z
  .object({
    label: z.string(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    precision: z.enum(['address', 'street', 'postcode']),
    corrected: z.boolean().describe('True when the street or city is spelled differently from `address`.'),
  })
  .meta({ id: 'GeocodeCandidate' });

export const geocodeResultSchema = z
  .object({
    status: z.enum(['matched', 'needsConfirmation', 'notFound']),
    lat: latitudeSchema.optional().describe('Present only when `status` is `matched`.'),
    lng: longitudeSchema.optional().describe('Present only when `status` is `matched`.'),
    candidates: z
      .array(geocodeCandidateSchema)
      .describe(`Best first, at most ${MAX_CANDIDATES}. One for \`matched\`, none for \`notFound\`.`),
  })
  .meta({ id: 'GeocodeResult' });

export type GeocodeCandidate = z.infer<typeof geocodeCandidateSchema>;
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
export type Coordinates = Pick<GeocodeCandidate, 'lat' | 'lng'>;
