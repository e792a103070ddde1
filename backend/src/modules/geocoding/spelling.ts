import measureEditDistance from 'damerau-levenshtein';
import { uniq } from 'es-toolkit';

import type { Queryable } from '../../core/database.js';
import { CANONICAL_FORM_BY_SPELLING, STATE_CODE_BY_NAME } from './abbreviations.js';
import { findWordsByVariant } from './geocoding.queries.js';
import { expandCompoundName, hasDigit, type Word } from './normalization.js';

/** These bound the work for a long text that is not an address. */
const MAX_CHECKED_WORDS = 12;
const MAX_WORD_LENGTH = 40;
const MAX_CORRECTIONS = 200;

/** Returns the word and each deletion of one letter, as the spelling_variants table stores them. */
const listVariants = (text: string) => [
  text,
  ...[...text].map((_, index, letters) => letters.toSpliced(index, 1).join('')),
];

const listSpellings = (text: string) => uniq([text, expandCompoundName(text)]);

const listWordSplits = (text: string) =>
  Array.from({ length: text.length - 1 }, (_, index) => [text.slice(0, index + 1), text.slice(index + 1)]);

const hasEditDistanceOne = (first: string, second: string) =>
  Math.abs(first.length - second.length) <= 1 && measureEditDistance(first, second).steps === 1;

/**
 * Returns each address that is one edit from `words` and consists of known words at the edit: a letter or space
 * inserted or deleted, or a letter replaced or transposed. A word with a digit is never edited.
 */
export async function listCorrections(database: Queryable, words: Word[]): Promise<Word[][]> {
  const checkedWords = words
    .slice(0, MAX_CHECKED_WORDS)
    .map((word, index) => ({ ...word, index, joinedText: word.text + (words[index + 1]?.text ?? '') }))
    .filter(({ text }) => !hasDigit(text) && text.length <= MAX_WORD_LENGTH);
  const importedWords = await findWordsByVariant(
    database,
    checkedWords.flatMap(({ text, joinedText }) => [
      ...listSpellings(text).flatMap(listVariants),
      ...listWordSplits(text).flat(),
      joinedText,
    ]),
  );
  const knownWords = new Set([...importedWords, ...CANONICAL_FORM_BY_SPELLING.keys(), ...STATE_CODE_BY_NAME.keys()]);

  const corrections = checkedWords.flatMap(({ text, segmentIndex, index, joinedText }) => {
    const replaceWords = (wordCount: number, texts: string[]) =>
      words.toSpliced(index, wordCount, ...texts.map((newText) => ({ text: newText, segmentIndex })));
    const spellings = text.length > 1 ? listSpellings(text) : [];
    const similarWords = [...knownWords].filter((knownWord) =>
      spellings.some((spelling) => hasEditDistanceOne(spelling, knownWord)),
    );
    const wordSplits = listWordSplits(text).filter((parts) => parts.every((part) => knownWords.has(part)));
    return [
      ...similarWords.map((similarWord) => replaceWords(1, [similarWord])),
      ...wordSplits.map((parts) => replaceWords(1, parts)),
      ...(joinedText !== text && knownWords.has(joinedText) ? [replaceWords(2, [joinedText])] : []),
    ];
  });
  return corrections.slice(0, MAX_CORRECTIONS);
}
