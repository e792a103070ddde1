import type { HistoryFilter } from '../../domain/jobHistory';
import type { HistoryPage } from '../../types/api.generated';
import { serverApi } from '../serverApi';

interface HistoryRequest extends HistoryFilter {
  orgId: string;
  limit: number;
}

export const { useListHistoryInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listHistory: build.infiniteQuery<HistoryPage, HistoryRequest, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ queryArg: { orgId, mechanicIds = [], ...params }, pageParam: cursor }) => ({
        url: `/orgs/${orgId}/history`,
        params: { ...params, mechanicIds: mechanicIds.join(',') || undefined, cursor },
      }),
      // Returning to a kept search would fetch every one of its pages again.
      keepUnusedDataFor: 0,
    }),
  }),
});
