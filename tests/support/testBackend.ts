import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, runQuery } from '../../dev/server/database';
import { checkBackendPackages, runBackendCommand, spawnBackend, stopProcess } from '../../dev/server/processes';

/** The state that backend instances share. */
export interface TemporaryDatabase {
  name: string;
  url: string;
  mediaDirectory: string;
  drop(): Promise<void>;
}

export interface TestBackend {
  url: string;
  /** Ends the process with SIGKILL. Does nothing when it has ended. */
  kill(): Promise<void>;
  /** Starts a new process at the same URL, after killing the current one. */
  restart(): Promise<void>;
}

/** Creates a migrated database on the PostgreSQL server that DATABASE_URL names, starting from `sqlDump` if given. */
export async function createTemporaryDatabase(sqlDump?: string): Promise<TemporaryDatabase> {
  checkBackendPackages();
  const name = `spokeday_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  const mediaDirectory = path.join(tmpdir(), name);
  await createDatabaseIfMissing(name);
  if (sqlDump) await runQuery(name, sqlDump);
  await runBackendCommand(url, 'migrate');
  return {
    name,
    url,
    mediaDirectory,
    async drop() {
      await dropDatabase(name);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts the real backend on an ephemeral loopback port. Several can run on one database. */
export async function startBackend(
  database: TemporaryDatabase,
  environment: Record<string, string> = {},
): Promise<TestBackend> {
  const spawnOnPort = (port: number) =>
    spawnBackend({
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: database.mediaDirectory,
      HOST: '127.0.0.1',
      PORT: String(port),
      ...environment,
    });

  let backend = await spawnOnPort(0);
  const kill = () => stopProcess(backend.child, 'SIGKILL');
  return {
    url: `http://127.0.0.1:${backend.port}`,
    kill,
    async restart() {
      await kill();
      backend = await spawnOnPort(backend.port);
    },
  };
}
