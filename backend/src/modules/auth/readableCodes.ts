import { randomInt } from 'node:crypto';

/** Omits 0, O, 1, I and L, which look alike. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Returns a random code for a person to read and type. */
export function generateReadableCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Removes spaces and dashes, and converts to upper case. */
export function normalizeReadableCode(code: string): string {
  return code.replaceAll(/[\s\p{Dash}]/gu, '').toUpperCase();
}
