import { buildCustomer, buildJob, buildNote } from '../tests/support/builders';
import { EntityTable } from './entityTable';
import { createSearchPredicate, findNoteExcerpt } from './jobSearch';

const customer = buildCustomer({ name: 'Mateo Álvarez', phone: '(802) 555-0142' });
const customers = EntityTable.fromEntities([customer]);
const job = buildJob({
  number: 1042,
  customerId: customer.id,
  bike: 'Tern GSD',
  address: '48 Ferry Road',
  notes: [buildNote({ body: 'Rear hub is loose' }), buildNote({ body: 'Set up tubeless' })],
});

test.each(['1042', '#1042', 'alvarez', ' ÁLV ', 'ferry r', 'gsd', '555-01', '8025550142', 'TUBE'])(
  '"%s" matches',
  (search) => {
    expect(createSearchPredicate(search, customers)(job)).toBe(true);
  },
);

test.each(['#042', '.*', 'gsd 48'])('"%s" does not match', (search) => {
  expect(createSearchPredicate(search, customers)(job)).toBe(false);
});

test('a renamed customer is found by the new name', () => {
  createSearchPredicate('brooks', customers)(job);

  const renamedCustomers = customers.merge([{ ...customer, name: 'Imani Brooks' }]);

  expect(createSearchPredicate('brooks', renamedCustomers)(job)).toBe(true);
});

test('the excerpt comes from the note that matches', () => {
  expect(findNoteExcerpt(job, 'TUBE')).toBe('Set up tubeless');
});

test('a match outside the notes has no excerpt', () => {
  expect(findNoteExcerpt(job, 'ferry')).toBeUndefined();
});

test('the excerpt of a long note starts at a word shortly before the match', () => {
  const body = 'Checked the headset, the bottom bracket and both hubs.\nCustomer wants a Café rack';

  const excerpt = findNoteExcerpt(buildJob({ notes: [buildNote({ body })] }), 'cafe');

  expect(excerpt).toBe('…hubs. Customer wants a Café rack');
});

test.each([
  ['has no spaces', '自転車'],
  ['grows when normalized', '자전거 '],
])('the excerpt reaches the match in text that %s', (_description, word) => {
  const body = `${word.repeat(100)}tubeless`;

  const excerpt = findNoteExcerpt(buildJob({ notes: [buildNote({ body })] }), 'tube');

  expect(excerpt).toMatch(/^….{1,24}tubeless$/);
});
