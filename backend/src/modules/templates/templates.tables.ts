import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createOrgIdColumn } from '../organizations/organizations.tables.js';

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey(),
    orgId: createOrgIdColumn(),
    name: text().notNull(),
    itemTitles: text().array().notNull(),
  },
  (table) => [index().on(table.orgId)],
);
