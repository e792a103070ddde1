import pg from 'pg';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { createUser } from '../../tests/support/actors.js';
import { startTestServer } from '../../tests/support/testServer.js';
import { LIMITS } from './rules.js';

const server = await startTestServer();
const { api } = await createUser(server);
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

test('malformed JSON gets 400 MALFORMED_REQUEST, which does not quote the body', async () => {
  const { body } = await api.post('/me/password').type('json').send('{"currentPassword": secret}').expect(400);

  expect(body).toEqual({ code: 'MALFORMED_REQUEST', message: 'request cannot be parsed (entity.parse.failed)' });
});

test.each([
  ['Content-Type', 'application/json; charset=unknown'],
  ['Content-Encoding', 'unknown'],
  ['Content-Encoding', 'gzip'],
])('a body that cannot be decoded as "%s: %s" gets 400 MALFORMED_REQUEST', async (name, value) => {
  const { body } = await api.post('/orgs').type('json').set(name, value).send('{"name":"Lakeside"}').expect(400);

  expect(body.code).toBe('MALFORMED_REQUEST');
});

test('a missing body gets 400 VALIDATION_FAILED', async () => {
  const { body } = await api.post('/orgs').expect(400);

  expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'body' });
});

test('an oversized body gets 413 with the limit', async () => {
  const { body } = await api
    .post('/orgs')
    .send({ name: 'x'.repeat(LIMITS.MAX_SYNC_BYTES) })
    .expect(413);

  expect(body).toMatchObject({ code: 'PAYLOAD_TOO_LARGE', limit: LIMITS.MAX_SYNC_BYTES });
});

test('invalid percent-encoding in the path gets 400 MALFORMED_REQUEST', async () => {
  const { body } = await api.get('/orgs/%E0%A4%A/members').expect(400);

  expect(body.code).toBe('MALFORMED_REQUEST');
});

test('a malformed id gets 400 with its field', async () => {
  const { body } = await api.get('/orgs/1/members').expect(400);

  expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'orgId' });
});

test('an unknown path gets 404 ROUTE_NOT_FOUND', async () => {
  const { body } = await api.get('/unknown').expect(404);

  expect(body.code).toBe('ROUTE_NOT_FOUND');
});

test('an unexpected error gets 500 without its details', async () => {
  vi.spyOn(server.context.logger, 'error').mockReturnThis();
  vi.spyOn(server.context.database, 'transaction').mockRejectedValueOnce(new Error('disk is full'));

  const { body } = await api.post('/orgs').send({ name: 'Lakeside Cycles' }).expect(500);

  expect(body).toEqual({ code: 'INTERNAL_ERROR', message: 'internal server error' });
});

test('a pool timeout gets 503 DATABASE_UNAVAILABLE', async () => {
  const pool = new pg.Pool({ connectionString: server.context.config.DATABASE_URL, max: 1 });
  const client = await pool.connect();
  pool.options.connectionTimeoutMillis = 1;
  const timeoutError = await pool.connect().catch((error) => error);
  client.release();
  await pool.end();
  vi.spyOn(server.context.logger, 'error').mockReturnThis();
  vi.spyOn(server.context.database.$client, 'query').mockRejectedValueOnce(timeoutError);

  const { body } = await api.get('/me').expect(503);

  expect(body.code).toBe('DATABASE_UNAVAILABLE');
});
