import { memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { getBaseNameKey, getNameKey, getNumberKey, getPostcodeKey, getUnitKey } from '../geocoding/normalization.js';
import type { PointRecord, PostcodeRecord } from './addressRecords.js';
import type { FileFormat } from './fileFormats.js';

/** An import copies its records into the temporary table `staging`, then merges that table. */
interface StagingPlan {
  columnDefinitions: string;
  mergeStatements: string;
}

const POINT_PLAN: StagingPlan = {
  columnDefinitions: `
    name text, city text, region text, postcode text,
    name_key text, base_name_key text, city_key text, region_key text, postcode_key text,
    number text, number_key text, unit_key text, lat float8, lng float8`,
  mergeStatements: `
    INSERT INTO streets (name, city, region, postcode, base_name_key, name_key, city_key, region_key, postcode_key)
    SELECT min(name), min(city), min(region), min(postcode), min(base_name_key),
      name_key, city_key, region_key, postcode_key
    FROM staging
    GROUP BY name_key, city_key, region_key, postcode_key
    ON CONFLICT DO NOTHING;
    ANALYZE streets;

    INSERT INTO spelling_variants (variant, word)
    SELECT DISTINCT overlay(word PLACING '' FROM letter_position FOR 1), word
    FROM (SELECT DISTINCT unnest(string_to_array(name_key || ' ' || city_key, ' ')) AS word FROM streets) AS words,
      generate_series(1, length(word) + 1) AS letter_position
    WHERE word ~ '^[^0-9]+$'
    ON CONFLICT DO NOTHING;

    CREATE TEMPORARY TABLE new_points ON COMMIT DROP AS
    SELECT streets.id AS street_id, number, number_key, unit_key, lat, lng
    FROM staging JOIN streets USING (name_key, city_key, region_key, postcode_key);
    ANALYZE new_points;

    -- The file replaces the earlier points of each address that it holds, so a moved point leaves no duplicate.
    DELETE FROM address_points
    WHERE (street_id, number_key, unit_key) IN (SELECT street_id, number_key, unit_key FROM new_points);

    INSERT INTO address_points (street_id, number, number_key, unit_key, lat, lng)
    SELECT DISTINCT ON (street_id, number_key, unit_key, lat, lng) * FROM new_points;
    ANALYZE address_points, spelling_variants;`,
};

const POSTCODE_PLAN: StagingPlan = {
  columnDefinitions: 'postcode_key text, country_code text, city text, postcode text, lat float8, lng float8',
  mergeStatements: `
    INSERT INTO postcodes (postcode_key, country_code, city, postcode, lat, lng)
    SELECT DISTINCT ON (postcode_key, country_code, city) * FROM staging
    ORDER BY postcode_key, country_code, city, lat, lng
    ON CONFLICT (postcode_key, country_code, city) DO UPDATE SET lat = excluded.lat, lng = excluded.lng;
    ANALYZE postcodes;`,
};

export const STAGING_PLANS: Record<FileFormat['recordType'], StagingPlan> = {
  points: POINT_PLAN,
  postcodes: POSTCODE_PLAN,
};

const KEY_CACHE_SIZE = 50_000;

/** Names and numbers repeat from row to row, and normalization is the most expensive step of reading a file. */
const cacheKeys = (getKey: (text: string) => string) =>
  memoize(getKey, { cache: new LRUCache<string, string>({ max: KEY_CACHE_SIZE }) });

const getCachedNameKey = cacheKeys(getNameKey);
const getCachedBaseNameKey = cacheKeys(getBaseNameKey);
const getCachedPostcodeKey = cacheKeys(getPostcodeKey);
const getCachedNumberKey = cacheKeys(getNumberKey);
const getCachedUnitKey = cacheKeys(getUnitKey);

/** Returns the values in the order of the plan's `columnDefinitions`. */
export function toStagingRow(record: PointRecord | PostcodeRecord): (string | number)[] {
  const { city, postcode, lat, lng } = record;
  if ('countryCode' in record) return [getPostcodeKey(postcode), record.countryCode, city, postcode, lat, lng];

  const { street, region, number, unit } = record;
  const nameKey = getCachedNameKey(street);
  const streetKeys = [
    nameKey,
    getCachedBaseNameKey(nameKey),
    getCachedNameKey(city),
    getCachedNameKey(region),
    getCachedPostcodeKey(postcode),
  ];
  return [
    street,
    city,
    region,
    postcode,
    ...streetKeys,
    number,
    getCachedNumberKey(number),
    getCachedUnitKey(unit),
    lat,
    lng,
  ];
}
