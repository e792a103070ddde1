import { groupBy, meanBy, sortBy, uniqBy } from 'es-toolkit';
import measureDistanceMeters from 'haversine-distance';

import type { Queryable } from '../../core/database.js';
import { type AddressPoint, findClosestPoints, findPoints } from './geocoding.queries.js';
import type { Street } from './geocoding.tables.js';
import { type GeocodeCandidate, MAX_CANDIDATES } from './geocoding.validation.js';
import type { NormalizedAddress } from './normalization.js';
import {
  matchStreetsApproximately,
  matchStreetsExactly,
  MAX_PENALTY,
  MISSING_NUMBER_PENALTY,
  type StreetMatch,
} from './streetMatching.js';

/** Points within this distance of a candidate, such as the entrances of one building, are the same stop. */
const SAME_LOCATION_METERS = 40;
/** A candidate whose penalty exceeds the best one's by more than this is not offered. */
const MAX_PENALTY_DIFFERENCE = 2;
/** Bounds the work for a common street name without a city. */
const MAX_STREET_LOOKUPS = 20;

interface ScoredCandidate {
  candidate: GeocodeCandidate;
  penalty: number;
}

const toHouseNumber = ({ street, numberKey }: StreetMatch) => ({ streetId: street.id, numberKey });

function formatLabel(streetLine: string, { city, region, postcode }: Street): string {
  return [streetLine, city, `${region} ${postcode}`.trim()].filter(Boolean).join(', ');
}

/** Loads the points of all `matches` with one query, and returns a function that looks up those of one match. */
async function loadPoints(database: Queryable, matches: StreetMatch[]) {
  const points = matches.length > 0 ? await findPoints(database, matches.map(toHouseNumber)) : [];
  const pointsByHouseNumber = groupBy(points, ({ streetId, numberKey }) => `${streetId}/${numberKey}`);
  return ({ street, numberKey }: StreetMatch) => pointsByHouseNumber[`${street.id}/${numberKey}`] ?? [];
}

/** One house number can have many points. Returns those of the unit if the data has it, the most central first. */
function listAddressCandidates(match: StreetMatch, points: AddressPoint[], unitKey: string): GeocodeCandidate[] {
  const unitPoints = points.filter((point) => unitKey !== '' && point.unitKey === unitKey);
  const selectedPoints = unitPoints.length > 0 ? unitPoints : points;
  const center = { lat: meanBy(selectedPoints, ({ lat }) => lat), lng: meanBy(selectedPoints, ({ lng }) => lng) };
  const { street, corrected, isNumberFirst } = match;
  return sortBy(selectedPoints, [(point) => measureDistanceMeters(point, center)]).map(({ number, lat, lng }) => ({
    label: formatLabel(isNumberFirst ? `${number} ${street.name}` : `${street.name} ${number}`, street),
    lat,
    lng,
    precision: 'address',
    corrected,
  }));
}

async function findStreetCandidates(database: Queryable, matches: StreetMatch[]): Promise<ScoredCandidate[]> {
  if (matches.length === 0) return [];
  const bestMatches = uniqBy(matches, ({ street }) => street.id).slice(0, MAX_STREET_LOOKUPS);
  const points = await findClosestPoints(database, bestMatches.map(toHouseNumber));
  return points.flatMap(({ streetId, lat, lng }) =>
    bestMatches
      .filter(({ street }) => street.id === streetId)
      .map(({ street, corrected, penalty }) => ({
        candidate: { label: formatLabel(street.name, street), lat, lng, precision: 'street', corrected },
        penalty: penalty + MISSING_NUMBER_PENALTY,
      })),
  );
}

/** Keeps the first candidate at each location, up to MAX_CANDIDATES. */
export function selectDistinctLocations(candidates: GeocodeCandidate[]): GeocodeCandidate[] {
  const selected: GeocodeCandidate[] = [];
  for (const candidate of candidates) {
    if (selected.every((other) => measureDistanceMeters(candidate, other) > SAME_LOCATION_METERS))
      selected.push(candidate);
    if (selected.length === MAX_CANDIDATES) break;
  }
  return selected;
}

/** Returns the distinct locations that match each address exactly, with two queries. */
export async function findExactCandidates(
  database: Queryable,
  addresses: NormalizedAddress[],
): Promise<GeocodeCandidate[][]> {
  const matchLists = await matchStreetsExactly(database, addresses);
  const getPoints = await loadPoints(database, matchLists.flat());
  return addresses.map(({ unitKey }, index) => {
    const matches = matchLists[index] ?? [];
    return selectDistinctLocations(matches.flatMap((match) => listAddressCandidates(match, getPoints(match), unitKey)));
  });
}

/** Returns the houses and streets that an address without an exact match may mean, best first. */
export async function findApproximateCandidates(
  database: Queryable,
  address: NormalizedAddress,
): Promise<GeocodeCandidate[]> {
  const matches = await matchStreetsApproximately(database, address);
  const getPoints = await loadPoints(database, matches);
  const addressCandidates = matches.flatMap((match) =>
    listAddressCandidates(match, getPoints(match), address.unitKey).map((candidate) => ({
      candidate,
      penalty: match.penalty,
    })),
  );

  const resolvedStreets = new Set(matches.filter((match) => getPoints(match).length > 0).map(({ street }) => street));
  const streetCandidates = await findStreetCandidates(
    database,
    matches.filter(
      ({ street, penalty }) => !resolvedStreets.has(street) && penalty + MISSING_NUMBER_PENALTY <= MAX_PENALTY,
    ),
  );

  const ranked = sortBy([...addressCandidates, ...streetCandidates], ['penalty']);
  const penaltyLimit = (ranked[0]?.penalty ?? 0) + MAX_PENALTY_DIFFERENCE;
  return ranked.filter(({ penalty }) => penalty <= penaltyLimit).map(({ candidate }) => candidate);
}
