import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importAddressFile } from '../../src/modules/addressImport/addressImport.service.js';
import type { GeocodeResult } from '../../src/modules/geocoding/geocoding.validation.js';
import type { createApiClient } from './actors.js';
import type { TestServer } from './testServer.js';

/** Writes `content` to a temporary file and imports it. */
export async function importAddressContent(server: TestServer, content: string | Buffer, fileName = 'addresses.csv') {
  const directory = await mkdtemp(path.join(tmpdir(), 'spokeday-addresses-'));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return importAddressFile(server.context.database, filePath).finally(() => rm(directory, { recursive: true }));
}

/** Returns a function that calls POST /geocode for one organization as one user. */
export function createGeocodeClient({ api }: { api: ReturnType<typeof createApiClient> }, orgId: string) {
  return async (address: string): Promise<GeocodeResult> =>
    (await api.post('/geocode').send({ orgId, address }).expect(200)).body;
}
