import { differenceInCalendarDays, isSameDay } from 'date-fns';

import { formatInlineDay, formatTime, formatWeekday } from './dateFormat';
import type { JobEvent } from './jobFilters';

const EVENT_LABELS: Record<JobEvent['kind'], string> = { collection: 'Collect', dropoff: 'Drop-off' };

/** Returns "Collect 09:30". */
export const formatEventTime = ({ kind, time }: JobEvent) => `${EVENT_LABELS[kind]} ${formatTime(time)}`;

/** Returns "Collect 09:30" for an event today, "Collect Fri 15 Jan, 09:30" for another, and "No date" for none. */
export function formatEvent(event: JobEvent | null, now: Date): string {
  if (!event) return 'No date';
  if (isSameDay(event.time, now)) return formatEventTime(event);
  return `${EVENT_LABELS[event.kind]} ${formatInlineDay(event.time, now)}, ${formatTime(event.time)}`;
}

/** Returns "Drop-off 16:00" on the day of `leadingEvent`, and otherwise only the day: "Drop-off Fri". */
export function formatSecondaryEvent(event: JobEvent, leadingEvent: JobEvent, now: Date): string {
  if (isSameDay(event.time, leadingEvent.time)) return formatEventTime(event);
  const dayOffset = differenceInCalendarDays(event.time, now);
  // A weekday alone is unambiguous only within the coming week.
  const day = dayOffset > 0 && dayOffset < 7 ? formatWeekday(event.time) : formatInlineDay(event.time, now);
  return `${EVENT_LABELS[event.kind]} ${day}`;
}
