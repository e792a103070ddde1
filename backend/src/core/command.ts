import { DrizzleQueryError } from 'drizzle-orm';

import { parseConfig } from '../config/config.js';
import { type AppContext, closeContext, openContext } from './context.js';

/** Prints one line for the operator and exits with status 1. */
export function exitWithError(error: unknown): never {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}

export async function runCommand(command: (context: AppContext) => Promise<void>): Promise<void> {
  try {
    const context = await openContext(parseConfig(process.env));
    await command(context);
    await closeContext(context);
  } catch (error) {
    exitWithError(error);
  }
}
