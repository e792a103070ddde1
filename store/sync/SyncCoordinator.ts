import { type Change, getEntryGroup, isQueued, type NewEntry, type OutboxEntry } from '../../domain/outbox/entries';
import { getRemainingHoldMs, isAwaitingRetry, resetToPending } from '../../domain/outbox/queue';
import type { Job } from '../../domain/types';
import { fetchAccount } from '../../services/api/syncApi';
import type { Unsubscribe } from '../../services/coreServices';
import { selectActiveOrgId, selectWorkspace } from '../selectors';
import { mergeAccount } from '../slices/account';
import { setConnected } from '../slices/connection';
import { OrganizationSync } from './OrganizationSync';
import { matchEntries } from './Outbox';
import type { SyncContext } from './syncContext';

/** The screens' entry point to sync. It routes each user action and device event to the organizations that it concerns. */
export class SyncCoordinator {
  private readonly syncsByOrgId = new Map<string, OrganizationSync>();
  private subscriptions: Unsubscribe[] = [];
  private activeOrgId: string | null = null;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {}

  start(): void {
    const { services, store } = this.context;
    this.activeOrgId = selectActiveOrgId(store.getState());
    this.subscriptions = [
      store.subscribe(() => this.handleStoreChange()),
      services.network.onChange((isConnected) => this.handleNetworkChange(isConnected)),
      services.appState.onChange((isForeground) => this.handleAppStateChange(isForeground)),
      services.push.onMessage(({ orgId }) => {
        if (orgId in store.getState().account.organizations) void this.getSync(orgId).requestSync();
      }),
    ];
    // Sync does not depend on push messages, so a failed registration only delays changes until the next pull.
    services.push.register().catch(() => {});
    this.restartAll();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await Promise.all(Array.from(this.syncsByOrgId.values(), (sync) => sync.stop()));
  }

  /** Queues `changes` for the active organization. They are saved when this resolves; a rejection means that none is. */
  async saveChanges(changes: readonly Change[]): Promise<OutboxEntry[]> {
    const workspace = selectWorkspace(this.context.store.getState());
    if (!workspace) throw new Error('saveChanges needs the workspace of an active organization');
    const entries = await this.context.outbox.addEntries(workspace, changes);
    void this.getSync(workspace.organization.id).requestSync();
    return entries;
  }

  /** Like `saveChanges`, for work that was recorded earlier and can belong to any organization. */
  async saveEntries(entries: readonly NewEntry[]): Promise<void> {
    await this.context.outbox.appendEntries(entries);
    for (const orgId of new Set(entries.map((entry) => entry.orgId))) void this.getSync(orgId).requestSync();
  }

  /** Clears backoff and runs a cycle, whatever the connectivity flag says. Resolves to false when a push or pull failed. */
  async syncNow(): Promise<boolean> {
    const orgIds = this.listOrgIdsToSync();
    await Promise.all(
      orgIds.map(async (orgId) => {
        await this.getSync(orgId).clearBackoff();
        await this.getSync(orgId).requestSync();
      }),
    );
    const { connection, outbox } = this.context.store.getState();
    return orgIds.every((orgId) => !connection.syncErrors[orgId]) && !outbox.entries.some(isAwaitingRetry);
  }

  /** Queues a flagged entry again, with the entries that depend on it. */
  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.context.outbox.updateEntries(this.matchGroup(entry), resetToPending);
    void this.getSync(entry.orgId).requestSync();
  }

  /** Deletes a flagged entry or an unsent photo, with the entries that depend on it. */
  async discardEntry(entry: OutboxEntry): Promise<void> {
    await this.context.outbox.removeEntries(this.matchGroup(entry));
    void this.getSync(entry.orgId).requestSync();
  }

  /** Deletes a Delivered or Cancelled entry. Resolves to false when its hold has ended. */
  async undoEntry({ sequence, orgId }: OutboxEntry): Promise<boolean> {
    const { outbox, services } = this.context;
    const removedCount = await outbox.removeEntries(
      (entry) => entry.sequence === sequence && getRemainingHoldMs(entry, services.clock.getTime()) > 0,
    );
    void this.getSync(orgId).requestSync();
    return removedCount > 0;
  }

  /** Makes a job from a History page available to the screens. The store has it when this returns. */
  cacheJob(job: Job): Promise<void> {
    return this.getSync(job.orgId).cache.addJob(job);
  }

  /** Rejects when the server cannot be reached. */
  async refreshAccount(): Promise<void> {
    const { http, store } = this.context;
    const account = await fetchAccount(http);
    store.dispatch(mergeAccount(account));
    for (const orgId of Object.keys(store.getState().account.organizations)) {
      if (!account.organizations.some(({ id }) => id === orgId)) void this.getSync(orgId).requestSync();
    }
  }

  private matchGroup(root: OutboxEntry) {
    return matchEntries(getEntryGroup(root, this.context.outbox.entries));
  }

  private getSync(orgId: string): OrganizationSync {
    const sync = this.syncsByOrgId.get(orgId) ?? new OrganizationSync(this.context, orgId);
    this.syncsByOrgId.set(orgId, sync);
    if (this.isStopped) void sync.stop();
    return sync;
  }

  /** Returns the active organization and every organization with queued entries. */
  private listOrgIdsToSync(): string[] {
    const orgIds = new Set(this.context.outbox.entries.filter(isQueued).map(({ orgId }) => orgId));
    if (this.activeOrgId) orgIds.add(this.activeOrgId);
    return Array.from(orgIds);
  }

  private restartAll(): void {
    for (const orgId of this.listOrgIdsToSync()) void this.getSync(orgId).restartSync();
    // Without a connection, the stored account stays in use.
    this.refreshAccount().catch(() => {});
  }

  private handleStoreChange(): void {
    const orgId = selectActiveOrgId(this.context.store.getState());
    if (orgId === this.activeOrgId) return;
    if (this.activeOrgId) this.getSync(this.activeOrgId).stopPolling();
    this.activeOrgId = orgId;
    if (orgId) void this.getSync(orgId).requestSync();
  }

  private handleNetworkChange(isConnected: boolean): void {
    const { store } = this.context;
    if (isConnected === store.getState().connection.isConnected) return;
    store.dispatch(setConnected(isConnected));
    if (isConnected) this.restartAll();
  }

  private handleAppStateChange(isForeground: boolean): void {
    if (isForeground) this.restartAll();
    else for (const sync of this.syncsByOrgId.values()) sync.stopPolling();
  }
}
