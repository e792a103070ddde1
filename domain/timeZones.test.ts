/** @jest-environment ./tests/support/TimeZoneEnvironment.js */
import { groupByDay } from './dayGroups';
import { getPeriodBounds } from './historyPeriod';
import { getDateInterval } from './jobFilters';

declare function setTimeZone(timeZone: string): void;

const parseInterval = (start, end) => ({ start: Date.parse(start), end: Date.parse(end) });

test.each([
  ['UTC', '2027-01-12T23:59Z', '2027-01-12T00:00Z', '2027-01-13T00:00Z'],
  ['America/Los_Angeles', '2027-01-12T03:00Z', '2027-01-11T00:00-08:00', '2027-01-12T00:00-08:00'],
  ['Asia/Kathmandu', '2027-01-12T18:15Z', '2027-01-13T00:00+05:45', '2027-01-14T00:00+05:45'],
  ['Pacific/Auckland', '2027-01-12T12:00Z', '2027-01-13T00:00+13:00', '2027-01-14T00:00+13:00'],
])('Today in %s is the local day that contains %s', (timeZone, now, start, end) => {
  setTimeZone(timeZone);

  expect(getDateInterval('today', new Date(now))).toEqual(parseInterval(start, end));
});

test('Tomorrow has 23 hours when the clocks go forward', () => {
  setTimeZone('Europe/London');

  const interval = getDateInterval('tomorrow', new Date('2027-03-27T23:30Z'));

  expect(interval).toEqual(parseInterval('2027-03-28T00:00Z', '2027-03-29T00:00+01:00'));
});

test('Today has 25 hours when the clocks go back', () => {
  setTimeZone('America/New_York');

  const interval = getDateInterval('today', new Date('2027-11-07T12:00-05:00'));

  expect(interval).toEqual(parseInterval('2027-11-07T00:00-04:00', '2027-11-08T00:00-05:00'));
});

test('Next 14 days ends at local midnight after a clock change', () => {
  setTimeZone('America/New_York');

  const interval = getDateInterval('next14Days', new Date('2027-03-08T12:00-05:00'));

  expect(interval).toEqual(parseInterval('2027-03-08T00:00-05:00', '2027-03-22T00:00-04:00'));
});

test('a day whose midnight is skipped still ends at midnight', () => {
  setTimeZone('America/Santiago');

  const interval = getDateInterval('today', new Date('2024-09-08T12:00-03:00'));

  expect(interval).toEqual(parseInterval('2024-09-08T01:00-03:00', '2024-09-09T00:00-03:00'));
});

test('a 25-hour day is one group', () => {
  setTimeZone('America/New_York');
  const times = ['2027-11-07T00:00-04:00', '2027-11-07T23:59-05:00', '2027-11-08T00:00-05:00'];

  const groups = groupByDay(times, Date.parse, new Date(times[0]));

  expect(groups.map(({ data }) => data.length)).toEqual([2, 1]);
});

test('Last 7 days starts at local midnight before a clock change', () => {
  setTimeZone('Europe/Berlin');

  const bounds = getPeriodBounds('last7Days', new Date('2027-03-30T12:00+02:00'));

  expect(bounds).toEqual({ completedFrom: '2027-03-23T23:00:00.000Z' });
});

test('a custom period includes the whole of its last day', () => {
  setTimeZone('Asia/Tokyo');
  const day = Date.parse('2027-01-12T00:00+09:00');

  const bounds = getPeriodBounds({ firstDay: day, lastDay: day }, new Date(day));

  expect(bounds).toEqual({ completedFrom: '2027-01-11T15:00:00.000Z', completedBefore: '2027-01-12T15:00:00.000Z' });
});
