import { getNumberKey, getWordsKey, hasDigit, isOrdinal, isSingleSegment, type Word } from './normalization.js';

const MAX_STREET_WORDS = 8;
const MAX_NUMBER_WORDS = 3;
/** Bounds the number of splits for a long text that is not an address. */
const MAX_STREET_START_INDEX = 12;

/** One way to read an address as a house number, a street and a locality. */
export interface AddressSplit {
  /** Empty when the split has no house number. */
  numberKey: string;
  isNumberFirst: boolean;
  nameKey: string;
  localityWords: Word[];
  /** True when other words, such as a company name, precede the number and street. */
  hasPrefix: boolean;
}

const isNumeral = ({ text }: Word) => hasDigit(text) && !isOrdinal(text);
const isNumberAffix = ({ text }: Word) => text.length === 1 || text === 'bis';

function isHouseNumber(words: Word[]): boolean {
  return (
    isSingleSegment(words) && words.some(isNumeral) && words.every((word) => isNumeral(word) || isNumberAffix(word))
  );
}

/** Returns the splits whose street is words[start, end), with the number before it, after it or absent. */
function listSplitsForStreet(words: Word[], start: number, end: number): AddressSplit[] {
  const splits: AddressSplit[] = [];
  const addSplit = (numberWords: Word[], firstIndex: number, localityIndex: number) =>
    splits.push({
      numberKey: getNumberKey(numberWords.map(({ text }) => text).join(' ')),
      isNumberFirst: firstIndex < start,
      nameKey: getWordsKey(words.slice(start, end)),
      localityWords: words.slice(localityIndex),
      hasPrefix: firstIndex > 0,
    });

  for (let index = Math.max(0, start - MAX_NUMBER_WORDS); index < start; index++) {
    const numberWords = words.slice(index, start);
    if (isHouseNumber(numberWords)) addSplit(numberWords, index, end);
  }

  const startsSegment = words[start - 1]?.segmentIndex !== words[start]?.segmentIndex;
  if (!startsSegment) return splits;

  for (let index = end + 1; index <= Math.min(words.length, end + MAX_NUMBER_WORDS); index++) {
    const numberWords = words.slice(end, index);
    if (isHouseNumber(numberWords)) addSplit(numberWords, start, index);
  }
  addSplit([], start, end);
  return splits;
}

/** Lists every plausible split. The imported streets decide which one is right, so no country's format is assumed. */
export function listAddressSplits(words: Word[]): AddressSplit[] {
  const splits: AddressSplit[] = [];
  for (let start = 0; start <= MAX_STREET_START_INDEX; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_STREET_WORDS); end++) {
      if (isSingleSegment(words.slice(start, end))) splits.push(...listSplitsForStreet(words, start, end));
    }
  }
  return splits;
}

/** Up to three digits are too few for a postcode: "12 Quarry Lane", "Quarry Lane 12a", but not "Route 7". */
const SHORT_NUMBER_PATTERN =
  /(?<!\b(?:box|county rd|county road|highway|hwy|interstate|route|rt|rte|us) )\b\d{1,3}[a-z]?\b/;
/** Any other number must lead a street name: "1600 Ferry Road", "B4 Ferry Road", but not "10117 Berlin". */
const LEADING_NUMBER_PATTERN = /^[a-z]?\d+[a-z]? (?:\p{L}+|\d+(?:st|nd|rd|th)) \S/u;

/** Decides from the text alone, for an address whose street may not be imported. */
export function hasHouseNumber(words: Word[]): boolean {
  const text = words.map((word) => word.text).join(' ');
  return /\p{L}{2}/u.test(text) && (SHORT_NUMBER_PATTERN.test(text) || LEADING_NUMBER_PATTERN.test(text));
}
