import isEqual from 'fast-deep-equal';

import { LIMITS } from '../constants/rules.generated';
import type { ChangeFeed } from '../types/api.generated';
import { EntityTable } from './entityTable';
import type { Customer, Job, Member, Organization, Template } from './types';

/** One organization's data on the device. */
export interface Workspace {
  /** The position in the change feed that the server-confirmed data reflects. */
  cursor: string;
  organization: Organization;
  jobs: EntityTable<Job>;
  customers: EntityTable<Customer>;
  /** Includes removed members, whose names stay on past work. */
  members: readonly Member[];
  templates: readonly Template[];
  /** Entities deleted since start-up, which a History page that was fetched earlier can still hold. */
  deletedIds: readonly string[];
}

export function createWorkspace(snapshot: ChangeFeed): Workspace {
  return {
    ...snapshot,
    jobs: EntityTable.fromEntities<Job>(snapshot.jobs),
    customers: EntityTable.fromEntities(snapshot.customers),
  };
}

/** Keeps the previous reference for an equal value, so that its subscribers do not re-render. */
const keepIfEqual = <Value>(previous: Value, next: Value) => (isEqual(previous, next) ? previous : next);

export function mergeList<Entity extends { id: string }>(
  list: readonly Entity[],
  entities: readonly Entity[],
  deletedIds: readonly string[] = [],
): readonly Entity[] {
  const entitiesById = new Map([...list, ...entities].map((entity) => [entity.id, entity]));
  for (const id of deletedIds) entitiesById.delete(id);
  return keepIfEqual(list, Array.from(entitiesById.values()));
}

export function applyChangeFeed(workspace: Workspace, feed: ChangeFeed): Workspace {
  if (feed.cursor === workspace.cursor) return workspace;
  return {
    cursor: feed.cursor,
    organization: keepIfEqual(workspace.organization, feed.organization),
    jobs: workspace.jobs.merge(feed.jobs, feed.deletedIds),
    customers: workspace.customers.merge(feed.customers, feed.deletedIds),
    members: mergeList(workspace.members, feed.members),
    templates: mergeList(workspace.templates, feed.templates, feed.deletedIds),
    deletedIds: keepIfEqual(workspace.deletedIds, [...workspace.deletedIds, ...feed.deletedIds]),
  };
}

/** Orders finished jobs as the server does: by `completedAt`, then `id`, both descending. */
export function compareByCompletion(first: Job, second: Job): number {
  if (first.completedAt === second.completedAt) return first.id < second.id ? 1 : -1;
  return (first.completedAt ?? '') < (second.completedAt ?? '') ? 1 : -1;
}

/** Removes the finished jobs past MAX_CACHED_FINISHED_JOBS, except `retainedIds`. */
export function evictOldJobs(workspace: Workspace, retainedIds: ReadonlySet<string>): Workspace {
  const evictedIds = workspace.jobs
    .getAll()
    .filter((job) => job.completedAt !== null)
    .sort(compareByCompletion)
    .slice(LIMITS.MAX_CACHED_FINISHED_JOBS)
    .map((job) => job.id)
    .filter((id) => !retainedIds.has(id));
  return evictedIds.length === 0 ? workspace : { ...workspace, jobs: workspace.jobs.merge([], evictedIds) };
}
