import type { UserOrganization } from '../../domain/types';
import { serverApi } from '../serverApi';

export const { useCreateOrganizationMutation, useAcceptInviteMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    createOrganization: build.mutation<UserOrganization, { name: string }>({
      query: (data) => ({ method: 'POST', url: '/orgs', data }),
    }),
    acceptInvite: build.mutation<UserOrganization, { code: string }>({
      query: (data) => ({ method: 'POST', url: '/invites/accept', data }),
    }),
  }),
});
