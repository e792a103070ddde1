import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { ADDRESSES_PATH } from '../../../dev/seed/seedData';
import { REPOSITORY_ROOT, runBackendCommand, runExpoCommand } from '../../../dev/server/processes';
import { createTemporaryDatabase, startBackend } from '../testBackend';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

export interface PreviewUrls {
  apiUrl: string;
  previewUrl: string;
}

export async function exportPreview(): Promise<void> {
  await runExpoCommand(['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY, 'dev']);
}

/** Serves the exported preview, and a backend on a temporary database that holds only the seed's addresses. */
export async function startPreviewServers(): Promise<PreviewUrls & { stop(): Promise<void> }> {
  const database = await createTemporaryDatabase();
  await runBackendCommand(database.url, 'importAddresses', ADDRESSES_PATH);

  const fileServer = createServer(sirv(OUTPUT_DIRECTORY, { dev: true })).listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const previewUrl = `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`;
  const backend = await startBackend(database, { AUTH_REDIRECT_URIS: `spokeday://auth,${previewUrl}` });

  return {
    apiUrl: backend.url,
    previewUrl,
    async stop() {
      fileServer.close();
      await backend.kill();
      await database.drop();
    },
  };
}
