import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from '../../core/errors.js';
import { definePublicRoute } from '../../core/route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    tag: 'Service',
    summary: 'Check that the server can query its database',
    status: 200,
    result: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await context.database.execute(sql`SELECT 1`).catch(() => {
        throw new ApiError('DATABASE_UNAVAILABLE', 'health query failed');
      });
      return { status: 'ok' as const };
    },
  }),
];
