import { weakMapMemoize } from '@reduxjs/toolkit';

import type { EntityTable } from './entityTable';
import { normalizeSearchText } from './text';
import type { Customer, Job } from './types';

/** The number of characters that an excerpt can have before the match. */
const EXCERPT_CONTEXT_LENGTH = 24;

// Both texts have the fields of the server's History search, so cached and older jobs match alike.
const getJobText = weakMapMemoize(({ number, bike, address, notes }: Job) =>
  normalizeSearchText(
    [number === null ? '' : `#${number}`, bike, address, ...notes.map(({ body }) => body)].join('\n'),
  ),
);

const getCustomerText = weakMapMemoize(({ name, phone }: Customer) =>
  normalizeSearchText([name, phone, phone.replace(/\D/g, '')].join('\n')),
);

export function cacheSearchTexts(jobs: readonly Job[], customers: EntityTable<Customer>): void {
  for (const job of jobs) {
    getJobText(job);
    const customer = customers.get(job.customerId);
    if (customer) getCustomerText(customer);
  }
}

/** Returns a predicate that finds `search` in a job's number, bike, address, notes, customer name or phone. */
export function createSearchPredicate(search: string, customers: EntityTable<Customer> | undefined) {
  const term = normalizeSearchText(search);
  return (job: Job): boolean => {
    if (term === '' || getJobText(job).includes(term)) return true;
    const customer = customers?.get(job.customerId);
    return customer !== undefined && getCustomerText(customer).includes(term);
  };
}

/** Returns the first note that contains `search`, from a word shortly before the match. */
export function findNoteExcerpt(job: Job, search: string): string | undefined {
  const term = normalizeSearchText(search);
  if (term === '') return undefined;
  const note = job.notes.find(({ body }) => normalizeSearchText(body).includes(term));
  if (!note) return undefined;

  const normalizedBody = normalizeSearchText(note.body);
  // NFC recomposes Hangul, so that the prefix has as many characters as it has in the note.
  const matchIndex = Array.from(normalizedBody.slice(0, normalizedBody.indexOf(term)).normalize('NFC')).length;
  const startIndex = Math.max(0, matchIndex - EXCERPT_CONTEXT_LENGTH);
  const characters = Array.from(note.body.normalize('NFC'));
  const context = characters.slice(startIndex, matchIndex).join('');
  const prefix = startIndex > 0 ? `…${context.replace(/^\S*\s/, '')}` : context;
  return (prefix + characters.slice(matchIndex).join('')).replace(/\s+/g, ' ');
}
