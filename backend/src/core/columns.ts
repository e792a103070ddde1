import { type SQL, sql } from 'drizzle-orm';
import { text, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a JavaScript Date. */
export const timestamptz = () => timestamp({ withTimezone: true, precision: 3 });

/** The normalized form of `source` that History search matches. A migration defines the function. */
export const createSearchTextColumn = (source: SQL) => text().generatedAlwaysAs(sql`normalize_search_text(${source})`);
