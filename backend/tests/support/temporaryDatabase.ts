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
  return {
    url: getDatabaseUrl(name),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
    acceptConnections: () => runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    /** Simulates an outage of this database alone: its open connections end too. */
    async refuseConnections() {
      await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runAdminQuery(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`);
    },
  };
}
