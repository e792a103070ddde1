import { EventEmitter } from 'node:events';

import pg from 'pg';

import type { Logger } from '../../core/logger.js';
import { CHANGE_CHANNEL } from './changeLog.service.js';

const RECONNECT_DELAY_MS = 500;

/** Shares one LISTEN connection, outside the pool, among all long polls of a server instance. */
export class ChangeListener {
  isClosed = false;
  /** Each event name is the id of an organization. */
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(
    private readonly clientConfig: pg.ClientConfig,
    private readonly logger: Logger,
  ) {}

  /** Never rejects: a failed or lost connection is retried until `close`. */
  async connect(): Promise<void> {
    const client = new pg.Client(this.clientConfig);
    const logError = (error: Error) => this.logger.warn('LISTEN connection failed', { error: error.message });
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.emitter.emit(payload));
    client.on('error', logError);
    client.once('end', () => {
      if (!this.isClosed) this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      // PostgreSQL does not keep notifications for a listener that was disconnected.
      this.notifyAllSubscribers();
    } catch (error) {
      logError(error as Error);
      await client.end();
    }
  }

  /** Calls `onChange` when the organization may have changed, and on `close`. Returns a function that unsubscribes. */
  subscribe(orgId: string, onChange: () => void): () => void {
    this.emitter.on(orgId, onChange);
    return () => this.emitter.off(orgId, onChange);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAllSubscribers();
    await this.client?.end();
  }

  private notifyAllSubscribers(): void {
    for (const orgId of this.emitter.eventNames()) this.emitter.emit(orgId);
  }
}
