import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createSearchTextColumn } from '../../core/columns.js';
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
    searchText: createSearchTextColumn(
      sql`name || chr(10) || phone || chr(10) || regexp_replace(phone, '[^0-9]', '', 'g')`,
    ),
  },
  (table) => [index().on(table.orgId), index().using('gin', table.searchText.op('gin_trgm_ops'))],
);
