import { boolean, index, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { ROLES } from '../../core/rules.js';
import { users } from '../accounts/accounts.tables.js';
import { createOrgIdColumn } from '../organizations/organizations.tables.js';

export const roleEnum = pgEnum('role', ROLES);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: createOrgIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: roleEnum().notNull(),
    /** False after removal. The row stays, so that past work keeps the member's name. */
    active: boolean().notNull().default(true),
  },
  (table) => [uniqueIndex().on(table.orgId, table.userId), index().on(table.userId)],
);
