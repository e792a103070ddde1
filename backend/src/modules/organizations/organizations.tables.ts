import { bigint, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../../core/columns.js';
import { SCOPES } from '../../core/rules.js';
import { users } from '../accounts/accounts.tables.js';

export const scopeEnum = pgEnum('scope', SCOPES);

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  defaultScope: scopeEnum().notNull().default('all'),
  createdBy: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: timestamptz().notNull().defaultNow(),
  changeSequence: bigint({ mode: 'number' }).notNull().default(0),
  lastJobNumber: integer().notNull().default(0),
});

/** Returns the `orgId` column of a table whose rows are deleted with their organization. */
export const createOrgIdColumn = () =>
  uuid()
    .notNull()
    .references(() => organizations.id, { onDelete: 'cascade' });
