import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a JavaScript Date. */
export const timestamptz = () => timestamp({ withTimezone: true, precision: 3 });
