import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createOrgIdColumn } from '../organizations/organizations.tables.js';

export const customers = pgTable(
  'customers',
  {
    id: uuid().primaryKey(),
    orgId: createOrgIdColumn(),
    name: text().notNull(),
    phone: text().notNull(),
    email: text(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [index().on(table.orgId)],
);
