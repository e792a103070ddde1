import type { Config } from '../config/config.js';
import { AttemptLimiter } from '../modules/auth/attemptLimiter.js';
import { ChangeListener } from '../modules/sync/changeListener.js';
import { connectDatabase, type Database, getClientConfig } from './database.js';
import { createLogger, type Logger } from './logger.js';

/** The resources of one server instance. */
export interface AppContext {
  config: Config;
  logger: Logger;
  database: Database;
  changeListener: ChangeListener;
  attemptLimiter: AttemptLimiter;
}

export async function openContext(config: Config): Promise<AppContext> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  const changeListener = new ChangeListener(getClientConfig(config.DATABASE_URL), logger);
  await changeListener.connect();
  return { config, logger, database, changeListener, attemptLimiter: new AttemptLimiter() };
}

export async function closeContext(context: AppContext): Promise<void> {
  context.attemptLimiter.close();
  await context.changeListener.close();
  await context.database.$client.end();
}
