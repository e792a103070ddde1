import DataLoader from 'dataloader';

import { definePreparedQuery, type Queryable } from './database.js';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls in one turn of the event loop share one call of `readValues`, which resolves to one
 * value per key. A change ends all long polls of its organization at once, and their next requests arrive together.
 * Nothing is cached: each read starts after the call that requests it.
 */
export function defineBatchedRead<Key, Value>(
  readValues: (database: Queryable, keys: readonly Key[]) => Promise<Value[]>,
) {
  const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
  const getLoader = definePreparedQuery(
    (database) => new DataLoader<Key, Value>((keys) => readValues(database, keys), options),
  );
  return (database: Queryable, key: Key) => getLoader(database).load(key);
}
