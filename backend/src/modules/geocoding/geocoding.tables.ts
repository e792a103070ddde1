import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { customers } from '../customers/customers.tables.js';
import { jobs } from '../jobs/jobs.tables.js';
import { createOrgIdColumn } from '../organizations/organizations.tables.js';

// Every `…Key` column holds the output of normalization.ts.

const createCoordinateColumns = () => ({ lat: doublePrecision().notNull(), lng: doublePrecision().notNull() });

/** One row for each street name in a city and postcode. */
export const streets = pgTable(
  'streets',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    city: text().notNull(),
    region: text().notNull(),
    postcode: text().notNull(),
    nameKey: text().notNull(),
    /** `nameKey` without its street type, direction and road network. */
    baseNameKey: text().notNull(),
    cityKey: text().notNull(),
    regionKey: text().notNull(),
    postcodeKey: text().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.nameKey, table.cityKey, table.regionKey, table.postcodeKey),
    index().on(table.baseNameKey),
  ],
);

export type Street = typeof streets.$inferSelect;

export const addressPoints = pgTable(
  'address_points',
  {
    /** Not a foreign key: streets are never deleted, and a check per row would dominate the import time. */
    streetId: integer().notNull(),
    number: text().notNull(),
    numberKey: text().notNull(),
    unitKey: text().notNull(),
    ...createCoordinateColumns(),
  },
  (table) => [index().on(table.streetId, table.numberKey)],
);

/**
 * Each word of a street or city name, under itself and under every deletion of one letter.
 * Two words that are one edit apart always share a variant.
 */
export const spellingVariants = pgTable(
  'spelling_variants',
  { variant: text().notNull(), word: text().notNull() },
  (table) => [primaryKey({ columns: [table.variant, table.word] })],
);

export const postcodes = pgTable(
  'postcodes',
  {
    postcodeKey: text().notNull(),
    countryCode: text().notNull(),
    city: text().notNull(),
    postcode: text().notNull(),
    ...createCoordinateColumns(),
  },
  (table) => [primaryKey({ columns: [table.postcodeKey, table.countryCode, table.city] })],
);

/** The current pin of each job or customer that has one. */
export const confirmedPins = pgTable(
  'confirmed_pins',
  {
    /** A changed pin gets a new row, so the highest id is the newest pin. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: createOrgIdColumn(),
    jobId: uuid().references(() => jobs.id, { onDelete: 'cascade' }),
    customerId: uuid().references(() => customers.id, { onDelete: 'cascade' }),
    address: text().notNull(),
    addressKey: text().notNull(),
    unitKey: text().notNull(),
    ...createCoordinateColumns(),
  },
  (table) => [
    // Hashed, because normalization can expand an address past the size limit of an index entry.
    index('confirmed_pins_address_index').on(table.orgId, sql`md5(${table.addressKey})`),
    uniqueIndex().on(table.jobId),
    uniqueIndex().on(table.customerId),
  ],
);
