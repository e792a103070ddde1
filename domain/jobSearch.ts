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

  // Normalization changes the length of words but not their number.
  const normalizedBody = normalizeSearchText(note.body);
  const contextStart = Math.max(0, normalizedBody.indexOf(term) - EXCERPT_CONTEXT_LENGTH);
  const skippedWordCount = normalizedBody.slice(0, contextStart).split(/\s+/).length - 1;
  const excerpt = note.body.split(/\s+/).slice(skippedWordCount).join(' ');
  return skippedWordCount > 0 ? `…${excerpt}` : excerpt;
}
