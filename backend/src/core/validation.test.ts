import { expect, test } from 'vitest';

import { dateTimeSchema, nameSchema, parseInput } from './validation.js';

test('text over its limit is refused with its length and the limit', () => {
  expect(() => parseInput(nameSchema, 'x'.repeat(201))).toThrow('length 201 exceeds MAX_NAME_LENGTH 200');
});

test('an object with a length and no string form is refused as text', () => {
  expect(() => parseInput(nameSchema, { length: 201, toString: null })).toThrow('expected string');
});

test('the year range of a date-time applies to its UTC form', () => {
  expect(() => parseInput(dateTimeSchema, '1900-01-01T00:00:00+01:00')).toThrow('year must be from 1900 to 2999');
});
