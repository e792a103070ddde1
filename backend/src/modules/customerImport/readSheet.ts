import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';
import { CUSTOMER_EXPORT_HEADERS } from '../exports/customerRows.js';
import { type Column, countKnownHeaders, detectColumnKind, HEADER_SEARCH_ROWS } from './columnDetection.js';
import { createFileLimitError, readRows, type SheetRow } from './readRows.js';

export interface Sheet {
  headerRowNumber: number | null;
  columns: Column[];
  dataRows: SheetRow[];
  /** True for a file from the customer export, whose cells are the stored values and need no cleaning. */
  isOwnExport: boolean;
}

const EMAIL_OR_PHONE = /@|\d{3}/;

/** Returns the row with the most known headers, or else a first row of labels that hold no contact details. */
function findHeaderRow(topRows: SheetRow[]): SheetRow | undefined {
  const isLabelRow = (row: SheetRow) => !row.cells.some((cell) => EMAIL_OR_PHONE.test(cell));
  const [bestRow] = topRows
    .filter((row) => countKnownHeaders(row.cells) >= (isLabelRow(row) ? 1 : 2))
    .sort((first, second) => countKnownHeaders(second.cells) - countKnownHeaders(first.cells));
  if (bestRow) return bestRow;

  const firstTableRow = topRows.find((row) => row.cells.filter(Boolean).length > 1);
  return firstTableRow && isLabelRow(firstTableRow) ? firstTableRow : undefined;
}

export function readSheet(file: Buffer): Sheet {
  const rows = readRows(file, HEADER_SEARCH_ROWS + LIMITS.MAX_IMPORT_ROWS + 1);
  const headerRow = findHeaderRow(rows.slice(0, HEADER_SEARCH_ROWS));
  const bodyRows = headerRow ? rows.slice(rows.indexOf(headerRow) + 1) : rows;
  if (bodyRows.length > LIMITS.MAX_IMPORT_ROWS) throw createFileLimitError('MAX_IMPORT_ROWS', 'rows');
  if (bodyRows.length === 0) throw new ApiError('IMPORT_FILE_EMPTY', 'file has no data rows', { field: 'file' });

  const headers = headerRow?.cells ?? Array<string>(Math.max(...rows.map((row) => row.cells.length))).fill('');
  return {
    headerRowNumber: headerRow?.rowNumber ?? null,
    columns: headers.map((header, index) => ({ index, header, kind: detectColumnKind(header) })),
    // Concatenated exports and paged reports repeat their header.
    dataRows: bodyRows.filter((row) => !isDeepStrictEqual(row.cells, headers)),
    isOwnExport: isDeepStrictEqual(headers, CUSTOMER_EXPORT_HEADERS),
  };
}
