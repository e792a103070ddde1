import { createTemporaryDatabase, startBackend } from '../../support/testBackend';

declare global {
  var stopSharedBackend: () => Promise<void>;
}

/** Starts the backend that all test files share. Each test has an organization of its own. */
export default async function startSharedBackend(): Promise<void> {
  const database = await createTemporaryDatabase();
  const backend = await startBackend(database);
  process.env.SHARED_BACKEND_URL = backend.url;
  process.env.SHARED_DATABASE_NAME = database.name;
  globalThis.stopSharedBackend = async () => {
    await backend.kill();
    await database.drop();
  };
}
