import { buildServiceItem } from '../tests/support/builders';
import { appendDoneItems } from './report';

const ITEMS = [
  buildServiceItem({ title: 'Replace chain', done: true }),
  buildServiceItem({ title: 'True wheels', done: false }),
  buildServiceItem({ title: 'Index gears', done: true }),
];

test('an empty report becomes the list of done items', () => {
  expect(appendDoneItems('', ITEMS)).toBe('Work done:\n• Replace chain\n• Index gears');
});

test('typed text stays above the list', () => {
  expect(appendDoneItems('Rims are worn.', ITEMS)).toBe('Rims are worn.\n\nWork done:\n• Replace chain\n• Index gears');
});

test('an existing list is continued with the items that it lacks', () => {
  expect(appendDoneItems('Work done:\n• Replace chain\n', ITEMS)).toBe('Work done:\n• Replace chain\n• Index gears');
});

test('the report is unchanged when no item is done', () => {
  expect(appendDoneItems('Rims are worn. ', [buildServiceItem()])).toBe('Rims are worn. ');
});
