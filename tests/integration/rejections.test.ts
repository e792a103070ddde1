import type { Role } from '../../domain/types';
import { buildCustomerCreate, buildJobCreate, buildNoteCreate } from '../support/builders';
import { respondWithError } from './support/faults';
import { createFixture, listNoteBodies, openDevice } from './support/fixtures';

test('a note for a deleted job is flagged with its text, and later entries sync', async () => {
  const { workshop, job, device } = await createFixture();
  const otherJob = await workshop.createJob();
  device.goOffline();
  await device.saveChanges(buildNoteCreate(job.id, 'Cracked rim'), buildNoteCreate(otherJob.id, 'later'));
  await workshop.applyOperations([{ op: 'job.delete', payload: { jobId: job.id } }]);

  await device.goOnline();

  expect(device.entries).toMatchObject([
    { state: 'rejected', lastError: 'JOB_NOT_FOUND', subject: '#1 Nora Whitfield', payload: { body: 'Cracked rim' } },
  ]);
  expect(listNoteBodies(await workshop.getJob(otherJob.id))).toEqual(['later']);
});

test('a rejected note keeps its text when a snapshot replaces the cache', async () => {
  const { job, device } = await createFixture();
  await device.saveChanges(buildNoteCreate(job.id, 'NUL \0 in text'));
  device.network.interceptOnce('pull', respondWithError(410, 'CURSOR_EXPIRED'));

  expect(await device.syncNow()).toBe(true);
  await device.restartApp();

  expect(device.entries).toMatchObject([
    { state: 'rejected', lastError: 'VALIDATION_FAILED', payload: { body: 'NUL \0 in text' } },
  ]);
});

test('a 4xx for the whole request flags only the entry that causes it', async () => {
  const { workshop, job, device } = await createFixture();
  const refuseRequest = respondWithError(400, 'MALFORMED_REQUEST');
  device.network.intercept('push', (request) =>
    request.config.data.includes('refused') ? refuseRequest(request) : request.send(),
  );

  await device.saveChanges(...['first', 'refused', 'third'].map((body) => buildNoteCreate(job.id, body)));

  expect(device.entries).toMatchObject([{ state: 'rejected', lastError: 'MALFORMED_REQUEST' }]);
  expect(listNoteBodies(await workshop.getJob(job.id))).toEqual(['first', 'third']);
});

describe('a rejected create', () => {
  /** The user is demoted, and their device does not know it yet. */
  async function saveRejectedJob() {
    const { workshop } = await createFixture();
    const user = await workshop.addMember('Dana Lee', 'manager');
    const device = await openDevice(workshop, user);
    const setRole = (role: Role) =>
      workshop.manager.api.sendRequest('PATCH', `/orgs/${workshop.id}/members/${user.id}`, { role });
    const customerCreate = buildCustomerCreate();
    const jobCreate = buildJobCreate({ customerId: customerCreate.payload.customerId });
    const { jobId } = jobCreate.payload;
    await setRole('mechanic');
    await device.saveChanges(customerCreate, jobCreate, buildNoteCreate(jobId), device.capturePhoto(jobId));
    return { workshop, device, jobId, setRole };
  }

  test('takes its dependent entries and photos with it', async () => {
    const { device } = await saveRejectedJob();

    expect(device.entries).toMatchObject([
      { state: 'rejected', lastError: 'MANAGER_REQUIRED' },
      ...Array(3).fill({ state: 'rejected', lastError: 'DEPENDENCY_REJECTED' }),
    ]);
  });

  test('is retried with its dependents, under operation ids that the server has not rejected', async () => {
    const { workshop, device, jobId, setRole } = await saveRejectedJob();
    await setRole('manager');

    await device.waitForSync(device.session.sync.retryEntry(device.entries[0]));

    expect(device.entries).toEqual([]);
    expect(await workshop.getJob(jobId)).toMatchObject({ notes: [{}], media: [{}] });
  });

  test('is discarded with its dependents and their files', async () => {
    const { device } = await saveRejectedJob();

    await device.session.sync.discardEntry(device.entries[0]);
    await device.restartApp();

    expect(device.entries).toEqual([]);
    expect(await device.services.photoFiles.listFileNames()).toEqual([]);
  });
});
