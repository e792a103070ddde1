import { useLocales } from 'expo-localization';

import type { DistanceUnit } from '../domain/map/coordinates';

/** The regions whose road signs use miles. */
const MILE_REGION_CODES = ['US', 'GB'];

export function useDistanceUnit(): DistanceUnit {
  const [{ regionCode }] = useLocales();
  return regionCode && MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km';
}
