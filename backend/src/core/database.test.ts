import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../tests/support/testServer.js';

const server = await startTestServer();
const { database } = server.context;
const pool = database.$client;
afterAll(server.stop);

test('a connection that is lost before BEGIN does not stay checked out of the pool', async () => {
  pool.once('acquire', (client) => client.end());

  await expect(database.transaction(async () => {})).rejects.toThrow('begin');

  expect(pool.totalCount - pool.idleCount).toBe(0);
});
