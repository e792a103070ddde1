import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { tokens } from '../auth/auth.tables.js';
import { authenticateRequest } from '../auth/tokens.service.js';
import { readFeedPosition } from './feedPosition.js';

const server = await startTestServer();
const { database } = server.context;
afterAll(server.stop);

let first, second;
beforeEach(async () => {
  first = await createTestOrganization(server);
  second = await createTestOrganization(server);
});

const authenticateUsers = (users) =>
  Promise.all(users.map(({ token }) => authenticateRequest(database, `Bearer ${token}`)));

/** Resolves to the id of the organization that the caller reads, or to the error code. */
const readOutcome = (caller, orgId) =>
  readFeedPosition(database, caller, orgId).then(
    ({ organization }) => organization.id,
    ({ code }) => code,
  );

test('each caller of one batch reads their own organization', async () => {
  const callers = await authenticateUsers([first.manager, second.manager]);

  const outcomes = await Promise.all([readOutcome(callers[0], first.orgId), readOutcome(callers[1], second.orgId)]);

  expect(outcomes).toEqual([first.orgId, second.orgId]);
});

test('a non-member is refused in one batch with a member', async () => {
  const callers = await authenticateUsers([first.manager, second.manager]);

  const outcomes = await Promise.all(callers.map((caller) => readOutcome(caller, first.orgId)));

  expect(outcomes).toEqual([first.orgId, 'NOT_A_MEMBER']);
});

test('a revoked token is refused in one batch with a valid token', async () => {
  const callers = await authenticateUsers([first.manager, first.mechanic]);
  await database.delete(tokens).where(eq(tokens.userId, first.mechanic.id));

  const outcomes = await Promise.all(callers.map((caller) => readOutcome(caller, first.orgId)));

  expect(outcomes).toEqual([first.orgId, 'UNAUTHENTICATED']);
});
