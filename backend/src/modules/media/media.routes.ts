import { z } from 'zod';

import { fileSchema, readMultipartBody } from '../../core/multipart.js';
import { defineRoute } from '../../core/route.js';
import { idSchema, parseInput } from '../../core/validation.js';
import { loadPhoto, requireJobMember, storePhoto } from './media.service.js';
import { mediaFieldsSchema, photoSizeSchema, storedMediaSchema } from './media.validation.js';
import { processPhoto } from './photoProcessing.js';

const PHOTO_CACHE_CONTROL = 'private, max-age=31536000, immutable';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/jobs/{jobId}/media',
    tag: 'Media',
    summary: 'Add a JPEG photo to a job',
    description: 'The photo is stored upright and without metadata. Repeating an `id` returns the first result.',
    authentication: 'token',
    params: z.object({ jobId: idSchema }),
    multipartBody: mediaFieldsSchema.extend({ file: fileSchema }),
    status: 201,
    result: storedMediaSchema,
    async handle({ context, caller, params: { jobId }, request, response }) {
      const { orgId } = await requireJobMember(context.database, caller, jobId);
      const { file, fields } = await readMultipartBody(request, response, 'MAX_PHOTO_BYTES');
      const mediaFields = parseInput(mediaFieldsSchema, fields);
      const photo = await processPhoto(file);
      return storePhoto(context, caller, { ...mediaFields, orgId, jobId, photo });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/jobs/{jobId}/media/{mediaId}',
    tag: 'Media',
    summary: 'Download a photo or its thumbnail',
    authentication: 'token',
    params: z.object({ jobId: idSchema, mediaId: idSchema }),
    query: z.object({ size: photoSizeSchema.default('full') }),
    status: 200,
    otherResponses: { 200: { description: 'The photo.', content: { 'image/jpeg': { schema: fileSchema } } } },
    async handle({ context, caller, params: { jobId, mediaId }, query, response }) {
      await requireJobMember(context.database, caller, jobId);
      const file = await loadPhoto(context, jobId, mediaId, query.size);
      response.set('Cache-Control', PHOTO_CACHE_CONTROL).vary('Authorization').type('jpeg').send(file);
    },
  }),
];
