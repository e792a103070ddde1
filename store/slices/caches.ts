import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Workspace } from '../../domain/workspace';
import { removeOrganization } from './account';

const initialState: Record<string, Workspace> = {};

/** The server-confirmed data, by organization id. */
export const cachesSlice = createSlice({
  name: 'caches',
  initialState,
  reducers: {
    setCache(state, { payload }: PayloadAction<Workspace>) {
      Object.assign(state, { [payload.organization.id]: payload });
    },
  },
  extraReducers(builder) {
    builder.addCase(removeOrganization, (state, { payload: orgId }) => {
      delete state[orgId];
    });
  },
});

export const { setCache } = cachesSlice.actions;
