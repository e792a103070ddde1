import { isSameHour, startOfHour } from 'date-fns';

import {
  type DatedJob,
  getDateInterval,
  type JobFilters,
  listJobEvents,
  SCOPE_EVENT_KINDS,
  type VisibleJob,
} from '../jobFilters';
import type { Job, Scope } from '../types';
import { type Coordinates, getDistanceMeters } from './coordinates';
import { type PinnedJob, splitByPin } from './jobLocations';
import { orderStops } from './routeOrder';

interface RouteStop extends PinnedJob {
  /** Starts at 1. */
  stopNumber: number;
  /** In a straight line from the previous stop, or from the origin. */
  distanceMeters: number;
}

export type ExclusionReason = 'noPin' | 'collected' | 'laterDay' | 'unscheduled';

interface ExcludedJob extends VisibleJob {
  exclusionReason: ExclusionReason;
}

export interface DayRoute {
  day: 'today' | 'tomorrow';
  scope: Scope;
  stops: RouteStop[];
  totalMeters: number;
  /** The jobs that have no stop. Those that lack only a pin are first. */
  excludedJobs: ExcludedJob[];
}

/** A collection remains until the job leaves `booked`, and a drop-off while the job is open, even past its time. */
function listRemainingStops(job: Job, { range, scope }: JobFilters, now: Date): DatedJob[] {
  const { start, end } = getDateInterval(range, now);
  const [first, second] = listJobEvents(job)
    .filter(({ kind, time }) => SCOPE_EVENT_KINDS[scope].includes(kind) && time >= start && time < end)
    .filter(({ kind }) => kind === 'dropoff' || job.status === 'booked');
  if (!first) return [];
  // A collection and a drop-off in the same hour are one visit.
  const events = second && !isSameHour(first.time, second.time) ? [first, second] : [first];
  return events.map((event) => ({ job, event }));
}

function getExclusionReason({ job, event }: VisibleJob, dayFilters: JobFilters, now: Date): ExclusionReason {
  if (!event) return 'unscheduled';
  if (event.time >= getDateInterval(dayFilters.range, now).end) return 'laterDay';
  return listRemainingStops(job, dayFilters, now).length > 0 ? 'noPin' : 'collected';
}

/** Plans tomorrow when `filters.range` is tomorrow, and otherwise today. */
export function planDayRoute(
  jobs: readonly VisibleJob[],
  filters: JobFilters,
  origin: Coordinates,
  now: Date,
): DayRoute {
  const day = filters.range === 'tomorrow' ? 'tomorrow' : 'today';
  const dayFilters: JobFilters = { ...filters, range: day };
  const { pinned } = splitByPin(jobs.flatMap(({ job }) => listRemainingStops(job, dayFilters, now)));
  const timedStops = pinned.map((stop) => ({ ...stop, timeSlot: startOfHour(stop.event.time).getTime() }));

  const stops = orderStops(origin, timedStops).map((stop, index, orderedStops) => ({
    ...stop,
    stopNumber: index + 1,
    distanceMeters: getDistanceMeters(orderedStops[index - 1]?.coordinates ?? origin, stop.coordinates),
  }));
  const totalMeters = stops.reduce((sum, { distanceMeters }) => sum + distanceMeters, 0);

  const routedJobs = new Set(stops.map(({ job }) => job));
  const excludedJobs = jobs
    .filter(({ job }) => !routedJobs.has(job))
    .map((item) => ({ ...item, exclusionReason: getExclusionReason(item, dayFilters, now) }))
    .sort((first, second) => Number(second.exclusionReason === 'noPin') - Number(first.exclusionReason === 'noPin'));
  return { day, scope: filters.scope, stops, totalMeters, excludedJobs };
}
