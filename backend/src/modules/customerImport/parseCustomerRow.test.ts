import { expect, test } from 'vitest';

import { detectColumnKind, detectMapping } from './columnDetection.js';
import { parseCustomerRow } from './parseCustomerRow.js';

function parseCells(cellsByHeader, extraCells = []) {
  const columns = Object.keys(cellsByHeader).map((header, index) => ({
    index,
    header,
    kind: detectColumnKind(header),
  }));
  const row = { rowNumber: 2, cells: [...Object.values(cellsByHeader), ...extraCells] };
  return parseCustomerRow(row, { columns, isOwnExport: false }, detectMapping(columns));
}

test.each([
  ['name parts are joined', { First: 'Ida', 'Middle name': '', Last: 'Berg' }, 'Ida Berg'],
  ['a full name replaces its parts', { 'Full name': 'Dr Ida Berg', First: 'Ida', Last: 'Berg' }, 'Dr Ida Berg'],
  ['the parts replace an empty full name', { 'Full name': '', First: 'Ida', Last: 'Berg' }, 'Ida Berg'],
  ['a person is named without the company', { Name: 'Ida', Company: 'Velo Post' }, 'Ida'],
  ['the company replaces an empty name', { Name: '', Company: 'Velo Post' }, 'Velo Post'],
  ['white space in a name is collapsed', { Name: 'Ida\u00A0 van\nBerg' }, 'Ida van Berg'],
  ['accents are composed', { Name: 'Noe\u0308l' }, 'No\u00EBl'],
  ['an apostrophe before a letter is kept', { Name: "'t Hart" }, "'t Hart"],
  ['the surname Null is kept', { First: 'Ida', Last: 'Null' }, 'Ida Null'],
])('%s', (_description, cells, expectedName) => {
  expect(parseCells(cells).fields.name).toBe(expectedName);
});

test.each([
  [
    'address parts are joined',
    { Street: '3 Mill Rd', City: 'Ashby', Zip: '01431' },
    { address: '3 Mill Rd, Ashby 01431' },
  ],
  ['a multi-line address becomes one line', { Address: '3 Mill Rd,\r\nAshby' }, { address: '3 Mill Rd, Ashby' }],
  ['a text prefix is removed', { Phone: "'0123" }, { phone: '0123' }],
  ['an extension stays in its phone number', { Phone: '555 0100, ext. 12' }, { phone: '555 0100, ext. 12' }],
  ['a later phone column fills an empty one', { Phone: '', Mobile: '0123' }, { phone: '0123' }],
  ['placeholders are empty values', { Phone: '-', Email: 'N/A' }, { phone: '', email: null }],
  ['coordinates can have a decimal comma', { Lat: '44,5', Lng: '-73.2' }, { lat: 44.5, lng: -73.2 }],
])('%s', (_description, cells, expectedFields) => {
  expect(parseCells({ Name: 'Ida', ...cells }).fields).toMatchObject(expectedFields);
});

test.each([' ::: ', ';', ', ', '\n'])('a second phone number after %j is reported as omitted', (separator) => {
  const row = parseCells({ Name: 'Ida', Phone: `555 0100${separator}555 0199` });

  expect(row).toMatchObject({ fields: { phone: '555 0100' }, omittedValues: [{ field: 'phone', value: '555 0199' }] });
});

test.each([
  ['MISSING_NAME', 'name', { Name: '', Phone: '0123' }],
  ['MISSING_NAME', 'name', { Name: '---' }],
  ['TOO_LONG', 'address', { Name: 'Ida', Address: 'x'.repeat(301) }],
  ['INVALID_CHARACTER', 'name', { Name: 'No\uFFFDl' }],
  ['INVALID_EMAIL', 'email', { Name: 'Ida', Email: 'ida at example.com' }],
  ['INVALID_COORDINATES', 'lat', { Name: 'Ida', Lat: '91', Lng: '0' }],
  ['INVALID_COORDINATES', 'lng', { Name: 'Ida', Lat: '44.5', Lng: '' }],
  ['ROUNDED_PHONE', 'phone', { Name: 'Ida', Phone: '4.47701E+11' }],
  ['SUMMARY_ROW', null, { Name: 'Total', Spent: '120' }],
])('the problem %s names the field %s', (reason, field, cells) => {
  expect(parseCells(cells).problem).toMatchObject({ rowNumber: 2, field, reason });
});

test('a row that is wider than the header is a problem', () => {
  const { problem } = parseCells({ Name: 'Ida', Address: '3 Mill Rd' }, ['Ashby']);

  expect(problem).toMatchObject({ reason: 'EXTRA_CELLS', value: 'Ida, 3 Mill Rd, Ashby' });
});
