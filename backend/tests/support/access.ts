import type { Role } from '../../src/core/rules.js';
import type { CreatedApiToken } from '../../src/modules/apiTokens/apiTokens.validation.js';
import type { Invite } from '../../src/modules/invites/invites.validation.js';
import { createApiClient } from './actors.js';
import type { TestServer } from './testServer.js';

interface TestUser {
  api: ReturnType<typeof createApiClient>;
}

/** Returns the id of a new organization whose only member is `manager`. */
export async function createOrganization(manager: TestUser): Promise<string> {
  return (await manager.api.post('/orgs').send({ name: 'Harbour Wheels' }).expect(201)).body.id;
}

export async function createInvite(manager: TestUser, orgId: string, role: Role = 'mechanic'): Promise<Invite> {
  return (await manager.api.post(`/orgs/${orgId}/invites`).send({ role }).expect(201)).body;
}

export const acceptInvite = (user: TestUser, code: string) => user.api.post('/invites/accept').send({ code });

export async function addMember(manager: TestUser, orgId: string, user: TestUser, role: Role): Promise<void> {
  const { code } = await createInvite(manager, orgId, role);
  await acceptInvite(user, code).expect(200);
}

/** `api` sends requests with the new API token. */
export async function createApiToken(server: TestServer, manager: TestUser, orgId: string) {
  const response = await manager.api.post(`/orgs/${orgId}/api-tokens`).send({ name: 'Front desk' }).expect(201);
  const apiToken: CreatedApiToken = response.body;
  return { ...apiToken, api: createApiClient(server, apiToken.token) };
}
