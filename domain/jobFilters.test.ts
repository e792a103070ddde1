import { buildJob } from '../tests/support/builders';
import { getDayTime, NOW } from '../tests/support/schedule';
import { buildSchedule, UNASSIGNED } from './jobFilters';

const scheduleJobs = (jobs, filters = {}) =>
  buildSchedule(jobs, { range: 'today', scope: 'all', mechanicIds: [], ...filters }, NOW);

function findListNames(fields, filters) {
  const schedule = scheduleJobs([buildJob(fields)], filters);
  return Object.keys(schedule).filter((listName) => schedule[listName].length > 0);
}

const listNumbers = (jobs) => jobs.map(({ job }) => job.number);

test.each([
  ['today', -1, 23, 59, ['earlier']],
  ['today', 0, 0, 0, ['inRange']],
  ['today', 0, 23, 59, ['inRange']],
  ['today', 1, 0, 0, []],
  ['tomorrow', -1, 12, 0, []],
  ['tomorrow', 0, 23, 59, []],
  ['tomorrow', 1, 0, 0, ['inRange']],
  ['tomorrow', 2, 0, 0, []],
  ['next14Days', -1, 23, 59, ['earlier']],
  ['next14Days', 13, 23, 59, ['inRange']],
  ['next14Days', 14, 0, 0, ['later']],
])('under %s, a job on day %i at %i h %i min is in %j', (range, dayOffset, hour, minute, expectedListNames) => {
  expect(findListNames({ collectionAt: getDayTime(dayOffset, hour, minute) }, { range })).toEqual(expectedListNames);
});

test.each([
  ['mechanic', 'collectionAt', ['inRange']],
  ['mechanic', 'dropoffAt', []],
  ['customer', 'collectionAt', []],
  ['customer', 'dropoffAt', ['inRange']],
  ['all', 'collectionAt', ['inRange']],
  ['all', 'dropoffAt', ['inRange']],
])('in scope %s, a job with only %s today is in %j', (scope, field, expectedListNames) => {
  expect(findListNames({ [field]: getDayTime(0) }, { scope })).toEqual(expectedListNames);
});

test.each([
  ['all', ['unscheduled']],
  ['mechanic', []],
  ['customer', []],
])('in scope %s, a job without dates is in %j', (scope, expectedListNames) => {
  expect(findListNames({}, { scope })).toEqual(expectedListNames);
});

test('a job with both dates in the range is listed once, under the earlier one', () => {
  const job = buildJob({ collectionAt: getDayTime(5), dropoffAt: getDayTime(2) });

  const { inRange } = scheduleJobs([job], { range: 'next14Days' });

  expect(inRange).toMatchObject([{ event: { kind: 'dropoff' } }]);
});

test('a date in the range takes precedence over a past date', () => {
  const job = buildJob({ collectionAt: getDayTime(-3), dropoffAt: getDayTime(0) });

  expect(scheduleJobs([job])).toMatchObject({ earlier: [], inRange: [{ event: { kind: 'dropoff' } }] });
});

test('a job with dates on both sides of the range is an earlier job', () => {
  const fields = { collectionAt: getDayTime(-3), dropoffAt: getDayTime(20) };

  expect(findListNames(fields, { range: 'next14Days' })).toEqual(['earlier']);
});

test('jobs are ordered by time, then by number, with a new job last', () => {
  const jobs = [
    buildJob({ number: 1, collectionAt: getDayTime(0, 15) }),
    buildJob({ number: null, collectionAt: getDayTime(0, 9) }),
    buildJob({ number: 3, collectionAt: getDayTime(0, 9) }),
    buildJob({ number: 2, dropoffAt: getDayTime(0, 9) }),
  ];

  expect(listNumbers(scheduleJobs(jobs).inRange)).toEqual([2, 3, null, 1]);
});

test('the mechanic filter matches any selected mechanic, and Unassigned', () => {
  const jobs = ['sam', 'priya', null].map((assignedMechanicId, index) =>
    buildJob({ number: index + 1, assignedMechanicId }),
  );

  const { unscheduled } = scheduleJobs(jobs, { mechanicIds: ['sam', UNASSIGNED] });

  expect(listNumbers(unscheduled)).toEqual([1, 3]);
});
