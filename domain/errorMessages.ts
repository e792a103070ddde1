import type { ErrorCode } from '../types/api.generated';

/** Codes of failures that the device detects. */
export type LocalErrorCode =
  | 'NO_CONNECTION'
  | 'TIMEOUT'
  | 'ABORTED'
  | 'UNEXPECTED_RESPONSE'
  | 'STORAGE_FAILED'
  | 'PHOTO_FILE_MISSING'
  | 'DEPENDENCY_REJECTED';

const MESSAGES: Partial<Record<string, string>> = {
  NO_CONNECTION: 'This needs a connection. Check your signal and try again.',
  TIMEOUT: 'The server took too long to answer.',
  UNEXPECTED_RESPONSE: 'The server is not answering properly. Try again in a moment.',
  INTERNAL_ERROR: 'The server had a problem. Try again in a moment.',
  DATABASE_UNAVAILABLE: 'The server had a problem. Try again in a moment.',
  RATE_LIMITED: 'Too many tries. Wait a few minutes and try again.',
  STORAGE_FAILED: 'This phone could not save the change. Free up some space and try again.',
  PHOTO_FILE_MISSING: 'The photo is no longer on this phone.',
  DEPENDENCY_REJECTED: 'Its job or customer could not be created.',
  VALIDATION_FAILED: 'The server did not accept what was entered.',
  INVALID_PASSWORD: 'That password is not right.',
  INVALID_INVITE_CODE: 'That code is wrong, used or expired. Ask a manager for a new one.',
  NOT_A_MEMBER: 'You are no longer a member of this organization.',
  MANAGER_REQUIRED: 'Only a manager can do this.',
  JOB_NOT_FOUND: 'The job was deleted.',
  CUSTOMER_NOT_FOUND: 'The customer was deleted.',
  SERVICE_ITEM_NOT_FOUND: 'The checklist item was deleted.',
  MEMBER_NOT_FOUND: 'That person is no longer a member.',
  INVITE_NOT_FOUND: 'That invite was already used or revoked.',
  API_TOKEN_NOT_FOUND: 'That token was already revoked.',
  LAST_MANAGER: 'An organization needs at least one manager. Make someone else a manager first.',
  CUSTOMER_HAS_JOBS: 'This customer still has jobs.',
  DUPLICATE_ID: 'This was already saved.',
  PAYLOAD_TOO_LARGE: 'It is too large to send.',
  INVALID_IMAGE: 'The photo could not be read.',
  IMPORT_FILE_IS_WORKBOOK: 'This is a spreadsheet workbook. Save it as CSV, then choose that file.',
  IMPORT_FILE_NOT_TEXT: 'This is not a CSV file. Save your list as CSV, then choose that file.',
  IMPORT_FILE_EMPTY: 'There are no customers in this file.',
  IMPORT_INVALID_QUOTE: 'A quotation mark in this file is not closed. Fix it, then try again.',
  IMPORT_NAME_COLUMN_MISSING: 'Choose the column that holds the names.',
  LIMIT_EXCEEDED: 'There is no room for more of these.',
  INVALID_TRANSITION: 'You cannot move the job to that status.',
} satisfies Partial<Record<ErrorCode | LocalErrorCode, string>>;

/** Maps an error code to text for the user. */
export function getErrorMessage(code: string | null | undefined): string {
  return MESSAGES[code ?? ''] ?? 'Something went wrong. Try again.';
}
