const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export const compareText = (first: string, second: string) => collator.compare(first, second);

/** Letters that NFD does not decompose. Each maps to one letter, so that an index in the result is one in the source. */
const BASE_LETTERS: Record<string, string> = { æ: 'a', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', œ: 'o', þ: 't' };
const NON_DECOMPOSABLE_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes case, accents and outer spaces. NFD, since NFKD has crashed Hermes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(NON_DECOMPOSABLE_LETTER, (letter) => BASE_LETTERS[letter] ?? letter)
    .trim();
}

/** Returns "1 job" or "3 jobs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export const getFirstName = (displayName: string) => displayName.split(/\s+/)[0] ?? displayName;
