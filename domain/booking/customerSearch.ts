import { weakMapMemoize } from '@reduxjs/toolkit';

import type { EntityTable } from '../entityTable';
import { normalizeSearchText } from '../text';
import type { Customer } from '../types';
import { TextIndex } from './textIndex';

/** With these as separators, "(802) 555-0142" matches the stored digits, and "O’Brien" matches "O'Brien". */
const TERM_SEPARATOR = /[\s()+.,'’/-]+/;
/** Precedes each word of a name. No term contains it, and it sorts between a line break and every letter. */
const NAME_WORD_MARKER = '\v';
const MIN_PHONE_DIGITS = 7;

export const MAX_SUGGESTIONS = 4;

export interface IndexedCustomer {
  customer: Customer;
  /** Normalized name, email, address and phone digits, one per line. The name is first, so this is also the sort key. */
  searchText: string;
}

const getDigits = (phone: string) => phone.replace(/\D/g, '');

/** Drops leading zeros, which the international form of a number omits. */
const getSignificantDigits = (phone: string) => getDigits(phone).replace(/^0+/, '');

const splitTerms = (query: string) => normalizeSearchText(query).split(TERM_SEPARATOR).filter(Boolean);

function indexCustomer(customer: Customer): IndexedCustomer {
  const { name, email, address, phone } = customer;
  const text = `${name.replaceAll(' ', NAME_WORD_MARKER)}\n${email ?? ''}\n${address}\n${getDigits(phone)}`;
  return { customer, searchText: NAME_WORD_MARKER + normalizeSearchText(text) };
}

/** Compares code units, since a collator is too slow for MAX_CUSTOMERS names. */
function compareEntries(first: IndexedCustomer, second: IndexedCustomer): number {
  if (first.searchText === second.searchText) return 0;
  return first.searchText < second.searchText ? -1 : 1;
}

/** Each shard of the customer table has its own index, so a changed customer invalidates only one. */
export const getShardTextIndex = weakMapMemoize(
  (shard: ReadonlyMap<string, Customer>) =>
    new TextIndex(Array.from(shard.values(), indexCustomer).sort(compareEntries)),
);

function findFirstEntries(customers: EntityTable<Customer>, terms: string[], maxCount = Infinity): IndexedCustomer[] {
  return customers.shards
    .flatMap((shard) => getShardTextIndex(shard).findEntries(terms, maxCount))
    .sort(compareEntries)
    .slice(0, maxCount);
}

/** Returns the customers in alphabetical order, ignoring case and accents. */
export function buildCustomerIndex(customers: EntityTable<Customer>): IndexedCustomer[] {
  return customers.shards.flatMap((shard) => getShardTextIndex(shard).entries).sort(compareEntries);
}

/** Returns the entries that contain every term of `query`. Names with a word that starts with the first term lead. */
export function searchCustomers(index: readonly IndexedCustomer[], query: string): readonly IndexedCustomer[] {
  const terms = splitTerms(query);
  if (terms.length === 0) return index;

  let matches = index;
  for (const term of terms) matches = matches.filter(({ searchText }) => searchText.includes(term));

  const namePrefix = NAME_WORD_MARKER + terms[0];
  const nameMatches: IndexedCustomer[] = [];
  const otherMatches: IndexedCustomer[] = [];
  for (const entry of matches) {
    if (entry.searchText.includes(namePrefix)) nameMatches.push(entry);
    else otherMatches.push(entry);
  }
  return nameMatches.concat(otherMatches);
}

/** Returns the first `maxCount` matches of `searchCustomers` without visiting every customer; none for a blank query. */
export function suggestCustomers(customers: EntityTable<Customer>, query: string, maxCount: number): Customer[] {
  const [firstTerm, ...otherTerms] = splitTerms(query);
  if (firstTerm === undefined) return [];
  const nameMatches = findFirstEntries(customers, [NAME_WORD_MARKER + firstTerm, ...otherTerms], maxCount);
  const anyMatches =
    nameMatches.length < maxCount ? findFirstEntries(customers, [firstTerm, ...otherTerms], maxCount) : [];
  return Array.from(new Set([...nameMatches, ...anyMatches]), ({ customer }) => customer).slice(0, maxCount);
}

/** Ignores punctuation, and a country or area code that only one of the two numbers has. */
export function findCustomerByPhone(customers: EntityTable<Customer>, phone: string): Customer | undefined {
  const digits = getSignificantDigits(phone);
  if (digits.length < MIN_PHONE_DIGITS) return undefined;
  return findFirstEntries(customers, [digits.slice(-MIN_PHONE_DIGITS)]).find(({ customer }) => {
    const storedDigits = getSignificantDigits(customer.phone);
    return storedDigits.length >= MIN_PHONE_DIGITS && (storedDigits.endsWith(digits) || digits.endsWith(storedDigits));
  })?.customer;
}

/** Returns the heading under which `entry` is listed: its first letter, or "#" for a digit or a symbol. */
export function getIndexLetter({ searchText }: IndexedCustomer): string {
  const [firstCharacter = ''] = searchText.slice(NAME_WORD_MARKER.length);
  return firstCharacter < 'a' ? '#' : firstCharacter.toUpperCase();
}
