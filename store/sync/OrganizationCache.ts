import { Mutex } from 'async-mutex';

import { getEntityId } from '../../domain/outbox/entries';
import type { Job } from '../../domain/types';
import { evictOldJobs, type Workspace } from '../../domain/workspace';
import { CacheStorage } from '../persistence/CacheStorage';
import { selectUserId } from '../selectors';
import { removeOrganization, saveOrganization } from '../slices/account';
import { setCache } from '../slices/caches';
import type { SyncContext } from './syncContext';

/** One organization's server-confirmed data, in the store and in device storage. */
export class OrganizationCache {
  private readonly cacheStorage: CacheStorage;
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: SyncContext,
    readonly orgId: string,
  ) {
    this.cacheStorage = new CacheStorage(context.storage, orgId, context.services.createId);
  }

  get workspace(): Workspace | undefined {
    return this.context.store.getState().caches[this.orgId];
  }

  /** Leaves an unreadable cache unloaded, so that the next pull replaces it with a snapshot. */
  async load(): Promise<void> {
    if (this.workspace) return;
    const workspace = await this.mutex.runExclusive(() => this.cacheStorage.read()).catch(() => undefined);
    if (!workspace) return;
    const retainedIds = new Set(this.context.outbox.entries.map(getEntityId));
    this.context.store.dispatch(setCache(evictOldJobs(workspace, retainedIds)));
  }

  /** Shows `workspace` at once, and resolves when it is stored. */
  async save(workspace: Workspace): Promise<void> {
    const { store } = this.context;
    const member = workspace.members.find(({ userId }) => userId === selectUserId(store.getState()));
    store.dispatch(setCache(workspace));
    if (member) store.dispatch(saveOrganization({ ...workspace.organization, role: member.role }));
    await this.mutex.runExclusive(() => this.cacheStorage.write(workspace));
  }

  /** Adds an older job from a History page, unless the change feed has delivered a newer copy or its deletion. */
  async addJob(job: Job): Promise<void> {
    const { workspace } = this;
    if (!workspace || workspace.jobs.get(job.id) || workspace.deletedIds.includes(job.id)) return;
    await this.save({ ...workspace, jobs: workspace.jobs.merge([job]) });
  }

  async remove(): Promise<void> {
    await this.mutex.runExclusive(() => this.cacheStorage.clear());
    this.context.store.dispatch(removeOrganization(this.orgId));
  }
}
