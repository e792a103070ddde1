import { uniqBy } from 'es-toolkit';

import type { CustomerFields } from '../customers/customers.validation.js';
import { MAX_ENCODING_SAMPLES } from './customerImport.validation.js';

const hasNonAscii = (text: string) => /\P{ASCII}/u.test(text);
const removeAscii = (text: string) => text.replaceAll(/\p{ASCII}/gu, '');

/** Returns words that would reveal a wrong encoding. No two of them have the same non-ASCII characters. */
export function listEncodingSamples(customers: CustomerFields[]): string[] {
  const words = customers
    .flatMap(({ name, address }) => [name, address])
    .filter(hasNonAscii)
    .flatMap((text) => text.split(/[\s,]+/).filter(hasNonAscii));
  return uniqBy(words, removeAscii).slice(0, MAX_ENCODING_SAMPLES);
}
