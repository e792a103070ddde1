import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestOrganization, deactivateMember } from '../../../tests/support/actors.js';
import { buildOperation, buildServiceItems, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { jobSchema } from './jobs.validation.js';

const PAST = '2024-05-01T10:00:00.000Z';
const FUTURE = '2999-01-01T00:00:00.000Z';
const PINNED_ADDRESS = { address: '4 Elm Street', lat: 43.0731, lng: -89.4012 };

const server = await startTestServer();
afterAll(server.stop);

let orgId, manager, mechanic, client, job;
beforeEach(async () => {
  ({ orgId, manager, mechanic } = await createTestOrganization(server));
  client = createSyncClient(manager, orgId);
  job = await client.createJob({ ...PINNED_ADDRESS, collectionAt: PAST, serviceItems: buildServiceItems('Wash') });
});

const readJob = () => client.readJob(job.id);
const sendCreate = (fields) =>
  client.sendOperation('job.create', { jobId: randomUUID(), customerId: job.customerId, ...fields });
const sendUpdate = (changedFields, { baseValues = {}, version = 1 } = {}) =>
  client.sendOperation('job.update', { jobId: job.id, changedFields, baseValues }, { version });
const sendStatus = (from, to, envelope) => client.sendOperation('status.change', { jobId: job.id, from, to }, envelope);
const buildNote = (fields) => ({
  jobId: job.id,
  noteId: randomUUID(),
  kind: 'internal',
  body: 'Worn chain',
  ...fields,
});

describe('job.create', () => {
  test('a new job is booked, with version 1 and no status event', () => {
    expect(job).toMatchObject({ number: 1, status: 'booked', version: 1, statusEvents: [], ...PINNED_ADDRESS });
  });

  test('a job for a removed member is created unassigned', async () => {
    await deactivateMember(server, mechanic.id);

    const newJob = await client.createJob({ assignedMechanicId: mechanic.id });

    expect(newJob.assignedMechanicId).toBeNull();
  });

  test('lat without lng is rejected', async () => {
    expect(await sendCreate({ lat: 43 })).toMatchObject({ code: 'VALIDATION_FAILED', field: 'lng' });
  });

  test("an item id of another job is rejected and that job's item stays", async () => {
    const result = await sendCreate({ serviceItems: [{ id: job.serviceItems[0].id, title: 'Other' }] });

    expect(result.code).toBe('DUPLICATE_ID');
    expect((await client.readFeed()).jobs).toEqual([job]);
  });

  test('the number of a deleted job is not reused', async () => {
    await client.applyOperation('job.delete', { jobId: job.id });

    expect((await client.createJob()).number).toBe(2);
  });
});

describe('job.update', () => {
  test('an update sets its fields and increments version', async () => {
    const changedFields = { bike: 'Trek', assignedMechanicId: mechanic.id, customerId: await client.createCustomer() };

    await sendUpdate(changedFields, { baseValues: { bike: '' } });

    expect(await readJob()).toEqual({ ...job, ...changedFields, version: 2, updatedAt: expect.any(String) });
  });

  test('status changes, notes and checklist changes keep version', async () => {
    await sendStatus('booked', 'collected');
    await client.applyOperation('note.create', buildNote());
    await client.applyOperation('serviceItem.create', { jobId: job.id, serviceItemId: randomUUID(), title: 'Lube' });

    expect((await readJob()).version).toBe(1);
  });

  test('a stale version conflicts', async () => {
    await sendUpdate({ bike: 'Trek' });

    expect(await sendUpdate({ report: 'Done' })).toMatchObject({
      outcome: 'conflict',
      job: { version: 2, report: '' },
    });
  });

  test('a different base value conflicts at the current version', async () => {
    const result = await sendUpdate({ bike: 'Trek' }, { baseValues: { bike: 'Giant' } });

    expect(result).toMatchObject({ outcome: 'conflict', job });
  });

  test('a base time with another UTC offset matches the same instant', async () => {
    const result = await sendUpdate(
      { collectionAt: null },
      { baseValues: { collectionAt: '2024-05-01T12:00:00+02:00' } },
    );

    expect(result.outcome).toBe('applied');
  });

  test.each([
    [{ address: '9 Oak Road' }, { lat: null, lng: null }],
    [
      { address: '9 Oak Road', lat: 1, lng: 2 },
      { lat: 1, lng: 2 },
    ],
    [{ address: PINNED_ADDRESS.address }, PINNED_ADDRESS],
  ])('changedFields %j gives %j', async (changedFields, expectedFields) => {
    await sendUpdate(changedFields);

    expect(await readJob()).toMatchObject(expectedFields);
  });

  test('assigning a removed member unassigns the job', async () => {
    await sendUpdate({ assignedMechanicId: manager.id });
    await deactivateMember(server, mechanic.id);

    await sendUpdate({ assignedMechanicId: mechanic.id }, { version: 2 });

    expect((await readJob()).assignedMechanicId).toBeNull();
  });
});

describe('job.delete', () => {
  test('deleting an absent job is applied', async () => {
    expect(await client.sendOperation('job.delete', { jobId: randomUUID() })).toMatchObject({ outcome: 'applied' });
  });
});

describe('status.change', () => {
  test("finishing a job sets completedAt to the event's time", async () => {
    const { id } = await sendStatus('booked', 'cancelled', { createdAt: PAST });

    const expectedEvent = { id, byUserId: manager.id, at: PAST, superseded: false };
    expect(await readJob()).toMatchObject({ status: 'cancelled', completedAt: PAST, statusEvents: [expectedEvent] });
  });

  test('reopening a job clears completedAt', async () => {
    await sendStatus('booked', 'cancelled');

    await sendStatus('cancelled', 'in_progress');

    expect(await readJob()).toMatchObject({ status: 'in_progress', completedAt: null });
  });

  test('a job that is finished again has its whole timeline', async () => {
    await sendStatus('booked', 'cancelled');
    await sendStatus('cancelled', 'in_progress');

    await sendStatus('in_progress', 'cancelled');

    expect((await readJob()).statusEvents).toHaveLength(3);
  });

  test('a finished job shows a note that is added later', async () => {
    await sendStatus('booked', 'cancelled');

    await client.sendOperation('note.create', buildNote({ body: 'Deposit refunded' }));

    expect((await readJob()).notes).toMatchObject([{ body: 'Deposit refunded' }]);
  });

  test('a mechanic cannot reopen a job', async () => {
    await sendStatus('booked', 'cancelled');
    const payload = { jobId: job.id, from: 'cancelled', to: 'in_progress' };

    const result = await createSyncClient(mechanic, orgId).sendOperation('status.change', payload);

    expect(result.code).toBe('INVALID_TRANSITION');
  });

  test('a transition that skips a status is rejected without an event', async () => {
    const result = await sendStatus('booked', 'ready');

    expect(result.code).toBe('INVALID_TRANSITION');
    expect(await readJob()).toEqual(job);
  });

  test('a change from a status that the job does not have is recorded as superseded', async () => {
    await sendStatus('booked', 'cancelled');

    const result = await sendStatus('in_progress', 'ready');

    expect(result).toMatchObject({ outcome: 'superseded', currentStatus: 'cancelled' });
    expect(await readJob()).toMatchObject({
      status: 'cancelled',
      statusEvents: [{}, { to: 'ready', superseded: true }],
    });
  });

  test('an event is not earlier than the previous event', async () => {
    await sendStatus('booked', 'collected', { createdAt: PAST });

    await sendStatus('collected', 'in_progress', { createdAt: '2001-01-01T00:00:00Z' });

    expect((await readJob()).statusEvents[1]).toMatchObject({ to: 'in_progress', at: PAST });
  });

  test('an event is not later than the server clock', async () => {
    await sendStatus('booked', 'collected', { createdAt: FUTURE });

    expect(Date.parse((await readJob()).statusEvents[0].at)).toBeLessThanOrEqual(Date.now());
  });
});

describe('note.create', () => {
  test('a note keeps the time at which it was written', async () => {
    await client.applyOperation('note.create', buildNote(), { createdAt: PAST });

    expect((await readJob()).notes).toMatchObject([{ authorId: manager.id, body: 'Worn chain', createdAt: PAST }]);
  });

  test('notes that are clamped to the server clock keep their order', async () => {
    const bodies = [...'abcdefgh'];

    await client.postOperations(
      bodies.map((body) => buildOperation('note.create', buildNote({ body }), { createdAt: FUTURE })),
    );

    expect((await readJob()).notes.map((note) => note.body)).toEqual(bodies);
  });

  test('a note id of another job is rejected', async () => {
    const note = buildNote();
    await client.applyOperation('note.create', note);
    const otherJob = await client.createJob();

    const result = await client.sendOperation('note.create', { ...note, jobId: otherJob.id });

    expect(result.code).toBe('DUPLICATE_ID');
  });
});

describe('GET /orgs/{orgId}/jobs/{jobId}', () => {
  test('the job has exactly the properties of its schema', async () => {
    await sendStatus('booked', 'cancelled');
    await client.applyOperation('note.create', buildNote());

    const { body } = await mechanic.api.get(`/orgs/${orgId}/jobs/${job.id}`).expect(200);

    expect(body).toEqual(jobSchema.parse(body));
  });

  test("another organization's job is not found", async () => {
    const other = await createTestOrganization(server);

    const { body } = await other.manager.api.get(`/orgs/${other.orgId}/jobs/${job.id}`).expect(404);

    expect(body.code).toBe('JOB_NOT_FOUND');
  });
});
