import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildCustomer, buildJob, buildMember } from '../../tests/support/builders';
import { pressButton, pressControl, renderApp } from '../../tests/support/renderApp';

const NOW = new Date(2027, 0, 12, 8);
const getIsoTime = (dayOffset: number) => new Date(2027, 0, 12 + dayOffset, 9).toISOString();

const manager = buildMember();
const sam = buildMember({ userId: randomUUID(), displayName: 'Sam', role: 'mechanic' });
const nora = buildCustomer({ name: 'Nora' });
const unassignedJob = buildJob({ number: 7, customerId: nora.id, collectionAt: getIsoTime(1) });

async function openWorkload(jobs = [unassignedJob]) {
  const app = await renderApp({ now: NOW, snapshot: { jobs, customers: [nora], members: [manager, sam] } });
  await pressControl('tab', 'Settings');
  await pressButton(/^Workload/);
  return app;
}

test('a day opens its jobs', async () => {
  await openWorkload();

  await pressButton('Unassigned, Tomorrow, 1 job');

  expect(screen.getByText('Nora')).toBeOnTheScreen();
});

test("a mechanic's name opens their jobs without a date too", async () => {
  await openWorkload([{ ...unassignedJob, assignedMechanicId: sam.userId, collectionAt: null }]);

  await pressButton('Sam, 1 open job');

  expect(screen.getByText('Nora')).toBeOnTheScreen();
});

test('the second half of the chart shows days 8 to 14', async () => {
  await openWorkload([{ ...unassignedJob, collectionAt: getIsoTime(13) }]);

  await pressControl('radio', /^The week after/);

  expect(screen.getByRole('button', { name: /^Unassigned, Mon.*25.*, 1 job$/ })).toBeOnTheScreen();
});

test('choosing a mechanic queues the assignment', async () => {
  const { listOutboxEntries } = await openWorkload();
  await pressButton('Unassigned, Tomorrow, 1 job');

  await pressButton('Assign job #7');
  await pressControl('radio', /^Sam/);

  expect(listOutboxEntries()).toMatchObject([
    { op: 'job.update', payload: { jobId: unassignedJob.id, changedFields: { assignedMechanicId: sam.userId } } },
  ]);
});

test('choosing the current assignee queues nothing', async () => {
  const { listOutboxEntries } = await openWorkload();
  await pressButton('Unassigned, Tomorrow, 1 job');

  await pressButton('Assign job #7');
  await pressControl('radio', /^Unassigned/);

  expect(listOutboxEntries()).toEqual([]);
});

test('a workshop without open jobs gets an empty state', async () => {
  await openWorkload([]);

  expect(screen.getByRole('heading', { name: 'No open jobs' })).toBeOnTheScreen();
});

test('a demotion closes the screen', async () => {
  const { receiveChanges } = await openWorkload();

  await receiveChanges({ members: [{ ...manager, role: 'mechanic' }] });

  expect(screen.queryByRole('heading', { name: 'Workload' })).toBeNull();
});
