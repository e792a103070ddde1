import type { ColumnMapping } from './customerImport.validation.js';

/** The header is among this many rows at the top of the file. */
export const HEADER_SEARCH_ROWS = 20;

/** Header terms in the form that `normalizeHeader` returns. The first matching kind wins. */
const TERMS_BY_KIND = {
  firstName: 'first|firstname|fname|givenname|forename|vorname|prenom|voornaam',
  middleName: 'middlename|additionalname|tussenvoegsel',
  lastName: 'last|lastname|lname|familyname|surname|nachname|achternaam|apellido',
  fullName: '(full|display|customer|client|contact)name',
  /** The whole name, or the part that a first-name or last-name column leaves out. */
  name: 'name|nom|naam|nombre',
  /** Holds the name only in a file that has no other name column. */
  customer: '(customer|client|contact|kunde|klant|cliente)$',
  company: '(company|business|organi[sz]ation)(name)?|firma',
  phone: '((tele|cell|mobile)?phone|mobile|cell|tel|telefono?|telefoon|handy)(number|nummer|no|nr)?|contact(number|no)',
  email: 'e?mail(add?resse?)?|courriel|correo',
  fullAddress: 'formatted|(full|formatted)address',
  street2: '(street|address|addr)(line)?2|extendedaddress|apartment|suite',
  street3: '(street|address|addr)(line)?3',
  street: '(street|(street|postal)?address|addr)(line)?|adres(se)?|stra(ss|ß)e|direccion',
  city: 'city|town|towncity|citytown|suburb|ort|stadt|ville|plaats|ciudad',
  region: '(state|province|stateprovince|region|county)(code)?',
  postcode: 'zip|(zip|post|postal|zippostal)code|plz|codepostal',
  country: 'country(code|region)?',
  latitude: 'lat|latitude',
  longitude: 'lng|lon|long|longitude',
};

export type ColumnKind = keyof typeof TERMS_BY_KIND;

export interface Column {
  index: number;
  header: string;
  kind: ColumnKind | undefined;
}

/** Words around a term, as in "Default Address Zip" and "Phone 1 - Value". */
const PREFIXES =
  'customer|client|contact|default|primary|main|home|work|business|other|service|shipping|delivery|billing|mailing|address\\d?';
const SUFFIXES = '\\d|s|value';
const SECONDARY_HEADER = /billing|work|business|other|address.*phone/i;
const MAX_HEADER_LENGTH = 100;

const HEADER_PATTERNS = Object.entries(TERMS_BY_KIND).map(([kind, terms]) => ({
  kind: kind as ColumnKind,
  pattern: new RegExp(`^(${PREFIXES})*(${terms})(${SUFFIXES})*$`),
}));

/** Keeps lower-case letters and digits, without accents or remarks in parentheses. */
function normalizeHeader(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('#', 'no')
    .replaceAll(/\(.*?\)|[^\p{L}\d]/gu, '');
}

export function detectColumnKind(header: string): ColumnKind | undefined {
  const normalizedHeader = normalizeHeader(header.slice(0, MAX_HEADER_LENGTH));
  return HEADER_PATTERNS.find(({ pattern }) => pattern.test(normalizedHeader))?.kind;
}

export const countKnownHeaders = (headers: string[]) => new Set(headers.map(detectColumnKind).filter(Boolean)).size;

export function detectMapping(columns: Column[]): ColumnMapping {
  const getRank = (column: Column) => Number(SECONDARY_HEADER.test(column.header.slice(0, MAX_HEADER_LENGTH)));
  const rankedColumns = columns.toSorted((first, second) => getRank(first) - getRank(second));
  const findAll = (kind: ColumnKind) =>
    rankedColumns.filter((column) => column.kind === kind).map(({ index }) => index);
  const findOneOfEach = (...kinds: ColumnKind[]) => kinds.flatMap((kind) => findAll(kind).slice(0, 1));
  const findFirstGroup = (...groups: ColumnKind[][]) =>
    groups.map((kinds) => findOneOfEach(...kinds)).find((indexes) => indexes.length > 0) ?? [];

  const hasSplitName = findOneOfEach('firstName', 'lastName').length === 2;
  const personName = findFirstGroup(
    hasSplitName
      ? ['fullName', 'firstName', 'middleName', 'lastName']
      : ['fullName', 'firstName', 'middleName', 'name', 'lastName'],
    ['customer'],
  );
  return {
    name: [...personName, ...findOneOfEach('company')],
    phone: findAll('phone'),
    email: findAll('email'),
    address: findFirstGroup(['fullAddress'], ['street', 'street2', 'street3', 'city', 'region', 'postcode', 'country']),
    lat: findOneOfEach('latitude'),
    lng: findOneOfEach('longitude'),
  };
}
