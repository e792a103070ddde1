import { buildEntry, buildNoteCreate } from '../tests/support/builders';
import { formatSyncState, getSyncState } from './syncState';

const IDLE_INPUTS = { entries: [], noticeCount: 0, isConnected: true, isSyncing: false, errorCode: null };

const buildNoteEntry = (fields = {}) => buildEntry(buildNoteCreate('job'), fields);

test.each([
  ['an empty outbox after a pull', 'Synced', {}],
  ['the time before the first pull', 'Syncing', { errorCode: undefined }],
  ['a pending entry', 'Syncing', { entries: [buildNoteEntry()] }],
  ['a pending entry without a connection', 'Offline · 1 to send', { isConnected: false, entries: [buildNoteEntry()] }],
  [
    'an acknowledged entry without a connection',
    'Offline',
    { isConnected: false, entries: [buildNoteEntry({ state: 'acknowledged' })] },
  ],
  ['a failed pull', 'No server', { errorCode: 'TIMEOUT' }],
  ['the retry of a failed pull', 'No server', { errorCode: 'TIMEOUT', isSyncing: true }],
  [
    'the retry of a failed push',
    'No server · 1 to send',
    { isSyncing: true, entries: [buildNoteEntry({ attempts: 1 })] },
  ],
  ['a storage failure', 'Storage problem', { errorCode: 'STORAGE_FAILED' }],
  ['a flagged entry and a notice', '2 to review', { noticeCount: 1, entries: [buildNoteEntry({ state: 'rejected' })] }],
])('%s reads "%s"', (_description, expectedLabel, inputs) => {
  expect(formatSyncState(getSyncState({ ...IDLE_INPUTS, ...inputs }))).toBe(expectedLabel);
});
