import { buildJobUpdate } from '../../domain/outbox/updates';
import { buildNoteCreate } from '../support/builders';
import { createFixture, listNoteBodies } from './support/fixtures';

test('a save whose write fails rejects, and leaves nothing on screen or in storage', async () => {
  const { job, device } = await createFixture();
  device.services.storage.failOnce('write', 'outbox/2');

  await expect(device.saveChanges(buildNoteCreate(job.id), buildNoteCreate(job.id))).rejects.toThrow('write failure');

  expect(device.getJob(job.id).notes).toEqual([]);
  expect(device.services.storage.listKeys('outbox/')).toEqual([]);
});

test('repeating a save whose write and cleanup both failed applies each change once', async () => {
  const { workshop, job, device } = await createFixture();
  const saveNotes = () => device.saveChanges(buildNoteCreate(job.id, 'first'), buildNoteCreate(job.id, 'second'));
  device.services.storage.shouldFail = (operation, key) => operation === 'remove' || key.endsWith('outbox/2');
  await expect(saveNotes()).rejects.toThrow('failure');
  device.services.storage.shouldFail = () => false;

  await saveNotes();
  await device.restartApp();

  expect(listNoteBodies(await workshop.getJob(job.id))).toEqual(['first', 'second']);
});

test('an entry that Android could not read back is refused', async () => {
  const { job, device } = await createFixture();

  await expect(device.saveChanges(buildNoteCreate(job.id, 'x'.repeat(3_000_000)))).rejects.toThrow('MAX_VALUE_LENGTH');
});

test('an acknowledged entry stays until the pull after it is stored', async () => {
  const { job, device } = await createFixture();
  device.services.storage.failOnce('write', 'manifest');
  await device.saveChanges(buildNoteCreate(job.id));
  expect(device.entries).toMatchObject([{ state: 'acknowledged' }]);

  await device.advanceTime(5000);

  expect(device.entries).toEqual([]);
});

describe('at start', () => {
  async function stopWithUnsentNotes() {
    const fixture = await createFixture();
    const { job, device } = fixture;
    device.goOffline();
    await device.saveChanges(buildNoteCreate(job.id, 'first'), buildNoteCreate(job.id, 'second'));
    await device.stopApp();
    await device.goOnline();
    return fixture;
  }

  test.each([
    ['outbox/', 'unreadable'],
    ['/state', 'unreadable'],
    ['cache/', 'signedIn'],
  ])('a failed read of %s gives the status %s, and earlier and later changes arrive', async (keyPart, status) => {
    const { workshop, job, device } = await stopWithUnsentNotes();
    device.services.storage.failOnce('read', keyPart);
    await device.startApp();
    expect(device.manager.getState().status).toBe(status);

    await device.startApp();
    await device.saveChanges(buildNoteCreate(job.id, 'third'));

    expect(listNoteBodies(await workshop.getJob(job.id))).toEqual(['first', 'second', 'third']);
  });

  test.each(['{"op":"note.cre', 'null', '{}'])('the corrupt entry %s is kept, and blocks nothing', async (text) => {
    const { workshop, job, device } = await stopWithUnsentNotes();
    const { storage } = device.services;
    const [key] = storage.listKeys('outbox/2');
    storage.values.set(key, text);

    await device.startApp();
    await device.saveChanges(buildNoteCreate(job.id, 'third'));

    expect(listNoteBodies(await workshop.getJob(job.id))).toEqual(['first', 'third']);
    expect(storage.values.get(key)).toBe(text);
  });

  test('a corrupt cache is replaced by a snapshot', async () => {
    const { workshop, job, device } = await stopWithUnsentNotes();
    const { storage } = device.services;
    storage.values.set(storage.listKeys('cache/')[0], '[{');

    await device.startApp();

    expect(device.getJob(job.id)).toEqual(await workshop.getJob(job.id));
  });
});

test('a crash between any two storage writes of a sync loses and repeats nothing', async () => {
  const { workshop, device } = await createFixture();
  let writeCount = 0;
  for (let hasCrashed = true; hasCrashed; writeCount++) {
    const job = await workshop.createJob();
    await device.syncNow();
    device.goOffline();
    const update = buildJobUpdate(job, { bike: 'local', report: 'local' });
    await device.saveChanges(buildNoteCreate(job.id), ...update, device.capturePhoto(job.id));
    await workshop.applyOperations(buildJobUpdate(job, { bike: 'remote' }));

    device.scheduleCrash(writeCount);
    await device.goOnline();
    hasCrashed = device.crashSnapshot !== undefined;
    device.goOffline();
    await device.restartApp();

    const expectedJob = { report: 'local', notes: [{}], media: [{}] };
    expect(device.getJob(job.id)).toMatchObject(expectedJob);
    await device.goOnline();
    expect(await workshop.getJob(job.id)).toMatchObject({ ...expectedJob, bike: 'remote', version: 3 });
    expect(device.notices.filter(({ entityId }) => entityId === job.id)).toMatchObject([{ field: 'bike' }]);
    expect(device.entries).toEqual([]);
  }

  expect(writeCount).toBeGreaterThan(10);
});
