import { sortBy } from 'es-toolkit';

import type { Queryable } from '../../core/database.js';
import { findPostcodes } from './geocoding.queries.js';
import type { GeocodeCandidate } from './geocoding.validation.js';
import { getNameKey, getWordsKey, hasDigit, type NormalizedAddress } from './normalization.js';

/** Returns the centers of the imported postcodes that the address holds, best first. */
export async function findPostcodeCandidates(
  database: Queryable,
  { words }: NormalizedAddress,
): Promise<GeocodeCandidate[]> {
  const texts = words.map(({ text }) => text);
  const postcodeKeys = texts.flatMap((text, index) => [text, text + (texts[index + 1] ?? '')]).filter(hasDigit);
  const rows = await findPostcodes(database, postcodeKeys);

  const isCityTyped = (city: string) => ` ${getWordsKey(words)} `.includes(` ${getNameKey(city)} `);
  // "1010 Queen Street" starts with a house number, and "1010 Auckland" with a postcode.
  const isHouseNumber = ({ postcodeKey, city }: (typeof rows)[number]) =>
    /^\d+$/.test(postcodeKey) &&
    texts.lastIndexOf(postcodeKey) === 0 &&
    texts.length > 1 &&
    getWordsKey(words.slice(1)) !== getNameKey(city);

  return sortBy(
    rows.filter((row) => !isHouseNumber(row)),
    [({ postcodeKey }) => -postcodeKey.length, ({ city }) => (isCityTyped(city) ? 0 : 1)],
  ).map(({ postcode, city, lat, lng }) => ({
    label: `${postcode} ${city}`.trim(),
    lat,
    lng,
    precision: 'postcode',
    corrected: false,
  }));
}
