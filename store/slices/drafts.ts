import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Note } from '../../domain/types';

export type NoteDraft = Pick<Note, 'kind' | 'body'>;

const initialState: { notesByJobId: Record<string, NoteDraft> } = { notesByJobId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveNoteDraft(state, { payload }: PayloadAction<{ jobId: string; draft: NoteDraft }>) {
      state.notesByJobId[payload.jobId] = payload.draft;
    },
    removeNoteDraft(state, { payload: jobId }: PayloadAction<string>) {
      delete state.notesByJobId[jobId];
    },
  },
});

export const { saveNoteDraft, removeNoteDraft } = draftsSlice.actions;
