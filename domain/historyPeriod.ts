import { addDays, startOfDay, startOfYear } from 'date-fns';

import { formatDay } from './dateFormat';
import type { HistoryFilter } from './jobHistory';

export const PERIOD_PRESETS = {
  anyTime: { label: 'Any time', getFirstDay: () => null },
  today: { label: 'Today', getFirstDay: (now: Date) => now },
  last7Days: { label: 'Last 7 days', getFirstDay: (now: Date) => addDays(now, -6) },
  last30Days: { label: 'Last 30 days', getFirstDay: (now: Date) => addDays(now, -29) },
  thisYear: { label: 'This year', getFirstDay: (now: Date) => startOfYear(now) },
} as const;

export type PeriodPreset = keyof typeof PERIOD_PRESETS;

/** Both days are included. Each is a time on that day in epoch milliseconds, or null for no limit. */
export interface CustomPeriod {
  firstDay: number | null;
  lastDay: number | null;
}

export type HistoryPeriod = PeriodPreset | CustomPeriod;

export function getPeriodBounds(
  period: HistoryPeriod,
  now: Date,
): Pick<HistoryFilter, 'completedFrom' | 'completedBefore'> {
  const { firstDay, lastDay } =
    typeof period === 'string' ? { firstDay: PERIOD_PRESETS[period].getFirstDay(now), lastDay: null } : period;
  return {
    completedFrom: firstDay === null ? undefined : startOfDay(firstDay).toISOString(),
    completedBefore: lastDay === null ? undefined : startOfDay(addDays(lastDay, 1)).toISOString(),
  };
}

export function formatPeriod(period: HistoryPeriod, now: Date): string {
  if (typeof period === 'string') return PERIOD_PRESETS[period].label;
  const [firstDay, lastDay] = [period.firstDay, period.lastDay].map((day) =>
    day === null ? null : formatDay(day, now),
  );
  if (firstDay && lastDay) return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
  if (firstDay) return `From ${firstDay}`;
  return lastDay ? `Until ${lastDay}` : PERIOD_PRESETS.anyTime.label;
}
