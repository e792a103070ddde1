import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { removeInvalidCharacters } from '../domain/fieldSchemas';
import { type FinishedJob, type HistoryFilter, listHistoryJobs } from '../domain/jobHistory';
import { useListHistoryInfiniteQuery } from '../store/endpoints/history';
import { selectSyncError, selectWorkspace } from '../store/selectors';
import { useDebouncedValue } from './useDebouncedValue';
import { useAppSelector } from './useStore';

const SEARCH_DEBOUNCE_MS = 300;

interface JobHistory {
  jobs: FinishedJob[];
  hasMore: boolean;
  /** True while the server's response can still add to `jobs`. */
  isLoading: boolean;
  /** Set when the last request failed, so that older jobs can be missing. */
  errorCode: string | undefined;
  loadMore: () => void;
  retryPageRequest: () => void;
}

/**
 * Lists finished jobs, newest first. Each page shows at once from the cache, and the server's page then fills in what
 * the cache lacks. The server is paged from its newest job, since an opened older job makes the cache non-contiguous.
 *
 * `filter` must be memoized: a new reference returns to the first page.
 */
export function useJobHistory(filter: HistoryFilter, pageSize: number): JobHistory {
  const workspace = useAppSelector(selectWorkspace);
  const isServerReachable = useAppSelector((state) => state.connection.isConnected && !selectSyncError(state));
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const pageCount = paging.filter === filter ? paging.pageCount : 1;

  const search = removeInvalidCharacters(filter.search ?? '').trim();
  const debouncedSearch = useDebouncedValue(search, SEARCH_DEBOUNCE_MS);
  const isDebouncing = search !== debouncedSearch;
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = useListHistoryInfiniteQuery(
    workspace ? { ...filter, search: debouncedSearch, orgId: workspace.organization.id, limit: pageSize } : skipToken,
  );
  const pages = currentData?.pages;
  const errorCode = isFetching ? undefined : error?.code;

  const needsNextPage = pages !== undefined && pages.length < pageCount && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, pages, fetchNextPage]);

  const retryPageRequest = () => void (pages && hasNextPage ? fetchNextPage() : refetch());
  const retryFailedRequest = useEffectEvent(() => errorCode && retryPageRequest());
  useEffect(() => {
    if (isServerReachable) retryFailedRequest();
  }, [isServerReachable]);

  const matchingJobs = useMemo(
    () => (workspace ? listHistoryJobs(workspace, pages?.flatMap((page) => page.jobs) ?? [], filter) : []),
    [workspace, pages, filter],
  );
  const jobs = useMemo(() => matchingJobs.slice(0, pageCount * pageSize), [matchingJobs, pageCount, pageSize]);
  const hasMore = matchingJobs.length > jobs.length || (hasNextPage && !isDebouncing);

  function loadMore() {
    // Counting full pages makes the call idempotent while a page request is in flight.
    if (hasMore) setPaging({ filter, pageCount: Math.max(Math.floor(jobs.length / pageSize), pages?.length ?? 0) + 1 });
  }

  return { jobs, hasMore, isLoading: isFetching || isDebouncing, errorCode, loadMore, retryPageRequest };
}
