import { sql } from 'drizzle-orm';
import { vi } from 'vitest';

import type { TestServer } from './testServer.js';

/** Resolves when `queryCount` queries on the server's database are waiting for a lock. */
export async function waitForBlockedQueries(server: TestServer, queryCount: number): Promise<void> {
  const query = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await server.context.database.execute(query)).rowCount === queryCount, {
    timeout: 30_000,
  });
}
