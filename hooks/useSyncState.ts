import { shallowEqual } from 'react-redux';

import { getSyncState, type SyncState } from '../domain/syncState';
import type { RootState } from '../store/createStore';
import { selectSyncError } from '../store/selectors';
import { useAppSelector } from './useStore';

const selectSyncState = (state: RootState) =>
  getSyncState({
    entries: state.outbox.entries,
    noticeCount: state.outbox.notices.length,
    isConnected: state.connection.isConnected,
    isSyncing: Object.values(state.connection.isSyncing).includes(true),
    errorCode: selectSyncError(state),
  });

/** Counts the entries of every organization, so that a switch hides no unsent work. */
export const useSyncState = (): SyncState => useAppSelector(selectSyncState, shallowEqual);
