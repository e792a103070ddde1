import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { createCancelledJobs, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { appendChanges, pruneChangeLog } from './changeLog.service.js';
import { changeLog } from './sync.tables.js';
import { changeFeedSchema } from './sync.validation.js';

const server = await startTestServer();
const { database } = server.context;
afterAll(server.stop);

let orgId, manager, client, job, since;
beforeEach(async () => {
  ({ orgId, manager } = await createTestOrganization(server));
  client = createSyncClient(manager, orgId);
  job = await client.createJob();
  since = (await client.readFeed()).cursor;
});

describe('snapshot', () => {
  test('it has exactly the properties of its schema', async () => {
    const feed = await client.readFeed();

    expect(feed).toEqual(changeFeedSchema.parse(feed));
  });

  test("it excludes another organization's entities", async () => {
    const other = await createTestOrganization(server);
    await createSyncClient(other.manager, other.orgId).createJob();

    const feed = await client.readFeed();

    expect(feed).toMatchObject({ jobs: [{ orgId }], customers: [{ orgId }], members: [{ orgId }, { orgId }] });
  });

  test('it has every open job and only the latest 1,000 finished jobs', async () => {
    await createCancelledJobs(client, 1);
    const recentJobIds = await createCancelledJobs(client, 1000);

    const { jobs } = await client.readFeed();

    expect(jobs.map(({ id }) => id).sort()).toEqual([job.id, ...recentJobIds].sort());
  });
});

describe('changes', () => {
  test('the newest cursor returns no entities and the same cursor', async () => {
    const feed = await client.readFeed({ since });

    expect(feed).toMatchObject({ cursor: since, jobs: [], customers: [], members: [], templates: [], deletedIds: [] });
  });

  test('a new note returns its job and no other entity', async () => {
    await client.applyOperation('note.create', { jobId: job.id, noteId: randomUUID(), kind: 'internal', body: 'New' });

    const feed = await client.readFeed({ since });

    expect(feed).toMatchObject({ jobs: [{ id: job.id, notes: [{ body: 'New' }] }], customers: [], members: [] });
  });

  test('a change to one member returns all members', async () => {
    await appendChanges(database, orgId, [{ entityType: 'member', entityId: manager.id }]);

    expect((await client.readFeed({ since })).members).toHaveLength(2);
  });

  test('a change to the organization returns its new fields', async () => {
    await client.applyOperation('organization.update', { defaultScope: 'customer' });

    expect((await client.readFeed({ since })).organization.defaultScope).toBe('customer');
  });

  test('deleted jobs, customers and templates are in deletedIds', async () => {
    const templateId = randomUUID();
    await client.applyOperation('template.save', { templateId, name: 'Full service', itemTitles: [] });
    await client.applyOperation('template.delete', { templateId });
    await client.applyOperation('job.delete', { jobId: job.id });
    await client.applyOperation('customer.delete', { customerId: job.customerId });

    expect((await client.readFeed({ since })).deletedIds).toEqual([job.id, job.customerId, templateId]);
  });

  test('pulls during concurrent writes return each change once', async () => {
    let isWriting = true;
    const writes = Promise.all(Array.from({ length: 30 }, () => client.createCustomer())).finally(
      () => (isWriting = false),
    );
    const pulledIds = [];
    async function pullChanges() {
      const feed = await client.readFeed({ since });
      pulledIds.push(...feed.customers.map(({ id }) => id));
      since = feed.cursor;
    }

    while (isWriting) await pullChanges();
    await pullChanges();

    expect(pulledIds.sort()).toEqual((await writes).sort());
  });

  test.each([
    ['an unknown', randomUUID()],
    ['a malformed', 'a\0b'],
    ['an empty', ''],
  ])('%s cursor is expired', async (_description, cursor) => {
    const { body } = await client.requestFeed({ since: cursor }).expect(410);

    expect(body.code).toBe('CURSOR_EXPIRED');
  });

  test("another organization's cursor is expired", async () => {
    const other = await createTestOrganization(server);

    const { body } = await createSyncClient(other.manager, other.orgId).requestFeed({ since });

    expect(body.code).toBe('CURSOR_EXPIRED');
  });

  test('a cursor with over MAX_CHANGED_JOBS changed jobs is expired', async () => {
    const changes = Array.from({ length: 3001 }, () => ({ entityType: 'job', entityId: randomUUID() }));
    await appendChanges(database, orgId, changes);

    expect((await client.requestFeed({ since })).body.code).toBe('CURSOR_EXPIRED');
  });
});

describe('pruning', () => {
  const expireChanges = () =>
    database
      .update(changeLog)
      .set({ createdAt: sql`now() - interval '31 days'` })
      .where(eq(changeLog.orgId, orgId));

  test('a cursor that precedes an expired change is pruned', async () => {
    await client.createCustomer();
    await expireChanges();

    await pruneChangeLog(database);

    expect((await client.requestFeed({ since })).body.code).toBe('CURSOR_EXPIRED');
  });

  test('the newest cursor stays valid at any age', async () => {
    await expireChanges();

    await pruneChangeLog(database);

    expect((await client.readFeed({ since })).cursor).toBe(since);
  });

  test('recent changes stay', async () => {
    const customerId = await client.createCustomer();

    await pruneChangeLog(database);

    expect((await client.readFeed({ since })).customers).toMatchObject([{ id: customerId }]);
  });
});
