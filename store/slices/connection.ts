import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** What the operating system reports. It never prevents a request. */
  isConnected: boolean;
  /** By organization id. True during a push or pull, but not while a long poll waits. */
  isSyncing: Record<string, boolean>;
  /** By organization id: the error code of the last pull, or null when it succeeded. */
  syncErrors: Record<string, string | null>;
  /** The uploaded fraction of each photo in flight, by media id. */
  uploadProgress: Record<string, number>;
}

const initialState: ConnectionState = { isConnected: true, isSyncing: {}, syncErrors: {}, uploadProgress: {} };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setConnected(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    setSyncing(state, { payload }: PayloadAction<{ orgId: string; isSyncing: boolean }>) {
      state.isSyncing[payload.orgId] = payload.isSyncing;
    },
    setSyncError(state, { payload }: PayloadAction<{ orgId: string; code: string | null }>) {
      state.syncErrors[payload.orgId] = payload.code;
    },
    setUploadProgress(state, { payload }: PayloadAction<{ mediaId: string; fraction: number }>) {
      state.uploadProgress[payload.mediaId] = payload.fraction;
    },
    clearUploadProgress(state, { payload: mediaId }: PayloadAction<string>) {
      delete state.uploadProgress[mediaId];
    },
  },
});

export const { setConnected, setSyncing, setSyncError, setUploadProgress, clearUploadProgress } =
  connectionSlice.actions;
