import { DIRECTIONS, STREET_TYPES } from './abbreviations.js';
import type { Street } from './geocoding.tables.js';
import { getCityKeys, getCountryKeys, getRegionKeys, isDistinctiveCityWord } from './localityNames.js';
import { getCanonicalForm, getWordsKey, hasDigit, isSingleSegment, type Word } from './normalization.js';

const MAX_NAME_WORDS = 6;

/**
 * - exact: every word agrees with the street's city, region or postcode.
 * - extraWords: both the city and the postcode agree, and other words do not.
 * - partial: the city or postcode agrees and other words do not, or the data has nothing to compare.
 * - similar: the words include only a part of the city's name, or the data has no city and another postcode.
 */
export type LocalityMatch = 'exact' | 'extraWords' | 'partial' | 'similar' | 'different';

type Locality = Pick<Street, 'cityKey' | 'regionKey' | 'postcodeKey'>;

/** A postcode is typed as one word or two. */
function removePostcode(words: Word[], postcodeKey: string): Word[] {
  for (const [index, { text }] of words.entries()) {
    // A spreadsheet drops the leading zeros of the postcodes in a file.
    if (text === postcodeKey || text.replace(/^0+/, '') === postcodeKey) return words.toSpliced(index, 1);
    if (text + (words[index + 1]?.text ?? '') === postcodeKey) return words.toSpliced(index, 2);
  }
  return words;
}

function removeLeadingName(words: Word[], nameKeys: Set<string>): Word[] {
  for (let length = Math.min(words.length, MAX_NAME_WORDS); length > 0; length--) {
    const nameWords = words.slice(0, length);
    if (isSingleSegment(nameWords) && nameKeys.has(getWordsKey(nameWords))) return words.slice(length);
  }
  return words;
}

/** A shorter number is more likely a part of the house number or street name. */
const resemblesPostcode = ({ text }: Word) => text.length >= 3 && hasDigit(text) && !/^\d{3}$/.test(text);

/** In "Main Street North", "North" can belong to a street that the data lacks. */
function mayContinueStreet(words: Word[]): boolean {
  const wordKey = getWordsKey(words.slice(0, 1));
  return DIRECTIONS.has(wordKey) || STREET_TYPES.has(wordKey) || hasDigit(wordKey) || wordKey.length === 1;
}

function sharesCityWord(words: Word[], cityKey: string): boolean {
  const cityWords = cityKey.split(' ').filter(isDistinctiveCityWord);
  return words.some(({ text }) => [cityKey, ...cityWords].includes(getCanonicalForm(text)));
}

/** Compares the words after the street and number, read as "city region country" with a postcode anywhere. */
export function matchLocality(words: Word[], { cityKey, regionKey, postcodeKey }: Locality): LocalityMatch {
  if (words.length === 0) return 'exact';

  const nameWords = postcodeKey ? removePostcode(words, postcodeKey) : words.filter((word) => !resemblesPostcode(word));
  const wordsAfterCity = removeLeadingName(nameWords, getCityKeys(cityKey));
  const wordsAfterRegion = removeLeadingName(wordsAfterCity, getRegionKeys(regionKey));
  const isPostcodeEqual = postcodeKey !== '' && nameWords.length < words.length;
  const isCityEqual = wordsAfterCity.length < nameWords.length;

  if (cityKey === '') {
    if (isPostcodeEqual) return mayContinueStreet(nameWords) ? 'partial' : 'exact';
    return postcodeKey !== '' && words.some(resemblesPostcode) ? 'similar' : 'partial';
  }
  if (isCityEqual) {
    if (removeLeadingName(wordsAfterRegion, getCountryKeys(regionKey)).length === 0) return 'exact';
    return isPostcodeEqual ? 'extraWords' : 'partial';
  }
  if (isPostcodeEqual) return wordsAfterRegion.length === 0 && !mayContinueStreet(nameWords) ? 'exact' : 'partial';

  const isRegionOnly = regionKey !== '' && wordsAfterRegion.length === 0;
  if (isRegionOnly || nameWords.length === 0) return 'partial';
  return sharesCityWord(words, cityKey) ? 'similar' : 'different';
}
