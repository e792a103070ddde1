import { expect, test } from 'vitest';

import { hasHouseNumber } from './addressSplits.js';
import { normalizeAddress } from './normalization.js';

test.each(['12 Quarry Lane', '16000 Ferry Road', 'B4 Ferry Road', 'Mühlenstraße 22a, 10999 Seedorf', '1200 Route 7'])(
  '"%s" has a house number',
  (address) => {
    expect(hasHouseNumber(normalizeAddress(address).words)).toBe(true);
  },
);

test.each([
  'Quarry Lane, Lakeside 05499',
  'Flat 2, Quarry Lane',
  'Route 7, Lakeside',
  'County Road 12',
  '5th Avenue',
  '10999 Seedorf',
  'Harbour Row, ZZ10 1AB',
  'Z1 1ST',
])('"%s" has no house number', (address) => {
  expect(hasHouseNumber(normalizeAddress(address).words)).toBe(false);
});
