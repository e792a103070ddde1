import fc from 'fast-check';

import { buildCustomer } from '../../tests/support/builders';
import { EntityTable } from '../entityTable';
import {
  buildCustomerIndex,
  findCustomerByPhone,
  getIndexLetter,
  searchCustomers,
  suggestCustomers,
} from './customerSearch';

const buildTable = (...customers) => EntityTable.fromEntities(customers.map(buildCustomer));
const buildIndex = (...customers) => buildCustomerIndex(buildTable(...customers));
const listNames = (entries) => entries.map(({ customer }) => customer.name);

test('the index is alphabetical, ignoring case and accents', () => {
  const index = buildIndex({ name: 'Zoe' }, { name: 'Émile' }, { name: 'dana' }, { name: 'Fred' });

  expect(listNames(index)).toEqual(['dana', 'Émile', 'Fred', 'Zoe']);
});

test('a letter with a stroke sorts with its base letter', () => {
  const index = buildIndex({ name: 'Zoe' }, { name: 'Øyvind' }, { name: 'Mia' }, { name: 'Łukasz' });

  expect(listNames(index)).toEqual(['Łukasz', 'Mia', 'Øyvind', 'Zoe']);
});

test('a letter with a stroke is found by its base letter', () => {
  const index = buildIndex({ name: 'Michał Sørensen' });

  expect(listNames(searchCustomers(index, 'michal sorensen'))).toEqual(['Michał Sørensen']);
});

test.each([
  ['Émile', 'E'],
  ['3 Peaks Tours', '#'],
  ['Юлия', 'Ю'],
])('"%s" is listed under %s', (name, expectedLetter) => {
  const [entry] = buildIndex({ name });

  expect(getIndexLetter(entry)).toBe(expectedLetter);
});

test.each(['ZOE', 'brien zoë', 'O’Brien', '8025550142', '(802) 555', 'zoe@example.com', 'quarry'])(
  'the query "%s" finds the customer',
  (query) => {
    const index = buildIndex(
      { name: "Zoë O'Brien", phone: '802-555-0142', email: 'zoe@example.com', address: '12 Quarry Lane' },
      { name: 'Daniel Cho' },
    );

    expect(listNames(searchCustomers(index, query))).toEqual(["Zoë O'Brien"]);
  },
);

test('a customer must match every term', () => {
  const index = buildIndex({ name: 'Nora Whitfield' }, { name: 'Nora Cho' });

  expect(listNames(searchCustomers(index, 'nora w'))).toEqual(['Nora Whitfield']);
});

test('a match at the start of a name precedes other matches', () => {
  const index = buildIndex({ name: 'Adam', address: '3 Hill Road' }, { name: 'Ben Churchill' }, { name: 'Zoe Hill' });

  expect(listNames(searchCustomers(index, 'hill'))).toEqual(['Zoe Hill', 'Adam', 'Ben Churchill']);
});

test('the suggestions are the first matches of the search', () => {
  const text = fc.stringMatching(/^[abc]{1,3}( [abc]{1,3})?$/);
  // The ids' last digits select one of two shards, so that each holds several customers.
  const id = fc.stringMatching(/^[0-9a-f]{8}0[01]$/);
  const customers = fc.array(fc.record({ id, name: text, address: text }), { minLength: 10 });

  fc.assert(
    fc.property(customers, text, (fields, query) => {
      const table = buildTable(...fields);

      const suggestions = suggestCustomers(table, query, 3);

      const expectedNames = listNames(searchCustomers(buildCustomerIndex(table), query)).slice(0, 3);
      expect(suggestions.map(({ name }) => name)).toEqual(expectedNames);
    }),
  );
});

test('a query without a term has no suggestions', () => {
  expect(suggestCustomers(buildTable({ name: 'Nora' }), ' (', 3)).toEqual([]);
});

test('a renamed customer is suggested under the new name', () => {
  const table = buildTable({ name: 'Nora' });
  const [customer] = suggestCustomers(table, 'nora', 3);

  const suggestions = suggestCustomers(table.merge([{ ...customer, name: 'Eleanor' }]), 'ele', 3);

  expect(suggestions).toMatchObject([{ name: 'Eleanor' }]);
});

test.each([
  ['(802) 555-0142', '+1 802 555 0142'],
  ['+44 20 7946 0958', '020 7946 0958'],
])('the stored number %s is found as %s', (phone, typedPhone) => {
  expect(findCustomerByPhone(buildTable({ phone }), typedPhone)).toMatchObject({ phone });
});

test.each([
  ['(802) 555-0142', '0142'],
  ['(802) 555-0142', '(603) 555-0142'],
  ['', '(802) 555-0142'],
])('the stored number "%s" is not found as %s', (phone, typedPhone) => {
  expect(findCustomerByPhone(buildTable({ phone }), typedPhone)).toBeUndefined();
});
