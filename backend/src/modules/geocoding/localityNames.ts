import { allCountries } from 'country-region-data';

import { getNameKey } from './normalization.js';

const CITY_DESIGNATORS = ['city', 'town', 'township', 'village', 'borough'].map(getNameKey);
const COUNTRY_ALIASES = ['US', 'USA', 'United States of America', 'UK', 'NZ', 'Deutschland'];

export const COUNTRY_KEYS = new Set([...allCountries.map(([name]) => name), ...COUNTRY_ALIASES].map(getNameKey));

/** Links each region's name and code in both directions: "vt" and "vermont". */
const REGION_KEYS_BY_KEY = new Map<string, Set<string>>();
for (const region of allCountries.flatMap(([, , regions]) => regions)) {
  const keys = region.map(getNameKey).filter((key) => /\p{L}{2}/u.test(key));
  for (const key of keys) REGION_KEYS_BY_KEY.set(key, new Set([...(REGION_KEYS_BY_KEY.get(key) ?? []), ...keys]));
}

const ALL_REGION_KEYS = new Set(REGION_KEYS_BY_KEY.keys());

/** Returns the keys that name the region. Data without a region contradicts none. */
export function getRegionKeys(regionKey: string): Set<string> {
  if (regionKey === '') return ALL_REGION_KEYS;
  return REGION_KEYS_BY_KEY.get(regionKey) ?? new Set([regionKey]);
}

/** Returns the keys that name the city: "Elmore City" is also "Elmore" and "City of Elmore", but not "Elmore Town". */
export function getCityKeys(cityKey: string): Set<string> {
  for (const designator of CITY_DESIGNATORS) {
    const prefix = `${designator} of `;
    const suffix = ` ${designator}`;
    if (cityKey.startsWith(prefix) || cityKey.endsWith(suffix)) {
      const name = cityKey.startsWith(prefix) ? cityKey.slice(prefix.length) : cityKey.slice(0, -suffix.length);
      return new Set([name, prefix + name, name + suffix]);
    }
  }
  return new Set([cityKey]);
}

/** Tells a word that identifies a city from one that many names share, such as "st", "n" or "town". */
export const isDistinctiveCityWord = (wordKey: string) => wordKey.length > 3 && !CITY_DESIGNATORS.includes(wordKey);
