import { z } from 'zod';

import { EMAIL_PATTERN, LIMITS } from '../constants/rules.generated';

const EMAIL_REGEX = new RegExp(EMAIL_PATTERN);

/** Removes NUL and unpaired surrogates, which the server rejects and the user cannot see. */
export const removeInvalidCharacters = (text: string) => text.replace(/[\0\ud800-\udfff]/gu, '');

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeInvalidCharacters)
    .trim()
    .max(maxLength, `This is too long. Use ${maxLength.toLocaleString()} characters or fewer.`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export const createNameSchema = (emptyMessage: string) =>
  createRequiredTextSchema(LIMITS.MAX_NAME_LENGTH, emptyMessage);

export const organizationNameSchema = createNameSchema('Enter a name for the organization.');

/** May be empty. */
export const phoneSchema = createTextSchema(LIMITS.MAX_PHONE_LENGTH);

/** May be empty, which the API represents as null. */
export const emailSchema = createTextSchema(LIMITS.MAX_EMAIL_LENGTH)
  .refine((email) => email === '' || EMAIL_REGEX.test(email), 'Enter an email address like name@example.com.')
  .transform((email) => email || null);

/** Converts typed or pasted text, such as "abcd-2345", to at most INVITE_CODE_LENGTH capitals and digits. */
export function normalizeInviteCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, LIMITS.INVITE_CODE_LENGTH);
}

export const inviteCodeSchema = z
  .string()
  .length(LIMITS.INVITE_CODE_LENGTH, `Enter all ${LIMITS.INVITE_CODE_LENGTH} characters of the code.`);

/** Not trimmed, since a space can be part of a password. */
const passwordTextSchema = z.string().max(LIMITS.MAX_PASSWORD_LENGTH, 'This password is too long.');

export const passwordSchema = passwordTextSchema.min(1, 'Enter your password.');

export const newPasswordSchema = passwordTextSchema.min(
  LIMITS.MIN_PASSWORD_LENGTH,
  `Use at least ${LIMITS.MIN_PASSWORD_LENGTH} characters.`,
);
