import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const BACKEND_DIRECTORY = path.join(REPOSITORY_ROOT, 'backend');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

const runFile = promisify(execFile);

type Environment = Record<string, string | undefined>;

interface BackendProcess {
  port: number;
  child: ChildProcess;
}

export function checkBackendPackages(): void {
  if (existsSync(path.join(BACKEND_DIRECTORY, 'node_modules'))) return;
  throw new Error("The backend's packages are not installed. Run `npm ci --prefix backend`.");
}

/** Runs a file of backend/src/commands from its source. Rejects with its error output. */
export async function runBackendCommand(databaseUrl: string, name: string, ...commandArguments: string[]) {
  await runFile(process.execPath, ['--import', 'tsx', `src/commands/${name}.ts`, ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

/** Runs the backend from its source and forwards its log. Resolves when it listens. */
export function spawnBackend(environment: Environment): Promise<BackendProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    cwd: BACKEND_DIRECTORY,
    // The "listening" entry has the info level.
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The backend exited with code ${exitCode} before listening`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('"message":"listening"')) resolve({ child, port: (JSON.parse(line) as { port: number }).port });
      else process.stdout.write(`${line}\n`);
    });
  });
}

/** No command here needs Expo's servers. */
function getExpoOptions(environment: Environment) {
  return { cwd: REPOSITORY_ROOT, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment } };
}

/** Resolves to the standard output of an Expo CLI command. Rejects with its error output. */
export async function runExpoCommand(cliArguments: string[], environment: Environment = {}): Promise<string> {
  const { stdout } = await runFile(process.execPath, [EXPO_CLI_PATH, ...cliArguments], getExpoOptions(environment));
  return stdout;
}

/** Gives Expo CLI the terminal, for its QR code and key commands. */
export function spawnExpo(cliArguments: string[], environment: Environment): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    ...getExpoOptions(environment),
    stdio: 'inherit',
  });
}

/** Resolves when `child` has exited. */
export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.kill(signal)) await once(child, 'exit');
}
