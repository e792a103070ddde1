import { closeSheet, fillField, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';
import { NOTE_BODY } from './sample';

test('list and filters', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await captureState(page, 'today');
  await pressButtons(page, 'Scope All');
  await captureState(page, 'scope');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await captureState(page, 'empty-range');
  await fillField(page, 'Search jobs', 'bearings');
  await captureState(page, 'search');
  await fillField(page, 'Search jobs', 'unicycle');
  await captureState(page, 'no-results');
});

test('status sheet', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.mechanic });
  await pressButtons(page, 'Status');
  await captureState(page, 'status');
  await sample.deleteJob();
  await waitForText(page, 'This job was deleted');
  await captureState(page, 'status-job-deleted');
  await closeSheet(page);
  await pressButtons(page, 'Status', 'Cancelled');
  await waitForText(page, 'Undo');
  await captureState(page, 'status-undo');
});

test('note composer', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.mechanic });
  await pressButtons(page, 'Note', 'Save note');
  await captureState(page, 'note-invalid');
  await fillField(page, 'Your note', NOTE_BODY);
  await captureState(page, 'note');
  await sample.deleteJob();
  await waitForText(page, 'This job was deleted');
  await captureState(page, 'note-job-deleted');
});

test('no jobs', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await captureState(page, 'empty');
});

test('render error', async ({ sample, openDevice }) => {
  const { page, errors } = await openDevice({ user: sample.mechanic });
  // The note composer formats its character count while it renders.
  await page.evaluate('Number.prototype.toLocaleString = null');
  await pressButtons(page, 'Note');
  await waitForText(page, 'This screen stopped working');
  // React logs the error that its boundary caught.
  errors.length = 0;
  await captureState(page, 'crash');
});
