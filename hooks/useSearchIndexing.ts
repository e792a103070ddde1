import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getShardTextIndex } from '../domain/booking/customerSearch';
import { cacheSearchTexts } from '../domain/jobSearch';
import { selectCustomers, selectIsManager, selectJobs } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Indexing one shard takes a fraction of a frame. */
const SHARD_DELAY_MS = 16;

/** Indexes the cached jobs, and for a manager the customers, in the background, so that the first keystroke does not. */
export function useSearchIndexing(): void {
  const { clock } = useServices();
  const jobs = useAppSelector(selectJobs);
  const customers = useAppSelector(selectCustomers);
  const isManager = useAppSelector(selectIsManager);

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function scheduleShard(shardIndex: number) {
      const jobShard = jobs?.shards[shardIndex];
      const customerShard = customers?.shards[shardIndex];
      if (!customers || !jobShard || !customerShard) return;
      cancelTimer = clock.startTimer(() => {
        cacheSearchTexts(Array.from(jobShard.values()), customers);
        if (isManager) getShardTextIndex(customerShard);
        scheduleShard(shardIndex + 1);
      }, SHARD_DELAY_MS);
    }

    scheduleShard(0);
    return () => cancelTimer?.();
  }, [clock, jobs, customers, isManager]);
}
