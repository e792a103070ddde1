const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export const compareText = (first: string, second: string) => collator.compare(first, second);

/** Removes case, accents and outer spaces. NFD, since NFKD has crashed Hermes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns "1 job" or "3 jobs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export const getFirstName = (displayName: string) => displayName.split(/\s+/)[0] ?? displayName;
