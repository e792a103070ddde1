import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { setEntries, setNotices } from '../../store/slices/outbox';
import { buildEntry, buildJob, buildJobCreate, buildNoteCreate, buildNotice } from '../../tests/support/builders';
import { launchApp, pressButton, renderApp } from '../../tests/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const job = buildJob();
const rejectedNote = buildEntry(buildNoteCreate(job.id, 'Rear hub is pitted'), {
  state: 'rejected',
  lastError: 'JOB_NOT_FOUND',
});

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
  const jobEntry = buildEntry(buildJobCreate(), { state: 'rejected' });
  const noteEntry = buildEntry(buildNoteCreate(jobEntry.payload.jobId), { state: 'rejected' });
  const app = await openSyncStatus({ entries: [jobEntry, noteEntry] });
  app.answerNextDialog('Discard');

  await pressButton('Discard');

  expect(app.listOutboxEntries()).toEqual([]);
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
