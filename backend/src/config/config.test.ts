import { expect, test } from 'vitest';

import { parseConfig } from './config.js';

const DATABASE_URL = 'postgres://localhost/spokeday';

test('every variable except DATABASE_URL has a default', () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({
    PORT: 4000,
    MEDIA_DIRECTORY: 'media',
    AUTH_REDIRECT_URIS: ['spokeday://auth'],
    TRUSTED_PROXY_COUNT: 0,
    LOG_LEVEL: 'info',
  });
});

test('AUTH_REDIRECT_URIS is a comma-separated list', () => {
  const config = parseConfig({ DATABASE_URL, AUTH_REDIRECT_URIS: 'spokeday://auth, https://desk.example/auth' });

  expect(config.AUTH_REDIRECT_URIS).toEqual(['spokeday://auth', 'https://desk.example/auth']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/spokeday'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PORT', ''],
  ['MEDIA_DIRECTORY', ''],
  ['AUTH_REDIRECT_URIS', 'spokeday://auth,not a uri'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s throws an error that names the variable', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

test('one error names every invalid variable', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow(/DATABASE_URL.*PORT/);
});

test('the error omits the value of DATABASE_URL', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@localhost/spokeday' })).toThrow(
    new Error('Invalid configuration. DATABASE_URL: must be a postgres:// URL'),
  );
});
