import { eq } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { tokens } from '../auth/auth.tables.js';
import type { Caller } from '../auth/tokens.service.js';
import { users } from './accounts.tables.js';

/**
 * Serializes changes to one account; take it before any organization lock.
 * Throws when the previous lock holder revoked the caller's token, as account deletion does.
 */
export async function lockAccount(transaction: Queryable, { userId, tokenId }: Caller): Promise<void> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const tokenCount = await transaction.$count(tokens, eq(tokens.id, tokenId));
  if (tokenCount === 0) throw new ApiError('UNAUTHENTICATED', 'bearer token was revoked during the request');
}
