import { buildJobCreate, buildNoteCreate } from '../support/builders';
import type { Device } from './support/Device';
import { failWithServerError, failWithTimeout, loseRequest, respondWithError, respondWithHtml } from './support/faults';
import { createFixture, listNoteBodies } from './support/fixtures';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000, 600_000];

async function saveFailingNote(handler = failWithServerError) {
  const fixture = await createFixture();
  fixture.device.network.intercept('push', handler);
  const [entry] = await fixture.device.saveChanges(buildNoteCreate(fixture.job.id, 'first'));
  return { ...fixture, entry };
}

async function exhaustAttempts(device: Device) {
  for (const delayMs of RETRY_DELAYS_MS) await device.advanceTime(delayMs);
}

test.each([
  ['a 500', failWithServerError, 'INTERNAL_ERROR'],
  ['a timeout', failWithTimeout, 'TIMEOUT'],
  ['a 408', respondWithError(408, 'MALFORMED_REQUEST'), 'MALFORMED_REQUEST'],
  ['a 429', respondWithError(429, 'RATE_LIMITED'), 'RATE_LIMITED'],
  ["a proxy's 502", respondWithHtml(502), 'UNEXPECTED_RESPONSE'],
  ["a captive portal's 200", respondWithHtml(200), 'UNEXPECTED_RESPONSE'],
  ["a captive portal's 403", respondWithHtml(403), 'UNEXPECTED_RESPONSE'],
])('%s counts as an attempt', async (_name, handler, lastError) => {
  const { device } = await saveFailingNote(handler);

  expect(device.entries).toMatchObject([{ state: 'pending', attempts: 1, lastError }]);
});

test('a missing connection counts no attempt', async () => {
  const { device } = await saveFailingNote(loseRequest);

  expect(device.entries).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('a request that found no connection is repeated without a network event', async () => {
  const { device } = await saveFailingNote(loseRequest);
  device.network.clearFaults();

  await device.advanceTime(5000);

  expect(device.entries).toEqual([]);
});

test.each([
  ['the app is suspended', ({ services }: Device) => services.appState.setForeground(false)],
  ['the phone has no connection', ({ services }: Device) => services.network.setConnected(false)],
])('a timeout while %s counts no attempt', async (_name, changeDeviceState) => {
  const { job, device } = await createFixture();
  device.network.intercept('push', failWithTimeout);
  changeDeviceState(device);

  await device.saveChanges(buildNoteCreate(job.id));

  expect(device.entries).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('retries follow after 5 s, 30 s, 2 min and 10 min, with the same operation id', async () => {
  const { device, entry } = await saveFailingNote();

  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await device.advanceTime(delayMs - 1);
    expect(device.network.countRequests('push')).toBe(index + 1);
    await device.advanceTime(1);
    expect(device.network.countRequests('push')).toBe(index + 2);
  }

  expect(new Set(device.network.listPushedIds().flat())).toEqual(new Set([entry.id]));
});

test('after 5 attempts the entry is flagged, stays on screen and is not sent again', async () => {
  const { job, device } = await saveFailingNote();

  await exhaustAttempts(device);
  await device.advanceTime(3_600_000);

  expect(device.entries).toMatchObject([{ state: 'exhausted', attempts: 5 }]);
  expect(listNoteBodies(device.getJob(job.id))).toEqual(['first']);
});

test('a flagged entry holds back only later entries of its job', async () => {
  const { workshop, job, device } = await saveFailingNote();
  const otherJob = await workshop.createJob();
  await exhaustAttempts(device);
  device.network.clearFaults();

  await device.saveChanges(buildNoteCreate(job.id), buildNoteCreate(otherJob.id));

  expect((await workshop.getJob(job.id)).notes).toHaveLength(0);
  expect((await workshop.getJob(otherJob.id)).notes).toHaveLength(1);
});

test('after a failed batch its first entry is sent alone', async () => {
  const { job, device } = await createFixture();
  device.network.interceptOnce('push', failWithServerError);
  const [first, second] = await device.saveChanges(buildNoteCreate(job.id), buildNoteCreate(job.id));

  await device.advanceTime(5000);

  expect(device.network.listPushedIds()).toEqual([[first.id, second.id], [first.id], [second.id]]);
});

test('a new entry and a push message respect backoff', async () => {
  const { workshop, job, device } = await saveFailingNote();

  await device.saveChanges(buildNoteCreate(job.id));
  await device.waitForSync(device.services.push.emitMessage({ orgId: workshop.id }));

  expect(device.network.countRequests('push')).toBe(1);
});

test('Sync now reports a push that failed', async () => {
  const { device } = await saveFailingNote();

  expect(await device.syncNow()).toBe(false);
});

describe.each([
  [
    'reconnection',
    (device: Device) => {
      device.goOffline();
      return device.goOnline();
    },
  ],
  ['the foreground', (device: Device) => device.waitForSync(device.services.appState.setForeground(true))],
  ['Sync now', (device: Device) => device.syncNow()],
  ['Retry', (device: Device) => device.waitForSync(device.session.sync.retryEntry(device.entries[0]))],
])('%s', (_name, triggerSync) => {
  test('clears backoff', async () => {
    const { device } = await saveFailingNote();
    device.network.clearFaults();

    await triggerSync(device);

    expect(device.entries).toEqual([]);
  });

  test('sends an entry that was flagged after 5 attempts', async () => {
    const { workshop, job, device } = await saveFailingNote();
    await exhaustAttempts(device);
    device.network.clearFaults();

    await triggerSync(device);

    expect(listNoteBodies(await workshop.getJob(job.id))).toEqual(['first']);
  });
});

test('after an hour of server downtime everything syncs in order without a tap', async () => {
  const { job, device } = await createFixture();
  const jobCreates = Array.from({ length: 4 }, () => buildJobCreate({ customerId: job.customerId }));
  device.network.defaultHandler = respondWithHtml(503);
  await device.saveChanges(...jobCreates);
  for (let minute = 0; minute < 60; minute++) await device.advanceTime(60_000);
  expect(device.entries[0].state).toBe('exhausted');

  device.network.clearFaults();
  await device.advanceTime(5000);

  expect(jobCreates.map(({ payload }) => device.getJob(payload.jobId).number)).toEqual([2, 3, 4, 5]);
});
