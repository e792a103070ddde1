import { buildJob, buildWorkspace } from '../tests/support/builders';
import { getDayTime } from '../tests/support/schedule';
import { listHistoryJobs } from './jobHistory';

const buildFinishedJob = (dayOffset, fields = {}) =>
  buildJob({ status: 'delivered', completedAt: getDayTime(dayOffset), ...fields });
const [newestJob, middleJob, oldestJob] = [0, -1, -2].map((dayOffset) => buildFinishedJob(dayOffset));

test('cached and fetched jobs merge newest first, each once', () => {
  const workspace = buildWorkspace({ jobs: [oldestJob, newestJob] });

  expect(listHistoryJobs(workspace, [newestJob, middleJob], {})).toEqual([newestJob, middleJob, oldestJob]);
});

test('a fetched job that has since been reopened is left out', () => {
  const workspace = buildWorkspace({ jobs: [{ ...oldestJob, status: 'in_progress', completedAt: null }] });

  expect(listHistoryJobs(workspace, [oldestJob], {})).toEqual([]);
});

test('a fetched job that has since been deleted is left out', () => {
  const workspace = buildWorkspace({ deletedIds: [oldestJob.id] });

  expect(listHistoryJobs(workspace, [oldestJob], {})).toEqual([]);
});

test('the date filter includes its start and excludes its end', () => {
  const workspace = buildWorkspace({ jobs: [newestJob, middleJob, oldestJob] });

  const jobs = listHistoryJobs(workspace, [], { completedFrom: getDayTime(-1), completedBefore: getDayTime(0) });

  expect(jobs).toEqual([middleJob]);
});

test('the customer filter keeps only the jobs of that customer', () => {
  const workspace = buildWorkspace({ jobs: [newestJob, middleJob] });

  expect(listHistoryJobs(workspace, [], { customerId: middleJob.customerId })).toEqual([middleJob]);
});
