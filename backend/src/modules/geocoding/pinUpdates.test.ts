import { randomUUID } from 'node:crypto';

import { sortBy } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { createGeocodeClient, importAddressContent } from '../../../tests/support/addresses.js';
import { buildOperation, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const POINTS = `LAT,LON,NUMBER,STREET,CITY
1,9,12,Quarry Lane,Lakeside
2,9,19,Station Road,Lakeside
3,9,19,Station Road,Millbrook`;

const PINNED_ADDRESS = { address: '4 Hidden Road, Lakeside', lat: 40, lng: 9 };

const server = await startTestServer();
afterAll(server.stop);
await importAddressContent(server, POINTS);

async function createClient() {
  const { orgId, manager } = await createTestOrganization(server);
  const syncClient = createSyncClient(manager, orgId);
  return {
    ...syncClient,
    geocodeAddress: createGeocodeClient(manager, orgId),
    postCustomer: (fields) => manager.api.post(`/orgs/${orgId}/customers`).send(fields).expect(201),
    importCustomers: (csv) =>
      manager.api.post(`/orgs/${orgId}/customers/import`).attach('file', Buffer.from(csv), 'list.csv').expect(200),
    updateJob: ({ id, version }, changedFields) =>
      syncClient.applyOperation('job.update', { jobId: id, changedFields, baseValues: {} }, { version }),
  };
}

describe('confirmed pins', () => {
  test("a job's pin matches another spelling of its address", async () => {
    const client = await createClient();
    await client.createJob(PINNED_ADDRESS);

    expect(await client.geocodeAddress('4 hidden rd lakeside')).toMatchObject({ status: 'matched', lat: 40 });
  });

  test("a customer's pin from the REST route is matched", async () => {
    const client = await createClient();
    await client.postCustomer({ name: 'Priya Nair', ...PINNED_ADDRESS });

    expect(await client.geocodeAddress(PINNED_ADDRESS.address)).toMatchObject({ status: 'matched', lat: 40 });
  });

  test("an imported customer's coordinates are matched", async () => {
    const client = await createClient();
    await client.importCustomers('Name,Address,Latitude,Longitude\nIda Berg,4 Hidden Road,40,9');

    expect(await client.geocodeAddress('4 Hidden Road')).toMatchObject({ status: 'matched', lat: 40 });
  });

  test('of two pins for one address in a batch, the later one is matched', async () => {
    const client = await createClient();
    const { id, customerId, version } = await client.createJob(PINNED_ADDRESS);

    await client.postOperations([
      buildOperation('job.create', { jobId: randomUUID(), customerId, ...PINNED_ADDRESS, lat: 41 }),
      buildOperation('job.update', { jobId: id, changedFields: { lat: 42 }, baseValues: {} }, { version }),
    ]);

    expect(await client.geocodeAddress(PINNED_ADDRESS.address)).toMatchObject({ lat: 42 });
  });

  test('a pin is not visible to another organization', async () => {
    const [client, otherClient] = [await createClient(), await createClient()];
    await client.createJob(PINNED_ADDRESS);

    expect(await otherClient.geocodeAddress(PINNED_ADDRESS.address)).toEqual({ status: 'notFound', candidates: [] });
  });

  test('a pin takes precedence over the imported point', async () => {
    const client = await createClient();
    await client.createJob({ address: '12 Quarry Lane', lat: 40, lng: 9 });

    expect(await client.geocodeAddress('12 Quarry Lane')).toMatchObject({ status: 'matched', lat: 40 });
  });

  test('a corrected pin takes precedence over the pin of a newer job', async () => {
    const client = await createClient();
    const olderJob = await client.createJob(PINNED_ADDRESS);
    await client.createJob(PINNED_ADDRESS);

    await client.updateJob(olderJob, { lat: 41 });

    expect(await client.geocodeAddress(PINNED_ADDRESS.address)).toMatchObject({ lat: 41 });
  });

  test('an edit of another field does not renew an older pin', async () => {
    const client = await createClient();
    const olderJob = await client.createJob(PINNED_ADDRESS);
    await client.createJob({ ...PINNED_ADDRESS, lat: 41 });

    await client.updateJob(olderJob, { bike: 'Tandem' });

    expect(await client.geocodeAddress(PINNED_ADDRESS.address)).toMatchObject({ lat: 41 });
  });

  test('a pin is deleted with its job', async () => {
    const client = await createClient();
    const job = await client.createJob(PINNED_ADDRESS);

    await client.applyOperation('job.delete', { jobId: job.id });

    expect(await client.geocodeAddress(PINNED_ADDRESS.address)).toMatchObject({ status: 'notFound' });
  });

  test('a pin for an address without a house number needs confirmation', async () => {
    const client = await createClient();
    await client.createJob({ ...PINNED_ADDRESS, address: 'Hidden Road' });

    expect(await client.geocodeAddress('Hidden Road')).toMatchObject({
      status: 'needsConfirmation',
      candidates: [{ lat: 40, precision: 'street' }],
    });
  });

  test("another unit's pin needs confirmation", async () => {
    const client = await createClient();
    await client.createJob({ ...PINNED_ADDRESS, address: 'Unit 1, 4 Hidden Road' });

    expect(await client.geocodeAddress('Unit 2, 4 Hidden Road')).toMatchObject({
      status: 'needsConfirmation',
      candidates: [{ lat: 40 }],
    });
  });
});

describe('a job synced without a pin', () => {
  test('gets the pin of an exact match and keeps version 1', async () => {
    const client = await createClient();

    const job = await client.createJob({ address: '12 Quarry Lane' });

    expect(job).toMatchObject({ lat: 1, lng: 9, version: 1 });
  });

  test.each(['12 Quary Lane', '19 Station Road', '13 Quarry Lane', 'Quarry Lane'])(
    'gets no pin for "%s"',
    async (address) => {
      const client = await createClient();

      const job = await client.createJob({ address });

      expect(job).toMatchObject({ lat: null, lng: null });
    },
  );

  test('gets the pin of a changed address with one version increment', async () => {
    const client = await createClient();
    const job = await client.createJob(PINNED_ADDRESS);

    await client.updateJob(job, { address: '19 Station Road, Millbrook' });

    expect(await client.readJob(job.id)).toMatchObject({ lat: 3, version: 2 });
  });

  test('keeps no pin when a member removes it from an unchanged address', async () => {
    const client = await createClient();
    const job = await client.createJob({ address: '12 Quarry Lane' });

    await client.updateJob(job, { lat: null, lng: null });

    expect(await client.readJob(job.id)).toMatchObject({ lat: null });
  });

  test('gets its own result in a batch', async () => {
    const client = await createClient();
    const customerId = await client.createCustomer();
    const addresses = ['19 Station Road, Millbrook', '19 Station Road', '12 Quarry Lane', PINNED_ADDRESS.address];
    const fieldSets = [...addresses.map((address) => ({ address })), PINNED_ADDRESS];

    await client.postOperations(
      fieldSets.map((fields) => buildOperation('job.create', { jobId: randomUUID(), customerId, ...fields })),
    );

    const { jobs } = await client.readFeed();
    expect(sortBy(jobs, ['number']).map(({ lat }) => lat)).toEqual([3, null, 1, 40, 40]);
  });
});
