import { parse } from 'node-html-parser';
import supertest from 'supertest';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import {
  AUTHORIZATION_REQUEST,
  findElement,
  generateEmail,
  PASSWORD,
  registerAccount,
  submitForm,
} from '../../../tests/support/signIn.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const MARKUP = '"><b id="injected">';

const server = await startTestServer({ AUTH_REDIRECT_URIS: 'spokeday://auth,https://desk.example/auth' });
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const requestForm = (query = {}) =>
  supertest(server.url)
    .get('/auth/authorize')
    .query({ ...AUTHORIZATION_REQUEST, ...query });
const submitRegistration = (fields = {}) =>
  submitForm(server, 'register', { displayName: 'Sam Okafor', email: generateEmail(), password: PASSWORD, ...fields });

describe('authorization request', () => {
  test('the default form is sign-in', async () => {
    const page = await requestForm().expect(200);

    expect(findElement(page, 'form').getAttribute('action')).toBe('sign-in');
  });

  test.each([
    ['redirect_uri', 'otherapp://auth'],
    ['redirect_uri', 'spokeday://auth/other'],
    ['code_challenge', 'short'],
    ['code_challenge_method', 'plain'],
    ['state', undefined],
    ['state', ['first', 'second']],
  ])('%s=%s gets an error page that names the parameter', async (name, value) => {
    const page = await requestForm({ [name]: value }).expect(400);

    expect(findElement(page, 'code').text).toBe(name);
  });

  test('correct credentials do not redirect to an unlisted redirect_uri', async () => {
    const { email } = await registerAccount(server);

    await submitForm(server, 'sign-in', { email, password: PASSWORD, redirect_uri: 'otherapp://auth' }).expect(400);
  });

  test('a submission without a body gets the error page', async () => {
    await supertest(server.url).post('/auth/sign-in').expect(400).expect('Content-Type', /html/);
  });
});

describe.each(['sign-in', 'register', 'recover'])('the %s form', (form) => {
  test('carries the authorization request in hidden inputs', async () => {
    const page = await requestForm({ form });

    const inputs = parse(page.text).querySelectorAll('input[type=hidden]');
    const values = Object.fromEntries(inputs.map(({ attributes }) => [attributes.name, attributes.value]));
    expect(values).toEqual(AUTHORIZATION_REQUEST);
  });

  test('labels every visible input', async () => {
    const document = parse((await requestForm({ form })).text);

    const inputIds = document.querySelectorAll('input:not([type=hidden])').map((input) => input.id);
    expect(document.querySelectorAll('label').map((label) => label.getAttribute('for'))).toEqual(inputIds);
  });
});

describe('invalid submission', () => {
  test.each([
    { name: 'displayName', value: '  ', expectedText: 'Enter the name' },
    { name: 'displayName', value: 'Sam\0', expectedText: 'Enter the name' },
    { name: 'displayName', value: 'x'.repeat(201), expectedText: 'too long' },
    { name: 'email', value: 'sam', expectedText: 'Enter an email' },
    { name: 'password', value: 'short', expectedText: 'Use at least 8 characters' },
    { name: 'password', value: 'x'.repeat(1025), expectedText: 'too long' },
  ])('shows $expectedText beside $name', async ({ name, value, expectedText }) => {
    const page = await submitRegistration({ [name]: value }).expect(400);

    expect(findElement(page, `#${name}-message`).text).toContain(expectedText);
  });

  test('keeps a typed value as text', async () => {
    const page = await submitRegistration({ displayName: MARKUP, email: 'sam' });

    expect(findElement(page, '#displayName').getAttribute('value')).toBe(MARKUP);
  });

  test('escapes state', async () => {
    const page = await submitRegistration({ state: MARKUP, email: 'sam' });

    expect(findElement(page, '[name=state]').getAttribute('value')).toBe(MARKUP);
    expect(findElement(page, '#injected')).toBeNull();
  });

  test('omits the password', async () => {
    const page = await submitRegistration({ email: 'sam' }).expect(400);

    expect(page.text).not.toContain(PASSWORD);
  });
});

test('a server error shows the form again with its values', async () => {
  vi.spyOn(server.context.logger, 'error').mockReturnThis();
  vi.spyOn(server.context.database, 'transaction').mockRejectedValueOnce(new Error('connection lost'));

  const page = await submitRegistration().expect(500);

  expect(findElement(page, '[role=alert]').text).toContain('Try again');
  expect(findElement(page, '#displayName').getAttribute('value')).toBe('Sam Okafor');
});

test('sign-in sets no cookie', async () => {
  const { email } = await registerAccount(server);

  const response = await submitForm(server, 'sign-in', { email, password: PASSWORD }).expect(303);

  expect(response.headers['set-cookie']).toBeUndefined();
});

test('the recovery code page is not cached', async () => {
  await submitRegistration().expect(200).expect('Cache-Control', 'no-store');
});

test('form-action allows the listed redirect targets', async () => {
  const { headers } = await requestForm();

  expect(headers['content-security-policy']).toContain("form-action 'self' spokeday: https://desk.example;");
});

test('the backend serves every stylesheet, icon and script of a page', async () => {
  const elements = parse((await requestForm()).text).querySelectorAll('link, script');

  const responses = await Promise.all(
    elements.map(({ attributes }) => supertest(server.url).get(`/auth/${attributes.href ?? attributes.src}`)),
  );

  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
});
