import type { Member, Role } from '../../domain/types';
import type { Invite, InviteList } from '../../types/api.generated';
import { serverApi } from '../serverApi';

export const {
  useListInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
} = serverApi.enhanceEndpoints({ addTagTypes: ['Invite'] }).injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.query<Invite[], string>({
      query: (orgId) => ({ url: `/orgs/${orgId}/invites` }),
      transformResponse: ({ invites }: InviteList) => invites,
      providesTags: ['Invite'],
    }),
    createInvite: build.mutation<Invite, { orgId: string; role: Role }>({
      query: ({ orgId, role }) => ({ method: 'POST', url: `/orgs/${orgId}/invites`, data: { role } }),
      invalidatesTags: ['Invite'],
    }),
    revokeInvite: build.mutation<unknown, Invite>({
      query: ({ orgId, id }) => ({ method: 'DELETE', url: `/orgs/${orgId}/invites/${id}` }),
      invalidatesTags: ['Invite'],
    }),
    changeMemberRole: build.mutation<Member, Pick<Member, 'orgId' | 'userId' | 'role'>>({
      query: ({ orgId, userId, role }) => ({
        method: 'PATCH',
        url: `/orgs/${orgId}/members/${userId}`,
        data: { role },
      }),
    }),
    removeMember: build.mutation<unknown, Member>({
      query: ({ orgId, userId }) => ({ method: 'DELETE', url: `/orgs/${orgId}/members/${userId}` }),
    }),
  }),
});
