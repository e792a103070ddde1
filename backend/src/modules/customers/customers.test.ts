import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { buildOperation, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const FIELDS = { name: 'Priya Nair', phone: '0143', email: null, address: '4 Elm Street', lat: 43.07, lng: -89.4 };

const server = await startTestServer();
afterAll(server.stop);

let orgId, manager, mechanic, client, customerId;
beforeEach(async () => {
  ({ orgId, manager, mechanic } = await createTestOrganization(server));
  client = createSyncClient(manager, orgId);
  customerId = await client.createCustomer(FIELDS);
});

const readCustomers = async () => (await client.readFeed()).customers;

describe('operations', () => {
  const sendUpdate = (changedFields, baseValues) =>
    client.sendOperation('customer.update', { customerId, changedFields, baseValues });

  test('a different base value conflicts, with the stored customer', async () => {
    const result = await sendUpdate({ phone: '0199' }, { phone: '0100' });

    expect(result).toMatchObject({ outcome: 'conflict', customer: FIELDS });
  });

  test('a new address without coordinates clears them', async () => {
    await sendUpdate({ address: '9 Oak Road' }, { address: FIELDS.address });

    expect(await readCustomers()).toMatchObject([{ address: '9 Oak Road', lat: null, lng: null }]);
  });

  test('a delete counts stored jobs and jobs that its batch created', async () => {
    await client.createJob({ customerId });

    const { body } = await client.postOperations([
      buildOperation('job.create', { jobId: randomUUID(), customerId }),
      buildOperation('customer.delete', { customerId }),
    ]);

    expect(body.results[1]).toMatchObject({ code: 'CUSTOMER_HAS_JOBS', count: 2 });
  });

  test('a customer can be deleted in the batch that deletes their last job', async () => {
    const job = await client.createJob({ customerId });

    await client.postOperations([
      buildOperation('job.delete', { jobId: job.id }),
      buildOperation('customer.delete', { customerId }),
    ]);

    expect(await readCustomers()).toEqual([]);
  });

  test('a customer over MAX_CUSTOMERS is rejected', async () => {
    await server.context.database.execute(sql`
      INSERT INTO customers (id, org_id, name, phone, address)
      SELECT gen_random_uuid(), ${orgId}, 'A', '', '' FROM generate_series(1, 24998)
    `);
    const operations = ['B', 'C'].map((name) => buildOperation('customer.create', { customerId: randomUUID(), name }));

    const { body } = await client.postOperations(operations);

    expect(body.results).toMatchObject([{ outcome: 'applied' }, { code: 'LIMIT_EXCEEDED', limit: 25_000 }]);
  });
});

describe('REST', () => {
  const getListPath = () => `/orgs/${orgId}/customers`;
  const getCustomerPath = () => `${getListPath()}/${customerId}`;

  test('GET lists customers by name', async () => {
    await client.createCustomer({ name: 'Ada Byrne' });

    const { body } = await mechanic.api.get(getListPath()).expect(200);

    expect(body.map((customer) => customer.name)).toEqual(['Ada Byrne', 'Priya Nair']);
  });

  test('GET returns one customer', async () => {
    const { body } = await mechanic.api.get(getCustomerPath()).expect(200);

    expect(body).toEqual({ id: customerId, orgId, ...FIELDS });
  });

  test("another organization's customer is not found", async () => {
    const other = await createTestOrganization(server);

    const { body } = await other.manager.api.get(`/orgs/${other.orgId}/customers/${customerId}`).expect(404);

    expect(body.code).toBe('CUSTOMER_NOT_FOUND');
  });

  test('POST needs only a name, and the customer reaches the change feed', async () => {
    const { cursor } = await client.readFeed();

    const { body } = await manager.api.post(getListPath()).send({ name: 'Ada Byrne' }).expect(201);

    expect((await client.readFeed({ since: cursor })).customers).toEqual([body]);
  });

  test('PATCH changes only the given fields', async () => {
    await manager.api.patch(getCustomerPath()).send({ phone: '0199' }).expect(200);

    expect(await readCustomers()).toMatchObject([{ ...FIELDS, phone: '0199' }]);
  });

  test('DELETE removes a customer without jobs', async () => {
    await manager.api.delete(getCustomerPath()).expect(204);

    expect(await readCustomers()).toEqual([]);
  });

  test('DELETE of a customer with jobs is refused with their count', async () => {
    await client.createJob({ customerId });

    const { body } = await manager.api.delete(getCustomerPath()).expect(409);

    expect(body).toMatchObject({ code: 'CUSTOMER_HAS_JOBS', count: 1 });
  });
});
