import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { authorizationCodes, tokens } from './auth.tables.js';
import type { CodeExchange } from './auth.validation.js';
import { createSessionToken, generateSecret, hashSecret } from './tokens.service.js';

const AUTHORIZATION_CODE_EXPIRY = sql`now() + interval '10 minutes'`;

export async function createAuthorizationCode(
  database: Queryable,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateSecret();
  await database
    .insert(authorizationCodes)
    .values({ codeHash: hashSecret(code), userId, codeChallenge, expiresAt: AUTHORIZATION_CODE_EXPIRY });
  return code;
}

async function deleteExpiredCredentials(database: Queryable): Promise<void> {
  await database.delete(authorizationCodes).where(lte(authorizationCodes.expiresAt, sql`now()`));
  await database.delete(tokens).where(lte(tokens.expiresAt, sql`now()`));
}

/** Consumes the authorization code and returns a session token. */
export async function exchangeAuthorizationCode(database: Queryable, exchange: CodeExchange): Promise<string> {
  await deleteExpiredCredentials(database);
  return database.transaction(async (transaction) => {
    const [authorization] = await transaction
      .delete(authorizationCodes)
      .where(
        and(
          eq(authorizationCodes.codeHash, hashSecret(exchange.code)),
          // hashSecret is the S256 transformation of RFC 7636.
          eq(authorizationCodes.codeChallenge, hashSecret(exchange.codeVerifier)),
          gt(authorizationCodes.expiresAt, sql`now()`),
        ),
      )
      .returning();
    if (!authorization) {
      throw new ApiError('INVALID_AUTHORIZATION_CODE', 'code is unknown, expired, used, or not for this codeVerifier', {
        field: 'code',
      });
    }
    return createSessionToken(transaction, authorization.userId);
  });
}

export async function revokeSession(database: Queryable, tokenId: string): Promise<void> {
  await database.delete(tokens).where(eq(tokens.id, tokenId));
}

/** Revokes the user's authorization codes, sessions and API tokens, except `retainedTokenId`. */
export async function revokeUserTokens(
  transaction: Queryable,
  userId: string,
  retainedTokenId?: string,
): Promise<void> {
  // Codes first: this waits for a concurrent exchange to commit, so the next statement sees its token.
  await transaction.delete(authorizationCodes).where(eq(authorizationCodes.userId, userId));
  await transaction
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), retainedTokenId ? ne(tokens.id, retainedTokenId) : undefined));
}
