import { LIMITS } from '../../constants/rules.generated';
import { buildJobCreate, buildNoteCreate, buildStatusChange } from '../support/builders';
import { failWithServerError, hangRequest, loseResponse, respondWithHtml } from './support/faults';
import { createFixture, listNoteBodies } from './support/fixtures';

test('ten photos queued offline reach the server once each, across restarts and a lost response', async () => {
  const { workshop, job, device } = await createFixture();
  const uploads = Array.from({ length: 10 }, () => device.capturePhoto(job.id));
  device.goOffline();
  await device.saveChanges(...uploads);
  await device.restartApp();

  device.network.interceptOnce('upload', loseResponse);
  await device.goOnline();
  await device.restartApp();

  const { media } = await workshop.getJob(job.id);
  expect(media.map(({ id }) => id).toSorted()).toEqual(uploads.map(({ payload }) => payload.mediaId).toSorted());
  expect(device.getJob(job.id).media).toEqual(media);
  expect(await device.services.photoFiles.listFileNames()).toEqual([]);
});

test('while an upload keeps failing, a later note syncs and pulls continue', async () => {
  const { workshop, job, device } = await createFixture();
  device.network.intercept('upload', failWithServerError);
  await device.saveChanges(device.capturePhoto(job.id));
  await device.advanceTime(5000);
  await workshop.applyOperations([buildNoteCreate(job.id, 'remote')]);

  await device.saveChanges(buildNoteCreate(job.id, 'local'));

  expect(device.entries).toMatchObject([{ op: 'media.upload', attempts: 2 }]);
  expect(listNoteBodies(device.getJob(job.id))).toEqual(['local', 'remote']);
});

test('an upload in flight does not delay a status change', async () => {
  const { workshop, job, device } = await createFixture();
  device.network.intercept('upload', hangRequest);
  await device.saveChanges(device.capturePhoto(job.id));

  await device.saveChanges(buildStatusChange(job.id, 'booked', 'collected'));

  expect((await workshop.getJob(job.id)).status).toBe('collected');
});

test('reconnection abandons an upload that hangs, and sends it again', async () => {
  const { job, device } = await createFixture();
  device.network.interceptOnce('upload', hangRequest);
  await device.saveChanges(device.capturePhoto(job.id));

  device.goOffline();
  await device.goOnline();

  expect(device.getJob(job.id).media).toMatchObject([{ uploadState: 'done' }]);
});

test('a photo waits for its job.create', async () => {
  const { workshop, job, device } = await createFixture();
  const jobCreate = buildJobCreate({ customerId: job.customerId });
  device.network.interceptOnce('push', failWithServerError);
  await device.saveChanges(jobCreate, device.capturePhoto(jobCreate.payload.jobId));
  expect(device.network.countRequests('upload')).toBe(0);

  await device.advanceTime(5000);

  expect((await workshop.getJob(jobCreate.payload.jobId)).media).toHaveLength(1);
});

test('a 413 marks the photo as failed and keeps its file, and the next photo uploads', async () => {
  const { job, device } = await createFixture();
  const largeUpload = device.capturePhoto(job.id, new Blob([Buffer.alloc(LIMITS.MAX_PHOTO_BYTES + 1)]));

  await device.saveChanges(largeUpload, device.capturePhoto(job.id));

  expect(device.entries).toMatchObject([{ state: 'rejected', lastError: 'PAYLOAD_TOO_LARGE' }]);
  expect(device.getJob(job.id).media).toMatchObject([{ uploadState: 'done' }, { uploadState: 'failed' }]);
  expect(await device.services.photoFiles.listFileNames()).toEqual([largeUpload.payload.fileName]);
});

test("a proxy's 413 also marks the photo as failed", async () => {
  const { job, device } = await createFixture();
  device.network.intercept('upload', respondWithHtml(413));

  await device.saveChanges(device.capturePhoto(job.id));

  expect(device.entries).toMatchObject([{ state: 'rejected', lastError: 'PAYLOAD_TOO_LARGE' }]);
});

test('a photo whose file is missing is flagged, and the next photo uploads', async () => {
  const { job, device } = await createFixture();
  const upload = device.capturePhoto(job.id);
  await device.services.photoFiles.removeFile(upload.payload.fileName);

  await device.saveChanges(upload, device.capturePhoto(job.id));

  expect(device.entries).toMatchObject([{ state: 'rejected', lastError: 'PHOTO_FILE_MISSING' }]);
});
