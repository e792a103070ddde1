import { randomUUID } from 'node:crypto';

import { applyChangeFeed, type Workspace } from '../../domain/workspace';
import {
  buildChangeFeed,
  buildCustomer,
  buildJob,
  buildNote,
  buildTemplate,
  buildWorkspace,
  ORG_ID,
  USER_ID,
} from '../../tests/support/builders';
import { MemoryStorage } from '../../tests/support/MemoryStorage';
import { CacheStorage } from './CacheStorage';
import { ScopedStorage } from './ScopedStorage';

const openCache = (storage: MemoryStorage, orgId = ORG_ID) =>
  new CacheStorage(new ScopedStorage(storage, USER_ID), orgId, randomUUID);

async function storeWorkspace(workspace: Workspace) {
  const storage = new MemoryStorage();
  const cache = openCache(storage);
  await cache.write(workspace);
  return { storage, cache };
}

const workspace = buildWorkspace({
  jobs: Array.from({ length: 100 }, () => buildJob()),
  customers: [buildCustomer()],
  templates: [buildTemplate()],
});
const nextWorkspace = applyChangeFeed(
  workspace,
  buildChangeFeed({ jobs: [buildJob()], customers: [buildCustomer()], members: [] }),
);

test('read returns the workspace that was written', async () => {
  const { storage } = await storeWorkspace(workspace);

  expect(await openCache(storage).read()).toEqual(workspace);
});

test('a write after a restart stores only the changed shards, and then the manifest', async () => {
  const { storage } = await storeWorkspace(workspace);
  const cache = openCache(storage);
  const loadedWorkspace = (await cache.read())!;
  const multiSet = jest.spyOn(storage, 'multiSet');

  await cache.write(applyChangeFeed(loadedWorkspace, buildChangeFeed({ jobs: [buildJob()], members: [] })));

  const writtenKeys = multiSet.mock.calls.map(([pairs]) => pairs.map(([key]) => key));
  expect(writtenKeys).toEqual([[expect.any(String)], [expect.stringMatching(/manifest$/)]]);
});

test('a write removes the chunks that it replaces', async () => {
  const { storage, cache } = await storeWorkspace(workspace);
  const keyCount = storage.values.size;

  await cache.write(nextWorkspace);

  expect(storage.values.size).toBe(keyCount);
});

test.each([
  [0, workspace],
  [1, workspace],
  [2, workspace],
  [3, nextWorkspace],
  [4, nextWorkspace],
])('a crash after %i keys leaves one whole workspace, and read removes the rest', async (writeCount, expected) => {
  const { storage, cache } = await storeWorkspace(workspace);
  const keyCount = storage.values.size;
  let remainingCount = writeCount;
  storage.shouldFail = () => remainingCount-- <= 0;
  await expect(cache.write(nextWorkspace)).rejects.toThrow('injected');

  expect(await openCache(new MemoryStorage(storage.values)).read()).toEqual(expected);
  expect(storage.values.size).toBe(keyCount);
});

test('a failed write takes no space', async () => {
  const { storage, cache } = await storeWorkspace(workspace);
  const keys = storage.listKeys();
  storage.failOnce('write', 'manifest');

  await expect(cache.write(nextWorkspace)).rejects.toThrow('injected');

  expect(storage.listKeys()).toEqual(keys);
});

test.each(['', 'x'])('a surrogate pair survives a chunk boundary, after the prefix %j', async (prefix) => {
  const job = buildJob({ report: prefix + '🚲'.repeat(200_000) });
  const { storage } = await storeWorkspace(buildWorkspace({ jobs: [job] }));

  const loadedWorkspace = await openCache(storage).read();

  expect(loadedWorkspace?.jobs.get(job.id)?.report === job.report).toBe(true);
});

test('a job above 2 MB is stored in values under 500 KB', async () => {
  const job = buildJob({ notes: Array.from({ length: 500 }, () => buildNote({ body: '車'.repeat(2000) })) });

  const { storage } = await storeWorkspace(buildWorkspace({ jobs: [job] }));

  expect(Math.max(...Array.from(storage.values.values(), (value) => Buffer.byteLength(value)))).toBeLessThan(500_000);
  expect((await openCache(storage).read())?.jobs.get(job.id)).toEqual(job);
});

test('read rejects when a chunk is missing', async () => {
  const { storage } = await storeWorkspace(workspace);
  storage.values.delete(storage.listKeys()[0]);

  await expect(openCache(storage).read()).rejects.toThrow('is missing');
});

test('clear removes only the cache of its organization', async () => {
  const { storage, cache } = await storeWorkspace(workspace);
  const otherCache = openCache(storage, randomUUID());
  await otherCache.write(nextWorkspace);

  await cache.clear();

  expect(await cache.read()).toBeUndefined();
  expect(await otherCache.read()).toEqual(nextWorkspace);
});
