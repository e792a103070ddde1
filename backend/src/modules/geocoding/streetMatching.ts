import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import type { Queryable } from '../../core/database.js';
import { type AddressSplit, listAddressSplits } from './addressSplits.js';
import { findStreets } from './geocoding.queries.js';
import type { Street } from './geocoding.tables.js';
import { type LocalityMatch, matchLocality } from './localityMatching.js';
import { getBaseNameKey, type NormalizedAddress } from './normalization.js';
import { listCorrections } from './spelling.js';

/** `baseName` is the same name with another street type or direction, or without one. */
type NameMatch = 'exact' | 'oneEdit' | 'baseName';

// Penalties add up and rank the candidates. A total of 0 is an exact match.
const NAME_PENALTIES: Record<NameMatch, number> = { exact: 0, oneEdit: 2, baseName: 3 };
const LOCALITY_PENALTIES: Record<LocalityMatch, number> = {
  exact: 0,
  extraWords: 1,
  partial: 3,
  similar: 5,
  different: Infinity,
};
const UNCERTAIN_SPLIT_PENALTY = 2;
export const MISSING_NUMBER_PENALTY = 4;
export const MAX_PENALTY = 7;

export interface StreetMatch {
  street: Street;
  numberKey: string;
  isNumberFirst: boolean;
  corrected: boolean;
  penalty: number;
}

/** Returns a function that looks up the streets whose `property` has a given value. */
function indexStreets(streets: Street[], property: 'nameKey' | 'baseNameKey') {
  const streetsByKey = new Map(Object.entries(groupBy(streets, (street) => street[property])));
  return (key: string) => streetsByKey.get(key) ?? [];
}

function isUncertainSplit({ hasPrefix, numberKey, isNumberFirst }: AddressSplit, { postcodeKey }: Street): boolean {
  const mayBePostcode = !isNumberFirst && numberKey !== '' && numberKey === postcodeKey;
  return hasPrefix || mayBePostcode;
}

function scoreStreets(streets: Street[], split: AddressSplit, nameMatch: NameMatch): StreetMatch[] {
  return streets.map((street) => ({
    street,
    numberKey: split.numberKey,
    isNumberFirst: split.isNumberFirst,
    corrected: nameMatch !== 'exact',
    penalty:
      NAME_PENALTIES[nameMatch] +
      LOCALITY_PENALTIES[matchLocality(split.localityWords, street)] +
      (isUncertainSplit(split, street) ? UNCERTAIN_SPLIT_PENALTY : 0),
  }));
}

/** Returns the exact street matches of each address, with one query. */
export async function matchStreetsExactly(
  database: Queryable,
  addresses: NormalizedAddress[],
): Promise<StreetMatch[][]> {
  const splitLists = addresses.map(({ words }) =>
    listAddressSplits(words).filter(({ numberKey, hasPrefix }) => numberKey !== '' && !hasPrefix),
  );
  const nameKeys = splitLists.flat().map(({ nameKey }) => nameKey);
  const getStreetsByName = indexStreets(await findStreets(database, nameKeys, []), 'nameKey');
  return splitLists.map((splits) =>
    splits
      .flatMap((split) => scoreStreets(getStreetsByName(split.nameKey), split, 'exact'))
      .filter(({ penalty }) => penalty === 0),
  );
}

/** Returns the streets that the address may mean, lowest penalty first. */
export async function matchStreetsApproximately(
  database: Queryable,
  { words }: NormalizedAddress,
): Promise<StreetMatch[]> {
  const splits = listAddressSplits(words);
  const numberedSplits = splits.filter(({ numberKey, hasPrefix }) => numberKey !== '' && !hasPrefix);
  const corrections = await listCorrections(database, words);
  const correctedSplits = corrections
    .flatMap(listAddressSplits)
    .filter(({ numberKey, hasPrefix }) => numberKey !== '' || !hasPrefix);

  const streets = await findStreets(
    database,
    [...splits, ...correctedSplits].map(({ nameKey }) => nameKey),
    numberedSplits.map(({ nameKey }) => getBaseNameKey(nameKey)),
  );
  const getStreetsByName = indexStreets(streets, 'nameKey');
  const getStreetsByBaseName = indexStreets(streets, 'baseNameKey');

  const matches = [
    ...splits.flatMap((split) => scoreStreets(getStreetsByName(split.nameKey), split, 'exact')),
    ...correctedSplits.flatMap((split) => scoreStreets(getStreetsByName(split.nameKey), split, 'oneEdit')),
    ...numberedSplits.flatMap((split) =>
      scoreStreets(getStreetsByBaseName(getBaseNameKey(split.nameKey)), split, 'baseName'),
    ),
  ].filter(({ penalty }) => penalty <= MAX_PENALTY);
  return uniqBy(sortBy(matches, ['penalty']), ({ street, numberKey }) => `${street.id}/${numberKey}`);
}
