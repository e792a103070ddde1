import type { CustomerFields } from '../customers/customers.validation.js';

const WILDCARD = '*';

/** Ignores letter case, spacing and punctuation. */
const normalizeText = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[\s\p{P}]/gu, '');

function normalizeDetails({ phone, email, address }: CustomerFields): string[] {
  return [normalizeText(phone).replace('+', ''), email?.toLowerCase() ?? '', normalizeText(address)];
}

/** Returns the Cartesian product of `choices`. */
function listCombinations(choices: string[][]): string[][] {
  return choices.reduce<string[][]>(
    (combinations, values) => combinations.flatMap((combination) => values.map((value) => [...combination, value])),
    [[]],
  );
}

function buildKeys(customer: CustomerFields, combinations: string[][]): string[] {
  const name = normalizeText(customer.name);
  return combinations.map((details) => [name, ...details].join('\n'));
}

/**
 * Two records are one customer when their names are equal, no contact detail (phone, email, address) that both have
 * differs, and either they share a detail or neither has any. Each customer is indexed under every combination of its
 * details and wildcards, so a lookup takes constant time however many customers share a name.
 */
export class CustomerIndex {
  private readonly customersByKey = new Map<string, CustomerFields>();

  addCustomer(customer: CustomerFields): void {
    const combinations = listCombinations(normalizeDetails(customer).map((detail) => [detail, WILDCARD]));
    for (const key of buildKeys(customer, combinations)) this.customersByKey.set(key, customer);
  }

  findMatch(customer: CustomerFields): CustomerFields | undefined {
    const details = normalizeDetails(customer);
    const compatibleDetails = listCombinations(details.map((detail) => (detail ? [detail, ''] : [WILDCARD])));
    const hasSharedDetail = (combination: string[]) => combination.some((detail) => detail && detail !== WILDCARD);
    return buildKeys(customer, [details, ...compatibleDetails.filter(hasSharedDetail)])
      .map((key) => this.customersByKey.get(key))
      .find(Boolean);
  }
}
