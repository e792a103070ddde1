import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import type { Logger } from './logger.js';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 10_000;
const TCP_KEEP_ALIVE_DELAY_MS = 30_000;
/** The planner overestimates batched index lookups, and then starts workers or a compiler that cost more than they save. */
const SESSION_SETTINGS = 'SET jit = off; SET max_parallel_workers_per_gather = 0';

export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, an idle LISTEN connection does not detect that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: TCP_KEEP_ALIVE_DELAY_MS,
  };
}

/** Drizzle's own `transaction` never releases a connection on which BEGIN fails, so outages would exhaust the pool. */
function createDatabase(pool: pg.Pool): Database {
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  database.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
  return database;
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({ ...getClientConfig(databaseUrl), onConnect: (client) => client.query(SESSION_SETTINGS) });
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
  return createDatabase(pool);
}

/** Returns a getter that builds the query once per database, for queries on which building costs more than running. */
export function definePreparedQuery<Query>(prepareQuery: (database: Queryable) => Query) {
  const queries = new WeakMap<Queryable, Query>();
  return (database: Queryable): Query => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}

/** Runs `runQueries` in a read-only transaction in which every query sees the same committed state. */
export function readConsistently<Result>(database: Queryable, runQueries: (transaction: Queryable) => Promise<Result>) {
  return database.transaction(runQueries, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

/** Returns 0 when no migration has run. */
async function getLastMigrationTime(database: Database): Promise<number> {
  const { rowCount } = await database.execute(sql`SELECT WHERE to_regclass(${MIGRATIONS_TABLE}) IS NOT NULL`);
  if (rowCount === 0) return 0;
  const { rows } = await database.execute(sql`SELECT max(created_at) AS time FROM ${sql.raw(MIGRATIONS_TABLE)}`);
  return Number(rows[0]?.time);
}

export async function requireMigratedDatabase(database: Database): Promise<void> {
  const lastMigrationTime = await getLastMigrationTime(database);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if (migrations.some((migration) => migration.folderMillis > lastMigrationTime)) {
    throw new Error('The database at DATABASE_URL has pending migrations. Run `npm run db:migrate`.');
  }
}
