import { randomUUID } from 'node:crypto';

import { parse } from 'node-html-parser';
import supertest from 'supertest';

import type { FormName } from '../../src/modules/auth/auth.validation.js';
import { createApiClient } from './actors.js';
import type { TestServer } from './testServer.js';

export const PASSWORD = 'correct horse battery';

/** The verifier and challenge are the example of RFC 7636, appendix B. */
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const AUTHORIZATION_REQUEST = {
  code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  code_challenge_method: 'S256',
  state: 'test-state',
  redirect_uri: 'spokeday://auth',
};

export const generateEmail = () => `${randomUUID()}@example.com`;

export function submitForm(server: TestServer, formName: FormName, fields: Record<string, string>) {
  return supertest(server.url)
    .post(`/auth/${formName}`)
    .type('form')
    .send({ ...AUTHORIZATION_REQUEST, ...fields });
}

export const findElement = (page: supertest.Response, selector: string) => parse(page.text).querySelector(selector);

export const getRecoveryCode = (page: supertest.Response) => findElement(page, '#recovery-code')!.text;

/** Reads the code from a redirect, or from the Continue link of a recovery code page. */
export function getAuthorizationCode(response: supertest.Response): string {
  const redirectUrl = response.headers.location ?? findElement(response, '#continue')!.getAttribute('href')!;
  return new URL(redirectUrl).searchParams.get('code')!;
}

export function exchangeCode(server: TestServer, code: string, codeVerifier = CODE_VERIFIER) {
  return supertest(server.url).post('/auth/session').send({ code, codeVerifier });
}

/** Completes the flow that `formResponse` granted. `api` sends requests with the new token. */
export async function createSession(server: TestServer, formResponse: supertest.Response) {
  const response = await exchangeCode(server, getAuthorizationCode(formResponse)).expect(200);
  const token: string = response.body.token;
  return { token, api: createApiClient(server, token) };
}

/** Registers through the public form, with PASSWORD as the password. */
export async function registerAccount(server: TestServer) {
  const email = generateEmail();
  const page = await submitForm(server, 'register', { displayName: 'Alex Rivera', email, password: PASSWORD }).expect(
    200,
  );
  const session = await createSession(server, page);
  const id: string = (await session.api.get('/me').expect(200)).body.user.id;
  return { id, email, recoveryCode: getRecoveryCode(page), ...session };
}
