import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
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

/** Resolves the Authorization header to its caller, and extends a session's sliding expiry. */
export async function authenticateRequest(database: Queryable, authorization = ''): Promise<Caller> {
  const secret = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!secret) throw new ApiError('UNAUTHENTICATED', 'Authorization header has no bearer token');

  const isUnexpired = or(isNull(tokens.expiresAt), gt(tokens.expiresAt, sql`now()`));
  const [token] = await database
    .select()
    .from(tokens)
    .where(and(eq(tokens.tokenHash, hashSecret(secret)), isUnexpired));
  if (!token) throw new ApiError('UNAUTHENTICATED', 'bearer token is unknown, expired or revoked');

  if (!token.lastUsedAt || Date.now() - token.lastUsedAt.getTime() > USAGE_UPDATE_INTERVAL_MS) {
    await database
      .update(tokens)
      .set({ lastUsedAt: new Date(), expiresAt: token.expiresAt && SESSION_EXPIRY })
      .where(eq(tokens.id, token.id));
  }
  return { userId: token.userId, tokenId: token.id, tokenOrgId: token.orgId };
}
