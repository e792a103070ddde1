import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { CsvError, type Info, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { ApiError } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** Windows-1250 is absent: in a short list of names it cannot be told from Windows-1252. */
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp1251', 'cp932'];
const CHUNK_BYTES = 64 * 1024;
/** Excel's row limit. A sheet whose whole columns are formatted is saved with this many rows, nearly all empty. */
const MAX_ROW_NUMBER = 1_048_576;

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

/** Returns to the event loop between chunks, so that a large file does not block other requests. */
async function* generateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield await setImmediate(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
}

const countParsedRows = (info: Info) => info.records + info.empty_lines;

/** Yields the rows of a CSV file that are not empty. */
export async function* readRows(file: Buffer): AsyncGenerator<SheetRow> {
  const text = decodeText(file);
  const parser = parse({
    delimiter: Papa.parse(text.slice(0, CHUNK_BYTES), { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    trim: true,
    info: true,
  });
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    generateChunks(Buffer.from(text)),
  ).pipe(parser);

  try {
    for await (const { record, info } of records) {
      const rowNumber = countParsedRows(info);
      const usedColumnCount = record.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (rowNumber > MAX_ROW_NUMBER) throw createFileLimitError('MAX_IMPORT_ROWS', 'rows');
      if (usedColumnCount > LIMITS.MAX_IMPORT_COLUMNS) throw createFileLimitError('MAX_IMPORT_COLUMNS', 'columns');
      if (usedColumnCount > 0) yield { rowNumber, cells: record.slice(0, LIMITS.MAX_IMPORT_COLUMNS) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = countParsedRows(parser.info) + 1;
    const message = `row ${rowNumber} has an unclosed or misplaced quote (${error.code})`;
    throw new ApiError('IMPORT_INVALID_QUOTE', message, { field: 'file', rowNumber });
  }
}
