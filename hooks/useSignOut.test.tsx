import { act, screen } from '@testing-library/react-native';

import { saveNoteDraft } from '../store/slices/drafts';
import { setNotices } from '../store/slices/outbox';
import { buildCustomerCreate, buildNotice, buildWorkspace } from '../tests/support/builders';
import { launchApp, pressButton } from '../tests/support/renderApp';

async function launchWithUnsentChanges() {
  const applyOperations = ({ body }) => ({ results: body.operations.map(({ id }) => ({ id, outcome: 'applied' })) });
  const app = await launchApp({ routes: { 'POST /sync': applyOperations } });
  await act(() => app.getSession().outbox.addEntries(buildWorkspace(), [buildCustomerCreate(), buildCustomerCreate()]));
  return app;
}

const listDialogTitles = ({ services }) => services.dialogs.showDialog.mock.calls.map(([{ title }]) => title);

test('a confirmed sign-out returns to sign-in', async () => {
  const app = await launchApp();
  app.answerNextDialog('Sign out');

  await pressButton(/Sign out/);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('cancelling keeps unsent changes', async () => {
  const app = await launchWithUnsentChanges();

  await pressButton(/Sign out/);

  expect(app.listOutboxEntries()).toHaveLength(2);
});

test('Sync first sends the changes before asking again', async () => {
  const app = await launchWithUnsentChanges();
  app.answerNextDialog('Sync first');

  await pressButton(/Sign out/);

  expect(listDialogTitles(app)).toEqual(['2 changes not sent yet', 'Sign out?']);
});

test('Sync first warns again when the server is unreachable', async () => {
  const app = await launchWithUnsentChanges();
  app.server.isReachable = false;
  app.answerNextDialog('Sync first');

  await pressButton(/Sign out/);

  expect(listDialogTitles(app)).toEqual(['2 changes not sent yet', '2 changes still not sent']);
});

test('sign-out warns about the text of an overwrite notice', async () => {
  const app = await launchApp();
  await act(async () => app.getSession().store.dispatch(setNotices([buildNotice()])));

  await pressButton(/Sign out/);

  expect(listDialogTitles(app)).toEqual(['1 overwritten change to review']);
});

test('Discard and sign out deletes the stored changes', async () => {
  const app = await launchWithUnsentChanges();
  app.answerNextDialog('Discard and sign out');

  await pressButton(/Sign out/);

  expect(app.services.storage.listKeys()).toEqual([]);
});

test('signing out warns about a note draft', async () => {
  const app = await launchApp();
  await act(async () => app.getSession().store.dispatch(saveNoteDraft({ jobId: 'job', draft: { body: 'Rear hub' } })));

  await pressButton(/Sign out/);

  expect(listDialogTitles(app)).toEqual(['1 unsaved note']);
});
