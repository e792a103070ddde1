import { addMinutes, subHours, subMinutes } from 'date-fns';

import {
  formatCompactTime,
  formatDateTime,
  formatDay,
  formatRelativeDay,
  formatRelativeTime,
  formatTime,
  formatWeekday,
} from './dateFormat';

const NOW = new Date(2027, 0, 12, 23, 30);

test('a day in the current year omits the year', () => {
  expect(formatDay(new Date(2027, 5, 1), NOW)).not.toContain('2027');
});

test('a day in another year includes the year', () => {
  expect(formatDay(new Date(2026, 11, 31), NOW)).toContain('2026');
});

test('tomorrow starts at local midnight', () => {
  expect(formatRelativeDay(addMinutes(NOW, 30), NOW)).toBe('Tomorrow');
});

test('a time on the current day starts with Today', () => {
  expect(formatDateTime(new Date(2027, 0, 12, 9, 30).toISOString(), NOW)).toMatch(/^Today, 0?9.30/);
});

test.each([
  [NOW, 'just now'],
  [addMinutes(NOW, 2), 'just now'],
  [subMinutes(NOW, 59), '59 min ago'],
  [subHours(NOW, 24), `yesterday, ${formatTime(NOW)}`],
])('the time since %p reads "%s"', (date, expectedText) => {
  expect(formatRelativeTime(date, NOW)).toBe(expectedText);
});

test.each([
  [new Date(2027, 0, 12, 9, 30), formatTime],
  [new Date(2027, 0, 6), formatWeekday],
])('the compact form of the recent time %p is its time or weekday', (date, formatExpected) => {
  expect(formatCompactTime(date, NOW)).toBe(formatExpected(date));
});

test('the compact form of a time seven days ago has the day of the month', () => {
  expect(formatCompactTime(new Date(2027, 0, 5), NOW)).toContain('5');
});
