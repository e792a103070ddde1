import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config/config.js';
import { closeContext, openContext } from '../../src/core/context.js';
import { migrateDatabase } from '../../src/core/database.js';
import { createHttpServer } from '../../src/core/httpServer.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the app on a loopback port, with a temporary database and media directory. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'spokeday-media-'));
  const context = await openContext(
    parseConfig({ DATABASE_URL: database.url, MEDIA_DIRECTORY: mediaDirectory, LOG_LEVEL: 'error', ...environment }),
  );
  await migrateDatabase(context.database);
  const httpServer = createHttpServer(createApp(context)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    context,
    temporaryDatabase: database,
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await closeContext(context);
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
