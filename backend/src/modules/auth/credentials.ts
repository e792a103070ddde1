import argon2 from 'argon2';

import { generateReadableCode, normalizeReadableCode } from './readableCodes.js';
import { hashSecret } from './tokens.service.js';

/** OWASP's recommended parameters: 19 MiB and two passes. */
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

/** 24 characters hold 118 random bits, so a fast hash is sufficient for storage. */
const RECOVERY_CODE_GROUP_COUNT = 6;
const RECOVERY_CODE_GROUP_LENGTH = 4;

/** Keyboards differ in how they encode an accented letter. */
const normalizePassword = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => argon2.hash(normalizePassword(password), ARGON2_OPTIONS);

/** Does equal work without a `passwordHash`, so that response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

export function generateRecoveryCode(): string {
  const generateGroup = () => generateReadableCode(RECOVERY_CODE_GROUP_LENGTH);
  return Array.from({ length: RECOVERY_CODE_GROUP_COUNT }, generateGroup).join('-');
}

export const hashRecoveryCode = (recoveryCode: string) => hashSecret(normalizeReadableCode(recoveryCode));
