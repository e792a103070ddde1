import type { ApiToken, ApiTokenList, CreatedApiToken } from '../../types/api.generated';
import { serverApi } from '../serverApi';

export const { useListApiTokensQuery, useCreateApiTokenMutation, useRevokeApiTokenMutation } = serverApi
  .enhanceEndpoints({ addTagTypes: ['ApiToken'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listApiTokens: build.query<ApiToken[], string>({
        query: (orgId) => ({ url: `/orgs/${orgId}/api-tokens` }),
        transformResponse: ({ apiTokens }: ApiTokenList) => apiTokens,
        providesTags: ['ApiToken'],
      }),
      createApiToken: build.mutation<CreatedApiToken, { orgId: string; name: string }>({
        query: ({ orgId, name }) => ({ method: 'POST', url: `/orgs/${orgId}/api-tokens`, data: { name } }),
        invalidatesTags: ['ApiToken'],
      }),
      revokeApiToken: build.mutation<unknown, { orgId: string; tokenId: string }>({
        query: ({ orgId, tokenId }) => ({ method: 'DELETE', url: `/orgs/${orgId}/api-tokens/${tokenId}` }),
        invalidatesTags: ['ApiToken'],
      }),
    }),
  });
