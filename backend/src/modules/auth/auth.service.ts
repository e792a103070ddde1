import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { users } from '../accounts/accounts.tables.js';
import type { Recovery, Registration, SignIn } from './auth.validation.js';
import { generateRecoveryCode, hashPassword, hashRecoveryCode, verifyPassword } from './credentials.js';
import { createAuthorizationCode, revokeUserTokens } from './sessions.service.js';

export interface Grant {
  authorizationCode: string;
  /** The account's new recovery code, which the user sees once. */
  recoveryCode?: string;
}

/** Resolves to undefined when `email` and `password` match no account. */
export async function authenticateUser(
  database: Queryable,
  { email, password }: SignIn,
  codeChallenge: string,
): Promise<Grant | undefined> {
  const [user] = await database.select().from(users).where(eq(users.authSubject, email));
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) return undefined;

  return database.transaction(async (transaction) => {
    // The password can change during verification, which holds no connection or lock.
    const [lockedUser] = await transaction.select().from(users).where(eq(users.id, user.id)).for('share');
    if (lockedUser?.passwordHash !== user.passwordHash) return undefined;
    return { authorizationCode: await createAuthorizationCode(transaction, user.id, codeChallenge) };
  });
}

/** Resolves to undefined when `email` already has an account. */
export async function registerUser(
  database: Queryable,
  { displayName, email, password }: Registration,
  codeChallenge: string,
): Promise<Grant | undefined> {
  const passwordHash = await hashPassword(password);
  const recoveryCode = generateRecoveryCode();

  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ authSubject: email, displayName, passwordHash, recoveryCodeHash: hashRecoveryCode(recoveryCode) })
      .onConflictDoNothing({ target: users.authSubject })
      .returning({ id: users.id });
    if (!user) return undefined;
    return { authorizationCode: await createAuthorizationCode(transaction, user.id, codeChallenge), recoveryCode };
  });
}

/** Replaces the password and the recovery code. Resolves to undefined when `email` and `recoveryCode` do not match. */
export async function recoverAccount(
  database: Queryable,
  recovery: Recovery,
  codeChallenge: string,
): Promise<Grant | undefined> {
  const passwordHash = await hashPassword(recovery.password);
  const submittedCodeHash = hashRecoveryCode(recovery.recoveryCode);
  const recoveryCode = generateRecoveryCode();

  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash, recoveryCodeHash: hashRecoveryCode(recoveryCode) })
      .where(and(eq(users.authSubject, recovery.email), eq(users.recoveryCodeHash, submittedCodeHash)))
      .returning({ id: users.id });
    if (!user) return undefined;
    await revokeUserTokens(transaction, user.id);
    return { authorizationCode: await createAuthorizationCode(transaction, user.id, codeChallenge), recoveryCode };
  });
}
