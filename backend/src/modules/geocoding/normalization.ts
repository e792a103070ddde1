import { CANONICAL_FORM_BY_SPELLING, DIRECTIONS, STATE_CODE_BY_NAME, STREET_TYPES } from './abbreviations.js';

// The import and the queries share these functions. A change to their output invalidates the stored keys.

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const ORDINAL_PATTERN = /^(\d+)(?:st|nd|rd|th)$/;
/** Matches "us" in the key "us rte 7". */
const ROAD_NETWORK_PATTERN = /^([a-z ]+) (?=(?:rte|hwy) \d)/;
const UNIT_DESIGNATOR_PATTERN =
  /\b(?:apartment|apt|bldg|building|flat|floor|lot|rm|room|ste|suite|units?|whg|wohnung)(?![a-z])|#/i;
const UNIT_ID_PATTERN = /(?:[a-z]?-?\d+(?:-?[a-z])?|[a-z])\b/;
const UNIT_PATTERN = new RegExp(`(?:${UNIT_DESIGNATOR_PATTERN.source})[\\s.#]*(${UNIT_ID_PATTERN.source})`, 'g');

export interface Word {
  text: string;
  /** Index of the comma-separated part of the address that holds the word. */
  segmentIndex: number;
}

export interface NormalizedAddress {
  /** Every word except those of the unit. */
  words: Word[];
  unitKey: string;
}

function normalizeText(text: string): string {
  return text
    .replace(/['’‘`´]/g, '')
    .replace(/[¼½¾]/g, ' $&') // NFKD alone turns "12½" into "121/2".
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1') // "U.S." equals "US".
    .replace(/(?<=[a-z])[ -]+(?=str(?:asse)?\b)/g, '') // "Linden Straße" equals "Lindenstraße".
    .replace(/(str|strasse)(?=\d)/g, '$1 ') // "Lindenstraße4" equals "Lindenstraße 4".
    .replace(/\bn[or]\. ?(?=\d+[a-z]?\b)/g, '') // "No. 4" and "Nr. 4" equal "4".
    .replace(/^# ?(?=\d+[a-z]? [^\d,]+(?:,|$))/, '') // "#4 Ferry Road" has a house number, not a unit.
    .replace(/\b(\d+)(?:(?:st|nd|rd|th) floor|\. ?og)\b/g, 'floor $1') // "2nd floor" and "2. OG" are units.
    .replace(/\bd-(?=\d{5}\b)/g, '') // "D-10117" equals the German postcode "10117".
    .replace(/\b(\d{5})-?\d{4}\b/g, '$1'); // ZIP+4 equals its ZIP code.
}

const splitWords = (normalizedText: string): string[] => normalizedText.match(WORD_PATTERN) ?? [];

export const isOrdinal = (text: string) => ORDINAL_PATTERN.test(text);
export const hasDigit = (text: string) => /\d/.test(text);
export const isSingleSegment = (words: Word[]) => words[0]?.segmentIndex === words.at(-1)?.segmentIndex;

/** German writes the street type inside the name: "lindenstr" gives "lindenstrasse". */
export const expandCompoundName = (text: string) => (text.endsWith('str') ? `${text}asse` : text);

export const getCanonicalForm = (text: string) =>
  CANONICAL_FORM_BY_SPELLING.get(text) ?? expandCompoundName(text).replace(ORDINAL_PATTERN, '$1');

function buildNameKey(texts: string[]): string {
  return texts
    .map(getCanonicalForm)
    .join(' ')
    .replace(/\b(\d+)([a-z])\b/g, '$1 $2') // "Route 2A" equals "Route 2 A".
    .replace(ROAD_NETWORK_PATTERN, (_, network: string) => `${STATE_CODE_BY_NAME.get(network) ?? network} `);
}

/** Returns the key of a street, city or region name: "South O'Brien Road" gives "s obrien rd". */
export const getNameKey = (name: string) => buildNameKey(splitWords(normalizeText(name)));

/** Equals getNameKey of the text that `words` came from. */
export const getWordsKey = (words: Word[]) => buildNameKey(words.map(({ text }) => text));

export const getPostcodeKey = (postcode: string) => splitWords(normalizeText(postcode)).join('');

/** "22A" and "22 a" give the same key; "1-2" and "12" do not. */
export const getNumberKey = (number: string) => (normalizeText(number).match(/\p{N}+|\p{L}+/gu) ?? []).join(' ');

export const getUnitKey = (unit: string) => getNumberKey(normalizeText(unit).replace(UNIT_PATTERN, ' $1 '));

/** Some sources write the unit in the number's column: "76 Unit 4" gives "76" and "Unit 4". */
export function splitNumberAndUnit(text: string): [number: string, unit: string] {
  const unitIndex = text.search(UNIT_DESIGNATOR_PATTERN);
  return unitIndex > 0 ? [text.slice(0, unitIndex).trim(), text.slice(unitIndex)] : [text, ''];
}

/** Removes the street type, direction and road network: "s quarry rd" gives "quarry", and "us rte 7" gives "rte 7". */
export function getBaseNameKey(nameKey: string): string {
  const words = nameKey.replace(ROAD_NETWORK_PATTERN, '').split(' ');
  if (words.length > 1 && DIRECTIONS.has(words.at(-1) ?? '')) words.pop();
  if (words.length > 1 && STREET_TYPES.has(words.at(-1) ?? '')) words.pop();
  if (words.length > 1 && DIRECTIONS.has(words[0] ?? '')) words.shift();
  return words.join(' ');
}

export function normalizeAddress(address: string): NormalizedAddress {
  const normalizedText = normalizeText(address);
  const segments = normalizedText.replace(UNIT_PATTERN, ' ').split(/[,;\n]/);
  return {
    words: segments.flatMap((segment, segmentIndex) => splitWords(segment).map((text) => ({ text, segmentIndex }))),
    unitKey: getUnitKey(normalizedText.match(UNIT_PATTERN)?.join(' ') ?? ''),
  };
}
