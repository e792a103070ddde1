import { expect, test } from 'vitest';

import { detectColumnKind, detectMapping } from './columnDetection.js';

const buildColumns = (headers) => headers.map((header, index) => ({ index, header, kind: detectColumnKind(header) }));

test.each([
  ['first_name', 'firstName'],
  ['Prénom', 'firstName'],
  ['LASTNAME', 'lastName'],
  ['Customer Name', 'fullName'],
  ['Name (required)', 'name'],
  ['Mobile No.', 'phone'],
  ['Home Phone #', 'phone'],
  ['Phone 2 - Value', 'phone'],
  ['Contact number', 'phone'],
  ['E-Mail Address', 'email'],
  ['addressLine1', 'street'],
  ['Address Line 2', 'street2'],
  ['Shipping Address City', 'city'],
  ['ZIP / Postal code', 'postcode'],
])('the header %j is a %s column', (header, expectedKind) => {
  expect(detectColumnKind(header)).toBe(expectedKind);
});

test.each(['Customer ID', 'Customer #', 'Phone 2 - Label', 'Email opt-in', 'Last visit', 'Bike name', ''])(
  'the header %j is not a customer field',
  (header) => {
    expect(detectColumnKind(header)).toBeUndefined();
  },
);

test.each([
  ['name parts are in speaking order', ['Surname', 'Middle name', 'First name'], { name: [2, 1, 0] }],
  ['Name beside Surname is the first name', ['Surname', 'Name'], { name: [1, 0] }],
  ['Name beside both of its parts is not repeated', ['Name', 'First name', 'Last name'], { name: [1, 2] }],
  ['Customer beside Name is not the name', ['Customer', 'Name'], { name: [1] }],
  ['address parts are in postal order', ['Postcode', 'Town', 'Address'], { address: [2, 1, 0] }],
  ['a full address replaces its parts', ['City', 'Full address'], { address: [1] }],
  ['a service address is preferred to a billing address', ['Billing street', 'Service street'], { address: [1] }],
  ['a personal phone precedes a work phone', ['Work phone', 'Mobile'], { phone: [1, 0] }],
])('%s', (_description, headers, expectedMapping) => {
  expect(detectMapping(buildColumns(headers))).toMatchObject(expectedMapping);
});
