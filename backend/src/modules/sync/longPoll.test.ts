import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTestOrganization, deactivateMember } from '../../../tests/support/actors.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { tokens } from '../auth/auth.tables.js';

const WAIT_OPTIONS = { timeout: 20_000 };

const server = await startTestServer();
const { database, changeListener } = server.context;
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

let orgId, manager, mechanic, client, since;
beforeEach(async () => {
  ({ orgId, manager, mechanic } = await createTestOrganization(server));
  client = createSyncClient(manager, orgId);
  since = (await client.readFeed()).cursor;
});

/** Resolves when the poll has subscribed and no pooled connection is in use. Its timeout is that of the test. */
async function startPoll(user = mechanic) {
  const subscribe = changeListener.subscribe.bind(changeListener);
  let unsubscribe;
  const subscribeSpy = vi
    .spyOn(changeListener, 'subscribe')
    .mockImplementation((...parameters) => (unsubscribe = vi.fn(subscribe(...parameters))));
  const request = createSyncClient(user, orgId).requestFeed({ since, timeoutSeconds: 60 });
  const responseBody = request.then(({ body }) => body);
  await vi.waitUntil(() => unsubscribe && database.$client.idleCount === database.$client.totalCount, WAIT_OPTIONS);
  subscribeSpy.mockRestore();
  return { request, responseBody, unsubscribe };
}

test('a waiting poll returns a change', async () => {
  const poll = await startPoll();

  const customerId = await client.createCustomer();

  expect(await poll.responseBody).toMatchObject({ customers: [{ id: customerId }] });
});

test('a poll does not wait when a change exists', async () => {
  const customerId = await client.createCustomer();

  const feed = await client.readFeed({ since, timeoutSeconds: 60 });

  expect(feed.customers).toMatchObject([{ id: customerId }]);
});

test('a poll returns the same cursor at its timeout', async () => {
  expect(await client.readFeed({ since, timeoutSeconds: 0.05 })).toMatchObject({ cursor: since, jobs: [] });
});

test('more polls can wait than the pool has connections', async () => {
  const polls = [];
  while (polls.length <= database.$client.options.max) polls.push(await startPoll());

  const customerId = await client.createCustomer();

  for (const poll of polls) expect(await poll.responseBody).toMatchObject({ customers: [{ id: customerId }] });
});

test('a member who is removed during the wait gets no data, while another member does', async () => {
  const managerPoll = await startPoll(manager);
  const mechanicPoll = await startPoll(mechanic);
  await deactivateMember(server, mechanic.id);

  await client.createCustomer();

  expect(await mechanicPoll.responseBody).toMatchObject({ code: 'NOT_A_MEMBER' });
  expect((await managerPoll.responseBody).customers).toHaveLength(1);
});

test('a token that is revoked during the wait gets no data', async () => {
  const poll = await startPoll();
  await database.delete(tokens).where(eq(tokens.userId, mechanic.id));

  await client.createCustomer();

  expect(await poll.responseBody).toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('a poll unsubscribes when its client disconnects', async () => {
  const poll = await startPoll();

  poll.request.abort();

  await expect(poll.responseBody).rejects.toThrow('Aborted');
  await vi.waitFor(() => expect(poll.unsubscribe).toHaveBeenCalled(), WAIT_OPTIONS);
});

test('a poll returns a change that commits while the LISTEN connection is down', async () => {
  const poll = await startPoll();
  const { rowCount } = await database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'
  `);

  const customerId = await client.createCustomer();

  expect(rowCount).toBe(1);
  expect(await poll.responseBody).toMatchObject({ customers: [{ id: customerId }] });
});

test('the LISTEN connection is retried after a refused attempt', async () => {
  const poll = await startPoll();
  const connectSpy = vi.spyOn(changeListener, 'connect');
  await server.temporaryDatabase.refuseConnections();
  await vi.waitFor(() => expect(connectSpy).toHaveResolved(), WAIT_OPTIONS);
  await server.temporaryDatabase.acceptConnections();

  const customerId = await client.createCustomer();

  expect(await poll.responseBody).toMatchObject({ customers: [{ id: customerId }] });
});
