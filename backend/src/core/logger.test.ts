import { PassThrough } from 'node:stream';

import { sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import winston from 'winston';

import { createUser } from '../../tests/support/actors.js';
import { CODE_VERIFIER, PASSWORD, registerAccount } from '../../tests/support/signIn.js';
import { startTestServer } from '../../tests/support/testServer.js';

const server = await startTestServer({ LOG_LEVEL: 'http' });
const { database, logger } = server.context;
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

/** Redirects the log. The returned function waits until the log includes `expectedText`, and returns all of it. */
function captureLog() {
  let logText = '';
  const stream = new PassThrough().on('data', (chunk) => (logText += chunk));
  logger.clear().add(new winston.transports.Stream({ stream }));
  return (expectedText) => vi.waitUntil(() => logText.includes(expectedText) && logText);
}

test('a request is logged with its method, path and status, and no query string', async () => {
  const waitForLog = captureLog();
  const { api } = await createUser(server);

  await api.get('/me?code=secret');

  expect(JSON.parse(await waitForLog('/me'))).toEqual({
    level: 'http',
    message: 'request',
    method: 'GET',
    path: '/me',
    status: 200,
    durationMs: expect.any(Number),
    timestamp: expect.any(String),
  });
});

test('the log of a registration holds no credential', async () => {
  const waitForLog = captureLog();

  const { token, recoveryCode } = await registerAccount(server);

  const logText = await waitForLog('/me');
  expect([PASSWORD, CODE_VERIFIER, token, recoveryCode].filter((secret) => logText.includes(secret))).toEqual([]);
});

test('the log of malformed JSON does not quote the body', async () => {
  const waitForLog = captureLog();
  const { api } = await createUser(server);

  await api.post('/me/password').type('json').send('{"currentPassword": secret}');

  expect(await waitForLog('/me/password')).not.toContain('secret');
});

test('the log of a failed query holds its cause and omits its parameters', async () => {
  const waitForLog = captureLog();
  const { api } = await createUser(server);
  vi.spyOn(database, 'transaction').mockImplementationOnce(() =>
    database.execute(sql`SELECT ${'secret'} FROM missing_table`),
  );

  await api.post('/orgs').send({ name: 'Lakeside Cycles' }).expect(500);

  expect(await waitForLog('missing_table')).not.toContain('secret');
});
