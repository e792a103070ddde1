import assert from 'node:assert';

import { and, desc, eq } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { lockAccount } from '../accounts/lockAccount.js';
import { tokens } from '../auth/auth.tables.js';
import { type Caller, generateSecret, hashSecret } from '../auth/tokens.service.js';
import {
  type Actor,
  lockOrganization,
  type OrganizationWrite,
  requireManager,
  requireMember,
} from '../organizations/access.service.js';
import type { ApiToken, CreatedApiToken } from './apiTokens.validation.js';

function toApiToken({ id, name, userId, createdAt, lastUsedAt }: typeof tokens.$inferSelect): ApiToken {
  assert(name, `API token ${id} has no name`);
  return { id, name, userId, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null };
}

export async function listApiTokens(database: Queryable, actor: Actor): Promise<ApiToken[]> {
  requireManager(actor);
  const rows = await database
    .select()
    .from(tokens)
    .where(eq(tokens.orgId, actor.orgId))
    .orderBy(desc(tokens.createdAt), tokens.id);
  return rows.map(toApiToken);
}

export function createApiToken(
  database: Queryable,
  caller: Caller,
  orgId: string,
  name: string,
): Promise<CreatedApiToken> {
  return database.transaction(async (transaction) => {
    // Without the account lock, a token created during a password change escapes its revocation.
    await lockAccount(transaction, caller);
    await lockOrganization(transaction, orgId);
    requireManager(await requireMember(transaction, caller, orgId));

    const token = generateSecret();
    const [row] = await transaction
      .insert(tokens)
      .values({ tokenHash: hashSecret(token), userId: caller.userId, orgId, name })
      .returning();
    assert(row);
    return { ...toApiToken(row), token };
  });
}

export async function revokeApiToken(write: OrganizationWrite, tokenId: string): Promise<void> {
  requireManager(write);
  const { rowCount } = await write.transaction
    .delete(tokens)
    .where(and(eq(tokens.id, tokenId), eq(tokens.orgId, write.orgId)));
  if (rowCount === 0) throw new ApiError('API_TOKEN_NOT_FOUND', `API token ${tokenId} does not exist`);
}
