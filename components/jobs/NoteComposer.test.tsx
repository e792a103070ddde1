import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { LIMITS } from '../../constants/rules.generated';
import { buildJob } from '../../tests/support/builders';
import { pressButton, pressButtonTwice, pressControl } from '../../tests/support/renderApp';
import { renderJobs } from '../../tests/support/renderJobs';
import { getDayTime } from '../../tests/support/schedule';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const job = buildJob();

async function typeNote(body) {
  const app = await renderJobs([job]);
  await pressButton('Note');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Your note'), body));
  return app;
}

test('a note is internal by default', async () => {
  const app = await typeNote(' Rear hub is loose ');

  await pressButton('Save note');

  expect(app.listOutboxEntries()).toMatchObject([
    { op: 'note.create', payload: { jobId: job.id, kind: 'internal', body: 'Rear hub is loose' } },
  ]);
});

test('the Customer type saves a customer note', async () => {
  const app = await typeNote('Agreed a new cassette');
  await pressControl('radio', 'Customer');

  await pressButton('Save note');

  expect(app.listOutboxEntries()).toMatchObject([{ payload: { kind: 'customer' } }]);
});

test('the Customer type says that nothing is sent', async () => {
  await typeNote('');

  await pressControl('radio', 'Customer');

  expect(screen.getByText(/sends nothing/)).toBeOnTheScreen();
});

test.each([
  ['a blank note', '  ', /Write the note first/],
  ['a note past the limit', 'x'.repeat(LIMITS.MAX_NOTE_LENGTH + 1), /too long/],
])('%s is refused beside the field', async (_description, body, expectedError) => {
  const app = await typeNote(body);

  await pressButton('Save note');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(app.listOutboxEntries()).toEqual([]);
});

test('the counter follows the text', async () => {
  await typeNote('Chain');

  expect(screen.getByText(`5 / ${LIMITS.MAX_NOTE_LENGTH.toLocaleString()}`)).toBeOnTheScreen();
});

test('closing keeps the text and type as a draft', async () => {
  await typeNote('Agreed a new');
  await pressControl('radio', 'Customer');
  await pressButton('Close');

  await pressButton('Note');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Agreed a new');
  expect(screen.getByRole('radio', { name: 'Customer' })).toBeChecked();
});

test('saving clears the draft', async () => {
  await typeNote('Rear hub is loose');
  await pressButton('Save note');

  await pressButton('Note');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
});

test('a double tap saves one note', async () => {
  const app = await typeNote('Rear hub is loose');

  await pressButtonTwice('Save note');

  expect(app.listOutboxEntries()).toHaveLength(1);
});

test('a failed save keeps the text', async () => {
  const app = await typeNote('Rear hub is loose');
  app.services.storage.failOnce('write', 'outbox');

  await pressButton('Save note');

  expect(screen.getByText(/could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Rear hub is loose');
});

test('a note can be saved after another device finishes the job', async () => {
  const app = await typeNote('Rear hub is loose');
  await app.receiveChanges({ jobs: [{ ...job, status: 'cancelled', completedAt: getDayTime(0) }] });

  await pressButton('Save note');

  expect(app.listOutboxEntries()).toMatchObject([{ payload: { body: 'Rear hub is loose' } }]);
});

test('the text can be copied after another device deletes the job', async () => {
  const app = await typeNote('Rear hub is loose');
  await app.receiveChanges({ deletedIds: [job.id] });

  await pressButton('Copy note');

  expect(setStringAsync).toHaveBeenCalledWith('Rear hub is loose');
});

describe('a draft in Sync status', () => {
  async function showDraft(body) {
    const app = await typeNote(body);
    await pressButton('Close');
    await pressButton(/Synced/);
    return app;
  }

  test('opens in the composer', async () => {
    await showDraft('Rear hub is');

    await pressButton('Continue');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Rear hub is');
  });

  test('keeps its text and names its job after that job is deleted', async () => {
    const app = await showDraft('Rear hub is');

    await app.receiveChanges({ deletedIds: [job.id] });

    expect(screen.getByText('Rear hub is')).toBeOnTheScreen();
    expect(screen.getByText(/^#1 Nora Whitfield/)).toBeOnTheScreen();
  });

  test('is removed by Discard', async () => {
    const app = await showDraft('Rear hub is');
    app.answerNextDialog('Discard');

    await pressButton('Discard');

    expect(app.getSession().store.getState().drafts.notesByJobId).toEqual({});
  });
});
