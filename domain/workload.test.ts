import { buildJob, buildMember, USER_ID } from '../tests/support/builders';
import { buildWorkload, listWorkloadJobs } from './workload';

const NOW = new Date(2027, 2, 8, 12);

const getDay = (dayOffset: number) => new Date(2027, 2, 8 + dayOffset).getTime();
const getIsoTime = (dayOffset: number, hour = 9) => new Date(2027, 2, 8 + dayOffset, hour).toISOString();
const listDaysWithJobs = (days) => days.filter(({ jobCount }) => jobCount > 0);

test('the workload covers today and the 13 days after it', () => {
  const { totals } = buildWorkload([], [], NOW);

  expect(totals.map(({ day }) => day)).toEqual(Array.from({ length: 14 }, (_, index) => getDay(index)));
});

test('members are listed by name, followed by Unassigned', () => {
  const members = [buildMember({ displayName: 'Zoe' }), buildMember({ displayName: 'Émile' })];

  const { mechanics } = buildWorkload([], members, NOW);

  expect(mechanics.map(({ name }) => name)).toEqual(['Émile', 'Zoe', 'Unassigned']);
});

test('a job counts for its mechanic on its collection day and its drop-off day', () => {
  const job = buildJob({ assignedMechanicId: USER_ID, collectionAt: getIsoTime(0), dropoffAt: getIsoTime(13, 23) });

  const [mechanic] = buildWorkload([job], [buildMember()], NOW).mechanics;

  expect(listDaysWithJobs(mechanic.days)).toEqual([
    { day: getDay(0), jobCount: 1 },
    { day: getDay(13), jobCount: 1 },
  ]);
});

test('a job with both events on one day counts once', () => {
  const job = buildJob({ collectionAt: getIsoTime(1), dropoffAt: getIsoTime(1, 17) });

  expect(listDaysWithJobs(buildWorkload([job], [], NOW).totals)).toEqual([{ day: getDay(1), jobCount: 1 }]);
});

test('overdue, later and undated jobs count only as open jobs', () => {
  const jobs = [buildJob({ dropoffAt: getIsoTime(-1) }), buildJob({ dropoffAt: getIsoTime(14, 0) }), buildJob()];

  const [unassigned] = buildWorkload(jobs, [], NOW).mechanics;

  expect(unassigned.openJobCount).toBe(3);
  expect(listDaysWithJobs(unassigned.days)).toEqual([]);
});

test("a day lists one mechanic's jobs in the order of that day's events", () => {
  const late = buildJob({ assignedMechanicId: USER_ID, collectionAt: getIsoTime(0), dropoffAt: getIsoTime(2, 17) });
  const early = buildJob({ assignedMechanicId: USER_ID, collectionAt: getIsoTime(2) });
  const otherDay = buildJob({ assignedMechanicId: USER_ID, collectionAt: getIsoTime(3) });
  const unassigned = buildJob({ collectionAt: getIsoTime(2) });

  const items = listWorkloadJobs([late, early, otherDay, unassigned], USER_ID, getDay(2));

  expect(items.map(({ job }) => job)).toEqual([early, late]);
});
