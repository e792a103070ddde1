import { afterAll, expect, test } from 'vitest';

import { createApiToken, createOrganization } from '../../../tests/support/access.js';
import { createUser } from '../../../tests/support/actors.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

test('the creator of an organization is its manager', async () => {
  const { api } = await createUser(server);

  await api.post('/orgs').send({ name: ' Lakeside Cycles ' }).expect(201);

  const { body } = await api.get('/me');
  expect(body.organizations).toMatchObject([{ name: 'Lakeside Cycles', role: 'manager', defaultScope: 'all' }]);
});

test('a name over MAX_NAME_LENGTH is refused with its field and limit', async () => {
  const { api } = await createUser(server);

  const { body } = await api
    .post('/orgs')
    .send({ name: 'x'.repeat(201) })
    .expect(400);

  expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'name', limit: 200 });
});

test("a session lists only its user's organizations", async () => {
  const user = await createUser(server);
  const orgId = await createOrganization(user);
  await createOrganization(await createUser(server));

  const { body } = await user.api.get('/orgs').expect(200);

  expect(body).toMatchObject([{ id: orgId }]);
});

test("an API token does not list its manager's other organizations", async () => {
  const manager = await createUser(server);
  const orgId = await createOrganization(manager);
  await createOrganization(manager);
  const apiToken = await createApiToken(server, manager, orgId);

  const { body } = await apiToken.api.get('/orgs').expect(200);

  expect(body).toMatchObject([{ id: orgId }]);
});
