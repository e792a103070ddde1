import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createSearchTextColumn, timestamptz } from '../../core/columns.js';
import { JOB_STATUSES, NOTE_KINDS } from '../../core/rules.js';
import { users } from '../accounts/accounts.tables.js';
import { customers } from '../customers/customers.tables.js';
import { createOrgIdColumn } from '../organizations/organizations.tables.js';

export const jobStatusEnum = pgEnum('job_status', JOB_STATUSES);
export const noteKindEnum = pgEnum('note_kind', NOTE_KINDS);

const createUserIdColumn = () => uuid().references(() => users.id);

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    orgId: createOrgIdColumn(),
    number: integer().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    bike: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    collectionAt: timestamptz(),
    dropoffAt: timestamptz(),
    assignedMechanicId: createUserIdColumn(),
    status: jobStatusEnum().notNull(),
    requirements: text().notNull(),
    report: text().notNull(),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
    /** Null exactly while the job is open. */
    completedAt: timestamptz(),
    version: integer().notNull(),
    searchText: createSearchTextColumn(sql`'#' || number::text || chr(10) || bike || chr(10) || address`),
  },
  (table) => [
    uniqueIndex().on(table.orgId, table.number),
    index().on(table.orgId, table.completedAt, table.id),
    index().on(table.customerId),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

const createJobIdColumn = () =>
  uuid()
    .notNull()
    .references(() => jobs.id, { onDelete: 'cascade' });

/**
 * The JSON of each finished `Job`, rebuilt in the transaction that changes it. Finished jobs are most of a snapshot and
 * rarely change. An open job, or one without a row, is built on read, so a migration that changes jobs empties this table.
 */
export const jobDocuments = pgTable('job_documents', {
  jobId: createJobIdColumn().primaryKey(),
  json: text().notNull(),
});

export const serviceItems = pgTable(
  'service_items',
  {
    id: uuid().primaryKey(),
    jobId: createJobIdColumn(),
    title: text().notNull(),
    done: boolean().notNull(),
    position: integer().notNull(),
    doneBy: createUserIdColumn(),
    doneAt: timestamptz(),
  },
  (table) => [index().on(table.jobId)],
);

export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey(),
    jobId: createJobIdColumn(),
    authorId: createUserIdColumn().notNull(),
    kind: noteKindEnum().notNull(),
    body: text().notNull(),
    createdAt: timestamptz().notNull(),
    /** Orders notes whose times are equal because they were clamped to the server clock. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    searchText: createSearchTextColumn(sql`body`),
  },
  (table) => [index().on(table.jobId), index().using('gin', table.searchText.op('gin_trgm_ops'))],
);

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    jobId: createJobIdColumn(),
    uploaderId: createUserIdColumn().notNull(),
    storageKey: text().notNull(),
    caption: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.jobId)],
);

export const statusEvents = pgTable(
  'status_events',
  {
    /** The id of the status.change operation. */
    id: uuid().primaryKey(),
    jobId: createJobIdColumn(),
    /** Index in the job's timeline. Clamped times can be equal, so `at` does not order events. */
    position: integer().notNull(),
    from: jobStatusEnum().notNull(),
    to: jobStatusEnum().notNull(),
    byUserId: createUserIdColumn().notNull(),
    at: timestamptz().notNull(),
    superseded: boolean().notNull(),
  },
  (table) => [uniqueIndex().on(table.jobId, table.position)],
);
