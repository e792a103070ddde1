import { z } from 'zod';

/** The error catalogue: each code with its HTTP status. Sync results use the same codes. */
const STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  MALFORMED_REQUEST: 400,
  INVALID_AUTHORIZATION_CODE: 400,
  INVALID_PASSWORD: 400,
  INVALID_INVITE_CODE: 400,
  UNAUTHENTICATED: 401,
  NOT_A_MEMBER: 403,
  MANAGER_REQUIRED: 403,
  SESSION_REQUIRED: 403,
  ROUTE_NOT_FOUND: 404,
  JOB_NOT_FOUND: 404,
  CUSTOMER_NOT_FOUND: 404,
  SERVICE_ITEM_NOT_FOUND: 404,
  MEMBER_NOT_FOUND: 404,
  INVITE_NOT_FOUND: 404,
  API_TOKEN_NOT_FOUND: 404,
  MEDIA_NOT_FOUND: 404,
  CONFLICT: 409,
  DUPLICATE_ID: 409,
  LAST_MANAGER: 409,
  CUSTOMER_HAS_JOBS: 409,
  CURSOR_EXPIRED: 410,
  PAYLOAD_TOO_LARGE: 413,
  INVALID_IMAGE: 415,
  IMPORT_FILE_IS_WORKBOOK: 415,
  IMPORT_FILE_NOT_TEXT: 415,
  IMPORT_FILE_EMPTY: 422,
  IMPORT_INVALID_QUOTE: 422,
  IMPORT_NAME_COLUMN_MISSING: 422,
  LIMIT_EXCEEDED: 422,
  INVALID_TRANSITION: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;

const errorCodeSchema = z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    field: z.string().optional().describe('Path of the invalid field.'),
    limit: z.number().optional().describe('The limit that the request exceeds.'),
    count: z.number().optional().describe('Number of rows that prevent the request.'),
    rowNumber: z.number().optional().describe('The row of an imported file that cannot be parsed.'),
  })
  .meta({ id: 'ErrorBody' });

type ErrorBody = z.infer<typeof errorBodySchema>;

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}
