import { CANONICAL_FORM_BY_SPELLING, DIRECTIONS, STREET_TYPES } from './abbreviations.js';

// The import and the queries share these functions. A change to their output invalidates the stored keys.

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const ORDINAL_PATTERN = /^(\d+)(?:st|nd|rd|th)$/;
const UNIT_PATTERN =
  /(?:\b(?:apartment|apt|bldg|building|flat|floor|lot|room|ste|suite|unit|whg|wohnung)(?![a-z])[\s.#]*|#\s*)([a-z]?-?\d+(?:-?[a-z])?|[a-z])\b/g;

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
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    .replace(/(?<=[a-z])[ -]*str(?:asse)?(?![a-z])/g, 'strasse ') // "Linden Str." equals "Lindenstraße".
    .replace(/\b(\d{5})-\d{4}\b/g, '$1'); // ZIP+4 equals its ZIP code.
}

const splitWords = (normalizedText: string): string[] => normalizedText.match(WORD_PATTERN) ?? [];

export const isOrdinal = (text: string) => ORDINAL_PATTERN.test(text);
export const hasDigit = (text: string) => /\d/.test(text);
export const isSingleSegment = (words: Word[]) => words[0]?.segmentIndex === words.at(-1)?.segmentIndex;

export const getCanonicalForm = (text: string) =>
  CANONICAL_FORM_BY_SPELLING.get(text) ?? text.replace(ORDINAL_PATTERN, '$1');

/** Returns the key of a street, city or region name: "South O'Brien Road" gives "s obrien rd". */
export const getNameKey = (name: string) => splitWords(normalizeText(name)).map(getCanonicalForm).join(' ');

/** Equals getNameKey of the text that `words` came from. */
export const getWordsKey = (words: Word[]) => words.map(({ text }) => getCanonicalForm(text)).join(' ');

export const getPostcodeKey = (postcode: string) => splitWords(normalizeText(postcode)).join('');

/** "22A" and "22 a" give the same key; "1-2" and "12" do not. */
export const getNumberKey = (number: string) => (normalizeText(number).match(/\p{N}+|\p{L}+/gu) ?? []).join(' ');

export const getUnitKey = (unit: string) => getNumberKey(normalizeText(unit).replace(UNIT_PATTERN, ' $1 '));

/** Removes the street type and direction: "s willard st" gives "willard", and "n ave" gives "n". */
export function getBaseNameKey(nameKey: string): string {
  const words = nameKey.split(' ');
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
