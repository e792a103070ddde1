import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../../core/columns.js';
import { users } from '../accounts/accounts.tables.js';
import { roleEnum } from '../members/members.tables.js';
import { createOrgIdColumn } from '../organizations/organizations.tables.js';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: createOrgIdColumn(),
    code: text().notNull().unique(),
    role: roleEnum().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: timestamptz().notNull(),
    usedBy: uuid().references(() => users.id),
  },
  (table) => [index().on(table.orgId)],
);
