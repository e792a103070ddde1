import { afterAll, describe, expect, test } from 'vitest';

import { acceptInvite, createApiToken, createInvite, createOrganization } from '../../../tests/support/access.js';
import { createMember, createTestOrganization, createUser } from '../../../tests/support/actors.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { insertJob } from '../../../tests/support/rows.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

const listMembers = async ({ api }, orgId) => (await api.get(`/orgs/${orgId}/members`).expect(200)).body.members;
const changeRole = ({ api }, orgId, userId, role) => api.patch(`/orgs/${orgId}/members/${userId}`).send({ role });
const demoteMember = (actor, orgId, userId) => changeRole(actor, orgId, userId, 'mechanic');
const removeMember = ({ api }, orgId, userId) => api.delete(`/orgs/${orgId}/members/${userId}`);

describe('member list', () => {
  test("a mechanic sees only this organization's members", async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);
    await createTestOrganization(server);

    const members = await listMembers(mechanic, orgId);

    expect(members).toMatchObject([
      { userId: manager.id, role: 'manager' },
      { userId: mechanic.id, role: 'mechanic' },
    ]);
  });

  test('a removed member keeps their name and loses their phone number', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);
    await mechanic.api.patch('/me').send({ phone: '0113 496 0000' });

    await removeMember(manager, orgId, mechanic.id);

    expect(await listMembers(manager, orgId)).toContainEqual(
      expect.objectContaining({ displayName: 'Sam Okafor', active: false, phone: null }),
    );
  });
});

describe('role change', () => {
  test('returns the changed member', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);

    const { body } = await changeRole(manager, orgId, mechanic.id, 'manager').expect(200);

    expect(body).toMatchObject({ userId: mechanic.id, role: 'manager' });
  });

  test('the last manager can repeat their current role', async () => {
    const { orgId, manager } = await createTestOrganization(server);

    await changeRole(manager, orgId, manager.id, 'manager').expect(200);
  });

  test('an unknown role is refused with its field', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);

    const { body } = await changeRole(manager, orgId, mechanic.id, 'owner').expect(400);

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'role' });
  });

  test('a removed member cannot be promoted', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);
    await removeMember(manager, orgId, mechanic.id);

    await changeRole(manager, orgId, mechanic.id, 'manager').expect(404);
  });
});

describe('removal', () => {
  test('publishes an open job as unassigned, with a new version and updatedAt', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);
    const updatedAt = new Date('2020-01-01');
    const jobId = await insertJob(server, orgId, { assignedMechanicId: mechanic.id, version: 3, updatedAt });
    const client = createSyncClient(manager, orgId);
    const { cursor } = await client.readFeed();

    await removeMember(manager, orgId, mechanic.id);

    const { jobs } = await client.readFeed({ since: cursor });
    expect(jobs).toMatchObject([{ id: jobId, assignedMechanicId: null, version: 4 }]);
    expect(Date.parse(jobs[0].updatedAt)).toBeGreaterThan(updatedAt.getTime());
  });

  test('keeps the assignment of a finished job', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);
    const jobId = await insertJob(server, orgId, {
      assignedMechanicId: mechanic.id,
      status: 'delivered',
      completedAt: new Date(),
    });

    await removeMember(manager, orgId, mechanic.id).expect(204);

    expect((await createSyncClient(manager, orgId).readJob(jobId)).assignedMechanicId).toBe(mechanic.id);
  });

  test('keeps assignments in another organization', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);
    const otherClient = createSyncClient(mechanic, await createOrganization(mechanic));
    const job = await otherClient.createJob({ assignedMechanicId: mechanic.id });

    await removeMember(manager, orgId, mechanic.id).expect(204);

    expect((await otherClient.readJob(job.id)).assignedMechanicId).toBe(mechanic.id);
  });
});

describe.each([
  { name: 'demotion', revokeManager: demoteMember, expectedFields: { role: 'mechanic' } },
  { name: 'removal', revokeManager: removeMember, expectedFields: { active: false } },
])('$name of a manager', ({ revokeManager, expectedFields }) => {
  async function createOrganizationWithTwoManagers() {
    const organization = await createTestOrganization(server);
    return { ...organization, otherManager: await createMember(server, organization.orgId, 'manager') };
  }

  test('reaches the change feed', async () => {
    const { orgId, manager, otherManager } = await createOrganizationWithTwoManagers();
    const client = createSyncClient(manager, orgId);
    const { cursor } = await client.readFeed();

    await revokeManager(manager, orgId, otherManager.id);

    const { members } = await client.readFeed({ since: cursor });
    expect(members.find((member) => member.userId === otherManager.id)).toMatchObject(expectedFields);
  });

  test("is refused for another organization's member", async () => {
    const { orgId, manager } = await createTestOrganization(server);
    const { otherManager } = await createOrganizationWithTwoManagers();

    const { body } = await revokeManager(manager, orgId, otherManager.id).expect(404);

    expect(body.code).toBe('MEMBER_NOT_FOUND');
  });

  test('is refused for the last active manager', async () => {
    const { orgId, manager, otherManager } = await createOrganizationWithTwoManagers();
    await removeMember(manager, orgId, otherManager.id);

    const { body } = await revokeManager(manager, orgId, manager.id).expect(409);

    expect(body.code).toBe('LAST_MANAGER');
  });

  test('leaves one manager when every manager requests their own concurrently', async () => {
    const { orgId, manager, mechanic } = await createTestOrganization(server);
    const otherManagers = await Promise.all(Array.from({ length: 5 }, () => createMember(server, orgId, 'manager')));

    await Promise.all([manager, ...otherManagers].map((user) => revokeManager(user, orgId, user.id)));

    const members = await listMembers(mechanic, orgId);
    expect(members.filter((member) => member.active && member.role === 'manager')).toHaveLength(1);
  });

  test('succeeds once when two managers target each other concurrently', async () => {
    const { orgId, manager, otherManager } = await createOrganizationWithTwoManagers();

    const responses = await Promise.all([
      revokeManager(manager, orgId, otherManager.id),
      revokeManager(otherManager, orgId, manager.id),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  test("revokes only that manager's unused invites", async () => {
    const { orgId, manager, otherManager } = await createOrganizationWithTwoManagers();
    const revokedInvite = await createInvite(otherManager, orgId);
    const retainedInvite = await createInvite(manager, orgId);

    await revokeManager(manager, orgId, otherManager.id);

    const user = await createUser(server);
    await acceptInvite(user, revokedInvite.code).expect(400);
    await acceptInvite(user, retainedInvite.code).expect(200);
  });

  test('revokes their API tokens for this organization only', async () => {
    const { orgId, manager, otherManager } = await createOrganizationWithTwoManagers();
    const otherOrgId = await createOrganization(otherManager);
    const revokedToken = await createApiToken(server, otherManager, orgId);
    const retainedToken = await createApiToken(server, otherManager, otherOrgId);

    await revokeManager(manager, orgId, otherManager.id);

    await revokedToken.api.get(`/orgs/${orgId}/jobs`).expect(401);
    await retainedToken.api.get(`/orgs/${otherOrgId}/jobs`).expect(200);
  });
});
