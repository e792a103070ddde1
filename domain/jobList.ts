import { groupByDay } from './dayGroups';
import {
  buildSchedule,
  type JobFilters,
  type JobSchedule,
  listVisibleJobs,
  sortByFirstEvent,
  type VisibleJob,
} from './jobFilters';
import type { Job } from './types';

const GROUP_TITLES = { earlier: 'Earlier, still open', later: 'Later' } as const;

export type CollapsibleGroup = keyof typeof GROUP_TITLES;

/** One row of the Jobs tab. */
export type JobListItem =
  | { type: 'heading'; key: string; title: string; jobCount: number }
  | { type: 'group'; key: CollapsibleGroup; title: string; jobCount: number; isExpanded: boolean }
  | ({ type: 'job'; key: string; hasDayHeading: boolean } & VisibleJob)
  | { type: 'emptyRange'; key: string; isCompact: boolean }
  | { type: 'noMatches'; key: string }
  | { type: 'historyLink'; key: string };

function buildJobItems(jobs: readonly VisibleJob[], hasDayHeading = false): JobListItem[] {
  return jobs.map(({ job, event }) => ({ type: 'job', key: job.id, job, event, hasDayHeading }));
}

function buildSection(title: string, jobItems: JobListItem[]): JobListItem[] {
  return jobItems.length === 0 ? [] : [{ type: 'heading', key: title, title, jobCount: jobItems.length }, ...jobItems];
}

function buildGroup(key: CollapsibleGroup, jobs: readonly VisibleJob[], isExpanded: boolean): JobListItem[] {
  if (jobs.length === 0) return [];
  const header: JobListItem = { type: 'group', key, title: GROUP_TITLES[key], jobCount: jobs.length, isExpanded };
  return isExpanded ? [header, ...buildJobItems(jobs)] : [header];
}

function buildVisibleSections({ inRange, unscheduled }: JobSchedule, now: Date): JobListItem[] {
  const days = groupByDay(inRange, ({ event }) => event.time, now);
  return [
    ...days.flatMap(({ title, data }) => buildSection(title, buildJobItems(data, true))),
    ...buildSection('Unscheduled', buildJobItems(unscheduled)),
  ];
}

export function buildScheduleItems(
  openJobs: readonly Job[],
  filters: JobFilters,
  expandedGroups: Record<CollapsibleGroup, boolean>,
  now: Date,
): JobListItem[] {
  const schedule = buildSchedule(openJobs, filters, now);
  // The full empty state would push the Unscheduled section off screen.
  const emptyRange: JobListItem = { type: 'emptyRange', key: 'emptyRange', isCompact: schedule.unscheduled.length > 0 };
  return [
    ...buildGroup('earlier', schedule.earlier, expandedGroups.earlier),
    ...(schedule.inRange.length === 0 ? [emptyRange] : []),
    ...buildVisibleSections(schedule, now),
    ...buildGroup('later', schedule.later, expandedGroups.later),
  ];
}

/** Lists every one of `matchingJobs`, those that pass the filters first. */
export function buildSearchItems(matchingJobs: readonly Job[], filters: JobFilters, now: Date): JobListItem[] {
  const historyLink: JobListItem = { type: 'historyLink', key: 'historyLink' };
  if (matchingJobs.length === 0) return [{ type: 'noMatches', key: 'noMatches' }, historyLink];

  const schedule = buildSchedule(matchingJobs, filters, now);
  const visibleJobs = new Set(listVisibleJobs(schedule).map(({ job }) => job));
  const otherJobs = sortByFirstEvent(matchingJobs.filter((job) => !visibleJobs.has(job)));
  return [
    ...buildVisibleSections(schedule, now),
    ...buildSection('Outside these filters', buildJobItems(otherJobs)),
    historyLink,
  ];
}
