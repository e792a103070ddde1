import { allCountries } from 'country-region-data';

import { getNameKey } from './normalization.js';

const CITY_DESIGNATORS = ['city', 'town', 'township', 'village', 'borough'].map(getNameKey);
const ALIASES_BY_COUNTRY_CODE: Record<string, string[]> = {
  US: ['US', 'USA', 'United States of America'],
  GB: ['UK'],
  NZ: ['NZ'],
  DE: ['Deutschland'],
};

function addValues(valuesByKey: Map<string, Set<string>>, key: string, values: string[]): void {
  valuesByKey.set(key, new Set([...(valuesByKey.get(key) ?? []), ...values]));
}

const ALL_COUNTRY_KEYS = new Set<string>();
const COUNTRY_KEYS_BY_REGION_KEY = new Map<string, Set<string>>();
/** Links each region's name and code in both directions: "vt" and "vermont". */
const REGION_KEYS_BY_KEY = new Map<string, Set<string>>();

for (const [countryName, countryCode, regions] of allCountries) {
  const countryKeys = [countryName, ...(ALIASES_BY_COUNTRY_CODE[countryCode] ?? [])].map(getNameKey);
  for (const countryKey of countryKeys) ALL_COUNTRY_KEYS.add(countryKey);
  for (const region of regions) {
    const regionKeys = region.map(getNameKey).filter((key) => /\p{L}{2}/u.test(key));
    for (const regionKey of regionKeys) {
      addValues(REGION_KEYS_BY_KEY, regionKey, regionKeys);
      addValues(COUNTRY_KEYS_BY_REGION_KEY, regionKey, countryKeys);
    }
  }
}

const ALL_REGION_KEYS = new Set(REGION_KEYS_BY_KEY.keys());

/** Returns the keys that name the region. Data without a region contradicts none. */
export function getRegionKeys(regionKey: string): Set<string> {
  if (regionKey === '') return ALL_REGION_KEYS;
  return REGION_KEYS_BY_KEY.get(regionKey) ?? new Set([regionKey]);
}

/** Returns the keys of the countries that have the region. An unknown region contradicts none. */
export const getCountryKeys = (regionKey: string) => COUNTRY_KEYS_BY_REGION_KEY.get(regionKey) ?? ALL_COUNTRY_KEYS;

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
