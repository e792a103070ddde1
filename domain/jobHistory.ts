import { weakMapMemoize } from '@reduxjs/toolkit';

import { matchesMechanics } from './jobFilters';
import { createSearchPredicate } from './jobSearch';
import type { Job } from './types';
import { compareByCompletion, type Workspace } from './workspace';

/** The parameters of GET /orgs/{orgId}/history. */
export interface HistoryFilter {
  search?: string;
  /** An inclusive ISO 8601 date-time in UTC. */
  completedFrom?: string;
  /** An exclusive ISO 8601 date-time in UTC. */
  completedBefore?: string;
  mechanicIds?: readonly string[];
  customerId?: string;
}

export type FinishedJob = Job & { completedAt: string };

const isFinishedJob = (job: Job): job is FinishedJob => job.completedAt !== null;

function createHistoryPredicate(filter: HistoryFilter, { customers }: Workspace) {
  const { search = '', completedFrom, completedBefore, mechanicIds = [], customerId } = filter;
  const matchesSearch = createSearchPredicate(search, customers);
  return (job: FinishedJob) =>
    (!customerId || job.customerId === customerId) &&
    (!completedFrom || job.completedAt >= completedFrom) &&
    (!completedBefore || job.completedAt < completedBefore) &&
    matchesMechanics(job, mechanicIds) &&
    matchesSearch(job);
}

const listCachedFinishedJobs = weakMapMemoize((jobs: Workspace['jobs']) =>
  jobs.getAll().filter(isFinishedJob).sort(compareByCompletion),
);

/**
 * Returns the finished jobs that match `filter`, newest first. The workspace takes precedence over `fetchedJobs`, which
 * can predate a reopening or a deletion.
 */
export function listHistoryJobs(
  workspace: Workspace,
  fetchedJobs: readonly Job[],
  filter: HistoryFilter,
): FinishedJob[] {
  const uncachedJobs = fetchedJobs
    .filter(isFinishedJob)
    .filter(({ id }) => !workspace.jobs.get(id) && !workspace.deletedIds.includes(id));
  return listCachedFinishedJobs(workspace.jobs)
    .concat(uncachedJobs)
    .filter(createHistoryPredicate(filter, workspace))
    .sort(compareByCompletion);
}
