import { buildTemplate } from '../tests/support/builders';
import { getItemLimitMessage, listMissingTitles } from './checklist';

test('items that exactly reach the limit are accepted', () => {
  expect(getItemLimitMessage(195, 5)).toBeUndefined();
});

test('the limit message says how many items to delete', () => {
  expect(getItemLimitMessage(195, 8)).toBe('A checklist holds up to 200 items. Delete 3 items to make room.');
});

test('a template title that is already on the checklist is skipped, whatever its case', () => {
  const template = buildTemplate({ itemTitles: ['Bleed brakes', 'Test ride'] });

  expect(listMissingTitles(template, [{ title: 'TEST RIDE' }])).toEqual(['Bleed brakes']);
});

test('a title that a template repeats is added each time', () => {
  const template = buildTemplate({ itemTitles: ['Replace tyre', 'Replace tyre'] });

  expect(listMissingTitles(template, [])).toEqual(['Replace tyre', 'Replace tyre']);
});
