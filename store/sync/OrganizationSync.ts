import { isAxiosError } from 'axios';

import { isQueued } from '../../domain/outbox/entries';
import {
  getNextWakeDelayMs,
  isAwaitingRetry,
  resetToPending,
  selectBatch,
  selectUpload,
} from '../../domain/outbox/queue';
import { toRequestFailure } from '../../services/api/requestFailure';
import { selectActiveOrgId } from '../selectors';
import { setLastSyncTime } from '../slices/account';
import { setSyncError, setSyncing } from '../slices/connection';
import { OrganizationCache } from './OrganizationCache';
import { pullChanges, removeMembership } from './pullChanges';
import { pushOperations } from './pushOperations';
import { SerialTask } from './SerialTask';
import type { SyncContext } from './syncContext';
import { uploadNextPhoto } from './uploadPhoto';

/** The delay before repeating a pull that failed, or a send that found no connection. */
const RECONNECT_DELAY_MS = 5000;

/**
 * One organization's sync loop: push, pull, then long-poll until the next trigger. Those requests never overlap. Photos
 * upload beside them, so that an upload never delays an operation.
 */
export class OrganizationSync {
  readonly cache: OrganizationCache;
  private readonly cycles = new SerialTask(() => this.runCycle());
  private readonly uploads = new SerialTask(() => this.runUploads());
  /** Aborts every request except the long poll. */
  private requestController = new AbortController();
  private pollController = new AbortController();
  private polling: Promise<void> = Promise.resolve();
  private isUploading = false;
  private isStopped = false;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly orgId: string,
  ) {
    this.cache = new OrganizationCache(context, orgId);
  }

  /** Runs a cycle that respects backoff. Never rejects: the store holds the result. */
  requestSync(): Promise<void> {
    this.stopPolling();
    return this.cycles.requestRun();
  }

  /** Clears backoff, and abandons the requests in flight, which can hang on a connection that no longer exists. */
  async restartSync(): Promise<void> {
    if (this.isStopped) return;
    this.requestController.abort();
    this.requestController = new AbortController();
    await this.clearBackoff();
    await this.requestSync();
  }

  async clearBackoff(): Promise<void> {
    await this.context.outbox.updateEntriesInMemory(
      (entry) => entry.orgId === this.orgId && isAwaitingRetry(entry),
      resetToPending,
    );
  }

  stopPolling(): void {
    this.pollController.abort();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.requestController.abort();
    this.stopPolling();
    this.cancelTimer?.();
    await Promise.all([this.cycles.waitUntilIdle(), this.uploads.waitUntilIdle(), this.polling]);
  }

  private get hasFailed(): boolean {
    return Boolean(this.context.store.getState().connection.syncErrors[this.orgId]);
  }

  private get isOnScreen(): boolean {
    const { services, store } = this.context;
    return services.appState.isForeground() && selectActiveOrgId(store.getState()) === this.orgId;
  }

  /**
   * After an outage, a pull can return entries to the queue, which must precede later ones: its success clears every
   * backoff, and a restored database resets the acknowledged entries.
   */
  private get needsPullBeforePush(): boolean {
    const entries = this.context.outbox.entries.filter((entry) => entry.orgId === this.orgId);
    return this.hasFailed && entries.some((entry) => isAwaitingRetry(entry) || entry.state === 'acknowledged');
  }

  private async runCycle(): Promise<void> {
    const { context, orgId } = this;
    await this.polling;
    if (this.isStopped) return;
    const { signal } = this.requestController;

    context.store.dispatch(setSyncing({ orgId, isSyncing: true }));
    await this.cache.load();
    await this.exchangeChanges(signal).catch(this.reportError);
    context.store.dispatch(setSyncing({ orgId, isSyncing: false }));

    void this.uploads.requestRun();
    this.scheduleNextCycle();
    if (!this.cycles.isQueued && !this.isStopped) this.polling = this.pollChanges();
  }

  private async exchangeChanges(signal: AbortSignal): Promise<void> {
    const { needsPullBeforePush } = this;
    if (needsPullBeforePush) await this.pull({ isLongPoll: false, signal });
    const hasPullFailed = needsPullBeforePush && this.hasFailed;
    await pushOperations(this.context, this.orgId, signal);
    if (!hasPullFailed) await this.pull({ isLongPoll: false, signal });
  }

  private async pollChanges(): Promise<void> {
    this.pollController = new AbortController();
    const { signal } = this.pollController;
    while (!signal.aborted && this.isOnScreen && !this.hasFailed) {
      await this.pull({ isLongPoll: true, signal });
    }
    if (this.hasFailed) this.scheduleNextCycle();
  }

  private async pull(options: { isLongPoll: boolean; signal: AbortSignal }): Promise<void> {
    const { context, orgId } = this;
    try {
      await pullChanges(context, this.cache, options);
      if (this.hasFailed) await this.clearBackoff();
      context.store.dispatch(setSyncError({ orgId, code: null }));
      context.store.dispatch(setLastSyncTime({ orgId, time: context.services.clock.getTime() }));
    } catch (error) {
      if (this.reportError(error) === 'NOT_A_MEMBER') {
        await removeMembership(context, this.cache).catch(this.reportError);
      }
    }
  }

  private async runUploads(): Promise<void> {
    this.isUploading = true;
    try {
      while (!this.isStopped && (await uploadNextPhoto(this.context, this.orgId, this.requestController.signal))) {
        void this.requestSync();
      }
    } catch (error) {
      this.reportError(error);
    }
    this.isUploading = false;
    this.scheduleNextCycle();
  }

  private reportError = (error: unknown): string => {
    const code = isAxiosError(error) ? toRequestFailure(error).code : 'STORAGE_FAILED';
    if (code !== 'ABORTED') this.context.store.dispatch(setSyncError({ orgId: this.orgId, code }));
    return code;
  };

  private scheduleNextCycle(): void {
    const { outbox, services } = this.context;
    this.cancelTimer?.();
    const entries = outbox.entries.filter((entry) => entry.orgId === this.orgId);
    if (this.isStopped || (!this.isOnScreen && !entries.some(isQueued))) return;

    const now = services.clock.getTime();
    const hasDueEntry =
      selectBatch(entries, now).length > 0 || (!this.isUploading && selectUpload(entries, now) !== undefined);
    const delayMs = Math.min(
      getNextWakeDelayMs(entries, now),
      this.hasFailed || hasDueEntry ? RECONNECT_DELAY_MS : Infinity,
    );
    if (delayMs < Infinity) this.cancelTimer = services.clock.startTimer(() => void this.requestSync(), delayMs);
  }
}
