import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app.js';
import { parseConfig } from './config/config.js';
import { exitWithError } from './core/command.js';
import { closeContext, openContext } from './core/context.js';

async function startServer(): Promise<void> {
  const context = await openContext(parseConfig(process.env));
  const server = createServer(createApp(context)).listen(context.config.PORT, context.config.HOST);
  await once(server, 'listening');
  context.logger.info('listening', { port: (server.address() as AddressInfo).port });

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await once(server.close(), 'close');
  await closeContext(context);
}

await startServer().catch(exitWithError);
