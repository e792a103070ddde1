import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '../../core/rules.js';
import { readSheet } from './readSheet.js';

const readText = (text) => readSheet(Buffer.from(text));
const getCells = (sheet) => sheet.dataRows.map((row) => row.cells);

function catchError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
}

/** Returns the first local file header of a ZIP archive, which is the container of an .xlsx file. */
function buildZipHeader(entryName) {
  const header = Buffer.concat([Buffer.from('PK\x03\x04')], 30);
  header.writeUInt16LE(entryName.length, 26);
  return Buffer.concat([header, Buffer.from(entryName)]);
}

describe('file formats', () => {
  test.each([
    ['utf-8', false, 'Hélène Côté'],
    ['utf-8', true, 'Hélène Côté'],
    ['utf-16le', true, 'Hélène Côté'],
    ['utf-16le', false, 'Hélène Côté'],
    ['utf-16be', true, 'Hélène Côté'],
    ['utf-16be', false, 'Hélène Côté'],
    ['windows-1252', false, 'Søren O’Neill'],
    ['windows-1251', false, 'Иван Петров'],
    ['shift_jis', false, '山田 太郎'],
  ])('%s is decoded (byte order mark: %s)', (encoding, addBOM, name) => {
    const sheet = readSheet(iconv.encode(`Name,Phone\r\n${name},0123\r\n`, encoding, { addBOM }));

    expect(getCells(sheet)).toEqual([[name, '0123']]);
  });

  test('the only accent of a long file is decoded', () => {
    const text = `Name\n${`${'Long name '.repeat(12)}\n`.repeat(20_000)}Hélène\n`;

    const sheet = readSheet(iconv.encode(text, 'windows-1252'));

    expect(getCells(sheet).at(-1)).toEqual(['Hélène']);
  });

  test.each([',', ';', '\t', '|', ', '])('the separator %j is detected', (separator) => {
    const sheet = readText(`Name${separator}Address\nIda${separator}"3 Mill Road, Ashby"\n`);

    expect(getCells(sheet)).toEqual([['Ida', '3 Mill Road, Ashby']]);
  });

  describe.each([
    ['two columns', 'Name;Phone\nIda;0123\nOmar;0456'],
    ['tabs', 'Name\tPhone\nIda\t0123\nOmar\t0456'],
    ['more commas than semicolons', 'Name;Address\nBerg, Ida;3 Mill Rd, Ashby, MA\nHaddad, Omar;5 Dock St, Ashby, MA'],
    ['unknown headers', 'Nimi;Puhelin\nIda;0123\nOmar;0456'],
  ])('a table with %s', (_description, table) => {
    test.each(['Our list\n', 'Lakeside Cycles, Ashby, May 2026\n', `Our list${'\n'.repeat(12)}`])(
      'has the same cells below the title %j',
      (title) => {
        expect(getCells(readText(title + table))).toEqual(getCells(readText(table)));
      },
    );
  });

  test('a footer without a separator does not change the separator', () => {
    const sheet = readText('Name;Phone\nIda;0123\nTotal');

    expect(getCells(sheet)[0]).toEqual(['Ida', '0123']);
  });

  test('a large UTF-8 file is decoded', () => {
    const name = '山田'.repeat(30);

    const sheet = readText(`Name\n${`${name}\n`.repeat(10_000)}`);

    expect(getCells(sheet).at(-1)).toEqual([name]);
  });

  test('a quote inside an unquoted cell is text', () => {
    const sheet = readText('Name,Bike\nIda,29" hardtail');

    expect(getCells(sheet)).toEqual([['Ida', '29" hardtail']]);
  });

  test('a quoted cell can end a CRLF line', () => {
    const sheet = readText('"Name";"Phone"\r\n"Ida";"0123"\r\n');

    expect(getCells(sheet)).toEqual([['Ida', '0123']]);
  });

  test('line endings can be mixed', () => {
    const sheet = readText('Name\r\nIda\nOmar\rLena');

    expect(getCells(sheet)).toEqual([['Ida'], ['Omar'], ['Lena']]);
  });
});

describe('rows', () => {
  test('title rows above the header are not data', () => {
    const sheet = readText('Customer;;\nExported;2026-05-01;\n\nName;Phone;Email\nIda;0123;');

    expect(sheet).toMatchObject({ headerRowNumber: 4, dataRows: [{ rowNumber: 5 }] });
  });

  test('row numbers count empty rows, and a multi-line cell once', () => {
    const sheet = readText('Name,Address\n\nIda,"3 Mill Road\nAshby"\n,\n  \nOmar,');

    expect(sheet.dataRows.map((row) => row.rowNumber)).toEqual([3, 6]);
  });

  test('a first row of unknown labels is the header', () => {
    const sheet = readText('Nimi,Puhelin\nIda,0123');

    expect(sheet.columns.map((column) => column.header)).toEqual(['Nimi', 'Puhelin']);
  });

  test('a file without a header keeps its first row as data', () => {
    const sheet = readText('Ida,0123\nOmar,0456');

    expect(sheet).toMatchObject({ headerRowNumber: null, dataRows: [{ rowNumber: 1 }, { rowNumber: 2 }] });
  });

  test('a repeated header is not data', () => {
    const sheet = readText('Name\nIda\nName\nOmar');

    expect(getCells(sheet)).toEqual([['Ida'], ['Omar']]);
  });

  test('title and empty rows do not count towards MAX_IMPORT_ROWS', () => {
    const sheet = readText(`Our list\nName\n${'Ida\n\n'.repeat(LIMITS.MAX_IMPORT_ROWS)}`);

    expect(sheet.dataRows).toHaveLength(LIMITS.MAX_IMPORT_ROWS);
  });
});

describe('refused files', () => {
  test.each([
    ['a workbook', 'IMPORT_FILE_IS_WORKBOOK', buildZipHeader('xl/workbook.xml')],
    ['binary data', 'IMPORT_FILE_NOT_TEXT', Buffer.from(Array.from({ length: 256 }, (_, byte) => byte))],
    ['a PDF file', 'IMPORT_FILE_NOT_TEXT', Buffer.from('%PDF-1.7\n')],
    ['a megabyte without a line break', 'IMPORT_FILE_NOT_TEXT', Buffer.alloc(1_000_000, 'a,')],
    ['an empty file', 'IMPORT_FILE_EMPTY', Buffer.alloc(0)],
    ['a header without rows', 'IMPORT_FILE_EMPTY', Buffer.from('Name,Phone\n,\n')],
  ])('%s is %s', (_description, code, file) => {
    expect(catchError(() => readSheet(file))).toMatchObject({ code });
  });

  test.each([
    ['the end of the file', 'Name,Address\nIda,\nOmar,"3 Mill Road\nLena,'],
    ['a later quote', 'Name,Address\nIda,\nOmar,"3 Mill Road\nLena,"5 Dock Street"'],
  ])('an unclosed quote that runs to %s names its row', (_description, text) => {
    expect(catchError(() => readText(text))).toMatchObject({ code: 'IMPORT_INVALID_QUOTE', details: { rowNumber: 3 } });
  });

  test.each([
    ['rows', LIMITS.MAX_IMPORT_ROWS, 'Ida\n'],
    ['columns', LIMITS.MAX_IMPORT_COLUMNS, 'Ida,'],
  ])('more %s than %i are refused with the limit', (field, limit, repeatedText) => {
    const text = `Name\n${repeatedText.repeat(limit + 1)}`;

    expect(catchError(() => readText(text))).toMatchObject({ code: 'LIMIT_EXCEEDED', details: { field, limit } });
  });
});
