import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../../core/columns.js';
import { users } from '../accounts/accounts.tables.js';
import { organizations } from '../organizations/organizations.tables.js';

/** A session token has `expiresAt`. An API token has `orgId` and `name`, and lasts until it is revoked. */
export const tokens = pgTable(
  'tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('tokens_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orgId: uuid().references(() => organizations.id, { onDelete: 'cascade' }),
    name: text(),
    createdAt: timestamptz().notNull().defaultNow(),
    lastUsedAt: timestamptz(),
    expiresAt: timestamptz(),
  },
  (table) => [index().on(table.userId)],
);

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  codeChallenge: text().notNull(),
  expiresAt: timestamptz().notNull(),
});
