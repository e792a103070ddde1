import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createApp } from './app.js';
import { parseConfig } from './config/config.js';
import { exitWithError } from './core/command.js';
import { type AppContext, closeContext, openContext } from './core/context.js';
import { requireMigratedDatabase } from './core/database.js';
import { closeHttpServer, createHttpServer } from './core/httpServer.js';
import { describeError } from './core/logger.js';
import { prepareMediaDirectory } from './modules/media/mediaFiles.js';
import { pruneChangeLog } from './modules/sync/changeLog.service.js';

const PRUNE_INTERVAL_MS = 6 * 60 * 60 * 1000;

function startPruneTimer({ database, logger }: AppContext): NodeJS.Timeout {
  const logError = (error: unknown) => logger.error('change log pruning failed', { error: describeError(error) });
  const runPruning = () => void pruneChangeLog(database).catch(logError);
  runPruning();
  return setInterval(runPruning, PRUNE_INTERVAL_MS);
}

async function runServer(): Promise<void> {
  const context = await openContext(parseConfig(process.env));
  await requireMigratedDatabase(context.database);
  await prepareMediaDirectory(context.config.MEDIA_DIRECTORY);
  const server = createHttpServer(createApp(context)).listen(context.config.PORT, context.config.HOST);
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${error.message}`, { cause: error });
  });
  const pruneTimer = startPruneTimer(context);
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info('listening', { port: (server.address() as AddressInfo).port });

  await shutdownSignal;
  clearInterval(pruneTimer);
  // Closing the listener makes every long poll answer.
  await Promise.all([closeHttpServer(server), context.changeListener.close()]);
  await closeContext(context);
}

await runServer().catch(exitWithError);
