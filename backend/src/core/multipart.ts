import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';

import { ApiError } from './errors.js';
import { type LimitName, LIMITS } from './rules.js';

const FIELD_LIMITS = { fields: 20, fieldSize: 64 * 1024, fieldNestingDepth: 0 };

/** Documents a file in a request or a response. */
export const fileSchema = z.string().meta({ format: 'binary' });

/** The file stays in memory, so every error that multer reports is caused by the request. */
function toApiError(error: Error, limitName: LimitName): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const limit = LIMITS[limitName];
    return new ApiError('PAYLOAD_TOO_LARGE', `file size exceeds ${limitName} ${limit}`, { field: 'file', limit });
  }
  return new ApiError('MALFORMED_REQUEST', `multipart body cannot be parsed: ${error.message}`);
}

/** Reads a multipart body with one file part, named `file`. The text fields are not validated. */
export async function readMultipartBody(
  request: Request,
  response: Response,
  limitName: LimitName,
): Promise<{ file: Buffer; fields: unknown }> {
  const parseBody = multer({ limits: { ...FIELD_LIMITS, fileSize: LIMITS[limitName] } }).single('file');
  await promisify(parseBody)(request, response).catch((error: Error) => {
    throw toApiError(error, limitName);
  });
  if (!request.file) {
    throw new ApiError('VALIDATION_FAILED', 'file: expected a multipart part with a filename', { field: 'file' });
  }
  return { file: request.file.buffer, fields: request.body };
}
