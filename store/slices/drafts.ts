import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxEntry } from '../../domain/outbox/entries';
import type { Note } from '../../domain/types';

/** Describes its job as an outbox entry does, since it stays in Sync status after that job is deleted. */
export type NoteDraft = Pick<Note, 'kind' | 'body'> & Pick<OutboxEntry, 'orgId' | 'subject' | 'createdAt'>;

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
