import type { EntityTable } from '../entityTable';
import { normalizeSearchText } from '../text';
import type { Customer } from '../types';

/** With these as separators, "(802) 555-0142" matches the stored digits, and "O’Brien" matches "O'Brien". */
const TERM_SEPARATOR = /[\s()+.,'’/-]+/;
const MIN_PHONE_DIGITS = 7;

export interface IndexedCustomer {
  customer: Customer;
  /** Normalized name, email, address and phone digits, one per line. The name is first, so this is also the sort key. */
  searchText: string;
  /** See `getSignificantDigits`. */
  phoneDigits: string;
}

const getDigits = (phone: string) => phone.replace(/\D/g, '');

/** Drops leading zeros, which the international form of a number omits. */
const getSignificantDigits = (phone: string) => getDigits(phone).replace(/^0+/, '');

const entriesByCustomer = new WeakMap<Customer, IndexedCustomer>();

function indexCustomer(customer: Customer): IndexedCustomer {
  const cachedEntry = entriesByCustomer.get(customer);
  if (cachedEntry) return cachedEntry;

  const { name, email, address, phone } = customer;
  const searchText = normalizeSearchText(`${name}\n${email ?? ''}\n${address}\n${getDigits(phone)}`);
  const entry = { customer, searchText, phoneDigits: getSignificantDigits(phone) };
  entriesByCustomer.set(customer, entry);
  return entry;
}

/** Compares code units, since a collator is too slow for MAX_CUSTOMERS names. */
function compareEntries(first: IndexedCustomer, second: IndexedCustomer): number {
  if (first.searchText === second.searchText) return 0;
  return first.searchText < second.searchText ? -1 : 1;
}

/** Returns the customers in alphabetical order, ignoring case and accents. */
export function buildCustomerIndex(customers: EntityTable<Customer>): IndexedCustomer[] {
  return customers.getAll().map(indexCustomer).sort(compareEntries);
}

function hasNameWordPrefix(searchText: string, prefix: string): boolean {
  if (searchText.startsWith(prefix)) return true;
  const wordIndex = searchText.indexOf(` ${prefix}`);
  return wordIndex !== -1 && searchText.lastIndexOf('\n', wordIndex) === -1;
}

/** Returns the entries that contain every term of `query`. Names with a word that starts with the first term lead. */
export function searchCustomers(index: readonly IndexedCustomer[], query: string): readonly IndexedCustomer[] {
  const terms = normalizeSearchText(query).split(TERM_SEPARATOR).filter(Boolean);
  const [firstTerm] = terms;
  if (firstTerm === undefined) return index;

  let matches = index;
  for (const term of terms) matches = matches.filter(({ searchText }) => searchText.includes(term));

  const nameMatches: IndexedCustomer[] = [];
  const otherMatches: IndexedCustomer[] = [];
  for (const entry of matches) {
    if (hasNameWordPrefix(entry.searchText, firstTerm)) nameMatches.push(entry);
    else otherMatches.push(entry);
  }
  return nameMatches.concat(otherMatches);
}

/** Ignores punctuation, and a country or area code that only one of the two numbers has. */
export function findCustomerByPhone(index: readonly IndexedCustomer[], phone: string): Customer | undefined {
  const digits = getSignificantDigits(phone);
  if (digits.length < MIN_PHONE_DIGITS) return undefined;
  return index.find(
    ({ phoneDigits }) =>
      phoneDigits.length >= MIN_PHONE_DIGITS && (phoneDigits.endsWith(digits) || digits.endsWith(phoneDigits)),
  )?.customer;
}

/** Returns the heading under which `entry` is listed: its first letter, or "#" for a digit or a symbol. */
export function getIndexLetter({ searchText }: IndexedCustomer): string {
  const [firstCharacter = ''] = searchText;
  return firstCharacter < 'a' ? '#' : firstCharacter.toUpperCase();
}
