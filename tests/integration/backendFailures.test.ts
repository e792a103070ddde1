import { Client } from 'pg';

import { dropDatabase, runQuery } from '../../dev/server/database';
import { buildJobCreate, buildNoteCreate } from '../support/builders';
import {
  createTemporaryDatabase,
  startBackend,
  type TemporaryDatabase,
  type TestBackend,
} from '../support/testBackend';
import type { Device } from './support/Device';
import { loseRequest } from './support/faults';
import { createFixture, listNoteBodies, openDevice, waitUntil } from './support/fixtures';

let database: TemporaryDatabase;
let backend: TestBackend;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  backend = await startBackend(database);
});

afterAll(async () => {
  await backend.kill();
  await database.drop();
});

const buildJobCreates = (customerId: string, jobCount: number) =>
  Array.from({ length: jobCount }, () => buildJobCreate({ customerId }));

function expectJobNumbersUpTo(device: Device, lastNumber: number) {
  const numbers = device.workspace.jobs.getAll().map(({ number }) => Number(number));
  expect(numbers.toSorted((first, second) => first - second)).toEqual(
    Array.from({ length: lastNumber }, (_, index) => index + 1),
  );
}

describe('with two instances on one database', () => {
  let otherBackend: TestBackend;

  beforeEach(async () => {
    otherBackend = await startBackend(database);
  });

  afterEach(() => otherBackend.kill());

  test('concurrent writes get sequential job numbers, and reach the long poll on the other instance', async () => {
    const { workshop, job, device } = await createFixture({}, backend.url);
    const devices = [device, await openDevice(workshop, workshop.manager, otherBackend.url)];

    await Promise.all(
      devices.map(async (writer) => {
        writer.network.isLongPollEnabled = true;
        for (const change of buildJobCreates(job.customerId, 10)) await writer.saveChanges(change);
      }),
    );
    await workshop.createJob();
    await waitUntil(() => devices.every(({ workspace }) => workspace.jobs.getAll().length === 22));

    for (const reader of devices) expectJobNumbersUpTo(reader, 22);
  });

  test('SIGKILL of one instance in the middle of a batch loses and repeats nothing', async () => {
    const { job, device } = await createFixture({}, otherBackend.url);
    // The lock stops the batch after it has written its jobs, and before it has recorded its results.
    const client = new Client(database.url);
    await client.connect();
    await client.query('BEGIN; LOCK TABLE processed_operations IN SHARE MODE');
    await device.session.sync.saveChanges(buildJobCreates(job.customerId, 20));
    const blockedLockQuery = "SELECT FROM pg_locks WHERE relation = 'processed_operations'::regclass AND NOT granted";
    await waitUntil(async () => (await client.query(blockedLockQuery)).rowCount === 1);

    await device.waitForSync(otherBackend.kill());
    await client.end();
    device.network.backendUrl = backend.url;
    await device.advanceTime(5000);

    expect(device.entries).toEqual([]);
    expectJobNumbersUpTo(device, 21);
  });
});

test('after a database restore the device converges, and its acknowledged and unsent changes arrive', async () => {
  const { workshop, job, device } = await createFixture({}, backend.url);
  await backend.kill();
  await runQuery('postgres', `CREATE DATABASE ${database.name}_backup TEMPLATE ${database.name}`);
  await backend.restart();
  await device.saveChanges(buildJobCreate({ customerId: job.customerId }));
  device.network.intercept('pull', loseRequest);
  await device.saveChanges(buildNoteCreate(job.id, 'acknowledged'));
  device.goOffline();
  await device.saveChanges(buildNoteCreate(job.id, 'unsent'));

  await backend.kill();
  await dropDatabase(database.name);
  await runQuery('postgres', `ALTER DATABASE ${database.name}_backup RENAME TO ${database.name}`);
  await backend.restart();
  const jobAfterRestore = await workshop.createJob();
  device.network.clearFaults();
  await device.goOnline();

  const restoredJob = await workshop.getJob(job.id);
  expect(listNoteBodies(restoredJob)).toEqual(['acknowledged', 'unsent']);
  expect(new Set(device.workspace.jobs.getAll())).toEqual(new Set([restoredJob, jobAfterRestore]));
});
