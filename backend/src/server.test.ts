import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { and, eq, isNotNull } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createTestOrganization } from '../tests/support/actors.js';
import { createSyncClient } from '../tests/support/operations.js';
import { createTemporaryDatabase } from '../tests/support/temporaryDatabase.js';
import { startTestServer } from '../tests/support/testServer.js';
import { tokens } from './modules/auth/auth.tables.js';

const ENTRY_POINT = fileURLToPath(new URL('server.ts', import.meta.url));

const server = await startTestServer();
afterAll(server.stop);

function spawnServer(environment = {}) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
  const env = {
    ...process.env,
    DATABASE_URL,
    MEDIA_DIRECTORY,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...environment,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

/** Starts a second instance on the test server's database, and opens a long poll on it. */
async function startPollOnSecondInstance() {
  const { database } = server.context;
  const { orgId, manager, mechanic } = await createTestOrganization(server);
  const client = createSyncClient(manager, orgId);
  const { cursor } = await client.readFeed();
  const instance = spawnServer();
  const [listeningLine] = await once(createInterface(instance.child.stdout), 'line');

  const url = `http://127.0.0.1:${JSON.parse(listeningLine).port}/orgs/${orgId}/jobs?since=${cursor}&timeoutSeconds=60`;
  const feed = fetch(url, { headers: { authorization: `Bearer ${mechanic.token}` } }).then((response) =>
    response.json(),
  );
  // The first use of a token sets lastUsedAt, which shows that the request has arrived.
  const isTokenUsed = and(eq(tokens.userId, mechanic.id), isNotNull(tokens.lastUsedAt));
  await vi.waitUntil(async () => (await database.$count(tokens, isTokenUsed)) > 0, { timeout: 20_000 });
  return { ...instance, client, cursor, feed };
}

test('the server refuses to start on an unmigrated database', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  const { child, exitCode } = spawnServer({ DATABASE_URL: database.url });

  expect(await text(child.stderr)).toContain('npm run db:migrate');
  expect(await exitCode).toBe(1);
});

test.each([
  ['MEDIA_DIRECTORY', 'is a file', ENTRY_POINT],
  ['PORT', 'is in use', new URL(server.url).port],
])('the server refuses to start, naming %s, when it %s', async (name, _description, value) => {
  const { child, exitCode } = spawnServer({ [name]: value });

  expect(await text(child.stderr)).toContain(name);
  expect(await exitCode).toBe(1);
});

test('a write on one instance answers a long poll on another', async () => {
  const { client, feed } = await startPollOnSecondInstance();

  const customerId = await client.createCustomer();

  expect(await feed).toMatchObject({ customers: [{ id: customerId }] });
});

test('SIGTERM answers open long polls and exits with status 0', async () => {
  const { child, exitCode, cursor, feed } = await startPollOnSecondInstance();

  child.kill('SIGTERM');

  expect(await feed).toMatchObject({ cursor });
  expect(await exitCode).toBe(0);
});
