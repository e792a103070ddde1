import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';

import { setEntries, setNotices } from '../../store/slices/outbox';
import {
  buildEntry,
  buildJob,
  buildJobCreate,
  buildNoteCreate,
  buildNotice,
  buildPhotoUpload,
} from '../../tests/support/builders';
import { launchApp, pressButton, renderApp } from '../../tests/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const job = buildJob();
const rejectedNote = buildEntry(buildNoteCreate(job.id, 'Rear hub is pitted'), {
  state: 'rejected',
  lastError: 'JOB_NOT_FOUND',
});

function buildRejectedJobWithNotes(noteCount) {
  const jobEntry = buildEntry(buildJobCreate(), { state: 'rejected' });
  const noteEntries = Array.from({ length: noteCount }, (_, index) =>
    buildEntry(buildNoteCreate(jobEntry.payload.jobId, `Note ${index + 1}`), { state: 'rejected' }),
  );
  return [jobEntry, ...noteEntries];
}

async function openSyncStatus({ entries = [], notices = [] }) {
  const app = await renderApp({ snapshot: { jobs: [job] } });
  const { store } = app.getSession();
  await pressButton(/^Sync status:/);
  await act(async () => {
    store.dispatch(setEntries(entries));
    store.dispatch(setNotices(notices));
  });
  return app;
}

test('a queue of 2,000 entries mounts only its first rows', async () => {
  await openSyncStatus({ entries: Array.from({ length: 2000 }, () => buildEntry(buildNoteCreate(job.id))) });

  expect(screen.getByText(/^2.?000 changes queued/)).toBeOnTheScreen();
  expect(screen.getAllByText('Internal note').length).toBeLessThan(30);
});

test('an unsent photo shows its stored file as a thumbnail', async () => {
  await openSyncStatus({ entries: [buildEntry(buildPhotoUpload(job.id, 'rim.jpg'))] });

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///photos/rim.jpg' });
});

test('a flagged entry shows its text and the reason', async () => {
  await openSyncStatus({ entries: [rejectedNote] });

  expect(screen.getByText('Rear hub is pitted')).toBeOnTheScreen();
  expect(screen.getByText('Not sent. The job was deleted.')).toBeOnTheScreen();
});

test('Retry sends a flagged entry again', async () => {
  const { server } = await openSyncStatus({ entries: [rejectedNote] });

  await pressButton('Retry');

  expect(server.listRequests('POST /sync')).toMatchObject([
    { body: { operations: [{ payload: rejectedNote.payload }] } },
  ]);
});

test('Copy puts the text of a flagged entry on the clipboard', async () => {
  await openSyncStatus({ entries: [rejectedNote] });

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('Rear hub is pitted');
});

test('a cancelled Discard keeps the entry', async () => {
  const app = await openSyncStatus({ entries: [rejectedNote] });

  await pressButton('Discard');

  expect(app.listOutboxEntries()).toEqual([rejectedNote]);
});

test('Discard deletes a rejected job together with its note', async () => {
  const app = await openSyncStatus({ entries: buildRejectedJobWithNotes(1) });
  app.answerNextDialog('Discard');

  await pressButton('Discard');

  expect(app.listOutboxEntries()).toEqual([]);
});

test('a rejected job with 500 notes mounts only the first three', async () => {
  await openSyncStatus({ entries: buildRejectedJobWithNotes(500) });

  expect(screen.getAllByText('Internal note')).toHaveLength(3);
});

test('Show more reveals the remaining notes of a rejected job', async () => {
  await openSyncStatus({ entries: buildRejectedJobWithNotes(5) });

  await pressButton('Show more');

  expect(screen.getByText('Note 5')).toBeOnTheScreen();
});

test('Copy includes the notes that are not shown', async () => {
  await openSyncStatus({ entries: buildRejectedJobWithNotes(5) });

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('Note 5'));
});

test('the text of a former organization is reachable from the picker, without Retry', async () => {
  const app = await launchApp({ organizations: [] });
  await act(async () => app.getSession().store.dispatch(setEntries([rejectedNote])));

  await pressButton(/^Sync status/);

  expect(screen.getByText('Rear hub is pitted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('Use mine replaces the notice with a queued change', async () => {
  const app = await openSyncStatus({ notices: [buildNotice({ entityId: job.id })] });

  await pressButton('Use mine');

  expect(app.getSession().store.getState().outbox).toMatchObject({
    entries: [{ payload: { changedFields: { requirements: 'Fit new tyres' } } }],
    notices: [],
  });
});

test('Use mine keeps the notice when its write fails', async () => {
  const app = await openSyncStatus({ notices: [buildNotice({ entityId: job.id })] });
  app.services.storage.failOnce('write', 'outbox/');

  await pressButton('Use mine');

  expect(screen.getByText('Fit new tyres')).toBeOnTheScreen();
});

test('a notice for a deleted job shows its text without Use mine', async () => {
  await openSyncStatus({ notices: [buildNotice()] });

  expect(screen.getByText('Fit new tyres')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use mine' })).not.toBeOnTheScreen();
});

test('Dismiss removes the notice', async () => {
  await openSyncStatus({ notices: [buildNotice()] });

  await pressButton('Dismiss');

  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});
