import { expect, test } from 'vitest';

import { MAX_ENCODING_SAMPLES } from './customerImport.validation.js';
import { listEncodingSamples } from './encodingSamples.js';

const buildCustomers = (...names) => names.map((name) => ({ name, address: '' }));

test('samples are the non-ASCII words of names and addresses', () => {
  expect(listEncodingSamples([{ name: 'Zoë Berg', address: 'Domstraße 3, Ulm' }])).toEqual(['Zoë', 'Domstraße']);
});

test('words with the same accent give one sample', () => {
  expect(listEncodingSamples(buildCustomers('René', 'José', 'Jörg'))).toEqual(['René', 'Jörg']);
});

test('the sample count is limited to MAX_ENCODING_SAMPLES', () => {
  expect(listEncodingSamples(buildCustomers(...'àáâãäåèéêë'))).toHaveLength(MAX_ENCODING_SAMPLES);
});
