import argon2 from 'argon2';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import {
  createSession,
  exchangeCode,
  findElement,
  generateEmail,
  getAuthorizationCode,
  getRecoveryCode,
  PASSWORD,
  registerAccount,
  submitForm,
} from '../../../tests/support/signIn.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { users } from '../accounts/accounts.tables.js';
import { MAX_FAILURES_PER_ACCOUNT } from './attemptLimiter.js';

const NEW_PASSWORD = 'a different password';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const submitSignIn = (email, password) => submitForm(server, 'sign-in', { email, password });
const submitRegistration = (email, password = PASSWORD) =>
  submitForm(server, 'register', { displayName: 'Sam Okafor', email, password });
const submitRecovery = (email, recoveryCode) =>
  submitForm(server, 'recover', { email, recoveryCode, password: NEW_PASSWORD });

describe('registration', () => {
  test('the Continue link signs the new user in', async () => {
    const page = await submitRegistration(' Sam@Example.COM ').expect(200);

    const { api } = await createSession(server, page);

    const { body } = await api.get('/me').expect(200);
    expect(body).toMatchObject({ user: { displayName: 'Sam Okafor', email: 'sam@example.com' }, organizations: [] });
  });

  test('an email that differs from an existing one only by case is refused', async () => {
    const { email } = await registerAccount(server);

    const page = await submitRegistration(email.toUpperCase()).expect(400);

    expect(findElement(page, '#email-message').text).toContain('already has an account');
  });

  test('concurrent registrations of one email create one account', async () => {
    const email = generateEmail();

    const pages = await Promise.all([submitRegistration(email), submitRegistration(email)]);

    expect(pages.map((page) => page.status).sort()).toEqual([200, 400]);
  });

  test('the password is stored as an Argon2id hash', async () => {
    const { id } = await registerAccount(server);

    const [user] = await server.context.database.select().from(users).where(eq(users.id, id));

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('the recovery code is not stored as text', async () => {
    const { id, recoveryCode } = await registerAccount(server);

    const [user] = await server.context.database.select().from(users).where(eq(users.id, id));

    expect(JSON.stringify(user).replaceAll('-', '')).not.toContain(recoveryCode.replaceAll('-', ''));
  });
});

describe('sign-in', () => {
  test('the correct password redirects to redirect_uri with code and state', async () => {
    const { email } = await registerAccount(server);

    const response = await submitSignIn(email, PASSWORD).expect(303);

    expect(response.headers.location).toMatch(/^spokeday:\/\/auth\?code=[\w-]{43}&state=test-state$/);
  });

  test('a state with URL metacharacters returns unchanged', async () => {
    const { email } = await registerAccount(server);
    const state = 'a&code=b #%2F+"';

    const response = await submitForm(server, 'sign-in', { email, password: PASSWORD, state });

    expect(new URL(response.headers.location).searchParams.get('state')).toBe(state);
  });

  test('email is trimmed and case-insensitive', async () => {
    const { email } = await registerAccount(server);

    await submitSignIn(`  ${email.toUpperCase()} `, PASSWORD).expect(303);
  });

  test('composed and decomposed accents are the same password', async () => {
    const email = generateEmail();
    await submitRegistration(email, 'dérailleur'.normalize('NFC'));

    await submitSignIn(email, 'dérailleur'.normalize('NFD')).expect(303);
  });

  test('the last character of a long password is significant', async () => {
    const email = generateEmail();
    await submitRegistration(email, `${'x'.repeat(1023)}a`).expect(200);

    await submitSignIn(email, `${'x'.repeat(1023)}b`).expect(400);
  });

  test('an unknown email and a wrong password get the same page', async () => {
    const email = generateEmail();
    const unknownEmailPage = await submitSignIn(email, 'wrong password').expect(400);
    await submitRegistration(email);

    const wrongPasswordPage = await submitSignIn(email, 'wrong password').expect(400);

    expect(wrongPasswordPage.text).toBe(unknownEmailPage.text);
  });

  test('an unknown email costs one Argon2 computation', async () => {
    const hashSpy = vi.spyOn(argon2, 'hash');

    await submitSignIn(generateEmail(), PASSWORD);

    expect(hashSpy).toHaveBeenCalledOnce();
  });

  test('a password that is replaced during its verification is refused', async () => {
    const { email, api } = await registerAccount(server);
    vi.spyOn(argon2, 'verify').mockImplementationOnce(async () => {
      await api.post('/me/password').send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD }).expect(204);
      return true;
    });

    await submitSignIn(email, PASSWORD).expect(400);
  });

  test('repeated failures block even the correct password', async () => {
    const { email } = await registerAccount(server);
    for (let count = 0; count < MAX_FAILURES_PER_ACCOUNT; count++) await submitSignIn(email, 'wrong').expect(400);

    const page = await submitSignIn(email.toUpperCase(), PASSWORD).expect(429);

    expect(findElement(page, '[role=alert]').text).toContain('Wait 15 minutes');
  });
});

describe('recovery', () => {
  test('the Continue link signs the user in', async () => {
    const { id, email, recoveryCode } = await registerAccount(server);

    const { api } = await createSession(server, await submitRecovery(email, recoveryCode));

    expect((await api.get('/me')).body.user.id).toBe(id);
  });

  test('the new password replaces the old one', async () => {
    const { email, recoveryCode } = await registerAccount(server);

    await submitRecovery(email, recoveryCode).expect(200);

    await submitSignIn(email, PASSWORD).expect(400);
    await submitSignIn(email, NEW_PASSWORD).expect(303);
  });

  test('the code ignores case, spaces and dashes', async () => {
    const { email, recoveryCode } = await registerAccount(server);

    await submitRecovery(email, recoveryCode.toLowerCase().replaceAll('-', ' ')).expect(200);
  });

  test('a code works once under concurrent requests', async () => {
    const { email, recoveryCode } = await registerAccount(server);

    const pages = await Promise.all([submitRecovery(email, recoveryCode), submitRecovery(email, recoveryCode)]);

    expect(pages.map((page) => page.status).sort()).toEqual([200, 400]);
  });

  test('the page shows a new code that works', async () => {
    const { email, recoveryCode } = await registerAccount(server);

    const page = await submitRecovery(email, recoveryCode);

    await submitRecovery(email, getRecoveryCode(page)).expect(200);
  });

  test("another account's code is refused", async () => {
    const { email } = await registerAccount(server);
    const otherAccount = await registerAccount(server);

    const page = await submitRecovery(email, otherAccount.recoveryCode).expect(400);

    expect(findElement(page, '#recoveryCode-message').text).toContain('don’t match');
  });

  test('existing sessions are revoked', async () => {
    const { email, recoveryCode, api } = await registerAccount(server);

    await submitRecovery(email, recoveryCode);

    await api.get('/me').expect(401);
  });

  test('an authorization code issued for the old password is revoked', async () => {
    const { email, recoveryCode } = await registerAccount(server);
    const code = getAuthorizationCode(await submitSignIn(email, PASSWORD));

    await submitRecovery(email, recoveryCode);

    await exchangeCode(server, code).expect(400);
  });

  test('repeated failures block even the correct code', async () => {
    const { email, recoveryCode } = await registerAccount(server);
    for (let count = 0; count < MAX_FAILURES_PER_ACCOUNT; count++) await submitRecovery(email, 'WRONG').expect(400);

    await submitRecovery(email, recoveryCode).expect(429);
  });
});
