import assert from 'node:assert';

import { eq } from 'drizzle-orm';

import type { Queryable } from '../../core/database.js';
import { listUserOrganizations } from '../organizations/organizations.service.js';
import { users } from './accounts.tables.js';
import type { Account } from './accounts.validation.js';

export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  assert(user, `user ${userId} does not exist`);
  const { id, authSubject, displayName, phone, createdAt } = user;
  return {
    user: { id, email: authSubject, displayName, phone, createdAt: createdAt.toISOString() },
    organizations: await listUserOrganizations(database, userId),
  };
}
