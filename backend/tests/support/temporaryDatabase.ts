import { randomBytes } from 'node:crypto';

import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/spokeday';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(query: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(query).finally(() => client.end());
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase() {
  const name = `spokeday_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name}`);
  return { url: getDatabaseUrl(name), drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`) };
}
