import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { cacheSearchTexts } from '../domain/jobSearch';
import { selectCustomers, selectJobs } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Normalizing this many jobs takes a fraction of a frame. */
const BATCH_SIZE = 50;
const BATCH_DELAY_MS = 16;

/** Normalizes the searchable text of the cached jobs in the background, so that the first keystroke does not have to. */
export function useSearchIndexing(): void {
  const { clock } = useServices();
  const jobs = useAppSelector(selectJobs)?.getAll();
  const customers = useAppSelector(selectCustomers);

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function scheduleBatch(startIndex: number) {
      if (!jobs || !customers || startIndex >= jobs.length) return;
      cancelTimer = clock.startTimer(() => {
        cacheSearchTexts(jobs.slice(startIndex, startIndex + BATCH_SIZE), customers);
        scheduleBatch(startIndex + BATCH_SIZE);
      }, BATCH_DELAY_MS);
    }

    scheduleBatch(0);
    return () => cancelTimer?.();
  }, [clock, jobs, customers]);
}
