import { selectIsPending } from '../../store/selectors';
import { buildJobCreate, buildNoteCreate, buildStatusChange } from '../support/builders';
import { createResponseHold, hangRequest, loseResponse, repeatRequest } from './support/faults';
import { createFixture, listNoteBodies, openDevice, waitUntil } from './support/fixtures';

test('offline changes are pending, and reach a second device after reconnection', async () => {
  const { workshop, job, device } = await createFixture({ status: 'collected' });
  const otherDevice = await openDevice(workshop);
  device.goOffline();
  await device.saveChanges(buildStatusChange(job.id, 'collected', 'in_progress'), buildNoteCreate(job.id, 'Tubeless'));
  expect(selectIsPending(device.state, job.id)).toBe(true);

  await device.goOnline();
  await otherDevice.syncNow();

  expect(selectIsPending(device.state, job.id)).toBe(false);
  expect(otherDevice.getJob(job.id)).toMatchObject({ status: 'in_progress', notes: [{ body: 'Tubeless' }] });
});

test('a reconnection pushes before it pulls', async () => {
  const { job, device } = await createFixture();
  device.goOffline();
  await device.saveChanges(buildNoteCreate(job.id));
  const offlineRequestCount = device.network.requests.length;

  await device.goOnline();

  const requestKinds = device.network.requests.slice(offlineRequestCount).map(({ kind }) => kind);
  expect(requestKinds.filter((kind) => kind === 'push' || kind === 'pull')).toEqual(['push', 'pull']);
});

test('lost responses and concurrent retries leave one job, note and photo, and no gap in job numbers', async () => {
  const { workshop, job, device } = await createFixture();
  const jobCreate = buildJobCreate({ customerId: job.customerId });
  const { jobId } = jobCreate.payload;
  device.network.interceptOnce('push', loseResponse);
  device.network.interceptOnce('upload', loseResponse);
  device.network.defaultHandler = repeatRequest;

  await device.saveChanges(jobCreate, buildNoteCreate(jobId), device.capturePhoto(jobId));
  await device.syncNow();
  await device.syncNow();

  expect(device.entries).toEqual([]);
  expect(await workshop.getJob(jobId)).toMatchObject({ number: 2, notes: [{}], media: [{}] });
  expect((await workshop.createJob()).number).toBe(3);
});

test('a job stays pending until a note that was added during a flush is confirmed', async () => {
  const { job, device } = await createFixture();
  const [firstPush, secondPush] = [createResponseHold(), createResponseHold()];
  device.network.interceptOnce('push', firstPush.holdResponse);
  await device.saveChanges(buildNoteCreate(job.id, 'first'));
  device.network.interceptOnce('push', secondPush.holdResponse);
  await device.saveChanges(buildNoteCreate(job.id, 'second'));

  await device.waitForSync(firstPush.releaseResponse());
  expect(selectIsPending(device.state, job.id)).toBe(true);

  await device.waitForSync(secondPush.releaseResponse());
  expect(selectIsPending(device.state, job.id)).toBe(false);
});

test('a note is shown exactly once at every moment from its save to its confirmation', async () => {
  const { job, device } = await createFixture();
  const noteCounts = new Set();
  await device.session.sync.saveChanges([buildNoteCreate(job.id)]);

  const unsubscribe = device.session.store.subscribe(() => noteCounts.add(device.getJob(job.id).notes.length));
  await device.waitForSync();
  unsubscribe();

  expect(device.entries).toEqual([]);
  expect(noteCounts).toEqual(new Set([1]));
});

test('a push message triggers a sync', async () => {
  const { workshop, job, device } = await createFixture();
  await workshop.applyOperations([buildNoteCreate(job.id, 'From the desk')]);

  await device.waitForSync(device.services.push.emitMessage({ orgId: workshop.id }));

  expect(listNoteBodies(device.getJob(job.id))).toEqual(['From the desk']);
});

test('the long poll delivers a change without a trigger', async () => {
  const { workshop, job, device } = await createFixture();
  device.network.isLongPollEnabled = true;
  await device.syncNow();

  await workshop.applyOperations([buildNoteCreate(job.id, 'From the desk')]);
  await waitUntil(() => device.getJob(job.id).notes.length > 0);

  expect(listNoteBodies(device.getJob(job.id))).toEqual(['From the desk']);
});

test('moving to the background ends the long poll', async () => {
  const { device } = await createFixture();

  await device.waitForSync(device.services.appState.setForeground(false));

  const { kind, config } = device.network.requests.at(-1)!;
  expect([kind, config.signal?.aborted]).toEqual(['longPoll', true]);
});

test('reconnection abandons a push that hangs, and sends it again', async () => {
  const { workshop, job, device } = await createFixture();
  device.network.interceptOnce('push', hangRequest);
  await device.saveChanges(buildNoteCreate(job.id));

  device.goOffline();
  await device.goOnline();

  expect((await workshop.getJob(job.id)).notes).toHaveLength(1);
});

test('Sync now sends although the system reports no connection', async () => {
  const { job, device } = await createFixture();
  device.goOffline();
  await device.saveChanges(buildNoteCreate(job.id));
  device.network.clearFaults();

  expect(await device.syncNow()).toBe(true);
  expect(device.entries).toEqual([]);
});

describe('Undo', () => {
  async function deliverJob() {
    const fixture = await createFixture({ status: 'ready' });
    const [entry] = await fixture.device.saveChanges(buildStatusChange(fixture.job.id, 'ready', 'delivered'));
    return { ...fixture, entry };
  }

  test('no trigger shortens the hold', async () => {
    const { device } = await deliverJob();

    await device.advanceTime(4999);
    await device.syncNow();
    device.goOffline();
    await device.goOnline();
    await device.restartApp();

    expect(device.network.countRequests('push')).toBe(0);
  });

  test('the entry is sent after 5 seconds', async () => {
    const { workshop, job, device } = await deliverJob();

    await device.advanceTime(5000);

    expect((await workshop.getJob(job.id)).status).toBe('delivered');
  });

  test('an undone entry is never sent', async () => {
    const { job, device, entry } = await deliverJob();

    expect(await device.session.sync.undoEntry(entry)).toBe(true);
    await device.advanceTime(5000);
    await device.restartApp();

    expect(device.getJob(job.id).status).toBe('ready');
    expect(device.network.countRequests('push')).toBe(0);
  });

  test('an entry cannot be undone after its hold', async () => {
    const { device, entry } = await deliverJob();
    device.goOffline();
    await device.advanceTime(5000);

    expect(await device.session.sync.undoEntry(entry)).toBe(false);
  });
});
