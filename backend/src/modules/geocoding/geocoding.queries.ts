import { type Column, or, sql } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { addressPoints, postcodes, spellingVariants, type Street, streets } from './geocoding.tables.js';

export type AddressPoint = typeof addressPoints.$inferSelect;
type HouseNumber = Pick<AddressPoint, 'streetId' | 'numberKey'>;

/** Unlike inArray, this sends one parameter, so the number of values has no limit. */
const equalsAny = (column: Column, values: string[]) => sql`${column} = ANY(${sql.param([...new Set(values)])})`;

const unnestHouseNumbers = (houseNumbers: HouseNumber[]) => sql`unnest(
  ${sql.param(houseNumbers.map(({ streetId }) => streetId))}::integer[],
  ${sql.param(houseNumbers.map(({ numberKey }) => numberKey))}::text[]
)`;

export function findStreets(database: Queryable, nameKeys: string[], baseNameKeys: string[]): Promise<Street[]> {
  return database
    .select()
    .from(streets)
    .where(or(equalsAny(streets.nameKey, nameKeys), equalsAny(streets.baseNameKey, baseNameKeys)))
    .orderBy(streets.cityKey, streets.nameKey, streets.postcodeKey);
}

export function findPoints(database: Queryable, houseNumbers: HouseNumber[]): Promise<AddressPoint[]> {
  const { streetId, numberKey, lat, lng } = addressPoints;
  return database
    .select()
    .from(addressPoints)
    .where(sql`(${streetId}, ${numberKey}) IN (SELECT * FROM ${unnestHouseNumbers(houseNumbers)})`)
    .orderBy(lat, lng);
}

/** Returns each street's point with the closest house number, closest first. An empty numberKey means mid-street. */
export async function findClosestPoints(database: Queryable, houseNumbers: HouseNumber[]) {
  const { rows } = await database.execute<Pick<AddressPoint, 'streetId' | 'lat' | 'lng'>>(sql`
    SELECT target.street_id AS "streetId", closest.lat, closest.lng
    FROM ${unnestHouseNumbers(houseNumbers)} AS target (street_id, number_key)
    CROSS JOIN LATERAL (
      SELECT lat, lng,
        abs(value - coalesce(substring(target.number_key FROM '[0-9]+')::numeric, avg(value) OVER ())) AS difference
      FROM address_points, CAST(substring(address_points.number_key FROM '[0-9]+') AS numeric) AS value
      WHERE street_id = target.street_id
      ORDER BY difference, lat, lng
      LIMIT 1
    ) AS closest
    ORDER BY closest.difference, target.street_id`);
  return rows;
}

export async function findWordsByVariant(database: Queryable, variants: string[]): Promise<string[]> {
  const rows = await database
    .selectDistinct({ word: spellingVariants.word })
    .from(spellingVariants)
    .where(equalsAny(spellingVariants.variant, variants))
    .orderBy(spellingVariants.word);
  return rows.map(({ word }) => word);
}

export function findPostcodes(database: Queryable, postcodeKeys: string[]) {
  return database
    .select()
    .from(postcodes)
    .where(equalsAny(postcodes.postcodeKey, postcodeKeys))
    .orderBy(postcodes.city);
}
