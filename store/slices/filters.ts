import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type DateRange, type JobFilters, UNASSIGNED } from '../../domain/jobFilters';
import type { Scope } from '../../domain/types';
import type { RootState } from '../createStore';
import { selectActiveMembers, selectIsManager, selectUserId, selectWorkspace } from '../selectors';
import { activateOrganization } from './account';

interface FiltersState {
  range: DateRange;
  /** Null follows the organization's default scope. */
  scope: Scope | null;
  /** Null selects the user for a mechanic, and everyone for a manager. */
  mechanicIds: string[] | null;
}

const initialState: FiltersState = { range: 'today', scope: null, mechanicIds: null };

/** The filters that the Jobs and Map tabs share. */
export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    setRange(state, { payload }: PayloadAction<DateRange>) {
      state.range = payload;
    },
    setScope(state, { payload }: PayloadAction<Scope>) {
      state.scope = payload;
    },
    setMechanicIds(state, { payload }: PayloadAction<string[]>) {
      state.mechanicIds = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(activateOrganization, () => initialState);
  },
});

export const { setRange, setScope, setMechanicIds } = filtersSlice.actions;

/** Leaves out a removed member, who has no chip to deselect. */
const selectMechanicIds = createSelector(
  [(state: RootState) => state.filters.mechanicIds, selectActiveMembers, selectIsManager, selectUserId],
  (mechanicIds, members, isManager, userId) => {
    if (mechanicIds === null) return isManager ? [] : [userId];
    return mechanicIds.filter((id) => id === UNASSIGNED || members.some((member) => member.userId === id));
  },
);

const selectScope = (state: RootState) =>
  state.filters.scope ?? selectWorkspace(state)?.organization.defaultScope ?? 'all';

export const selectJobFilters = createSelector(
  [(state: RootState) => state.filters.range, selectScope, selectMechanicIds],
  (range, scope, mechanicIds): JobFilters => ({ range, scope, mechanicIds }),
);
