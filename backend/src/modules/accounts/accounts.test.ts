import { afterAll, describe, expect, test } from 'vitest';

import { addMember, createApiToken, createOrganization } from '../../../tests/support/access.js';
import { createUser } from '../../../tests/support/actors.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { createSession, PASSWORD, registerAccount, submitForm } from '../../../tests/support/signIn.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { MAX_FAILURES_PER_ACCOUNT } from '../auth/attemptLimiter.js';

const NEW_PASSWORD = 'a different password';

const server = await startTestServer();
afterAll(server.stop);

const changePassword = (api, fields = {}) =>
  api.post('/me/password').send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...fields });

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const { api } = await createUser(server);
    await api.patch('/me').send({ phone: '0113 496 0000' });

    const { body } = await api.patch('/me').send({ displayName: ' Alex Moreno ' }).expect(200);

    expect(body.user).toMatchObject({ displayName: 'Alex Moreno', phone: '0113 496 0000' });
  });

  test.each([null, ' '])('phone %j removes the number', async (phone) => {
    const { api } = await createUser(server);
    await api.patch('/me').send({ phone: '0113 496 0000' });

    const { body } = await api.patch('/me').send({ phone }).expect(200);

    expect(body.user.phone).toBeNull();
  });

  test('an empty object changes nothing', async () => {
    const { api } = await createUser(server, 'Alex Rivera');

    const { body } = await api.patch('/me').send({}).expect(200);

    expect(body.user.displayName).toBe('Alex Rivera');
  });

  test('a blank displayName is refused with its field', async () => {
    const { api } = await createUser(server);

    const { body } = await api.patch('/me').send({ displayName: ' ' }).expect(400);

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'displayName' });
  });

  test('the change reaches the feed of each organization', async () => {
    const user = await createUser(server);
    const firstClient = createSyncClient(user, await createOrganization(user));
    const secondClient = createSyncClient(user, await createOrganization(user));
    const firstSnapshot = await firstClient.readFeed();
    const secondSnapshot = await secondClient.readFeed();

    await user.api.patch('/me').send({ displayName: 'Alex Moreno' });

    const expectedFeed = { members: [{ displayName: 'Alex Moreno' }] };
    expect(await firstClient.readFeed({ since: firstSnapshot.cursor })).toMatchObject(expectedFeed);
    expect(await secondClient.readFeed({ since: secondSnapshot.cursor })).toMatchObject(expectedFeed);
  });

  test('users who joined two organizations in opposite order update concurrently without a deadlock', async () => {
    const alex = await createUser(server);
    const sam = await createUser(server);
    const alexOrgId = await createOrganization(alex);
    const samOrgId = await createOrganization(sam);
    await addMember(alex, alexOrgId, sam, 'mechanic');
    await addMember(sam, samOrgId, alex, 'mechanic');

    const responses = await Promise.all(
      [alex, sam, alex, sam, alex, sam].map(({ api }) => api.patch('/me').send({ phone: '1' })),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(6).fill(200));
  });
});

describe('POST /me/password', () => {
  test('the new password replaces the old one', async () => {
    const { email, api } = await registerAccount(server);

    await changePassword(api).expect(204);

    await submitForm(server, 'sign-in', { email, password: PASSWORD }).expect(400);
    await submitForm(server, 'sign-in', { email, password: NEW_PASSWORD }).expect(303);
  });

  test("revokes every session except the caller's", async () => {
    const { email, api } = await registerAccount(server);
    const otherSession = await createSession(
      server,
      await submitForm(server, 'sign-in', { email, password: PASSWORD }),
    );

    await changePassword(api);

    await otherSession.api.get('/me').expect(401);
    await api.get('/me').expect(200);
  });

  test("revokes the account's API tokens", async () => {
    const account = await registerAccount(server);
    const orgId = await createOrganization(account);
    const apiToken = await createApiToken(server, account, orgId);

    await changePassword(account.api);

    await apiToken.api.get(`/orgs/${orgId}/jobs`).expect(401);
  });

  test('a short newPassword is refused with its field', async () => {
    const { api } = await registerAccount(server);

    const { body } = await changePassword(api, { newPassword: 'short' }).expect(400);

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'newPassword' });
  });
});

test('a new recovery code replaces the old one', async () => {
  const { email, recoveryCode, api } = await registerAccount(server);

  const { body } = await api.post('/me/recovery-code').send({ password: PASSWORD }).expect(200);

  await submitForm(server, 'recover', { email, recoveryCode, password: NEW_PASSWORD }).expect(400);
  await submitForm(server, 'recover', { email, recoveryCode: body.recoveryCode, password: NEW_PASSWORD }).expect(200);
});

describe('password confirmation', () => {
  test.each([
    ['post', '/me/password', 'currentPassword'],
    ['post', '/me/recovery-code', 'password'],
    ['delete', '/me', 'password'],
  ])('%s %s answers a wrong %s with 400 INVALID_PASSWORD', async (method, path, field) => {
    const { api } = await registerAccount(server);

    const { body } = await api[method](path)
      .send({ [field]: 'wrong', newPassword: NEW_PASSWORD })
      .expect(400);

    expect(body).toMatchObject({ code: 'INVALID_PASSWORD', field });
  });

  test('repeated failures block even the correct password', async () => {
    const { api } = await registerAccount(server);
    for (let count = 0; count < MAX_FAILURES_PER_ACCOUNT; count++) await changePassword(api, { currentPassword: 'x' });

    const { body } = await changePassword(api).expect(429);

    expect(body.code).toBe('RATE_LIMITED');
  });
});
