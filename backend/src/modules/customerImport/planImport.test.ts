import { expect, test } from 'vitest';

import { planImport } from './planImport.js';

const PHONE = '+1 555 0100';
const EMAIL = 'ida@example.com';

const buildCustomer = (fields) => ({
  name: 'Ida Berg',
  phone: '',
  email: null,
  address: '',
  lat: null,
  lng: null,
  ...fields,
});
const buildRow = (fields, rowNumber = 2) => ({ rowNumber, fields: buildCustomer(fields), omittedValues: [] });

test.each([
  ['another spelling of the same details', { phone: PHONE }, { name: 'IDA  BERG', phone: '1 (555) 01-00' }],
  ['the same email in capitals', { email: EMAIL }, { email: 'IDA@example.com' }],
  ['the same address', { address: '3 Mill Rd, Ashby' }, { address: '3 mill rd. Ashby' }],
  ['fewer details', { phone: PHONE, email: EMAIL }, { email: EMAIL }],
  ['more details', { phone: PHONE }, { phone: PHONE, email: EMAIL }],
  ['only a name, like the customer,', {}, {}],
])('a row with %s is a duplicate', (_description, storedFields, rowFields) => {
  const plan = planImport([buildRow(rowFields)], [buildCustomer(storedFields)]);

  expect(plan).toMatchObject({ newCustomers: [], duplicates: [{ rowNumber: 2 }] });
});

test.each([
  ['the same phone and another name', { phone: PHONE }, { name: 'Omar Berg', phone: PHONE }],
  ['the same name and another phone', { phone: PHONE }, { phone: '555 0199' }],
  ['the same name and no shared detail', { phone: PHONE }, { email: EMAIL }],
  ['the same name and no details', { phone: PHONE }, {}],
  [
    'the same name and phone but another email',
    { phone: PHONE, email: EMAIL },
    { phone: PHONE, email: 'jr@example.com' },
  ],
])('a row with %s is a new customer', (_description, storedFields, rowFields) => {
  const plan = planImport([buildRow(rowFields)], [buildCustomer(storedFields)]);

  expect(plan.newCustomers).toEqual([buildCustomer(rowFields)]);
});

test('a row that repeats an earlier row is a duplicate', () => {
  const plan = planImport([buildRow({ phone: PHONE }, 2), buildRow({ phone: PHONE }, 3)], []);

  expect(plan.duplicates).toEqual([{ rowNumber: 3, name: 'Ida Berg' }]);
});

test('a detail that only the duplicate has is reported as omitted', () => {
  const plan = planImport([buildRow({ phone: PHONE, email: EMAIL })], [buildCustomer({ phone: PHONE })]);

  expect(plan.omittedValues).toEqual([{ rowNumber: 2, field: 'email', value: EMAIL }]);
});
