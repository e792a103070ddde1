import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { acceptInvite, createInvite } from '../../../tests/support/access.js';
import { createTestOrganization, createUser } from '../../../tests/support/actors.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { MAX_FAILURES_PER_ACCOUNT } from '../auth/attemptLimiter.js';
import { invites } from './invites.tables.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = await startTestServer();
const { database } = server.context;
afterAll(server.stop);

const expireInvite = ({ id }) =>
  database
    .update(invites)
    .set({ expiresAt: new Date(0) })
    .where(eq(invites.id, id));

async function createOrganizationWithInvite(role = 'mechanic') {
  const organization = await createTestOrganization(server);
  const invite = await createInvite(organization.manager, organization.orgId, role);
  return { ...organization, invite, invitee: await createUser(server) };
}

describe('invite management', () => {
  test('a code has 8 characters without look-alikes', async () => {
    const { invite } = await createOrganizationWithInvite();

    expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('an invite lasts 7 days', async () => {
    const { invite } = await createOrganizationWithInvite();

    expect(Math.round((Date.parse(invite.expiresAt) - Date.now()) / DAY_MS)).toBe(7);
  });

  test('the list omits used and expired invites', async () => {
    const { orgId, manager, invite, invitee } = await createOrganizationWithInvite();
    await acceptInvite(invitee, (await createInvite(manager, orgId)).code);
    await expireInvite(await createInvite(manager, orgId));

    const { body } = await manager.api.get(`/orgs/${orgId}/invites`).expect(200);

    expect(body).toEqual({ invites: [invite] });
  });

  test('a new invite deletes the expired ones', async () => {
    const { orgId, manager, invite } = await createOrganizationWithInvite();
    await expireInvite(invite);

    await createInvite(manager, orgId);

    expect(await database.$count(invites, eq(invites.id, invite.id))).toBe(0);
  });

  test("a manager cannot revoke another organization's invite", async () => {
    const { invite } = await createOrganizationWithInvite();
    const { orgId, manager } = await createTestOrganization(server);

    const { body } = await manager.api.delete(`/orgs/${orgId}/invites/${invite.id}`).expect(404);

    expect(body.code).toBe('INVITE_NOT_FOUND');
  });
});

describe('invite acceptance', () => {
  test.each(['mechanic', 'manager'])('the invitee joins as a %s', async (role) => {
    const { orgId, invite, invitee } = await createOrganizationWithInvite(role);

    const { body } = await acceptInvite(invitee, invite.code).expect(200);

    expect(body).toMatchObject({ id: orgId, name: 'Lakeside Cycles', role });
  });

  test('the new member reaches the change feed', async () => {
    const { orgId, manager, invite, invitee } = await createOrganizationWithInvite();
    const client = createSyncClient(manager, orgId);
    const { cursor } = await client.readFeed();

    await acceptInvite(invitee, invite.code);

    const { members } = await client.readFeed({ since: cursor });
    expect(members).toContainEqual(expect.objectContaining({ userId: invitee.id, active: true }));
  });

  test('the code ignores case, spaces and dashes', async () => {
    const { invite, invitee } = await createOrganizationWithInvite();
    const typedCode = ` ${invite.code.slice(0, 4)} -– ${invite.code.slice(4)}`.toLowerCase();

    await acceptInvite(invitee, typedCode).expect(200);
  });

  test('an unknown code is refused with its field', async () => {
    const { body } = await acceptInvite(await createUser(server), 'UNKNOWN0').expect(400);

    expect(body).toMatchObject({ code: 'INVALID_INVITE_CODE', field: 'code' });
  });

  test('a code with a NUL character is refused', async () => {
    await acceptInvite(await createUser(server), 'ABCD\0EFG').expect(400);
  });

  test('an expired code is refused', async () => {
    const { invite, invitee } = await createOrganizationWithInvite();
    await expireInvite(invite);

    await acceptInvite(invitee, invite.code).expect(400);
  });

  test('a revoked code is refused', async () => {
    const { orgId, manager, invite, invitee } = await createOrganizationWithInvite();
    await manager.api.delete(`/orgs/${orgId}/invites/${invite.id}`).expect(204);

    await acceptInvite(invitee, invite.code).expect(400);
  });

  test('a code admits one of several concurrent users', async () => {
    const { invite } = await createOrganizationWithInvite();
    const users = await Promise.all(Array.from({ length: 5 }, () => createUser(server)));

    const responses = await Promise.all(users.map((user) => acceptInvite(user, invite.code)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test('a retry by the same user returns the organization again', async () => {
    const { orgId, invite, invitee } = await createOrganizationWithInvite();
    await acceptInvite(invitee, invite.code);

    const { body } = await acceptInvite(invitee, invite.code).expect(200);

    expect(body.id).toBe(orgId);
  });

  test('an active member keeps their role', async () => {
    const { mechanic, invite } = await createOrganizationWithInvite('manager');

    const { body } = await acceptInvite(mechanic, invite.code).expect(200);

    expect(body.role).toBe('mechanic');
  });

  test('an active member does not consume the code', async () => {
    const { manager, invite, invitee } = await createOrganizationWithInvite();

    await acceptInvite(manager, invite.code).expect(200);

    await acceptInvite(invitee, invite.code).expect(200);
  });

  test("a removed member rejoins with the new invite's role", async () => {
    const { orgId, manager, mechanic, invite } = await createOrganizationWithInvite('manager');
    await manager.api.delete(`/orgs/${orgId}/members/${mechanic.id}`).expect(204);

    const { body } = await acceptInvite(mechanic, invite.code).expect(200);

    expect(body).toMatchObject({ id: orgId, role: 'manager' });
  });

  test('a removed member cannot reuse the code that they joined with', async () => {
    const { orgId, manager, invite, invitee } = await createOrganizationWithInvite();
    await acceptInvite(invitee, invite.code);
    await manager.api.delete(`/orgs/${orgId}/members/${invitee.id}`).expect(204);

    await acceptInvite(invitee, invite.code).expect(400);
  });

  test('repeated failures block even a valid code', async () => {
    const { invite, invitee } = await createOrganizationWithInvite();
    for (let count = 0; count < MAX_FAILURES_PER_ACCOUNT; count++) await acceptInvite(invitee, 'UNKNOWN0');

    await acceptInvite(invitee, invite.code).expect(429);
  });
});
