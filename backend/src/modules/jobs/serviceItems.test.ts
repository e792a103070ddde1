import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { buildServiceItems, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const PAST = '2024-05-01T10:00:00.000Z';

const server = await startTestServer();
afterAll(server.stop);

let orgId, manager, mechanic, client, mechanicClient, job;
beforeEach(async () => {
  ({ orgId, manager, mechanic } = await createTestOrganization(server));
  client = createSyncClient(manager, orgId);
  mechanicClient = createSyncClient(mechanic, orgId);
  job = await client.createJob({ serviceItems: buildServiceItems('A', 'B', 'C') });
});

const getItemIds = (index) => ({ jobId: job.id, serviceItemId: job.serviceItems[index].id });
const readItems = async () => (await client.readJob(job.id)).serviceItems;
const readPositions = async () => (await readItems()).map(({ position, title }) => `${position}:${title}`);

describe('operations', () => {
  test.each([
    [2, 0, ['0:C', '1:A', '2:B']],
    [0, 1, ['0:B', '1:A', '2:C']],
    [0, 99, ['0:B', '1:C', '2:A']],
  ])('moving item %i to position %i gives %j', async (index, position, expectedPositions) => {
    await client.applyOperation('serviceItem.reorder', { ...getItemIds(index), position });

    expect(await readPositions()).toEqual(expectedPositions);
  });

  test('deleting an item leaves no gap in positions', async () => {
    await client.applyOperation('serviceItem.delete', getItemIds(0));

    expect(await readPositions()).toEqual(['0:B', '1:C']);
  });

  test('deleting an absent item is applied', async () => {
    const result = await client.sendOperation('serviceItem.delete', { jobId: job.id, serviceItemId: randomUUID() });

    expect(result.outcome).toBe('applied');
  });

  test('setting done again keeps the first doneBy and doneAt', async () => {
    await mechanicClient.applyOperation('serviceItem.setDone', { ...getItemIds(0), done: true }, { createdAt: PAST });

    await client.applyOperation('serviceItem.setDone', { ...getItemIds(0), done: true });

    expect((await readItems())[0]).toMatchObject({ done: true, doneBy: mechanic.id, doneAt: PAST });
  });

  test('clearing done clears doneBy and doneAt', async () => {
    await client.applyOperation('serviceItem.setDone', { ...getItemIds(0), done: true });

    await client.applyOperation('serviceItem.setDone', { ...getItemIds(0), done: false });

    expect((await readItems())[0]).toMatchObject({ done: false, doneBy: null, doneAt: null });
  });

  test('done items survive a job.update and a new item from an editor that was opened earlier', async () => {
    await mechanicClient.applyOperation('serviceItem.setDone', { ...getItemIds(0), done: true });
    await mechanicClient.applyOperation('serviceItem.setDone', { ...getItemIds(1), done: true });

    await client.applyOperation(
      'job.update',
      { jobId: job.id, changedFields: { bike: 'Trek' }, baseValues: {} },
      { version: 1 },
    );
    await client.applyOperation('serviceItem.create', { jobId: job.id, serviceItemId: randomUUID(), title: 'D' });

    expect((await readItems()).map((item) => item.done)).toEqual([true, true, false, false]);
  });

  test('an item cannot be changed through another job', async () => {
    const otherJob = await client.createJob();

    const result = await client.sendOperation('serviceItem.rename', {
      ...getItemIds(0),
      jobId: otherJob.id,
      title: 'X',
    });

    expect(result.code).toBe('SERVICE_ITEM_NOT_FOUND');
  });

  test('an item over MAX_SERVICE_ITEMS_PER_JOB is rejected', async () => {
    const { id: jobId } = await client.createJob({ serviceItems: buildServiceItems(...Array(200).fill('Item')) });

    const result = await client.sendOperation('serviceItem.create', { jobId, serviceItemId: randomUUID(), title: 'X' });

    expect(result).toMatchObject({ code: 'LIMIT_EXCEEDED', field: 'serviceItems', limit: 200 });
  });
});

describe('REST', () => {
  const getListPath = () => `/orgs/${orgId}/jobs/${job.id}/service-items`;
  const getItemPath = (index) => `${getListPath()}/${job.serviceItems[index].id}`;

  test('GET lists the items in order', async () => {
    const { body } = await mechanic.api.get(getListPath()).expect(200);

    expect(body).toEqual(job.serviceItems);
  });

  test('POST appends an item', async () => {
    const { body } = await manager.api.post(getListPath()).send({ title: 'D' }).expect(201);

    expect(await readItems()).toEqual([...job.serviceItems, body]);
  });

  test('PATCH applies title, position and done together', async () => {
    const changes = { title: 'Z', position: 2, done: true };

    const { body } = await manager.api.patch(getItemPath(0)).send(changes).expect(200);

    expect(body).toMatchObject(changes);
    expect(await readPositions()).toEqual(['0:B', '1:C', '2:Z']);
  });

  test("a mechanic's PATCH of done and title changes neither", async () => {
    await mechanic.api.patch(getItemPath(0)).send({ done: true, title: 'Z' }).expect(403);

    expect(await readItems()).toEqual(job.serviceItems);
  });

  test('DELETE removes the item', async () => {
    await manager.api.delete(getItemPath(1)).expect(204);

    expect(await readPositions()).toEqual(['0:A', '1:C']);
  });
});
