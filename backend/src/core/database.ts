import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import type { Logger } from './logger.js';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;
const TCP_KEEP_ALIVE_DELAY_MS = 30_000;

export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, an idle LISTEN connection does not detect that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: TCP_KEEP_ALIVE_DELAY_MS,
  };
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool(getClientConfig(databaseUrl));
  // An 'error' event without a listener ends the process. The pool listens to its idle clients only.
  const logConnectionError = (error: Error) => logger.warn('database connection lost', { error: error.message });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`, { cause: error });
  }
  return drizzle(pool, { casing: 'snake_case' });
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
