import { bigint, jsonb, pgEnum, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../../core/columns.js';
import { createOrgIdColumn } from '../organizations/organizations.tables.js';
import type { OperationResult } from './sync.validation.js';

export const entityTypeEnum = pgEnum('entity_type', ['organization', 'member', 'job', 'customer', 'template']);

export const changeLog = pgTable(
  'change_log',
  {
    orgId: createOrgIdColumn(),
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Random, so that a cursor issued after a backup is unknown to the restored database. */
    cursor: uuid().notNull().defaultRandom(),
    entityType: entityTypeEnum().notNull(),
    entityId: uuid().notNull(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.sequence] }), uniqueIndex().on(table.cursor)],
);

/** Never pruned: a phone can repeat an operation after any length of time. */
export const processedOperations = pgTable(
  'processed_operations',
  {
    orgId: createOrgIdColumn(),
    id: uuid().notNull(),
    result: jsonb().$type<OperationResult>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
