import { createHash } from 'node:crypto';

import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createSignInService } from './signIn';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.useFakeTimers();

const getParameter = (url: string, name: string) => new URL(url).searchParams.get(name);
const emitLinkEvent = (url: string) => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });

/** `simulateBrowser` receives the URL that the backend would redirect to, and returns the browser's result. */
async function requestAuthorization(simulateBrowser: (redirectUrl: string) => object) {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (url) =>
      simulateBrowser(`spokeday://auth?code=code-1&state=${getParameter(url, 'state')}`),
    );
  const grant = createSignInService('https://api.example.com', 'spokeday://auth').requestAuthorization();
  await jest.runAllTimersAsync();
  return grant;
}

test('a redirect resolves to its code', async () => {
  const grant = await requestAuthorization((url) => ({ type: 'success', url }));

  expect(grant.code).toBe('code-1');
});

test('the page receives the S256 challenge of the returned verifier', async () => {
  const grant = await requestAuthorization((url) => ({ type: 'success', url }));

  const [pageUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  const expectedChallenge = createHash('sha256').update(grant.codeVerifier).digest('base64url');
  expect(getParameter(pageUrl, 'code_challenge')).toBe(expectedChallenge);
});

test("a link event after Android's dismiss resolves to its code", async () => {
  const grant = await requestAuthorization((url) => {
    setTimeout(() => emitLinkEvent(url), 200);
    return { type: 'dismiss' };
  });

  expect(grant.code).toBe('code-1');
});

test('a link event with another state is ignored', async () => {
  const grant = await requestAuthorization(() => {
    emitLinkEvent('spokeday://auth?code=code-2&state=other');
    return { type: 'dismiss' };
  });

  expect(grant).toBeNull();
});

test.each(['cancel', 'dismiss'])('a browser that closes with %s resolves to null', async (type) => {
  expect(await requestAuthorization(() => ({ type }))).toBeNull();
});
