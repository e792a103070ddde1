import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import supertest from 'supertest';

import type { Role } from '../../src/core/rules.js';
import { users } from '../../src/modules/accounts/accounts.tables.js';
import { createSessionToken } from '../../src/modules/auth/tokens.service.js';
import { memberships } from '../../src/modules/members/members.tables.js';
import type { TestServer } from './testServer.js';

export const createApiClient = (server: TestServer, token: string) =>
  supertest.agent(server.url).auth(token, { type: 'bearer' });

/** Inserts a user with a session token. `api` sends requests as that user. */
export async function createUser(server: TestServer, displayName = 'Alex Rivera') {
  const { database } = server.context;
  const id = randomUUID();
  await database.insert(users).values({ id, authSubject: `${id}@example.com`, displayName });
  const token = await createSessionToken(database, id);
  return { id, token, api: createApiClient(server, token) };
}

export async function createMember(server: TestServer, orgId: string, role: Role, displayName = 'Sam Okafor') {
  const user = await createUser(server, displayName);
  await server.context.database.insert(memberships).values({ orgId, userId: user.id, role });
  return user;
}

/** Creates an organization with one manager and one mechanic. */
export async function createTestOrganization(server: TestServer) {
  const manager = await createUser(server);
  const response = await manager.api.post('/orgs').send({ name: 'Lakeside Cycles' }).expect(201);
  const orgId: string = response.body.id;
  return { orgId, manager, mechanic: await createMember(server, orgId, 'mechanic') };
}

/** Ends the user's memberships without logging a change. */
export async function deactivateMember(server: TestServer, userId: string) {
  await server.context.database.update(memberships).set({ active: false }).where(eq(memberships.userId, userId));
}
