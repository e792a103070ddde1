import { buildJob, buildStatusEvent, CREATED_AT } from '../tests/support/builders';
import { listProgressSteps } from './jobProgress';

const getEventTime = (index) => `2026-03-02T1${index}:00:00.000Z`;

/** Builds a job that moved from `booked` through `statuses`, one hour apart. */
function buildJobWithHistory(statuses) {
  const statusEvents = statuses.map((to, index) =>
    buildStatusEvent({ from: statuses[index - 1] ?? 'booked', to, at: getEventTime(index) }),
  );
  return buildJob({ status: statuses.at(-1), statusEvents });
}

const listStates = (job) => listProgressSteps(job).map(({ status, state }) => `${status} ${state}`);

test('steps before the current status are completed, and later ones are not reached', () => {
  const job = buildJobWithHistory(['collected', 'in_progress']);

  expect(listStates(job)).toEqual([
    'booked completed',
    'collected completed',
    'in_progress current',
    'ready notReached',
    'delivered notReached',
  ]);
});

test('the booked step has the creation time of the job', () => {
  expect(listProgressSteps(buildJob())[0]).toEqual({ status: 'booked', state: 'current', reachedAt: CREATED_AT });
});

test('awaiting_parts replaces the in_progress step while it is current', () => {
  const job = buildJobWithHistory(['collected', 'in_progress', 'awaiting_parts']);

  expect(listStates(job).slice(2)).toEqual(['awaiting_parts current', 'ready notReached', 'delivered notReached']);
});

test('a step has the time of its latest event', () => {
  const job = buildJobWithHistory(['collected', 'in_progress', 'awaiting_parts', 'in_progress']);

  expect(listProgressSteps(job)[2]).toMatchObject({ status: 'in_progress', reachedAt: getEventTime(3) });
});

test('cancelled replaces the steps that the job never reached', () => {
  const job = buildJobWithHistory(['collected', 'cancelled']);

  expect(listStates(job)).toEqual(['booked completed', 'collected completed', 'cancelled current']);
});

test('a reopened job has no time on the steps after in_progress', () => {
  const job = buildJobWithHistory(['collected', 'in_progress', 'ready', 'delivered', 'in_progress']);

  expect(listProgressSteps(job)[3]).toEqual({ status: 'ready', state: 'notReached', reachedAt: undefined });
});

test('a step that a reopened job skipped is not reached', () => {
  const job = buildJobWithHistory(['cancelled', 'in_progress']);

  expect(listStates(job)[1]).toBe('collected notReached');
});

test('a superseded event does not change the time of its step', () => {
  const job = buildJobWithHistory(['collected']);
  job.statusEvents.push(buildStatusEvent({ to: 'collected', at: getEventTime(5), superseded: true }));

  expect(listProgressSteps(job)[1].reachedAt).toBe(getEventTime(0));
});
