import type { Team } from '../../domain/accountDeletion';
import type { Account, MemberList, ProfileChanges, RecoveryCode } from '../../types/api.generated';
import { serverApi } from '../serverApi';

export const {
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useReplaceRecoveryCodeMutation,
  useListTeamsQuery,
  useDeleteAccountMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation<Account, ProfileChanges>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
    }),
    changePassword: build.mutation<unknown, { currentPassword: string; newPassword: string }>({
      query: (data) => ({ method: 'POST', url: '/me/password', data }),
    }),
    replaceRecoveryCode: build.mutation<RecoveryCode, { password: string }>({
      query: (data) => ({ method: 'POST', url: '/me/recovery-code', data }),
    }),
    /** The device keeps only the active organization's members current, so this asks the server for every one. */
    listTeams: build.query<Team[], void>({
      async queryFn(_argument, _api, _options, sendRequest) {
        const account = await sendRequest({ url: '/me' });
        if (account.error) return { error: account.error };
        const teams: Team[] = [];
        for (const { id, name } of (account.data as Account).organizations) {
          const { data, error } = await sendRequest({ url: `/orgs/${id}/members` });
          if (error) return { error };
          teams.push({ orgId: id, name, members: (data as MemberList).members });
        }
        return { data: teams };
      },
    }),
    deleteAccount: build.mutation<unknown, { password: string }>({
      query: (data) => ({ method: 'DELETE', url: '/me', data }),
    }),
  }),
});
