import { eachDayOfInterval, startOfDay } from 'date-fns';

import { getDateInterval, listJobEvents, sortByFirstEvent, type VisibleJob } from './jobFilters';
import { compareText } from './text';
import type { Job, Member } from './types';

export interface DayLoad {
  /** The start of the local day, in epoch milliseconds. */
  day: number;
  jobCount: number;
}

export interface MechanicLoad {
  /** Null for Unassigned. */
  userId: string | null;
  name: string;
  /** Includes jobs without a date in the 14 days. */
  openJobCount: number;
  days: DayLoad[];
}

export const UNASSIGNED_NAME = 'Unassigned';

const getDay = (time: number) => startOfDay(time).getTime();

/** A job counts once on each day on which it has a collection or a drop-off, as it does in the Jobs tab's ranges. */
function countJobsByDay(jobs: readonly Job[], days: number[]): DayLoad[] {
  const jobDays = jobs.map((job) => listJobEvents(job).map(({ time }) => getDay(time)));
  return days.map((day) => ({ day, jobCount: jobDays.filter((eventDays) => eventDays.includes(day)).length }));
}

/** Returns the next 14 days for the whole workshop, and for each of `members` by name, followed by Unassigned. */
export function buildWorkload(openJobs: readonly Job[], members: readonly Member[], now: Date) {
  const { start, end } = getDateInterval('next14Days', now);
  const days = eachDayOfInterval({ start, end: end - 1 }).map(Number);
  const assignees = members
    .map(({ userId, displayName }) => ({ userId, name: displayName }))
    .sort((first, second) => compareText(first.name, second.name));

  const mechanics = [...assignees, { userId: null, name: UNASSIGNED_NAME }].map((assignee): MechanicLoad => {
    const jobs = openJobs.filter((job) => job.assignedMechanicId === assignee.userId);
    return { ...assignee, openJobCount: jobs.length, days: countJobsByDay(jobs, days) };
  });
  return { totals: countJobsByDay(openJobs, days), mechanics };
}

/** Lists the jobs that `buildWorkload` counts for `userId` on `day`, or all their open jobs when `day` is omitted. */
export function listWorkloadJobs(openJobs: readonly Job[], userId: string | null, day?: number): VisibleJob[] {
  const jobs = openJobs.filter((job) => job.assignedMechanicId === userId);
  if (day === undefined) return sortByFirstEvent(jobs);
  return jobs
    .flatMap((job) => {
      const event = listJobEvents(job).find(({ time }) => getDay(time) === day);
      return event ? { job, event } : [];
    })
    .sort((first, second) => first.event.time - second.event.time);
}

export const getWeekDays = (days: readonly DayLoad[], weekIndex: number) =>
  days.slice(weekIndex * 7, weekIndex * 7 + 7);

export const getMaxJobCount = (days: readonly DayLoad[]) => Math.max(...days.map(({ jobCount }) => jobCount));
