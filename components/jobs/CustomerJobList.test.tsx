import { screen } from '@testing-library/react-native';

import { buildJob, ORG_ID } from '../../tests/support/builders';
import { pressButton } from '../../tests/support/renderApp';
import { renderJobs } from '../../tests/support/renderJobs';
import { getDayTime } from '../../tests/support/schedule';

const currentJob = buildJob({ number: 20 });
const { customerId } = currentJob;

const buildFinishedJob = (number, fields = {}) =>
  buildJob({ number, customerId, status: 'delivered', completedAt: getDayTime(number - 20), ...fields });

async function openServiceHistory(cachedJobs, serverJobs = []) {
  const routes = { [`GET /orgs/${ORG_ID}/history`]: () => ({ jobs: serverJobs, nextCursor: null }) };
  await renderJobs([currentJob, ...cachedJobs], { routes });
  await pressButton('#20');
}

const listJobNumbers = () => screen.getAllByText(/^#\d+$/).map(({ props }) => props.children);

test("lists the customer's other open jobs, then their finished ones", async () => {
  const openJob = buildJob({ number: 21, customerId, collectionAt: getDayTime(3) });

  await openServiceHistory([buildFinishedJob(1), openJob, buildJob({ number: 22, collectionAt: getDayTime(3) })]);

  expect(listJobNumbers()).toEqual(['#21', '#1']);
});

test('says when the customer has no other job', async () => {
  await openServiceHistory([]);

  expect(await screen.findByText('No other jobs for this customer.')).toBeOnTheScreen();
});

test('Show older jobs adds the next page', async () => {
  await openServiceHistory([1, 2, 3, 4, 5, 6].map((number) => buildFinishedJob(number)));

  await pressButton('Show older jobs');

  expect(listJobNumbers()).toEqual(['#6', '#5', '#4', '#3', '#2', '#1']);
});

test('a job that only the server has opens like any other', async () => {
  await openServiceHistory([], [buildFinishedJob(1, { bike: 'Raleigh Twenty' })]);

  await pressButton('Raleigh Twenty');

  expect(screen.getByRole('heading', { name: 'Raleigh Twenty' })).toBeOnTheScreen();
});

test('Back from a listed job returns to the current one', async () => {
  await openServiceHistory([buildFinishedJob(1, { bike: 'Raleigh Twenty' })]);
  await pressButton('Raleigh Twenty');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: currentJob.bike })).toBeOnTheScreen();
});
