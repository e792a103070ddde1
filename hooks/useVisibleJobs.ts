import { useMemo } from 'react';

import { buildSchedule, listVisibleJobs, type VisibleJob } from '../domain/jobFilters';
import { selectOpenJobs } from '../store/selectors';
import { selectJobFilters } from '../store/slices/filters';
import { useAppSelector } from './useStore';
import { useToday } from './useToday';

/** Returns the open jobs that pass the shared filters, in the order of their leading events. Unscheduled jobs are last. */
export function useVisibleJobs(): VisibleJob[] {
  const openJobs = useAppSelector(selectOpenJobs);
  const filters = useAppSelector(selectJobFilters);
  const today = useToday();
  return useMemo(() => listVisibleJobs(buildSchedule(openJobs, filters, today)), [openJobs, filters, today]);
}
