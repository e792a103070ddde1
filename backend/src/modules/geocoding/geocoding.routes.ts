import { defineRoute } from '../../core/route.js';
import { requireMember } from '../organizations/access.service.js';
import { geocodeAddress } from './geocoding.service.js';
import { geocodeRequestSchema, geocodeResultSchema } from './geocoding.validation.js';

export const geocodingRoutes = [
  defineRoute({
    method: 'post',
    path: '/geocode',
    tag: 'Geocoding',
    summary: 'Find the coordinates of an address',
    description:
      "Searches the organization's own pins, then the imported address points and postcodes. " +
      'Only an exact, unambiguous match is `matched`.',
    authentication: 'token',
    body: geocodeRequestSchema,
    status: 200,
    result: geocodeResultSchema,
    async handle({ context, caller, body }) {
      await requireMember(context.database, caller, body.orgId);
      return geocodeAddress(context.database, body.orgId, body.address);
    },
  }),
];
