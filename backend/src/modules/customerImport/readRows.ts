import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { ApiError } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';
import { detectDelimiter } from './detectDelimiter.js';

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** Windows-1250 and Mac Roman are absent: in a short list of names they cannot be told from Windows-1252. */
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp1251', 'cp932'];
/** Above every field's limit, so a truncated value is still reported as too long. */
const MAX_CELL_LENGTH = 2000;
/** The parser holds a whole row in memory, at many times its size in the file. */
const MAX_LINE_LENGTH = 500_000;
const OVERLONG_LINE = new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm');
/** Counts empty rows too. Excel can save a formatted sheet with all of its 1,048,576 rows. */
const MAX_ROW_NUMBER = 1_100_000;

export function createFileLimitError(limitName: 'MAX_IMPORT_ROWS' | 'MAX_IMPORT_COLUMNS', field: string): ApiError {
  const limit = LIMITS[limitName];
  return new ApiError('LIMIT_EXCEEDED', `file has more ${field} than ${limitName} ${limit}`, { field, limit });
}

function decodeText(file: Buffer): string {
  const { encoding, mimeType } = chardet.detect(file, {
    includeEncodings: ENCODINGS,
    maxBytes: LIMITS.MAX_IMPORT_BYTES,
  });
  if (encoding) return iconv.decode(file, encoding);
  const code = mimeType?.includes('spreadsheet') ? 'IMPORT_FILE_IS_WORKBOOK' : 'IMPORT_FILE_NOT_TEXT';
  throw new ApiError(code, `file type is ${mimeType}, expected CSV text`, { field: 'file' });
}

/** Papa Parse expects each line to end in a line feed, and an opening quote directly after its separator. */
const normalizeSyntax = (text: string) => text.replaceAll(/\r(?!\n)/g, '\n').replaceAll(/([,;\t|]) +"(?!")/g, '$1"');

/** Returns the rows of a CSV file that are not empty, and stops after `maxRowCount` of them. */
export function readRows(file: Buffer, maxRowCount: number): SheetRow[] {
  const text = normalizeSyntax(decodeText(file));
  if (OVERLONG_LINE.test(text)) {
    throw new ApiError('IMPORT_FILE_NOT_TEXT', `a line exceeds MAX_LINE_LENGTH ${MAX_LINE_LENGTH}`, { field: 'file' });
  }

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    // Fast mode splits the whole file before the first step, which delays a refusal.
    fastMode: false,
    step({ data, errors: [error] }, parser) {
      rowNumber += 1;
      if (error)
        throw new ApiError('IMPORT_INVALID_QUOTE', `row ${rowNumber}: ${error.message}`, { field: 'file', rowNumber });
      if (rowNumber > MAX_ROW_NUMBER) throw createFileLimitError('MAX_IMPORT_ROWS', 'rows');

      const usedColumnCount = data.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (usedColumnCount === 0) return;
      if (usedColumnCount > LIMITS.MAX_IMPORT_COLUMNS) throw createFileLimitError('MAX_IMPORT_COLUMNS', 'columns');
      const cells = data.slice(0, LIMITS.MAX_IMPORT_COLUMNS).map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH));
      rows.push({ rowNumber, cells });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
