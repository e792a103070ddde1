import { getDayTime, NOW } from '../tests/support/schedule';
import { formatDay, formatTime, formatWeekday } from './dateFormat';
import { formatEvent, formatSecondaryEvent } from './jobEventFormat';

const buildEvent = (kind, dayOffset) => ({ kind, time: Date.parse(getDayTime(dayOffset)) });

test('an event today shows only its time', () => {
  const event = buildEvent('collection', 0);

  expect(formatEvent(event, NOW)).toBe(`Collect ${formatTime(event.time)}`);
});

test('an event on another day names that day, and its time cannot wrap', () => {
  const event = buildEvent('collection', -1);

  expect(formatEvent(event, NOW)).toBe(`Collect yesterday, ${formatTime(event.time)}`);
});

test.each([
  ['on the same day shows its time', 0, formatTime],
  ['within a week shows its weekday', 6, formatWeekday],
  ['a week away shows its date', 7, formatDay],
  ['in the past shows its date', -3, formatDay],
])('a secondary event %s', (_description, dayOffset, formatExpected) => {
  const event = buildEvent('dropoff', dayOffset);

  expect(formatSecondaryEvent(event, buildEvent('collection', 0), NOW)).toBe(
    `Drop-off ${formatExpected(event.time, NOW)}`,
  );
});
