import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/spokeday';

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = parseDatabaseUrl();
  url.pathname = databaseName;
  return url.href;
}

export function getDevDatabaseName(): string {
  return decodeURIComponent(parseDatabaseUrl().pathname.slice(1));
}

function parseDatabaseUrl(): URL {
  if (!URL.canParse(DATABASE_URL)) throw new Error('DATABASE_URL must be a postgres:// URL');
  return new URL(DATABASE_URL);
}

export async function runQuery(databaseName: string, query: string, values: string[] = []): Promise<unknown[]> {
  const client = new Client({ connectionString: getDatabaseUrl(databaseName), connectionTimeoutMillis: 10_000 });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL (${client.host}:${client.port}): ${message || code}`);
  });
  const { rows } = await client.query(query, values).finally(() => client.end());
  return rows;
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const matches = await runQuery('postgres', 'SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (matches.length === 0) await runQuery('postgres', `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery('postgres', `DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
