import { differenceInCalendarDays, differenceInMinutes, isSameYear } from 'date-fns';

/** A Date, an ISO 8601 date-time or epoch milliseconds. */
type DateInput = Date | string | number;

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** An Intl formatter is slow to construct and keeps its time zone, so it is rebuilt only when the UTC offset changes. */
function createFormatter(options: Intl.DateTimeFormatOptions): (date: DateInput) => string {
  let cached: { utcOffset: number; formatter: Intl.DateTimeFormat } | undefined;
  return (date) => {
    const utcOffset = new Date().getTimezoneOffset();
    if (cached?.utcOffset !== utcOffset) cached = { utcOffset, formatter: new Intl.DateTimeFormat(undefined, options) };
    return cached.formatter.format(new Date(date));
  };
}

const formatDayWithoutYear = createFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
const formatDayWithYear = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

const formatLocaleTime = createFormatter({ timeStyle: 'short' });

/** Returns "09:30", or "9:30 AM" with a no-break space. Like every function here, it follows the device locale. */
export const formatTime = (date: DateInput) => formatLocaleTime(date).replace(' ', '\u00a0');

/** Returns "Tue". */
export const formatWeekday = createFormatter({ weekday: 'short' });

/** Returns "Tue 12 Jan", or "12 Jan 2026" outside the year of `now`. */
export function formatDay(date: DateInput, now: DateInput): string {
  return isSameYear(date, now) ? formatDayWithoutYear(date) : formatDayWithYear(date);
}

/** Returns "Yesterday", "Today" or "Tomorrow", and undefined for any other day. */
export function getRelativeDayName(date: DateInput, now: DateInput): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
}

/** Returns "Today" or "Fri 15 Jan". */
export function formatRelativeDay(date: DateInput, now: DateInput): string {
  return getRelativeDayName(date, now) ?? formatDay(date, now);
}

/** Returns "today" or "Fri 15 Jan", for use inside a sentence. */
export function formatInlineDay(date: DateInput, now: DateInput): string {
  return getRelativeDayName(date, now)?.toLowerCase() ?? formatDay(date, now);
}

/** Returns "Today, 09:30" or "Fri 15 Jan, 16:00". */
export function formatDateTime(date: DateInput, now: DateInput): string {
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}

/** Returns the end of a sentence: "just now", "5 min ago", "today, 09:30" or "Fri 8 Jan, 16:00". */
export function formatRelativeTime(date: DateInput, now: DateInput): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  return `${formatInlineDay(date, now)}, ${formatTime(date)}`;
}

/** Returns "09:30" for today, "Mon" for the six days before, then "4 Jan", or "4 Jan 2026" outside the year of `now`. */
export function formatCompactTime(date: DateInput, now: DateInput): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return formatTime(date);
  if (dayCount > 0 && dayCount < 7) return formatWeekday(date);
  return isSameYear(date, now) ? formatDayAndMonth(date) : formatDayWithYear(date);
}
