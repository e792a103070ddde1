import { buildSchedule, type DateRange, type JobFilters } from './jobFilters';
import { formatCount } from './text';
import type { Job } from './types';

const RANGE_PHRASES: Record<DateRange, string> = {
  today: 'today',
  tomorrow: 'tomorrow',
  next14Days: 'the next 14 days',
};

interface EmptyRangeExplanation {
  message: string;
  /** The filter that hides jobs of the range. */
  hidingFilter?: 'mechanicIds' | 'scope';
}

/** Says why no job is in the range, and where there are some. */
export function explainEmptyRange(openJobs: readonly Job[], filters: JobFilters, now: Date): EmptyRangeExplanation {
  const countJobs = (overrides: Partial<JobFilters>) =>
    buildSchedule(openJobs, { ...filters, ...overrides }, now).inRange.length;
  const rangePhrase = RANGE_PHRASES[filters.range];

  const anyScopeCount = countJobs({ scope: 'all' });
  if (anyScopeCount > 0) {
    return {
      message: `This scope hides ${formatCount(anyScopeCount, 'job')} for ${rangePhrase}.`,
      hidingFilter: 'scope',
    };
  }

  const anyMechanicCount = countJobs({ mechanicIds: [] });
  if (anyMechanicCount > 0) {
    const message = `The rest of the workshop has ${formatCount(anyMechanicCount, 'job')} for ${rangePhrase}.`;
    return { message, hidingFilter: 'mechanicIds' };
  }

  const upcomingCount = countJobs({ range: 'next14Days' });
  const nextStep =
    upcomingCount === 0
      ? 'New jobs will show up here.'
      : `There ${upcomingCount === 1 ? 'is' : 'are'} ${formatCount(upcomingCount, 'job')} in the next 14 days.`;
  return { message: `Nothing is booked for ${rangePhrase}. ${nextStep}` };
}
