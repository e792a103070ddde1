import { afterAll, describe, expect, test } from 'vitest';

import { createTestOrganization, createUser } from '../../../tests/support/actors.js';
import { createGeocodeClient, importAddressContent } from '../../../tests/support/addresses.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const POINTS = `LAT,LON,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE
1,9,12,QUARRY LN,,LAKESIDE,VT,05499
2,9,12 A,QUARRY LN,,LAKESIDE,VT,05499
3,9,90,QUARRY LN,,LAKESIDE,VT,05499
4,9,19,STATION RD,,LAKESIDE,VT,05499
5,9,19,STATION RD,,MILLBROOK,VT,05497
6,9,7,S OBRIEN ST,,ELMORE CITY,VT,05496
7,9,30,US ROUTE 7,,LAKESIDE,VT,05499
8,9,40,VT ROUTE 15,,LAKESIDE,VT,05499
9,9,5,2ND AVE,,LAKESIDE,VT,05499
10,9,8,WEIR RD,,SOUTH LAKESIDE,VT,05495
11,9,50,CAMPUS DR,1,LAKESIDE,VT,05499
11.002,9,50,CAMPUS DR,Unit 2,LAKESIDE,VT,05499
12,9,60,CAMPUS DR,,LAKESIDE,VT,05499
12.0001,9,60,CAMPUS DR,,LAKESIDE,VT,05499
13,9,22,Mühlenstraße,,Seedorf,,10999
14,9,3,Creek Road,,,,
15,9,20 1/2,STATION RD,,LAKESIDE,VT,05499
16,9,70,TWP ROAD 755 A,,,,`;

const POSTCODES = 'GB\tZZ10 1AB\tNorthport\t\t\t\t\t\t\t57\t-2\t6\nNZ\t9990\tSouthport\t\t\t\t\t\t\t-46\t168\t4';

const server = await startTestServer();
afterAll(server.stop);
await importAddressContent(server, POINTS);
await importAddressContent(server, POSTCODES);
const { orgId, mechanic } = await createTestOrganization(server);
const geocodeAddress = createGeocodeClient(mechanic, orgId);

describe('matched', () => {
  test('an exact address returns its coordinates and one candidate', async () => {
    const result = await geocodeAddress('12 Quarry Lane, Lakeside, VT 05499');

    expect(result).toEqual({
      status: 'matched',
      lat: 1,
      lng: 9,
      candidates: [
        { label: '12 QUARRY LN, LAKESIDE, VT 05499', lat: 1, lng: 9, precision: 'address', corrected: false },
      ],
    });
  });

  test.each([
    ['lower case without commas', '12 quarry ln lakeside vt', 1],
    ['a unique address without a city', '12 Quarry Lane', 1],
    ['a unit prefix', 'Apt. 3B, 12 Quarry Lane', 1],
    ['a unit suffix', '12 Quarry Lane #4, Lakeside', 1],
    ['a region name, ZIP+4 and a country', '12 Quarry Lane, Lakeside, Vermont 05499-1234, USA', 1],
    ['a floor', '2nd floor 12 Quarry Lane', 1],
    ['a number sign before the house number', '#12 Quarry Lane, Lakeside', 1],
    ['ZIP+4 without a hyphen', '12 Quarry Lane 054991234', 1],
    ['a fraction character', '20½ Station Road', 15],
    ['"So." for South', '8 Weir Road, So. Lakeside', 10],
    ['a road number with a letter', '70 Township Road 755A', 16],
    ['"Nr." before the house number', 'Mühlenstraße Nr. 22', 13],
    ['a number joined to the street', 'Mühlenstraße22', 13],
    ['a German floor', 'Mühlenstraße 22, 3. OG, Seedorf', 13],
    ['a postcode with a country prefix', 'Mühlenstraße 22, D-10999 Seedorf', 13],
    ['a house number with a letter', '12a Quarry Lane', 2],
    ['a shared street name with a city', '19 Station Road, Millbrook', 5],
    ['a shared street name with a postcode', '19 Station Road 05497', 5],
    ['a direction and an apostrophe', '7 South O’Brien Street', 6],
    ['a city without its official designator', '7 S Obrien St, Elmore', 6],
    ['initials with periods', '30 U.S. Route 7', 7],
    ['a state name in a numbered road', '40 Vermont Route 15', 8],
    ['an ordinal as a word', '5 Second Avenue', 9],
    ['a unit that has its own point', 'Flat 2, 50 Campus Drive', 11.002],
    ['a number after the street', 'Mühlenstraße 22, 10999 Seedorf', 13],
    ['an abbreviated compound name without accents', 'Muhlen Str. 22', 13],
  ])('%s is matched', async (_, address, expectedLat) => {
    expect(await geocodeAddress(address)).toMatchObject({ status: 'matched', lat: expectedLat });
  });

  test('two points of one building are one match', async () => {
    expect(await geocodeAddress('60 Campus Drive')).toMatchObject({ status: 'matched' });
  });
});

describe('needsConfirmation', () => {
  test.each([
    ['a deleted letter', '12 Quary Lane, Lakeside', 1],
    ['transposed letters', '12 Qaurry Lane', 1],
    ['a misspelled street type', '19 Station Raod, Millbrook', 5],
    ['a misspelled city', '19 Station Road, Milbrook', 5],
    ['a deleted space', '12 QuarryLane', 1],
    ['an inserted space', '12 Quar ry Lane', 1],
    ['another street type', '12 Quarry Road, Lakeside', 1],
    ['an omitted direction', '7 Obrien Street', 6],
    ['an omitted road network', '30 Route 7', 7],
    ['a misspelled compound name', 'Mühlnstr. 22', 13],
  ])('%s gives a corrected candidate', async (_, address, expectedLat) => {
    const { status, candidates } = await geocodeAddress(address);

    expect(status).toBe('needsConfirmation');
    expect(candidates[0]).toMatchObject({ lat: expectedLat, precision: 'address', corrected: true });
  });

  test.each([
    ['another postcode', '12 Quarry Lane, Lakeside 05400', 1],
    ['another region', '12 Quarry Lane, Lakeside, NH', 1],
    ['another country', '12 Quarry Lane, Lakeside, Canada', 1],
    ['a longer city name', '12 Quarry Lane, South Lakeside', 1],
    ['a shorter city name', '8 Weir Road, Lakeside', 10],
    ['a direction that a comma separates from the city', '8 Weir Road South, Lakeside', 10],
    ['a company name', 'Acme Ltd, 12 Quarry Lane', 1],
    ['a city when the data has none', '3 Creek Road, Lakeside', 14],
  ])('an address with %s is not matched', async (_, address, expectedLat) => {
    expect(await geocodeAddress(address)).toMatchObject({
      status: 'needsConfirmation',
      candidates: [{ lat: expectedLat }],
    });
  });

  test('an address in two cities gives both, and no coordinates', async () => {
    const { candidates, ...result } = await geocodeAddress('19 Station Road');

    expect(result).toEqual({ status: 'needsConfirmation' });
    expect(candidates).toMatchObject([{ lat: 4 }, { lat: 5 }]);
  });

  test('distant points of one house number are separate candidates', async () => {
    const { status, candidates } = await geocodeAddress('50 Campus Drive');

    expect(status).toBe('needsConfirmation');
    expect(candidates).toHaveLength(2);
  });

  test('an absent house number gives the street at the closest number', async () => {
    expect(await geocodeAddress('88 Quarry Lane, Lakeside')).toMatchObject({
      status: 'needsConfirmation',
      candidates: [{ label: 'QUARRY LN, LAKESIDE, VT 05499', lat: 3, precision: 'street' }],
    });
  });

  test('a street without a house number has street precision', async () => {
    expect(await geocodeAddress('Quarry Lane')).toMatchObject({
      status: 'needsConfirmation',
      candidates: [{ precision: 'street' }],
    });
  });

  test.each(['4 Harbour Row, Northport ZZ10 1AB', 'zz101ab'])('%s resolves to its postcode', async (address) => {
    expect(await geocodeAddress(address)).toMatchObject({
      status: 'needsConfirmation',
      candidates: [{ label: 'ZZ10 1AB Northport', lat: 57, precision: 'postcode' }],
    });
  });
});

describe('notFound', () => {
  test.each([
    ['an absent street', '12 Nowhere Lane, Lakeside'],
    ['an absent city', '12 Quarry Lane, Farville'],
    ['a street name two edits away', '12 Qary Lane'],
    ['a road number one digit away', '30 US Route 8'],
    ['a house number that equals a postcode', '9990 Nowhere Lane'],
    ['punctuation only', ', % \\ "'],
    ['a name of an Object property', '12 constructor'],
  ])('%s has no candidates', async (_, address) => {
    expect(await geocodeAddress(address)).toEqual({ status: 'notFound', candidates: [] });
  });
});

test('a non-member gets NOT_A_MEMBER', async () => {
  const { api } = await createUser(server);

  const { body } = await api.post('/geocode').send({ orgId, address: '12 Quarry Lane' }).expect(403);

  expect(body.code).toBe('NOT_A_MEMBER');
});

test.each([
  ['an empty address', ' '],
  ['an address over MAX_ADDRESS_LENGTH', 'x'.repeat(301)],
])('%s is refused with its field', async (_, address) => {
  const { body } = await mechanic.api.post('/geocode').send({ orgId, address }).expect(400);

  expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'address' });
});
