import type { Config } from '../config/config.js';
import { connectDatabase, type Database } from './database.js';
import { createLogger, type Logger } from './logger.js';

/** The resources of one server instance. */
export interface AppContext {
  config: Config;
  logger: Logger;
  database: Database;
}

export async function openContext(config: Config): Promise<AppContext> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  return { config, logger, database };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.database.$client.end();
}
