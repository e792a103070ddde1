import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { isPoolTimeout } from './database.js';
import { ApiError } from './errors.js';
import { describeError, type Logger } from './logger.js';

/** The shape of the 4xx errors that Express and its body parsers throw. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().default('url.invalid'),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isPoolTimeout(error)) return new ApiError('DATABASE_UNAVAILABLE', 'no database connection is free');
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError('INTERNAL_ERROR', 'internal server error');

  const { status, type, limit } = clientError;
  return status === 413
    ? new ApiError('PAYLOAD_TOO_LARGE', `request body exceeds its limit (${limit ?? type})`, { limit })
    : new ApiError('MALFORMED_REQUEST', `request cannot be parsed (${type})`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = toApiError(error);
    if (apiError.code === 'INTERNAL_ERROR' || isPoolTimeout(error)) {
      logger.error('request failed', { method: request.method, path: request.path, error: describeError(error) });
    }
    if (response.headersSent) response.destroy();
    else response.status(apiError.status).json(apiError);
  };
}
