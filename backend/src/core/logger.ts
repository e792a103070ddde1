import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import winston from 'winston';

export type Logger = winston.Logger;

export function createLogger(level: string): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** Returns text that is safe to log: a DrizzleQueryError's own message includes the query parameters. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}

/** Logs the path without query string, headers or body, which can hold credentials. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.http('request', { method, path, status: response.statusCode, durationMs });
    });
    next();
  };
}
