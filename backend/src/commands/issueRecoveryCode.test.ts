import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { afterAll, expect, test } from 'vitest';

import { registerAccount, submitForm } from '../../tests/support/signIn.js';
import { startTestServer } from '../../tests/support/testServer.js';

const COMMAND_PATH = fileURLToPath(new URL('issueRecoveryCode.ts', import.meta.url));

const server = await startTestServer();
afterAll(server.stop);

function executeCommand(...commandArguments) {
  const env = { DATABASE_URL: server.context.config.DATABASE_URL };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], { env });
}

test('the printed code recovers the account', async () => {
  const { email } = await registerAccount(server);

  const { stdout } = await executeCommand(email.toUpperCase());

  await submitForm(server, 'recover', { email, recoveryCode: stdout, password: 'a different password' }).expect(200);
});

test('an unknown email exits with status 1 and names the email', async () => {
  await expect(executeCommand('nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the email address nobody@example.com'),
  });
});

test('a missing argument prints the usage', async () => {
  await expect(executeCommand()).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Usage:') });
});
