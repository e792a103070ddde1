import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { noop } from 'es-toolkit';

import {
  CSV_FORMATS_WITH_HEADER,
  type CsvFormat,
  type FileFormat,
  GEOJSON_FORMAT,
  GEONAMES_COLUMNS,
  GEONAMES_FORMAT,
  type ParsedRow,
  parseFeatureLine,
} from './fileFormats.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;
const MAX_ROW_LENGTH = 100_000;

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: MAX_ROW_LENGTH,
} satisfies Options;

export interface AddressFile {
  format: FileFormat;
  rows: AsyncIterable<ParsedRow>;
}

interface CsvLayout {
  format: CsvFormat;
  columns: string[];
  delimiter: string;
  hasHeader: boolean;
}

async function* readText(filePath: string): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const file = createReadStream(filePath);
  // pipeline passes an error on to its last stream, whose iterator throws it.
  const bytes = /\.gz$/i.test(filePath) ? pipeline(file, createGunzip(), noop) : file;
  for await (const chunk of bytes) yield decoder.decode(chunk as Buffer, { stream: true });
  yield decoder.decode();
}

function readRecords(filePath: string, options: Options): AsyncIterable<string[]> {
  return pipeline(Readable.from(readText(filePath)), parse({ ...CSV_OPTIONS, ...options }), noop);
}

async function* readLines(filePath: string): AsyncIterable<string> {
  for await (const fields of readRecords(filePath, { delimiter: '\t', quote: false })) yield fields.join('\t');
}

function parseCsvRow({ format, columns }: CsvLayout, fields: string[]): ParsedRow {
  // An unquoted separator shifts the fields after it into the wrong columns.
  if (fields.slice(columns.length).some((field) => field.trim())) return { skipReason: 'more fields than columns' };
  return format.parseRow((column) => fields[columns.indexOf(column)]?.trim() ?? '');
}

async function* readCsvRows(filePath: string, layout: CsvLayout, firstLineNumber: number): AsyncIterable<ParsedRow> {
  const options = { delimiter: layout.delimiter, from_line: firstLineNumber, skip_records_with_empty_values: true };
  for await (const fields of readRecords(filePath, options)) yield parseCsvRow(layout, fields);
}

async function* readFeatureRows(filePath: string): AsyncIterable<ParsedRow> {
  for await (const line of readLines(filePath)) {
    if (line.trim() !== '') yield parseFeatureLine(line);
  }
}

/** Recognizes `line` as the header of a known format, or as a GeoNames row. */
function findCsvLayout(line: string): CsvLayout | undefined {
  for (const delimiter of DELIMITERS) {
    const [fields = []] = parseSync(line, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
    const columns = fields.map((field) => field.trim().toLowerCase());
    const format = CSV_FORMATS_WITH_HEADER.find(({ requiredColumns }) =>
      requiredColumns.every((column) => columns.includes(column)),
    );
    if (format) return { format, columns, delimiter, hasHeader: true };

    const geonamesLayout = { format: GEONAMES_FORMAT, columns: GEONAMES_COLUMNS, delimiter, hasHeader: false };
    const row = parseCsvRow(geonamesLayout, fields);
    if ('countryCode' in row && /^[A-Z]{2}$/.test(row.countryCode)) return geonamesLayout;
  }
  return undefined;
}

/** Recognizes the format from the first lines. `rows` streams the file when it is iterated. */
export async function openAddressFile(filePath: string): Promise<AddressFile> {
  let lineNumber = 0;
  for await (const line of readLines(filePath)) {
    if (++lineNumber > MAX_HEADER_LINE) break;
    if (line.trimStart().startsWith('{')) return { format: GEOJSON_FORMAT, rows: readFeatureRows(filePath) };
    const layout = findCsvLayout(line);
    if (layout) {
      return { format: layout.format, rows: readCsvRows(filePath, layout, layout.hasHeader ? lineNumber + 1 : 1) };
    }
  }

  const headers = CSV_FORMATS_WITH_HEADER.map(({ name, requiredColumns }) => `${requiredColumns.join(', ')} (${name})`);
  throw new Error(
    `unknown format: the first ${MAX_HEADER_LINE} lines hold no GeoJSON feature, no GeoNames row, ` +
      `and no header with the columns ${headers.join(' or ')}`,
  );
}
