import { endOfDay, startOfDay } from 'date-fns';

import { formatDay, getRelativeDayName } from './dateFormat';

interface DayGroup<Item> {
  /** "Today · Tue 12 Jan" or "Fri 15 Jan". */
  title: string;
  data: Item[];
}

function formatDayHeading(time: number, now: Date): string {
  const dayName = getRelativeDayName(time, now);
  return dayName ? `${dayName} · ${formatDay(time, now)}` : formatDay(time, now);
}

/** Groups items, which must be sorted by time in either direction, by their day in the device time zone. */
export function groupByDay<Item>(items: readonly Item[], getTime: (item: Item) => number, now: Date): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  let day: { start: number; end: number; data: Item[] } | undefined;
  for (const item of items) {
    const time = getTime(item);
    if (!day || time < day.start || time > day.end) {
      day = { start: startOfDay(time).getTime(), end: endOfDay(time).getTime(), data: [] };
      groups.push({ title: formatDayHeading(time, now), data: day.data });
    }
    day.data.push(item);
  }
  return groups;
}
