/** `npm run check:bundles`: exports the iOS and Android releases, and checks their modules in the source maps. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpoCommand } from './server/processes';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|tests|backend)\//;

/** The Hermes compiler has no build for Linux on Arm. */
const hasHermesCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));

function listSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

async function checkReleaseBundles(): Promise<void> {
  await runExpoCommand(
    ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
    { EXPO_PUBLIC_API_URL: 'https://spokeday.example.com' },
  );
  for (const platform of ['ios', 'android']) {
    const sources = listSources(platform);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    assert(sources.includes('/app/App.tsx'), `the ${platform} source map does not list /app/App.tsx`);
    assert.deepEqual(forbiddenSources, [], `the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or backend/`);
  }
}

void checkReleaseBundles();
