import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { createApiToken } from '../../../tests/support/access.js';
import { createMember, createTestOrganization } from '../../../tests/support/actors.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { tokens } from '../auth/auth.tables.js';

const server = await startTestServer();
const { database } = server.context;
afterAll(server.stop);

async function createOrganizationWithToken() {
  const organization = await createTestOrganization(server);
  return { ...organization, apiToken: await createApiToken(server, organization.manager, organization.orgId) };
}

test('a token acts as the manager who created it', async () => {
  const { orgId, manager, apiToken } = await createOrganizationWithToken();
  const client = createSyncClient(apiToken, orgId);
  const job = await client.createJob();

  await client.applyOperation('status.change', { jobId: job.id, from: 'booked', to: 'collected' });

  expect((await client.readJob(job.id)).statusEvents).toMatchObject([{ byUserId: manager.id }]);
});

test('the list omits the secret', async () => {
  const { orgId, manager, apiToken } = await createOrganizationWithToken();

  const { body } = await manager.api.get(`/orgs/${orgId}/api-tokens`).expect(200);

  expect(body.apiTokens).toEqual([
    { id: apiToken.id, name: 'Front desk', userId: manager.id, createdAt: apiToken.createdAt, lastUsedAt: null },
  ]);
});

test('the secret is not stored as text', async () => {
  const { apiToken } = await createOrganizationWithToken();

  const [row] = await database.select().from(tokens).where(eq(tokens.id, apiToken.id));

  expect(Object.values(row)).not.toContain(apiToken.token);
});

test('use records lastUsedAt without adding an expiry', async () => {
  const { orgId, apiToken } = await createOrganizationWithToken();

  await apiToken.api.get(`/orgs/${orgId}/jobs`).expect(200);

  const [row] = await database.select().from(tokens).where(eq(tokens.id, apiToken.id));
  expect(row).toMatchObject({ lastUsedAt: expect.any(Date), expiresAt: null });
});

test('a blank name is refused with its field', async () => {
  const { orgId, manager } = await createTestOrganization(server);

  const { body } = await manager.api.post(`/orgs/${orgId}/api-tokens`).send({ name: ' ' }).expect(400);

  expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'name' });
});

test('any manager of the organization can revoke a token', async () => {
  const { orgId, apiToken } = await createOrganizationWithToken();
  const otherManager = await createMember(server, orgId, 'manager');

  await otherManager.api.delete(`/orgs/${orgId}/api-tokens/${apiToken.id}`).expect(204);

  await apiToken.api.get(`/orgs/${orgId}/jobs`).expect(401);
});

test("a manager cannot revoke another organization's token", async () => {
  const { apiToken } = await createOrganizationWithToken();
  const { orgId, manager } = await createTestOrganization(server);

  const { body } = await manager.api.delete(`/orgs/${orgId}/api-tokens/${apiToken.id}`).expect(404);

  expect(body.code).toBe('API_TOKEN_NOT_FOUND');
});

test.each([
  ['get', '/me'],
  ['patch', '/me'],
  ['delete', '/me'],
  ['post', '/me/password'],
  ['post', '/me/recovery-code'],
  ['delete', '/auth/session'],
  ['post', '/orgs'],
  ['post', '/invites/accept'],
])('%s %s refuses an API token', async (method, path) => {
  const { apiToken } = await createOrganizationWithToken();

  const { body } = await apiToken.api[method](path).expect(403);

  expect(body.code).toBe('SESSION_REQUIRED');
});
