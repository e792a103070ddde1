/** `npm run dev`: starts the backend and Expo, and stops both when either ends. */
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { seedBackend } from '../seed/seedBackend';
import { ADDRESSES_PATH, SEED_ORGANIZATIONS, SEED_PASSWORD, SEED_USERS } from '../seed/seedData';
import { createDatabaseIfMissing, DATABASE_URL, getDevDatabaseName, runQuery } from './database';
import { checkBackendPackages, runBackendCommand, spawnBackend, spawnExpo } from './processes';

const API_PORT = process.env.PORT ?? '4000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const API_URL = `http://localhost:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill();
}

function reportIncompleteSeed(): void {
  console.error(`Seeding did not finish. Drop the database ${getDevDatabaseName()} to seed it again.`);
}

async function seedEmptyDatabase(): Promise<void> {
  const users = await runQuery(getDevDatabaseName(), 'SELECT FROM users LIMIT 1');
  if (users.length > 0) return;
  process.once('exit', reportIncompleteSeed);
  await runBackendCommand(DATABASE_URL, 'importAddresses', ADDRESSES_PATH);
  await seedBackend(API_URL);
  process.off('exit', reportIncompleteSeed);
}

function describeRoles(displayName: string): string {
  return SEED_ORGANIZATIONS.flatMap(({ name, managerName, mechanicNames }) => {
    if (managerName === displayName) return `manager of ${name}`;
    return mechanicNames.includes(displayName) ? `mechanic at ${name}` : [];
  }).join(', ');
}

function printSummary(): void {
  console.log(`\nBrowser preview  ${PREVIEW_URL}`);
  console.log(`Backend          ${API_URL} (API reference at /docs)`);
  console.log(`\nTest logins, with the password ${SEED_PASSWORD}:`);
  for (const { displayName, email } of SEED_USERS) console.log(`  ${email.padEnd(19)}${describeRoles(displayName)}`);
  console.log();
}

async function runDevServers(): Promise<void> {
  checkBackendPackages();
  await createDatabaseIfMissing(getDevDatabaseName());
  await runBackendCommand(DATABASE_URL, 'migrate');
  const backend = await spawnBackend({
    DATABASE_URL,
    PORT: API_PORT,
    AUTH_REDIRECT_URIS: `spokeday://auth,${PREVIEW_URL}`,
  });
  children.push(backend.child);
  await seedEmptyDatabase();

  printSummary();
  children.push(
    spawnExpo(['start', 'dev', '--dev-client', '--port', METRO_PORT], {
      EXPO_PUBLIC_API_PORT: API_PORT,
      // Headless mode skips the download and launch of the React Native DevTools window.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    }),
  );
  const [exitCode] = await Promise.race(children.map((child) => once(child, 'exit')));
  process.exit(exitCode ?? 1);
}

process.on('exit', stopChildren);
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

runDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
