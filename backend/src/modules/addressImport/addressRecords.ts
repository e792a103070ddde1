import { LIMITS } from '../../core/rules.js';
import type { Coordinates } from '../geocoding/geocoding.validation.js';
import { splitNumberAndUnit } from '../geocoding/normalization.js';

const DECIMAL_PATTERN = /^[+-]?(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/i;

interface PointFields {
  number: string;
  street: string;
  unit: string;
  city: string;
  region: string;
  postcode: string;
}

interface PostcodeFields {
  postcode: string;
  countryCode: string;
  city: string;
}

export type PointRecord = PointFields & Coordinates;
export type PostcodeRecord = PostcodeFields & Coordinates;

export interface SkippedRow {
  skipReason: string;
}

/** The fields of a record as a file holds them. */
type RawFields<Fields> = Partial<Record<keyof Fields, string | number | null>>;

const normalizeFieldText = (value?: string | number | null) =>
  String(value ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Removes a spreadsheet's number format: "10,117" and "10117.0" give "10117". */
const stripNumberFormat = (value?: string | number | null) =>
  normalizeFieldText(value)
    .replace(/^(\d{1,2})[.,](\d{3})$/, '$1$2')
    .replace(/^(\d+)[.,]0+$/, '$1');

const exceedsLengthLimit = (texts: string[]) => texts.join('').length > LIMITS.MAX_ADDRESS_LENGTH;

/** A comma is always a decimal comma, since no coordinate reaches 1,000. */
const parseDecimal = (text: string) => (DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN);

function parseCoordinates(fields: RawFields<Coordinates>): Coordinates | undefined {
  const lat = parseDecimal(normalizeFieldText(fields.lat));
  const lng = parseDecimal(normalizeFieldText(fields.lng));
  const isPlaceholder = lat === 0 && lng === 0;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !isPlaceholder ? { lat, lng } : undefined;
}

export function parsePoint(fields: RawFields<PointRecord>): PointRecord | SkippedRow {
  const coordinates = parseCoordinates(fields);
  const [number, embeddedUnit] = splitNumberAndUnit(stripNumberFormat(fields.number));
  const street = normalizeFieldText(fields.street);
  const unit = normalizeFieldText(fields.unit) || embeddedUnit;
  const region = normalizeFieldText(fields.region);
  const postcode = stripNumberFormat(fields.postcode);
  // Some sources fill the city with a numeric code, which no typed address can match.
  const city = normalizeFieldText(fields.city).replace(/^\d+$/, '');

  if (!coordinates) return { skipReason: 'invalid coordinates' };
  if (!/\p{L}/u.test(street)) return { skipReason: 'no street name' };
  // Sources write 0 for a site that has no number.
  if (!/[1-9]/.test(number)) return { skipReason: 'no house number' };
  if (exceedsLengthLimit([number, street, unit, city, region, postcode])) return { skipReason: 'address too long' };
  return { number, street, unit, city, region, postcode, ...coordinates };
}

export function parsePostcode(fields: RawFields<PostcodeRecord>): PostcodeRecord | SkippedRow {
  const coordinates = parseCoordinates(fields);
  const postcode = stripNumberFormat(fields.postcode);
  const countryCode = normalizeFieldText(fields.countryCode).toUpperCase();
  const city = normalizeFieldText(fields.city);

  if (!coordinates) return { skipReason: 'invalid coordinates' };
  if (postcode === '') return { skipReason: 'no postcode' };
  if (exceedsLengthLimit([postcode, countryCode, city])) return { skipReason: 'address too long' };
  return { postcode, countryCode, city, ...coordinates };
}
