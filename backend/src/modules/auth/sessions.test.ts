import { eq, sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';

import { createUser } from '../../../tests/support/actors.js';
import {
  AUTHORIZATION_REQUEST,
  createSession,
  exchangeCode,
  PASSWORD,
  registerAccount,
  submitForm,
} from '../../../tests/support/signIn.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { authorizationCodes, tokens } from './auth.tables.js';
import { createAuthorizationCode } from './sessions.service.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const YESTERDAY = sql`now() - interval '1 day'`;
const TOMORROW = sql`now() + interval '1 day'`;

const server = await startTestServer();
const { database } = server.context;
afterAll(server.stop);

async function issueCode() {
  const { id: userId } = await createUser(server);
  return { userId, code: await createAuthorizationCode(database, userId, AUTHORIZATION_REQUEST.code_challenge) };
}

const expireRows = (table, userId) =>
  database.update(table).set({ expiresAt: YESTERDAY }).where(eq(table.userId, userId));
const listRows = (table, userId) => database.select().from(table).where(eq(table.userId, userId));

describe('authorization code', () => {
  test('is exchanged for a 256-bit token', async () => {
    const { code } = await issueCode();

    const { body } = await exchangeCode(server, code).expect(200);

    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  test('is refused with another codeVerifier', async () => {
    const { code } = await issueCode();

    const { body } = await exchangeCode(server, code, 'x'.repeat(43)).expect(400);

    expect(body.code).toBe('INVALID_AUTHORIZATION_CODE');
  });

  test('works once under concurrent requests', async () => {
    const { code } = await issueCode();

    const responses = await Promise.all([exchangeCode(server, code), exchangeCode(server, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  test('lasts 10 minutes', async () => {
    const { userId } = await issueCode();

    const [{ expiresAt }] = await listRows(authorizationCodes, userId);

    expect(Math.round((expiresAt - Date.now()) / MINUTE_MS)).toBe(10);
  });

  test('is refused after it expires', async () => {
    const { userId, code } = await issueCode();
    await expireRows(authorizationCodes, userId);

    await exchangeCode(server, code).expect(400);
  });
});

describe('session token', () => {
  test('is not stored as text', async () => {
    const { id, token } = await registerAccount(server);

    const [row] = await listRows(tokens, id);

    expect(Object.values(row)).not.toContain(token);
  });

  test('is refused after it expires', async () => {
    const { id, api } = await createUser(server);
    await expireRows(tokens, id);

    await api.get('/me').expect(401);
  });

  test('expires 90 days after its last use', async () => {
    const { id, api } = await createUser(server);
    await database.update(tokens).set({ lastUsedAt: YESTERDAY, expiresAt: TOMORROW }).where(eq(tokens.userId, id));

    await api.get('/me').expect(200);

    const [{ expiresAt }] = await listRows(tokens, id);
    expect(Math.round((expiresAt - Date.now()) / DAY_MS)).toBe(90);
  });

  test.each(['', 'Bearer', 'Bearer unknown', 'Basic dXNlcg=='])('the header "%s" gets 401', async (authorization) => {
    const { body } = await supertest(server.url).get('/me').set('Authorization', authorization).expect(401);

    expect(body.code).toBe('UNAUTHENTICATED');
  });
});

test("sign-out revokes only the caller's session", async () => {
  const { email, api } = await registerAccount(server);
  const otherSession = await createSession(server, await submitForm(server, 'sign-in', { email, password: PASSWORD }));

  await api.delete('/auth/session').expect(204);

  await api.get('/me').expect(401);
  await otherSession.api.get('/me').expect(200);
});

test.each([
  ['authorization codes', authorizationCodes],
  ['tokens', tokens],
])("a code exchange deletes every user's expired %s", async (_name, table) => {
  const { userId } = await issueCode();
  await expireRows(table, userId);
  const { code } = await issueCode();

  await exchangeCode(server, code).expect(200);

  expect(await listRows(table, userId)).toEqual([]);
});
