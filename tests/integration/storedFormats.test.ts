/** Opens what format v1 stored. The files in formats/v1 never change; a new format gets a migration and a new directory. */
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type ApiUser, signInUser } from '../../dev/seed/apiUser';
import { MemoryStorage } from '../support/MemoryStorage';
import {
  createTemporaryDatabase,
  startBackend,
  type TemporaryDatabase,
  type TestBackend,
} from '../support/testBackend';
import { Device } from './support/Device';
import { listNoteBodies } from './support/fixtures';

const getFixturePath = (...segments: string[]) => path.join(__dirname, 'formats/v1', ...segments);

let database: TemporaryDatabase;
let backend: TestBackend;
let manager: ApiUser;
let device: Device;

async function restoreServer() {
  database = await createTemporaryDatabase(readFileSync(getFixturePath('database.sql'), 'utf8'));
  cpSync(getFixturePath('media'), database.mediaDirectory, { recursive: true });
  backend = await startBackend(database);
  manager = await signInUser(backend.url, { email: 'fixture@example.com', password: 'correct horse battery' });
}

async function restoreOfflineDevice() {
  device = new Device(backend.url);
  const { services } = device;
  const storedValues = JSON.parse(readFileSync(getFixturePath('deviceStorage.json'), 'utf8'));
  services.storage = new MemoryStorage(new Map(Object.entries(storedValues)));
  for (const fileName of readdirSync(getFixturePath('devicePhotos'))) {
    services.photoFiles.files.set(fileName, new Blob([readFileSync(getFixturePath('devicePhotos', fileName))]));
  }
  await services.credentials.write({ token: manager.token, userId: manager.id });
  device.goOffline();
  await device.startApp();
}

/** The tests of one `describe` block share the restored server and device. */
function restoreFixtureForBlock() {
  beforeAll(restoreServer);
  beforeAll(restoreOfflineDevice);
  afterAll(async () => {
    await device.stopApp();
    await backend.kill();
    await database.drop();
  });
}

const getSnapshot = () => manager.api.getSnapshot(device.workspace.organization.id);
const getServerJob = async (number: number) => (await getSnapshot()).jobs.find((job) => job.number === number)!;

describe('format v1, before the device reconnects', () => {
  restoreFixtureForBlock();

  test('the database holds its customer, job and template', async () => {
    expect(await getSnapshot()).toMatchObject({
      customers: [{ name: 'Zoë Marchetti', phone: '0802 555 0111' }],
      templates: [{ name: 'Full service', itemTitles: ['Index gears'] }],
      jobs: [
        {
          number: 1,
          bike: 'Brompton C Line',
          requirements: 'Fit a rack',
          serviceItems: [{ title: 'Replace chain' }],
          notes: [{ body: 'Rear hub is loose' }],
          statusEvents: [{ from: 'booked', to: 'collected' }],
        },
      ],
    });
  });

  test.each(['', '?size=thumbnail'])('the stored photo downloads with query "%s"', async (query) => {
    const { id, media } = await getServerJob(1);

    const response = await fetch(`${backend.url}/jobs/${id}/media/${media[0]!.id}${query}`, {
      headers: { Authorization: `Bearer ${manager.token}` },
    });

    expect((await response.blob()).type).toBe('image/jpeg');
  });

  test('the device shows its cache with the outbox applied', () => {
    const jobs = device.workspace.jobs.getAll().map(({ bike, status }) => `${bike}: ${status}`);

    expect(jobs.toSorted()).toEqual(['Brompton C Line: in_progress', 'Tern GSD: booked']);
  });

  test('the device keeps its flagged note', () => {
    const rejectedEntries = device.entries.filter(({ state }) => state === 'rejected');

    expect(rejectedEntries).toMatchObject([{ payload: { body: 'Frame is cracked' }, lastError: 'JOB_NOT_FOUND' }]);
  });

  test('the device keeps its overwrite notice', () => {
    expect(device.notices).toMatchObject([{ lostValues: { requirements: 'Fit mudguards' } }]);
  });

  test('the device keeps its note draft', () => {
    expect(Object.values(device.state.drafts.notesByJobId)).toMatchObject([{ body: 'Called about the' }]);
  });
});

describe('format v1, after the device reconnects', () => {
  restoreFixtureForBlock();
  beforeAll(() => device.goOnline());

  test('the queued status change is applied', async () => {
    expect((await getServerJob(1)).status).toBe('in_progress');
  });

  test('the queued note is applied', async () => {
    expect(listNoteBodies(await getServerJob(1))).toEqual(['Chain ordered', 'Rear hub is loose']);
  });

  test('the queued photo is uploaded', async () => {
    expect((await getServerJob(1)).media).toHaveLength(2);
  });

  test('the queued job gets the number after the deleted job', async () => {
    expect((await getServerJob(3)).bike).toBe('Tern GSD');
  });
});
