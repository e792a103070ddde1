import { formatColumnName, getImportErrorMessage } from './customerImport';

test.each([
  ['rows', /more than 25.000 rows/],
  ['columns', /more than 500 columns/],
  ['customers', /up to 25.000 customers/],
])('LIMIT_EXCEEDED for %s names that limit', (field, expectedMessage) => {
  expect(getImportErrorMessage({ code: 'LIMIT_EXCEEDED', field })).toMatch(expectedMessage);
});

test('an error with a rowNumber names the row', () => {
  expect(getImportErrorMessage({ code: 'IMPORT_INVALID_QUOTE', rowNumber: 12 })).toMatch(/^Row 12: A quotation mark/);
});

test('a column without a header is named by its position', () => {
  expect(formatColumnName({ index: 0, header: '', sample: 'Nora' })).toBe('Column 1');
});
