import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';

import { defineBatchedRead } from '../../core/batchedRead.js';
import { definePreparedQuery, type Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { tokens } from './auth.tables.js';

export interface Caller {
  userId: string;
  tokenId: string;
  /** The one organization that an API token may access; null for a session token. */
  tokenOrgId: string | null;
}

const SESSION_EXPIRY = sql`now() + interval '90 days'`;
const USAGE_UPDATE_INTERVAL_MS = 60 * 60 * 1000;

export const generateSecret = () => randomBytes(32).toString('base64url');
export const hashSecret = (secret: string) => createHash('sha256').update(secret).digest('base64url');

export async function createSessionToken(database: Queryable, userId: string): Promise<string> {
  const token = generateSecret();
  await database.insert(tokens).values({ tokenHash: hashSecret(token), userId, expiresAt: SESSION_EXPIRY });
  return token;
}

const getUnexpiredTokensQuery = definePreparedQuery((database) => {
  const { id, userId, orgId, tokenHash, lastUsedAt, expiresAt } = tokens;
  return database
    .select({ id, userId, orgId, tokenHash, lastUsedAt, expiresAt })
    .from(tokens)
    .where(
      and(sql`${tokenHash} = ANY(${sql.placeholder('tokenHashes')})`, or(isNull(expiresAt), gt(expiresAt, sql`now()`))),
    )
    .prepare('unexpired_tokens');
});

const findUnexpiredToken = defineBatchedRead(async (database, tokenHashes: readonly string[]) => {
  const rows = await getUnexpiredTokensQuery(database).execute({ tokenHashes });
  return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
});

/** Resolves the Authorization header to its caller, and extends a session's sliding expiry. */
export async function authenticateRequest(database: Queryable, authorization = ''): Promise<Caller> {
  const secret = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!secret) throw new ApiError('UNAUTHENTICATED', 'Authorization header has no bearer token');

  const token = await findUnexpiredToken(database, hashSecret(secret));
  if (!token) throw new ApiError('UNAUTHENTICATED', 'bearer token is unknown, expired or revoked');

  if (!token.lastUsedAt || Date.now() - token.lastUsedAt.getTime() > USAGE_UPDATE_INTERVAL_MS) {
    await database
      .update(tokens)
      .set({ lastUsedAt: new Date(), expiresAt: token.expiresAt && SESSION_EXPIRY })
      .where(eq(tokens.id, token.id));
  }
  return { userId: token.userId, tokenId: token.id, tokenOrgId: token.orgId };
}
