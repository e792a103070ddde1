import { createHash, randomBytes } from 'node:crypto';

import { parse } from 'node-html-parser';

import type { Account, Session, User } from '../../types/api.generated';
import { ApiClient } from './ApiClient';

export interface Login {
  email: string;
  password: string;
}

export interface Registration extends Login {
  displayName: string;
}

/** A user with a session of their own. `api` sends its token. */
export interface ApiUser extends User, Login {
  token: string;
  api: ApiClient;
}

/** Sign-in redirects at once. Registration first shows the recovery code, with a Continue link. */
async function getRedirectUrl(response: Response): Promise<string | undefined> {
  const page = parse(await response.text());
  return response.headers.get('Location') ?? page.getElementById('continue')?.getAttribute('href');
}

/** Submits a form of the sign-in pages as a browser does, and exchanges the code as the app does. */
async function submitForm(apiUrl: string, formPath: string, fields: Login | Registration): Promise<ApiUser> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const response = await fetch(`${apiUrl}${formPath}`, {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams({
      ...fields,
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      redirect_uri: 'spokeday://auth',
      state: 'api-client',
    }),
  });
  const redirectUrl = await getRedirectUrl(response);
  if (!redirectUrl) throw new Error(`POST ${formPath} returned ${response.status} for ${fields.email}`);

  const code = new URL(redirectUrl).searchParams.get('code');
  const { token } = await new ApiClient(apiUrl).sendRequest<Session>('POST', '/auth/session', { code, codeVerifier });
  const api = new ApiClient(apiUrl, token);
  const { user } = await api.sendRequest<Account>('GET', '/me');
  return { ...user, password: fields.password, token, api };
}

export function registerUser(apiUrl: string, registration: Registration): Promise<ApiUser> {
  return submitForm(apiUrl, '/auth/register', registration);
}

export function signInUser(apiUrl: string, { email, password }: Login): Promise<ApiUser> {
  return submitForm(apiUrl, '/auth/sign-in', { email, password });
}
