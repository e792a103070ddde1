import { z } from 'zod';

import { parsePoint, parsePostcode, type PointRecord, type PostcodeRecord, type SkippedRow } from './addressRecords.js';

export type ParsedRow = PointRecord | PostcodeRecord | SkippedRow;

export interface FileFormat {
  name: string;
  recordType: 'points' | 'postcodes';
}

export interface CsvFormat extends FileFormat {
  /** `getField` takes a lower-case column name. */
  parseRow(getField: (column: string) => string): ParsedRow;
}

export const CSV_FORMATS_WITH_HEADER: (CsvFormat & { requiredColumns: string[] })[] = [
  {
    name: 'OpenAddresses CSV',
    recordType: 'points',
    requiredColumns: ['lon', 'lat', 'number', 'street'],
    parseRow: (getField) =>
      parsePoint({
        lng: getField('lon'),
        lat: getField('lat'),
        number: getField('number'),
        street: getField('street'),
        unit: getField('unit'),
        city: getField('city'),
        region: getField('region'),
        postcode: getField('postcode'),
      }),
  },
  {
    name: 'ONS Postcode Directory',
    recordType: 'postcodes',
    requiredColumns: ['pcds', 'lat', 'long'],
    parseRow: (getField) =>
      getField('doterm') === ''
        ? parsePostcode({ postcode: getField('pcds'), countryCode: 'GB', lat: getField('lat'), lng: getField('long') })
        : { skipReason: 'terminated postcode' },
  },
];

/** The file has no header. */
export const GEONAMES_COLUMNS = [
  'country code',
  'postal code',
  'place name',
  'admin name1',
  'admin code1',
  'admin name2',
  'admin code2',
  'admin name3',
  'admin code3',
  'latitude',
  'longitude',
  'accuracy',
];

export const GEONAMES_FORMAT: CsvFormat = {
  name: 'GeoNames postal codes',
  recordType: 'postcodes',
  parseRow: (getField) =>
    parsePostcode({
      postcode: getField('postal code'),
      countryCode: getField('country code'),
      city: getField('place name'),
      lat: getField('latitude'),
      lng: getField('longitude'),
    }),
};

export const GEOJSON_FORMAT: FileFormat = { name: 'OpenAddresses GeoJSON', recordType: 'points' };

const valueSchema = z.union([z.string(), z.number()]).nullish();

const featureSchema = z.object({
  properties: z.object({
    number: valueSchema,
    street: valueSchema,
    unit: valueSchema,
    city: valueSchema,
    region: valueSchema,
    postcode: valueSchema,
  }),
  geometry: z.object({ type: z.literal('Point'), coordinates: z.array(valueSchema) }),
});

export function parseFeatureLine(line: string): ParsedRow {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { skipReason: 'line is not valid JSON (expected one feature per line)' };
  }
  const feature = featureSchema.safeParse(json).data;
  if (!feature) return { skipReason: 'line is not one Point feature' };
  const [lng, lat] = feature.geometry.coordinates;
  return parsePoint({ ...feature.properties, lat, lng });
}
