import supertest from 'supertest';
import { afterAll, afterEach, expect, test } from 'vitest';

import { startTestServer } from '../../../tests/support/testServer.js';

const server = await startTestServer();
const api = supertest(server.url);
afterAll(server.stop);
afterEach(server.temporaryDatabase.acceptConnections);

test('/health is ok without a token', async () => {
  const { body } = await api.get('/health').expect(200);

  expect(body).toEqual({ status: 'ok' });
});

test('/health is 503 while the database refuses connections', async () => {
  await server.temporaryDatabase.refuseConnections();

  const { body } = await api.get('/health').expect(503);

  expect(body.code).toBe('DATABASE_UNAVAILABLE');
});

test('/health is ok again after a database outage', async () => {
  await server.temporaryDatabase.refuseConnections();

  await server.temporaryDatabase.acceptConnections();

  expect((await api.get('/health')).status).toBe(200);
});
