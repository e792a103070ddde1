import { fileURLToPath } from 'node:url';

import { DrizzleQueryError, sql } from 'drizzle-orm';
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

function getOrCreate<Key extends object, Value>(values: WeakMap<Key, Value>, key: Key, createValue: () => Value) {
  const value = values.get(key) ?? createValue();
  values.set(key, value);
  return value;
}

/** Drizzle's own `transaction` never releases a connection on which BEGIN fails, so outages would exhaust the pool. */
function createDatabase(pool: pg.Pool): Database {
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // One Drizzle session per connection, so that prepared queries outlive a transaction.
  const connections = new WeakMap<pg.PoolClient, NodePgDatabase>();
  database.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      const connection = getOrCreate(connections, client, () => drizzle(client, DRIZZLE_OPTIONS));
      return await connection.transaction(runQueries, config);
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

/** True when no pooled connection became free within CONNECTION_TIMEOUT_MS. pg-pool gives that error no code. */
export function isPoolTimeout(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isPoolTimeout(error.cause);
  return error instanceof Error && error.message === 'timeout exceeded when trying to connect';
}

/** Returns a getter that builds the query once per Drizzle session, for queries that cost more to build than to run. */
export function definePreparedQuery<Query>(prepareQuery: (database: Queryable) => Query) {
  const queries = new WeakMap<object, Query>();
  return (database: Queryable): Query => getOrCreate(queries, database._.session, () => prepareQuery(database));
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
