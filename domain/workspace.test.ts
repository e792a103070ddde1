import { LIMITS } from '../constants/rules.generated';
import { buildChangeFeed, buildCustomer, buildJob, buildTemplate, buildWorkspace } from '../tests/support/builders';
import { applyChangeFeed, evictOldJobs } from './workspace';

describe('applyChangeFeed', () => {
  test('keeps the entities that the feed omits', () => {
    const job = buildJob();
    const workspace = buildWorkspace({ jobs: [job] });

    const { jobs, members } = applyChangeFeed(workspace, buildChangeFeed({ jobs: [buildJob()], members: [] }));

    expect(jobs.get(job.id)).toBe(job);
    expect(members).toBe(workspace.members);
  });

  test('removes the jobs, customers and templates in deletedIds', () => {
    const [job, customer, template] = [buildJob(), buildCustomer(), buildTemplate()];
    const workspace = buildWorkspace({ jobs: [job], customers: [customer], templates: [template] });
    const feed = buildChangeFeed({ deletedIds: [job.id, customer.id, template.id] });

    const { jobs, customers, templates } = applyChangeFeed(workspace, feed);

    expect([...jobs.getAll(), ...customers.getAll(), ...templates]).toEqual([]);
  });

  test('returns the same workspace for an unchanged cursor', () => {
    const workspace = buildWorkspace();

    expect(applyChangeFeed(workspace, buildChangeFeed({ cursor: workspace.cursor }))).toBe(workspace);
  });
});

describe('evictOldJobs', () => {
  const openJob = buildJob();
  const finishedJobs = Array.from({ length: LIMITS.MAX_CACHED_FINISHED_JOBS + 2 }, (_, index) =>
    buildJob({ status: 'delivered', completedAt: new Date(index * 60_000).toISOString() }),
  );
  const workspace = buildWorkspace({ jobs: [openJob, ...finishedJobs] });

  test('removes only the oldest finished jobs past the limit', () => {
    const { jobs } = evictOldJobs(workspace, new Set());

    expect([openJob, ...finishedJobs].filter(({ id }) => !jobs.get(id))).toEqual(finishedJobs.slice(0, 2));
  });

  test('keeps a job in retainedIds', () => {
    const [oldestJob] = finishedJobs;

    expect(evictOldJobs(workspace, new Set([oldestJob.id])).jobs.get(oldestJob.id)).toBe(oldestJob);
  });

  test('does not report an evicted job as deleted', () => {
    expect(evictOldJobs(workspace, new Set()).deletedIds).toEqual([]);
  });
});
