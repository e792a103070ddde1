import type { Queryable } from '../../core/database.js';
import type { GeocodeCandidate, GeocodeResult } from './geocoding.validation.js';
import { normalizeAddress, type NormalizedAddress } from './normalization.js';
import { findConfirmedPins, type PinMatch } from './pinCandidates.js';
import { findApproximateCandidates, findExactCandidates, selectDistinctLocations } from './pointCandidates.js';
import { findPostcodeCandidates } from './postcodeCandidates.js';

/** The one rule for `matched`: the organization's own pin, or else a single exact location. */
function selectMatch(pin: PinMatch | undefined, exactCandidates: GeocodeCandidate[]): GeocodeCandidate | undefined {
  if (pin?.isExact) return pin.candidate;
  return exactCandidates.length === 1 ? exactCandidates[0] : undefined;
}

async function findFallbackCandidates(database: Queryable, address: NormalizedAddress): Promise<GeocodeCandidate[]> {
  const candidates = await findApproximateCandidates(database, address);
  return candidates.length > 0 ? candidates : findPostcodeCandidates(database, address);
}

export async function geocodeAddress(database: Queryable, orgId: string, addressText: string): Promise<GeocodeResult> {
  const address = normalizeAddress(addressText);
  const [pin] = await findConfirmedPins(database, orgId, [address]);
  const [exactCandidates = []] = await findExactCandidates(database, [address]);

  const match = selectMatch(pin, exactCandidates);
  if (match) return { status: 'matched', lat: match.lat, lng: match.lng, candidates: [match] };

  const importedCandidates =
    exactCandidates.length > 0 ? exactCandidates : await findFallbackCandidates(database, address);
  const candidates = selectDistinctLocations(pin ? [pin.candidate, ...importedCandidates] : importedCandidates);
  return { status: candidates.length > 0 ? 'needsConfirmation' : 'notFound', candidates };
}

/** Returns the location of each address that geocodeAddress reports as `matched`, with three queries in all. */
export async function findMatches(
  database: Queryable,
  orgId: string,
  addressTexts: string[],
): Promise<(GeocodeCandidate | undefined)[]> {
  const addresses = addressTexts.map(normalizeAddress);
  const pins = await findConfirmedPins(database, orgId, addresses);
  const candidateLists = await findExactCandidates(database, addresses);
  return candidateLists.map((exactCandidates, index) => selectMatch(pins[index], exactCandidates));
}
