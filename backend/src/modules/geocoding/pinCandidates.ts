import { sql } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { hasHouseNumber } from './addressSplits.js';
import type { confirmedPins } from './geocoding.tables.js';
import type { GeocodeCandidate } from './geocoding.validation.js';
import { getWordsKey, type NormalizedAddress } from './normalization.js';

export interface PinMatch {
  candidate: GeocodeCandidate;
  /** False when the same text can mean another location: it has no house number, or the pin is another unit's. */
  isExact: boolean;
}

type PinRow = Pick<typeof confirmedPins.$inferSelect, 'address' | 'unitKey' | 'lat' | 'lng'> & { index: number };

/** Returns the organization's newest pin for each address, with one query. */
export async function findConfirmedPins(
  database: Queryable,
  orgId: string,
  addresses: NormalizedAddress[],
): Promise<(PinMatch | undefined)[]> {
  const { rows } = await database.execute<PinRow>(sql`
    SELECT target.position::integer - 1 AS index, pin.address, pin.unit_key AS "unitKey", pin.lat, pin.lng
    FROM unnest(
      ${sql.param(addresses.map(({ words }) => getWordsKey(words)))}::text[],
      ${sql.param(addresses.map(({ unitKey }) => unitKey))}::text[]
    ) WITH ORDINALITY AS target (address_key, unit_key, position)
    CROSS JOIN LATERAL (
      SELECT * FROM confirmed_pins
      WHERE org_id = ${orgId} AND md5(address_key) = md5(target.address_key)
      ORDER BY unit_key = target.unit_key DESC, unit_key = '' DESC, id DESC
      LIMIT 1
    ) AS pin`);
  const rowsByIndex = new Map(rows.map((row) => [row.index, row]));

  return addresses.map(({ words, unitKey }, index) => {
    const pin = rowsByIndex.get(index);
    if (!pin) return undefined;
    const precision = hasHouseNumber(words) ? 'address' : 'street';
    const isOtherUnit = unitKey !== '' && pin.unitKey !== '' && unitKey !== pin.unitKey;
    return {
      candidate: { label: pin.address, lat: pin.lat, lng: pin.lng, precision, corrected: false },
      isExact: precision === 'address' && !isOtherUnit,
    };
  });
}
