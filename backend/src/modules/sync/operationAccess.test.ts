import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestOrganization, createUser, deactivateMember } from '../../../tests/support/actors.js';
import { buildOperation, buildServiceItems, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { operationSchema } from './operations.validation.js';

const ALL_OPS = operationSchema.options.map((option) => option.shape.op.value);

/**
 * For each op: its payload, the result for a mechanic, and the result for a manager who uses the ids of another
 * organization. `ids` are existing entities, and `newIds` are for the entities that the operation creates.
 */
const EXPECTATIONS = {
  'job.create': {
    buildPayload: ({ customerId }, { jobId }) => ({ jobId, customerId }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'CUSTOMER_NOT_FOUND',
  },
  'job.update': {
    buildPayload: ({ jobId }) => ({ jobId, changedFields: { bike: 'Trek' }, baseValues: {} }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'JOB_NOT_FOUND',
  },
  'job.delete': {
    buildPayload: ({ jobId }) => ({ jobId }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'applied',
  },
  'status.change': {
    buildPayload: ({ jobId }) => ({ jobId, from: 'collected', to: 'in_progress' }),
    mechanic: 'applied',
    foreignIds: 'JOB_NOT_FOUND',
  },
  'note.create': {
    buildPayload: ({ jobId }, { noteId }) => ({ jobId, noteId, kind: 'internal', body: 'New' }),
    mechanic: 'applied',
    foreignIds: 'JOB_NOT_FOUND',
  },
  'serviceItem.create': {
    buildPayload: ({ jobId }, { serviceItemId }) => ({ jobId, serviceItemId, title: 'New' }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'JOB_NOT_FOUND',
  },
  'serviceItem.rename': {
    buildPayload: ({ jobId, serviceItemId }) => ({ jobId, serviceItemId, title: 'New' }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'JOB_NOT_FOUND',
  },
  'serviceItem.reorder': {
    buildPayload: ({ jobId, serviceItemId }) => ({ jobId, serviceItemId, position: 1 }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'JOB_NOT_FOUND',
  },
  'serviceItem.delete': {
    buildPayload: ({ jobId, serviceItemId }) => ({ jobId, serviceItemId }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'applied',
  },
  'serviceItem.setDone': {
    buildPayload: ({ jobId, serviceItemId }) => ({ jobId, serviceItemId, done: true }),
    mechanic: 'applied',
    foreignIds: 'JOB_NOT_FOUND',
  },
  'customer.create': {
    buildPayload: (_ids, { customerId }) => ({ customerId, name: 'New' }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'DUPLICATE_ID',
  },
  'customer.update': {
    buildPayload: ({ customerId }) => ({ customerId, changedFields: { name: 'New' }, baseValues: {} }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'CUSTOMER_NOT_FOUND',
  },
  'customer.delete': {
    buildPayload: ({ customerWithoutJobsId }) => ({ customerId: customerWithoutJobsId }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'applied',
  },
  'template.save': {
    buildPayload: ({ templateId }) => ({ templateId, name: 'New', itemTitles: [] }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'DUPLICATE_ID',
  },
  'template.delete': {
    buildPayload: ({ templateId }) => ({ templateId }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'applied',
  },
  'organization.update': {
    buildPayload: ({ orgId }) => ({ id: orgId, name: 'New' }),
    mechanic: 'MANAGER_REQUIRED',
    foreignIds: 'applied',
  },
};

const server = await startTestServer();
afterAll(server.stop);

async function createPopulatedOrganization() {
  const { orgId, manager, mechanic } = await createTestOrganization(server);
  const client = createSyncClient(manager, orgId);
  const serviceItems = buildServiceItems('Wash', 'Lube');
  const { id: jobId, customerId } = await client.createJob({ serviceItems });
  const [noteId, templateId, statusEventId, customerWithoutJobsId] = Array.from({ length: 4 }, () => randomUUID());
  await client.postOperations([
    buildOperation('note.create', { jobId, noteId, kind: 'internal', body: 'Worn chain' }),
    buildOperation('template.save', { templateId, name: 'Full service', itemTitles: [] }),
    buildOperation('status.change', { jobId, from: 'booked', to: 'collected' }, { id: statusEventId }),
    buildOperation('customer.create', { customerId: customerWithoutJobsId, name: 'Ada Byrne' }),
  ]);
  const serviceItemId = serviceItems[0].id;
  const ids = { orgId, jobId, customerId, serviceItemId, noteId, templateId, statusEventId, customerWithoutJobsId };
  return { mechanic, client, mechanicClient: createSyncClient(mechanic, orgId), ids, feed: await client.readFeed() };
}

let own;
beforeEach(async () => {
  own = await createPopulatedOrganization();
});

const generateNewIds = () => ({
  jobId: randomUUID(),
  customerId: randomUUID(),
  serviceItemId: randomUUID(),
  noteId: randomUUID(),
});

/** Returns the error code of a rejection, or else the outcome. */
async function sendOperation(client, op, payload, envelope = {}) {
  const { code, outcome } = await client.sendOperation(op, payload, { version: 1, ...envelope });
  return code ?? outcome;
}

test('every op has an expectation', () => {
  expect(Object.keys(EXPECTATIONS)).toEqual(ALL_OPS);
});

describe.each(Object.entries(EXPECTATIONS))('%s', (op, { buildPayload, mechanic, foreignIds }) => {
  test("a manager's operation is applied and logged", async () => {
    const result = await sendOperation(own.client, op, buildPayload(own.ids, generateNewIds()));

    expect(result).toBe('applied');
    expect((await own.client.readFeed()).cursor).not.toBe(own.feed.cursor);
  });

  test(`a mechanic gets ${mechanic}`, async () => {
    expect(await sendOperation(own.mechanicClient, op, buildPayload(own.ids, generateNewIds()))).toBe(mechanic);
  });

  test.each([
    ['an anonymous caller', 'UNAUTHENTICATED', () => ({ api: supertest(server.url) })],
    ['a non-member', 'NOT_A_MEMBER', () => createUser(server)],
    ['a removed member', 'NOT_A_MEMBER', () => deactivateMember(server, own.mechanic.id).then(() => own.mechanic)],
  ])('%s gets %s for the whole batch', async (_description, expectedCode, createCaller) => {
    const client = createSyncClient(await createCaller(), own.ids.orgId);
    const operation = buildOperation(op, buildPayload(own.ids, generateNewIds()), { version: 1 });

    const { body } = await client.postOperations([operation]);

    expect(body.code).toBe(expectedCode);
  });

  test(`another organization's ids give ${foreignIds} and leave that organization unchanged`, async () => {
    const other = await createPopulatedOrganization();

    const result = await sendOperation(own.client, op, buildPayload(other.ids, other.ids));

    expect(result).toBe(foreignIds);
    expect(await other.client.readFeed()).toEqual(other.feed);
  });
});

test.each(['job.create', 'note.create', 'serviceItem.create'])(
  '%s with an id in use elsewhere is rejected',
  async (op) => {
    const other = await createPopulatedOrganization();

    expect(await sendOperation(own.client, op, EXPECTATIONS[op].buildPayload(own.ids, other.ids))).toBe('DUPLICATE_ID');
  },
);

test("status.change with the id of another organization's event is rejected", async () => {
  const other = await createPopulatedOrganization();
  const payload = EXPECTATIONS['status.change'].buildPayload(own.ids);

  const result = await sendOperation(own.client, 'status.change', payload, { id: other.ids.statusEventId });

  expect(result).toBe('DUPLICATE_ID');
});

test.each([
  ['customer', (other) => ({ customerId: other.ids.customerId }), 'CUSTOMER_NOT_FOUND'],
  ['member', (other) => ({ assignedMechanicId: other.mechanic.id }), 'MEMBER_NOT_FOUND'],
])("job.update cannot name another organization's %s", async (_entityType, getChangedFields, expectedCode) => {
  const other = await createPopulatedOrganization();
  const payload = { jobId: own.ids.jobId, changedFields: getChangedFields(other), baseValues: {} };

  expect(await sendOperation(own.client, 'job.update', payload)).toBe(expectedCode);
});
