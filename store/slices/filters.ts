import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { HistoryPeriod } from '../../domain/historyPeriod';
import { type DateRange, type JobFilters, UNASSIGNED } from '../../domain/jobFilters';
import type { Scope } from '../../domain/types';
import type { RootState } from '../createStore';
import { selectActiveMembers, selectIsManager, selectUserId, selectWorkspace } from '../selectors';
import { activateOrganization } from './account';

interface HistoryFilters {
  search: string;
  period: HistoryPeriod;
  mechanicIds: string[];
}

interface FiltersState {
  range: DateRange;
  /** Null follows the organization's default scope. */
  scope: Scope | null;
  /** Null selects the user for a mechanic, and everyone for a manager. */
  mechanicIds: string[] | null;
  history: HistoryFilters;
}

const initialState: FiltersState = {
  range: 'today',
  scope: null,
  mechanicIds: null,
  history: { search: '', period: 'anyTime', mechanicIds: [] },
};

/** The filters that the Jobs and Map tabs share, and those of the History tab. */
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
    updateHistoryFilters(state, { payload }: PayloadAction<Partial<HistoryFilters>>) {
      Object.assign(state.history, payload);
    },
    /** Clears the History tab's other filters. */
    searchAllHistory(state, { payload: search }: PayloadAction<string>) {
      state.history = { ...initialState.history, search };
    },
  },
  extraReducers(builder) {
    builder.addCase(activateOrganization, () => initialState);
  },
});

export const { setRange, setScope, setMechanicIds, updateHistoryFilters, searchAllHistory } = filtersSlice.actions;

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
