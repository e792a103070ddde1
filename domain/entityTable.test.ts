import { buildCustomer } from '../tests/support/builders';
import { EntityTable } from './entityTable';

test('merge adds, replaces and deletes entities without changing the original', () => {
  const [replaced, deleted, added] = [buildCustomer(), buildCustomer(), buildCustomer()];
  const table = EntityTable.fromEntities([replaced, deleted]);
  const replacement = { ...replaced, name: 'Nora Hale' };

  const mergedTable = table.merge([replacement, added], [deleted.id]);

  expect(new Set(mergedTable.getAll())).toEqual(new Set([replacement, added]));
  expect(new Set(table.getAll())).toEqual(new Set([replaced, deleted]));
});

test('merge copies only the shard that it changes', () => {
  const table = EntityTable.fromEntities(Array.from({ length: 200 }, () => buildCustomer()));

  const { shards } = table.merge([buildCustomer()]);

  expect(shards.filter((shard) => !table.shards.includes(shard))).toHaveLength(1);
});

test('deleting an unknown id returns the same table', () => {
  const table = EntityTable.fromEntities([buildCustomer()]);

  expect(table.merge([], [buildCustomer().id])).toBe(table);
});
