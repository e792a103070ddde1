import { isSameHour, startOfHour } from 'date-fns';

import { type DatedJob, getDateInterval, type JobFilters, listJobEvents, SCOPE_EVENT_KINDS } from '../jobFilters';
import type { Job } from '../types';
import { type Coordinates, getDistanceMeters } from './coordinates';
import { type PinnedJob, splitByPin } from './jobLocations';
import { orderStops } from './routeOrder';

interface RouteStop extends PinnedJob {
  /** Starts at 1. */
  stopNumber: number;
  /** In a straight line from the previous stop, or from the origin. */
  distanceMeters: number;
}

export interface DayRoute {
  day: 'today' | 'tomorrow';
  stops: RouteStop[];
  totalMeters: number;
  /** The number of remaining stops that are left out because their job has no pin. */
  unpinnedCount: number;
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

/** Plans tomorrow when `filters.range` is tomorrow, and otherwise today. */
export function planDayRoute(openJobs: readonly Job[], filters: JobFilters, origin: Coordinates, now: Date): DayRoute {
  const day = filters.range === 'tomorrow' ? 'tomorrow' : 'today';
  const remainingStops = openJobs.flatMap((job) => listRemainingStops(job, { ...filters, range: day }, now));
  const { pinned, unpinned } = splitByPin(remainingStops);
  const timedStops = pinned.map((stop) => ({ ...stop, timeSlot: startOfHour(stop.event.time).getTime() }));

  const stops = orderStops(origin, timedStops).map((stop, index, orderedStops) => ({
    ...stop,
    stopNumber: index + 1,
    distanceMeters: getDistanceMeters(orderedStops[index - 1]?.coordinates ?? origin, stop.coordinates),
  }));
  const totalMeters = stops.reduce((sum, { distanceMeters }) => sum + distanceMeters, 0);
  return { day, stops, totalMeters, unpinnedCount: unpinned.length };
}
