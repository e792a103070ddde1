import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { UNDO_WINDOW_MS } from '../../domain/outbox/queue';
import { buildJob, USER_ID } from '../../tests/support/builders';
import { pressButton, pressButtonTwice } from '../../tests/support/renderApp';
import { renderJobs } from '../../tests/support/renderJobs';
import { getDayTime } from '../../tests/support/schedule';

const job = buildJob({ assignedMechanicId: USER_ID });
const deliveredJob = { ...job, status: 'delivered', completedAt: getDayTime(0) };

async function openStatusSheet(status, role = 'mechanic') {
  const app = await renderJobs([{ ...job, status }], { role });
  await pressButton('Status');
  return app;
}

function listOptions() {
  const options = within(screen.getByLabelText('Change status')).queryAllByRole('button', { name: /, / });
  return options.map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

test('a booked job can become Collected or Cancelled', async () => {
  await openStatusSheet('booked');

  expect(listOptions()).toEqual(['Collected', 'Cancelled']);
});

test('an option saves at once and closes the sheet', async () => {
  const app = await openStatusSheet('booked');

  await pressButton(/^Collected, /);

  expect(app.listOutboxEntries()).toMatchObject([
    { op: 'status.change', payload: { jobId: job.id, from: 'booked', to: 'collected' } },
  ]);
  expect(screen.queryByLabelText('Change status')).toBeNull();
});

test('a double tap saves one change', async () => {
  const app = await openStatusSheet('booked');

  await pressButtonTwice(/^Collected, /);

  expect(app.listOutboxEntries()).toHaveLength(1);
});

test('a failed save can be repeated from the open sheet', async () => {
  const app = await openStatusSheet('booked');
  app.services.storage.failOnce('write', 'outbox');
  await pressButton(/^Collected, /);

  await pressButton(/^Collected, /);

  expect(app.listOutboxEntries()).toHaveLength(1);
});

test.each(['Delivered', 'Cancelled'])('Undo after %s returns the job to the list', async (label) => {
  const app = await openStatusSheet('ready');
  await pressButton(new RegExp(`^${label}, `));

  await pressButton('Undo');

  expect(app.listOutboxEntries()).toEqual([]);
  expect(screen.getByLabelText('#1 Nora Whitfield')).toHaveTextContent(/Ready/);
});

test('the first of two jobs finished in a row can still be undone', async () => {
  const jobs = [1, 2].map((number) => buildJob({ number, status: 'ready' }));
  const app = await renderJobs(jobs);
  for (const { number } of jobs) {
    const card = within(screen.getByLabelText(`#${number} Nora Whitfield`));
    await act(async () => fireEvent.press(card.getByRole('button', { name: 'Status' })));
    await pressButton(/^Delivered, /);
  }

  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]));

  expect(app.listOutboxEntries()).toMatchObject([{ payload: { jobId: jobs[1].id } }]);
});

test('a late Undo keeps the change and says so', async () => {
  const app = await openStatusSheet('ready');
  await pressButton(/^Delivered, /);
  await act(async () => app.services.clock.advanceTime(UNDO_WINDOW_MS));

  await pressButton('Undo');

  expect(app.listOutboxEntries()).toHaveLength(1);
  expect(screen.getByText('Too late to undo')).toBeOnTheScreen();
});

test('the options follow a change from another device', async () => {
  const app = await openStatusSheet('booked');

  await app.receiveChanges({ jobs: [{ ...job, status: 'in_progress' }] });

  expect(listOptions()).toEqual(['Ready', 'Awaiting parts', 'Cancelled']);
});

test.each([
  ['manager', ['In progress']],
  ['mechanic', []],
])('a finished job offers a %s %j', async (role, expectedOptions) => {
  const app = await openStatusSheet('ready', role);

  await app.receiveChanges({ jobs: [deliveredJob] });

  expect(listOptions()).toEqual(expectedOptions);
});

test('a job deleted while the sheet is open has no options', async () => {
  const app = await openStatusSheet('booked');

  await app.receiveChanges({ deletedIds: [job.id] });

  expect(screen.getByText(/This job was deleted/)).toBeOnTheScreen();
  expect(listOptions()).toEqual([]);
});
