import type { z } from 'zod';

import { type CustomerFields, customerFieldsSchema } from '../customers/customers.validation.js';
import { removeTextPrefix } from '../exports/textPrefix.js';
import type { Column } from './columnDetection.js';
import type { ColumnMapping, ImportProblem, OmittedValue } from './customerImport.validation.js';
import type { SheetRow } from './readRows.js';
import type { Sheet } from './readSheet.js';

export type ParsedRow =
  { problem: ImportProblem } | { rowNumber: number; fields: CustomerFields; omittedValues: OmittedValue[] };

type Field = keyof ColumnMapping;
type Cell = { text: string; kind: Column['kind'] };

/** Google Contacts separates values with ":::". A comma before an extension is part of the phone number. */
const LIST_SEPARATOR = /:::|[;\n]|,(?! ?(?:ext\.?|x)? ?\d{1,5}$)/i;
const PLACEHOLDER = /^(?:[-–—?]+|n\/a|none|null|#(?:n\/a|ref!|value!|name\?|div\/0!|error!))$/i;
const SUMMARY_LABEL = /^(?:grand |sub)?totals?:?$/i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/i;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
/** A control character, or the one that a decoder writes for bytes that are invalid in the file's encoding. */
const INVALID_CHARACTER = /[\p{Cc}\uFFFD]/u;

/** Composes accents, and reduces each run of white space to one line break or one space. */
function normalizeCellText(text: string): string {
  return text
    .normalize()
    .replaceAll(/[\s\0]+/g, (spaces) => (/[\r\n]/.test(spaces) ? '\n' : ' '))
    .trim();
}

/** Returns the full name, or else the joined parts of the name, or else the company. */
function joinName(cells: Cell[]): string {
  const fullNameCells = cells.filter((cell) => cell.kind === 'fullName');
  const personCells = cells.filter((cell) => cell.kind !== 'company');
  const nameCells = [fullNameCells, personCells].find((group) => group.length > 0) ?? cells;
  return nameCells.flatMap((cell) => cell.text.split('\n')).join(' ');
}

/** Returns one line in the form "3 Mill Road, Ashby 01431". */
function joinAddress(cells: Cell[]): string {
  return cells
    .map(({ text, kind }) => (kind === 'postcode' ? ` ${text}` : `\n${text}`))
    .join('')
    .trim()
    .replaceAll(/,?\n/g, ', ');
}

function splitLists(cells: Cell[]): string[] {
  const values = cells.flatMap((cell) => cell.text.split(LIST_SEPARATOR)).map((value) => value.trim());
  return [...new Set(values)].filter(Boolean);
}

/** Returns the values that `row` has for `field`. Only the first is stored. */
function readValues(row: SheetRow, sheet: Sheet, mapping: ColumnMapping, field: Field): string[] {
  const cells = mapping[field]
    .map((index) => {
      const text = removeTextPrefix(row.cells[index] ?? '');
      return { text: sheet.isOwnExport ? text : normalizeCellText(text), kind: sheet.columns[index]?.kind };
    })
    .filter((cell) => cell.text !== '');
  if (sheet.isOwnExport && cells.length === 1) return cells.map((cell) => cell.text);
  // PLACEHOLDER does not apply to names, because Null and None are surnames.
  if (field === 'name') return [joinName(cells.filter((cell) => LETTER_OR_DIGIT.test(cell.text)))];

  const filledCells = cells.filter((cell) => !PLACEHOLDER.test(cell.text));
  if (field === 'address') return [joinAddress(filledCells)];
  if (field === 'phone' || field === 'email') return splitLists(filledCells);
  return filledCells.map((cell) => cell.text);
}

const parseCoordinate = (text: string) => (text === '' ? null : Number(text.replace(',', '.')));

function getIssueReason(field: Field, issue: z.core.$ZodIssue): ImportProblem['reason'] {
  if (field === 'lat' || field === 'lng') return 'INVALID_COORDINATES';
  if (issue.code === 'too_big') return 'TOO_LONG';
  if (issue.code === 'too_small') return 'MISSING_NAME';
  return field === 'email' ? 'INVALID_EMAIL' : 'INVALID_CHARACTER';
}

export function parseCustomerRow(row: SheetRow, sheet: Sheet, mapping: ColumnMapping): ParsedRow {
  const { rowNumber, cells } = row;
  const omittedValues: OmittedValue[] = [];
  const texts = { name: '', phone: '', email: '', address: '', lat: '', lng: '' };
  const buildProblemResult = (field: Field | null, reason: ImportProblem['reason']) => ({
    problem: { rowNumber, field, reason, value: (field && texts[field]) || cells.filter(Boolean).join(', ') },
  });

  if (cells.slice(sheet.columns.length).some(Boolean)) return buildProblemResult(null, 'EXTRA_CELLS');
  for (const field of Object.keys(texts) as Field[]) {
    const [text = '', ...extraValues] = readValues(row, sheet, mapping, field);
    texts[field] = text;
    if (INVALID_CHARACTER.test(text) && !sheet.isOwnExport) return buildProblemResult(field, 'INVALID_CHARACTER');
    if (extraValues.length > 0) omittedValues.push({ rowNumber, field, value: extraValues.join(', ') });
  }

  const isSummaryRow = SUMMARY_LABEL.test(cells.find(Boolean) ?? '') && !sheet.isOwnExport;
  if (isSummaryRow) return buildProblemResult(null, 'SUMMARY_ROW');
  if (SCIENTIFIC_NOTATION.test(texts.phone)) return buildProblemResult('phone', 'ROUNDED_PHONE');
  if ((texts.lat === '') !== (texts.lng === ''))
    return buildProblemResult(texts.lat ? 'lng' : 'lat', 'INVALID_COORDINATES');

  const result = customerFieldsSchema.safeParse({
    ...texts,
    email: texts.email || null,
    lat: parseCoordinate(texts.lat),
    lng: parseCoordinate(texts.lng),
  });
  if (result.success) return { rowNumber, fields: result.data, omittedValues };
  const issue = result.error.issues[0]!;
  const field = issue.path[0] as Field;
  return buildProblemResult(field, getIssueReason(field, issue));
}
