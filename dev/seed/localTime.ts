import { addDays, parse } from 'date-fns';

/** Returns `time` ("09:30") on the day `dayOffset` days from today, in the time zone of this process, as ISO 8601. */
export function getLocalTime(dayOffset: number, time: string): string {
  return parse(time, 'HH:mm', addDays(new Date(), dayOffset)).toISOString();
}
