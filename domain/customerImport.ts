import { LIMITS } from '../constants/rules.generated';
import type { CustomerImportColumn, CustomerImportField, CustomerImportProblem } from '../types/api.generated';
import { getErrorMessage } from './errorMessages';

const MAX_IMPORT_MEGABYTES = LIMITS.MAX_IMPORT_BYTES / 2 ** 20;

export const IMPORT_FIELD_LABELS: Record<CustomerImportField, string> = {
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  lat: 'Latitude',
  lng: 'Longitude',
};

export const formatColumnName = ({ index, header }: CustomerImportColumn) => header || `Column ${index + 1}`;

export function describeProblem({ field, reason }: CustomerImportProblem): string {
  const fieldLabel = field ? IMPORT_FIELD_LABELS[field] : 'A value';
  switch (reason) {
    case 'MISSING_NAME':
      return 'No name';
    case 'TOO_LONG':
      return `${fieldLabel} is too long`;
    case 'INVALID_CHARACTER':
      return `${fieldLabel} has an unreadable character`;
    case 'INVALID_EMAIL':
      return 'Email is not valid';
    case 'INVALID_COORDINATES':
      return 'Map position is not valid';
    case 'ROUNDED_PHONE':
      return 'A spreadsheet rounded the phone number';
    case 'EXTRA_CELLS':
      return 'More cells than there are columns';
    case 'SUMMARY_ROW':
      return 'A total, not a customer';
  }
}

interface ImportFailure {
  code?: string;
  field?: string;
  rowNumber?: number;
}

const LIMIT_MESSAGES: Partial<Record<string, string>> = {
  rows: `This file has more than ${LIMITS.MAX_IMPORT_ROWS.toLocaleString()} rows. Remove some, then try again.`,
  columns: `This file has more than ${LIMITS.MAX_IMPORT_COLUMNS} columns. Remove those you do not need, then try again.`,
  customers: `An organization holds up to ${LIMITS.MAX_CUSTOMERS.toLocaleString()} customers, and this file would go past that.`,
};

export function getImportErrorMessage({ code, field = '', rowNumber }: ImportFailure): string {
  if (code === 'LIMIT_EXCEEDED') return LIMIT_MESSAGES[field] ?? getErrorMessage(code);
  if (code === 'PAYLOAD_TOO_LARGE') {
    return `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it, then import each part.`;
  }
  if (code === 'VALIDATION_FAILED' && field.startsWith('mapping')) return 'That is too many columns. Choose fewer.';
  return rowNumber ? `Row ${rowNumber}: ${getErrorMessage(code)}` : getErrorMessage(code);
}
