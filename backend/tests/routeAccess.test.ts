import sharp from 'sharp';
import supertest from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';

import openApiDocument from '../openapi.json' with { type: 'json' };
import { createApiToken, createInvite, createOrganization } from './support/access.js';
import { createMember, createTestOrganization } from './support/actors.js';
import { buildServiceItems, createSyncClient } from './support/operations.js';
import { startTestServer } from './support/testServer.js';

/** Each policy gives every caller's result: `allowed`, or an error code. */
const MEMBERS = {
  anonymous: 'UNAUTHENTICATED',
  nonMember: 'NOT_A_MEMBER',
  removedMember: 'NOT_A_MEMBER',
  mechanic: 'allowed',
  manager: 'allowed',
  apiToken: 'allowed',
  foreignApiToken: 'NOT_A_MEMBER',
};
const MANAGERS = { ...MEMBERS, mechanic: 'MANAGER_REQUIRED' };
const MANAGER_SESSIONS = { ...MANAGERS, apiToken: 'SESSION_REQUIRED', foreignApiToken: 'SESSION_REQUIRED' };

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** For each organization route: its policy, and the `body` or `file` of a valid request. */
const EXPECTATIONS = {
  'POST /sync': { policy: MEMBERS, body: { operations: [] } },
  'POST /geocode': { policy: MEMBERS, body: { address: '4 Elm Street' } },
  'POST /jobs/{jobId}/media': { policy: MEMBERS, file: JPEG },
  'GET /jobs/{jobId}/media/{mediaId}': { policy: MEMBERS },
  'GET /orgs/{orgId}/history': { policy: MEMBERS },
  'GET /orgs/{orgId}/jobs': { policy: MEMBERS },
  'GET /orgs/{orgId}/jobs?since={cursor}': { policy: MEMBERS },
  'GET /orgs/{orgId}/jobs/export': { policy: MANAGERS },
  'GET /orgs/{orgId}/jobs/{jobId}': { policy: MEMBERS },
  'GET /orgs/{orgId}/jobs/{jobId}/service-items': { policy: MEMBERS },
  'POST /orgs/{orgId}/jobs/{jobId}/service-items': { policy: MANAGERS, body: { title: 'Lube' } },
  'PATCH /orgs/{orgId}/jobs/{jobId}/service-items/{serviceItemId}': { policy: MEMBERS, body: { done: true } },
  'DELETE /orgs/{orgId}/jobs/{jobId}/service-items/{serviceItemId}': { policy: MANAGERS },
  'GET /orgs/{orgId}/customers': { policy: MEMBERS },
  'POST /orgs/{orgId}/customers': { policy: MANAGERS, body: { name: 'Ida Berg' } },
  'GET /orgs/{orgId}/customers/export': { policy: MANAGERS },
  'POST /orgs/{orgId}/customers/import': { policy: MANAGERS, file: Buffer.from('Name\nIda') },
  'POST /orgs/{orgId}/customers/import?dryRun=true': { policy: MANAGERS, file: Buffer.from('Name\nIda') },
  'GET /orgs/{orgId}/customers/{customerId}': { policy: MEMBERS },
  'PATCH /orgs/{orgId}/customers/{customerId}': { policy: MANAGERS, body: { name: 'Ida Berg' } },
  'DELETE /orgs/{orgId}/customers/{customerId}': { policy: MANAGERS },
  'GET /orgs/{orgId}/members': { policy: MEMBERS },
  'PATCH /orgs/{orgId}/members/{userId}': { policy: MANAGER_SESSIONS, body: { role: 'manager' } },
  'DELETE /orgs/{orgId}/members/{userId}': { policy: MANAGER_SESSIONS },
  'GET /orgs/{orgId}/invites': { policy: MANAGER_SESSIONS },
  'POST /orgs/{orgId}/invites': { policy: MANAGER_SESSIONS, body: { role: 'mechanic' } },
  'DELETE /orgs/{orgId}/invites/{inviteId}': { policy: MANAGER_SESSIONS },
  'GET /orgs/{orgId}/api-tokens': { policy: MANAGER_SESSIONS },
  'POST /orgs/{orgId}/api-tokens': { policy: MANAGER_SESSIONS, body: { name: 'Front desk' } },
  'DELETE /orgs/{orgId}/api-tokens/{tokenId}': { policy: MANAGER_SESSIONS },
};

/** Every other route of openapi.json needs an expectation. */
const ROUTES_WITHOUT_ORGANIZATION = [
  'GET /health',
  'GET /auth/authorize',
  'POST /auth/sign-in',
  'POST /auth/register',
  'POST /auth/recover',
  'POST /auth/session',
  'DELETE /auth/session',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'POST /me/password',
  'POST /me/recovery-code',
  'GET /orgs',
  'POST /orgs',
  'POST /invites/accept',
];

const DOCUMENTED_ROUTES = new Map(
  Object.entries(openApiDocument.paths).flatMap(([path, definitions]) =>
    Object.entries(definitions).map(([method, definition]) => [`${method.toUpperCase()} ${path}`, definition]),
  ),
);

const server = await startTestServer();
afterAll(server.stop);

const CALLER_FACTORIES = {
  anonymous: () => ({ api: supertest(server.url) }),
  nonMember: async () => (await createTestOrganization(server)).manager,
  async removedMember({ orgId, manager }) {
    const member = await createMember(server, orgId, 'manager');
    await manager.api.delete(`/orgs/${orgId}/members/${member.id}`).expect(204);
    return member;
  },
  mechanic: ({ orgId }) => createMember(server, orgId, 'mechanic'),
  manager: ({ manager }) => manager,
  apiToken: ({ orgId, manager }) => createApiToken(server, manager, orgId),
  /** Its creator also manages this organization, so only the token's scope can refuse it. */
  foreignApiToken: async ({ manager }) => createApiToken(server, manager, await createOrganization(manager)),
};

const PARAMETER_FACTORIES = {
  orgId: ({ orgId }) => orgId,
  jobId: ({ job }) => job.id,
  serviceItemId: ({ job }) => job.serviceItems[0].id,
  userId: ({ mechanic }) => mechanic.id,
  customerId: ({ client }) => client.createCustomer(),
  cursor: async ({ client }) => (await client.readFeed()).cursor,
  inviteId: async ({ orgId, manager }) => (await createInvite(manager, orgId)).id,
  tokenId: async ({ orgId, manager }) => (await createApiToken(server, manager, orgId)).id,
  mediaId: async ({ job, manager }) =>
    (await manager.api.post(`/jobs/${job.id}/media`).attach('file', JPEG, 'photo.jpg')).body.id,
};

async function createFixture() {
  const organization = await createTestOrganization(server);
  const client = createSyncClient(organization.manager, organization.orgId);
  return { ...organization, client, job: await client.createJob({ serviceItems: buildServiceItems('Wash') }) };
}

async function buildUrl(urlTemplate, fixture) {
  let url = urlTemplate;
  for (const [placeholder, name] of urlTemplate.matchAll(/\{(\w+)\}/g)) {
    url = url.replace(placeholder, await PARAMETER_FACTORIES[name](fixture));
  }
  return url;
}

const hasOrgIdInBody = (route) =>
  DOCUMENTED_ROUTES.get(route)?.requestBody?.content['application/json']?.schema.required?.includes('orgId');

/** Returns `allowed` for a successful response, or else its error code. */
async function sendRequest({ api }, route, fixture) {
  const { body, file } = EXPECTATIONS[route];
  const [method, urlTemplate] = route.split(' ');
  const request = api[method.toLowerCase()](await buildUrl(urlTemplate, fixture));
  if (file) request.attach('file', file, 'upload');
  if (body) request.send(hasOrgIdInBody(route) ? { ...body, orgId: fixture.orgId } : body);
  const response = await request;
  return response.ok ? 'allowed' : response.body.code;
}

test('every organization route of openapi.json has an expectation', () => {
  const statedRoutes = [...Object.keys(EXPECTATIONS), ...ROUTES_WITHOUT_ORGANIZATION];

  expect([...DOCUMENTED_ROUTES.keys()].filter((route) => !statedRoutes.includes(route))).toEqual([]);
});

describe.each(Object.entries(EXPECTATIONS))('%s', (route, { policy }) => {
  test.each(Object.entries(policy))('%s gets %s', async (callerName, expectedResult) => {
    const fixture = await createFixture();
    const caller = await CALLER_FACTORIES[callerName](fixture);

    expect(await sendRequest(caller, route, fixture)).toBe(expectedResult);
  });
});
