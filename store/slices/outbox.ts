import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OverwriteNotice } from '../../domain/outbox/conflicts';
import type { OutboxEntry } from '../../domain/outbox/entries';

interface OutboxState {
  /** The entries of all the user's organizations, ordered by `sequence`. */
  entries: OutboxEntry[];
  notices: OverwriteNotice[];
}

const initialState: OutboxState = { entries: [], notices: [] };

/** Only the Outbox class dispatches these actions. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    setEntries(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.entries = payload;
    },
    setNotices(state, { payload }: PayloadAction<OverwriteNotice[]>) {
      state.notices = payload;
    },
  },
});

export const { setEntries, setNotices } = outboxSlice.actions;
