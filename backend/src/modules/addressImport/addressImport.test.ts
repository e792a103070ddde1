import { gzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { createGeocodeClient, importAddressContent } from '../../../tests/support/addresses.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { addressPoints, postcodes } from '../geocoding/geocoding.tables.js';

const HEADER = 'LON,LAT,NUMBER,STREET,CITY,POSTCODE';
const ROW = '-73.25,44.5,12,Quarry Lane,Lakeside,05499';
const CSV = `${HEADER}\n${ROW}\n`;
const ADDRESS = '12 Quarry Lane, Lakeside 05499';
const FEATURE = JSON.stringify({
  type: 'Feature',
  properties: { number: '12', street: 'Quarry Lane', unit: null, city: 'Lakeside', postcode: '05499' },
  geometry: { type: 'Point', coordinates: [-73.25, 44.5] },
});
const ONS_CSV = 'pcds,doterm,lat,long\nZZ1 1AA,,57.1,-2.2\nZZ1 1AB,199606,57.2,-2.2\nZZ1 1AD,,99.999999,0';
const GEONAMES_ROW = 'NZ\t0990\tSouthport\t\t\t\t\t\t\t-46.5\t168.25\t4';

const server = await startTestServer();
const { database } = server.context;
afterAll(server.stop);
beforeEach(() => database.execute(sql`TRUNCATE streets, address_points, spelling_variants, postcodes`));
const { orgId, manager } = await createTestOrganization(server);
const geocodeAddress = createGeocodeClient(manager, orgId);

test.each([
  ['plain CSV', CSV],
  ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['a lower-case header with spaces', `lon, lat, number, street, city, postcode\n${ROW}`],
  ['a title and empty rows', `Lakeside addresses\n\n${HEADER}\n,,,,,\n\n${ROW}\n\n`],
  ['numbers formatted by a spreadsheet', `${HEADER}\n-73.25,44.5,12.0,Quarry Lane,Lakeside,5499`],
  ["a unit in the number's column", CSV.replace(',12,', ',12 UNIT 4,')],
  ['newline-delimited GeoJSON', `${FEATURE}\n\n`],
])('a file with %s imports its point', async (_, content) => {
  const summary = await importAddressContent(server, content);

  expect(summary.skippedCountByReason).toEqual({});
  expect(await geocodeAddress(ADDRESS)).toMatchObject({ status: 'matched', lat: 44.5, lng: -73.25 });
});

test('a .gz file is decompressed', async () => {
  await importAddressContent(server, gzipSync(CSV), 'addresses.csv.gz');

  expect(await geocodeAddress(ADDRESS)).toMatchObject({ status: 'matched' });
});

test('skipped rows are counted by reason', async () => {
  const invalidRows = [
    ',44.5,1,Ferry Road',
    '-73.25,95,1,Ferry Road',
    '0,0,1,Ferry Road',
    '-73.25,44.5,0,Ferry Road',
    '-73.25,44.5,1, ',
    `-73.25,44.5,1,${'x'.repeat(301)}`,
    '-73,25,44,5,1,Ferry Road,Lakeside,05499',
  ];

  const summary = await importAddressContent(server, CSV + invalidRows.join('\n'));

  expect(summary).toEqual({
    formatName: 'OpenAddresses CSV',
    importedCount: 1,
    skippedCountByReason: {
      'invalid coordinates': 3,
      'no house number': 1,
      'no street name': 1,
      'address too long': 1,
      'more fields than columns': 1,
    },
  });
});

test('an ONS file imports only live postcodes that have coordinates', async () => {
  await importAddressContent(server, ONS_CSV);

  expect(await database.select().from(postcodes)).toMatchObject([{ postcode: 'ZZ1 1AA', lat: 57.1, lng: -2.2 }]);
});

test('a GeoNames file imports its first line', async () => {
  await importAddressContent(server, GEONAMES_ROW);

  expect(await database.select().from(postcodes)).toMatchObject([{ postcode: '0990', lat: -46.5, lng: 168.25 }]);
});

test('an invalid first line of a GeoNames file is counted as skipped', async () => {
  const summary = await importAddressContent(server, `NZ\t0991\tEastport\n${GEONAMES_ROW}`);

  expect(summary.skippedCountByReason).toEqual({ 'invalid coordinates': 1 });
});

test.each([
  ['points', CSV, addressPoints],
  ['postcodes', ONS_CSV, postcodes],
])('a repeated import adds no duplicate %s', async (_, content, table) => {
  await importAddressContent(server, content);

  await importAddressContent(server, content);

  expect(await database.$count(table)).toBe(1);
});

test('a newer file replaces a moved point', async () => {
  await importAddressContent(server, CSV);

  await importAddressContent(server, CSV.replace('44.5', '44.6'));

  expect(await geocodeAddress(ADDRESS)).toMatchObject({ status: 'matched', lat: 44.6 });
});

test('a second file keeps the other points of the first', async () => {
  await importAddressContent(server, CSV);

  await importAddressContent(server, CSV.replace(',12,', ',14,'));

  expect(await database.$count(addressPoints)).toBe(2);
});

test('an import that fails after many valid rows changes nothing', async () => {
  await importAddressContent(server, CSV);
  const movedRows = `${ROW.replace('44.5', '44.6')}\n`.repeat(5000);

  await expect(importAddressContent(server, `${HEADER}\n${movedRows}"unclosed`)).rejects.toThrow('Quote Not Closed');

  expect(await geocodeAddress(ADDRESS)).toMatchObject({ status: 'matched', lat: 44.5 });
});

test.each([
  ['unknown columns', 'x,y,address\n1,2,Quarry Lane', 'lon, lat, number, street'],
  ['no valid rows', `${HEADER}\n,,12,Quarry Lane`, 'no valid rows; 1 skipped: invalid coordinates'],
  ['another encoding', Buffer.from(CSV.replace('Quarry', 'Mühlen'), 'latin1'), 'utf-8'],
])('a file with %s is refused with the cause', async (_, content, expectedMessage) => {
  await expect(importAddressContent(server, content)).rejects.toThrow(expectedMessage);
});

test('a truncated .gz file is refused', async () => {
  const content = gzipSync(CSV).subarray(0, -10);

  await expect(importAddressContent(server, content, 'addresses.csv.gz')).rejects.toThrow('unexpected end of file');
});
