import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User, UserOrganization } from '../../domain/types';
import type { Account } from '../../types/api.generated';

interface AccountState {
  userId: string;
  /** Null until GET /me has answered once on this device. */
  user: User | null;
  organizations: Record<string, UserOrganization>;
  activeOrgId: string | null;
  /** Epoch milliseconds, by organization id. */
  lastSyncTimes: Record<string, number>;
}

const initialState: AccountState = { userId: '', user: null, organizations: {}, activeOrgId: null, lastSyncTimes: {} };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** Removes no organization, since the response can predate one that was just joined. Sync confirms each removal. */
    mergeAccount(state, { payload }: PayloadAction<Account>) {
      state.user = payload.user;
      for (const organization of payload.organizations) state.organizations[organization.id] = organization;
    },
    setUserId(state, { payload }: PayloadAction<string>) {
      state.userId = payload;
    },
    setUser(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    saveOrganization(state, { payload }: PayloadAction<UserOrganization>) {
      // Assigning field by field keeps the reference when nothing changed.
      state.organizations[payload.id] = Object.assign(state.organizations[payload.id] ?? {}, payload);
    },
    removeOrganization(state, { payload: orgId }: PayloadAction<string>) {
      delete state.organizations[orgId];
      delete state.lastSyncTimes[orgId];
      if (state.activeOrgId === orgId) state.activeOrgId = null;
    },
    activateOrganization(state, { payload: orgId }: PayloadAction<string>) {
      state.activeOrgId = orgId;
    },
    setLastSyncTime(state, { payload }: PayloadAction<{ orgId: string; time: number }>) {
      state.lastSyncTimes[payload.orgId] = payload.time;
    },
  },
});

export const { mergeAccount, setUser, saveOrganization, removeOrganization, activateOrganization, setLastSyncTime } =
  accountSlice.actions;
