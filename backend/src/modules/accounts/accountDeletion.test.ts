import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import {
  acceptInvite,
  addMember,
  createApiToken,
  createInvite,
  createOrganization,
} from '../../../tests/support/access.js';
import { createMember, createUser } from '../../../tests/support/actors.js';
import { waitForBlockedQueries } from '../../../tests/support/locks.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { PASSWORD, registerAccount, submitForm } from '../../../tests/support/signIn.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { lockOrganization } from '../organizations/access.service.js';
import { organizations } from '../organizations/organizations.tables.js';
import { users } from './accounts.tables.js';

const server = await startTestServer();
const { database, config } = server.context;
afterAll(server.stop);

const deleteAccount = ({ api }) => api.delete('/me').send({ password: PASSWORD });
const countOrganizations = (orgId) => database.$count(organizations, eq(organizations.id, orgId));

async function registerManager() {
  const account = await registerAccount(server);
  return { account, orgId: await createOrganization(account) };
}

async function writeMediaFile(orgId) {
  const filePath = path.join(config.MEDIA_DIRECTORY, orgId, randomUUID(), 'photo.jpg');
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, '');
  return filePath;
}

test('the user row is anonymized', async () => {
  const account = await registerAccount(server);
  await account.api.patch('/me').send({ phone: '0113 496 0000' });

  await deleteAccount(account).expect(204);

  const [user] = await database.select().from(users).where(eq(users.id, account.id));
  expect(user).toMatchObject({
    authSubject: `deleted:${account.id}`,
    displayName: 'Former member',
    phone: null,
    passwordHash: null,
    recoveryCodeHash: null,
  });
});

test('the session is revoked', async () => {
  const account = await registerAccount(server);

  await deleteAccount(account);

  await account.api.get('/me').expect(401);
});

test('the email can register again', async () => {
  const account = await registerAccount(server);

  await deleteAccount(account);

  await submitForm(server, 'register', { displayName: 'Alex', email: account.email, password: PASSWORD }).expect(200);
});

test('an organization cannot be created while its creator is being deleted', async () => {
  const { account, orgId } = await registerManager();

  const requests = await database.transaction(async (transaction) => {
    await lockOrganization(transaction, orgId);
    const deletion = deleteAccount(account).then(({ status }) => status);
    await waitForBlockedQueries(server, 1);
    const creation = account.api
      .post('/orgs')
      .send({ name: 'Harbour Wheels' })
      .then(({ status }) => status);
    await waitForBlockedQueries(server, 2);
    return [deletion, creation];
  });

  expect(await Promise.all(requests)).toEqual([204, 401]);
});

describe('the only member', () => {
  test('deletes an organization that has jobs', async () => {
    const { account, orgId } = await registerManager();
    await createSyncClient(account, orgId).createJob();

    await deleteAccount(account).expect(204);

    expect(await countOrganizations(orgId)).toBe(0);
  });

  test('deletes the media of that organization only', async () => {
    const { account, orgId } = await registerManager();
    const filePath = await writeMediaFile(orgId);
    const otherFilePath = await writeMediaFile(randomUUID());

    await deleteAccount(account);

    expect([filePath, otherFilePath].filter(existsSync)).toEqual([otherFilePath]);
  });

  test('deletes an organization whose other members were removed', async () => {
    const { account, orgId } = await registerManager();
    const mechanic = await createMember(server, orgId, 'mechanic');
    await account.api.delete(`/orgs/${orgId}/members/${mechanic.id}`);

    await deleteAccount(account).expect(204);

    expect(await countOrganizations(orgId)).toBe(0);
  });
});

describe('the only manager of an organization with other members', () => {
  test('gets LAST_MANAGER', async () => {
    const { account, orgId } = await registerManager();
    await createMember(server, orgId, 'mechanic');

    const { body } = await deleteAccount(account).expect(409);

    expect(body.code).toBe('LAST_MANAGER');
  });

  test('loses nothing in their other organizations', async () => {
    const { account, orgId } = await registerManager();
    await createMember(server, orgId, 'mechanic');
    const filePath = await writeMediaFile(await createOrganization(account));

    await deleteAccount(account).expect(409);

    expect((await account.api.get('/me')).body.organizations).toHaveLength(2);
    expect(existsSync(filePath)).toBe(true);
  });
});

describe('one of two managers', () => {
  test('appears in the feed as an anonymous removed member', async () => {
    const { account, orgId } = await registerManager();
    const client = createSyncClient(await createMember(server, orgId, 'manager'), orgId);
    const { cursor } = await client.readFeed();

    await deleteAccount(account).expect(204);

    const { members } = await client.readFeed({ since: cursor });
    expect(members).toContainEqual(
      expect.objectContaining({ userId: account.id, displayName: 'Former member', active: false }),
    );
  });

  test('leaves their past work in place', async () => {
    const { account, orgId } = await registerManager();
    const client = createSyncClient(await createMember(server, orgId, 'manager'), orgId);
    const job = await client.createJob();
    const note = { jobId: job.id, noteId: randomUUID(), kind: 'internal', body: 'Chain is worn' };
    await createSyncClient(account, orgId).applyOperation('note.create', note);

    await deleteAccount(account).expect(204);

    expect((await client.readJob(job.id)).notes).toMatchObject([{ authorId: account.id, body: 'Chain is worn' }]);
  });

  test('has their open jobs unassigned', async () => {
    const { account, orgId } = await registerManager();
    const client = createSyncClient(await createMember(server, orgId, 'manager'), orgId);
    const job = await client.createJob({ assignedMechanicId: account.id });
    const { cursor } = await client.readFeed();

    await deleteAccount(account);

    expect((await client.readFeed({ since: cursor })).jobs).toMatchObject([{ id: job.id, assignedMechanicId: null }]);
  });

  test('has their unused invites revoked', async () => {
    const { account, orgId } = await registerManager();
    await createMember(server, orgId, 'manager');
    const { code } = await createInvite(account, orgId);

    await deleteAccount(account);

    await acceptInvite(await createUser(server), code).expect(400);
  });

  test('has their API tokens revoked', async () => {
    const { account, orgId } = await registerManager();
    await createMember(server, orgId, 'manager');
    const apiToken = await createApiToken(server, account, orgId);

    await deleteAccount(account);

    await apiToken.api.get(`/orgs/${orgId}/jobs`).expect(401);
  });

  test('remains when both delete their accounts concurrently', async () => {
    const { account, orgId } = await registerManager();
    const otherAccount = await registerAccount(server);
    await addMember(account, orgId, otherAccount, 'manager');
    await createMember(server, orgId, 'mechanic');

    const responses = await Promise.all([deleteAccount(account), deleteAccount(otherAccount)]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });
});

test('the anonymized name reaches an organization that removed the user earlier', async () => {
  const { account, orgId } = await registerManager();
  const manager = await createMember(server, orgId, 'manager');
  await manager.api.delete(`/orgs/${orgId}/members/${account.id}`).expect(204);
  const client = createSyncClient(manager, orgId);
  const { cursor } = await client.readFeed();

  await deleteAccount(account).expect(204);

  const { members } = await client.readFeed({ since: cursor });
  expect(members).toContainEqual(expect.objectContaining({ userId: account.id, displayName: 'Former member' }));
});
