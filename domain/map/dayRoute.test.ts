import { buildJob } from '../../tests/support/builders';
import { sortByFirstEvent } from '../jobFilters';
import { planDayRoute } from './dayRoute';

const NOW = new Date(2027, 0, 12, 12);
const ORIGIN = { lat: 0, lng: 0 };
const FILTERS = { range: 'today', scope: 'all', mechanicIds: [] };

const getIsoTime = (hour: number, minute = 0, dayOffset = 0) =>
  new Date(2027, 0, 12 + dayOffset, hour, minute).toISOString();
const buildPinnedJob = (fields) => buildJob({ lat: 0, lng: 0.01, ...fields });
const planRoute = (jobs, filters = {}) => planDayRoute(sortByFirstEvent(jobs), { ...FILTERS, ...filters }, ORIGIN, NOW);
const listEventKinds = ({ stops }) => stops.map(({ event }) => event.kind);
const listJobs = ({ stops }) => stops.map(({ job }) => job);

test('a job that is collected and returned on one day has two stops', () => {
  const job = buildPinnedJob({ collectionAt: getIsoTime(13), dropoffAt: getIsoTime(17) });

  expect(listEventKinds(planRoute([job]))).toEqual(['collection', 'dropoff']);
});

test('a collection and a drop-off in the same hour are one stop', () => {
  const job = buildPinnedJob({ collectionAt: getIsoTime(13), dropoffAt: getIsoTime(13, 45) });

  expect(listEventKinds(planRoute([job]))).toEqual(['collection']);
});

test('a collected job keeps only its drop-off', () => {
  const job = buildPinnedJob({ status: 'collected', collectionAt: getIsoTime(13), dropoffAt: getIsoTime(17) });

  expect(listEventKinds(planRoute([job]))).toEqual(['dropoff']);
});

test('a collection whose time has passed remains while the job is booked', () => {
  const job = buildPinnedJob({ collectionAt: getIsoTime(8) });

  expect(listJobs(planRoute([job]))).toEqual([job]);
});

test('mechanic scope leaves out drop-offs', () => {
  const job = buildPinnedJob({ collectionAt: getIsoTime(13), dropoffAt: getIsoTime(17) });

  expect(listEventKinds(planRoute([job], { scope: 'mechanic' }))).toEqual(['collection']);
});

test.each([
  ['today', 'collection'],
  ['next14Days', 'collection'],
  ['tomorrow', 'dropoff'],
])('the range %s plans a single day', (range, expectedKind) => {
  const job = buildPinnedJob({ collectionAt: getIsoTime(13), dropoffAt: getIsoTime(9, 0, 1) });

  expect(listEventKinds(planRoute([job], { range }))).toEqual([expectedKind]);
});

test('stops booked in the same hour are ordered by distance', () => {
  const far = buildPinnedJob({ collectionAt: getIsoTime(13), lng: 0.05 });
  const near = buildPinnedJob({ collectionAt: getIsoTime(13, 59) });

  expect(listJobs(planRoute([far, near]))).toEqual([near, far]);
});

test('stops booked in different hours keep their order', () => {
  const far = buildPinnedJob({ collectionAt: getIsoTime(13, 59), lng: 0.05 });
  const near = buildPinnedJob({ collectionAt: getIsoTime(14) });

  expect(listJobs(planRoute([near, far]))).toEqual([far, near]);
});

test('each distance is measured from the previous stop', () => {
  const jobs = [0.01, 0.03].map((lng) => buildPinnedJob({ collectionAt: getIsoTime(13), lng }));

  const { stops } = planRoute(jobs);

  expect(stops.map(({ distanceMeters }) => Math.round(distanceMeters))).toEqual([1112, 2224]);
});

test.each([
  ['noPin', { collectionAt: getIsoTime(13), lat: null, lng: null }],
  ['collected', { collectionAt: getIsoTime(13), status: 'collected' }],
  ['laterDay', { collectionAt: getIsoTime(0, 0, 1) }],
  ['unscheduled', { collectionAt: null }],
])('a job is excluded with the reason %s', (expectedReason, fields) => {
  const job = buildPinnedJob(fields);

  const route = planRoute([job], { range: 'next14Days' });

  expect(route).toMatchObject({ stops: [], excludedJobs: [{ job, exclusionReason: expectedReason }] });
});
