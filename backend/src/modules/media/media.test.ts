import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTestOrganization, createUser } from '../../../tests/support/actors.js';
import { waitForBlockedQueries } from '../../../tests/support/locks.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { insertJob } from '../../../tests/support/rows.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { LIMITS } from '../../core/rules.js';
import { jobs, media } from '../jobs/jobs.tables.js';
import { lockOrganization } from '../organizations/access.service.js';
import { changeLog } from '../sync/sync.tables.js';

// File-serving middleware commonly refuses a relative path and a dot directory, so every test here uses both.
const mediaDirectory = path.relative('.', await mkdtemp(path.join(tmpdir(), '.spokeday-media-')));
const server = await startTestServer({ MEDIA_DIRECTORY: mediaDirectory });
const { database, logger } = server.context;
afterAll(async () => {
  await server.stop();
  await rm(mediaDirectory, { recursive: true });
});

const createJpeg = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
const JPEG = await createJpeg(800, 600);

async function createJobFixture() {
  const organization = await createTestOrganization(server);
  const jobId = await insertJob(server, organization.orgId);
  return { ...organization, jobId, jobDirectory: path.join(mediaDirectory, organization.orgId, jobId) };
}

const uploadPhoto = (user, jobId, fields = {}, file = JPEG) =>
  user.api.post(`/jobs/${jobId}/media`).field(fields).attach('file', file, 'photo.jpg');

const loadMediaRows = (jobId) => database.select().from(media).where(eq(media.jobId, jobId));

describe('upload', () => {
  test('a photo and its thumbnail are stored in the directory of their job', async () => {
    const { mechanic, orgId, jobId, jobDirectory } = await createJobFixture();
    const id = randomUUID();

    const { body } = await uploadPhoto(mechanic, jobId, { id }).expect(201);

    expect(body).toEqual({ id, storageKey: `${orgId}/${jobId}/${id}.jpg` });
    expect(await readdir(jobDirectory)).toEqual([`${id}.jpg`, `${id}.thumbnail.jpg`]);
  });

  test('the caption, uploader and capture time are stored', async () => {
    const { mechanic, jobId } = await createJobFixture();
    const createdAt = new Date('2024-05-01T09:30:00Z');

    await uploadPhoto(mechanic, jobId, { caption: 'Bent dérailleur', createdAt: createdAt.toISOString() });

    expect(await loadMediaRows(jobId)).toMatchObject([
      { caption: 'Bent dérailleur', uploaderId: mechanic.id, createdAt },
    ]);
  });

  test('the stored dimensions are measured, not reported', async () => {
    const { mechanic, jobId } = await createJobFixture();

    await uploadPhoto(mechanic, jobId, { width: 1, height: 2 });

    expect(await loadMediaRows(jobId)).toMatchObject([{ width: 800, height: 600 }]);
  });

  test('a future createdAt is clamped to the server clock', async () => {
    const { mechanic, jobId } = await createJobFixture();

    await uploadPhoto(mechanic, jobId, { createdAt: '2999-01-01T00:00:00Z' });

    const [{ createdAt }] = await loadMediaRows(jobId);
    expect(createdAt.getTime()).toBeLessThanOrEqual(Date.now());
  });

  test('the job is logged as changed', async () => {
    const { mechanic, jobId } = await createJobFixture();

    await uploadPhoto(mechanic, jobId);

    expect(await database.$count(changeLog, eq(changeLog.entityId, jobId))).toBe(1);
  });

  test('concurrent retries store one photo', async () => {
    const { mechanic, jobId } = await createJobFixture();
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(mechanic, jobId, { id }).expect(201)));

    expect(await loadMediaRows(jobId)).toMatchObject([{ id }]);
  });

  test('a repeated id does not replace the file', async () => {
    const { mechanic, jobId, jobDirectory } = await createJobFixture();
    const id = randomUUID();
    await uploadPhoto(mechanic, jobId, { id });

    await uploadPhoto(mechanic, jobId, { id }, await createJpeg(10, 10)).expect(201);

    expect(await sharp(path.join(jobDirectory, `${id}.jpg`)).metadata()).toMatchObject({ width: 800 });
  });

  test("the id of another job's photo is refused and writes no file", async () => {
    const [first, second] = [await createJobFixture(), await createJobFixture()];
    const id = randomUUID();
    await uploadPhoto(first.mechanic, first.jobId, { id });

    const { body } = await uploadPhoto(second.mechanic, second.jobId, { id }).expect(409);

    expect(body.code).toBe('DUPLICATE_ID');
    expect(existsSync(second.jobDirectory)).toBe(false);
  });

  test('deleting a job deletes its files', async () => {
    const { manager, orgId, jobId, jobDirectory } = await createJobFixture();
    await uploadPhoto(manager, jobId).expect(201);

    await createSyncClient(manager, orgId).applyOperation('job.delete', { jobId });

    expect(existsSync(jobDirectory)).toBe(false);
  });

  test('a job deleted during an upload leaves no file', async () => {
    const { mechanic, orgId, jobId, jobDirectory } = await createJobFixture();

    const { upload } = await database.transaction(async (transaction) => {
      await lockOrganization(transaction, orgId);
      const upload = uploadPhoto(mechanic, jobId).then(({ body }) => body);
      await waitForBlockedQueries(server, 1);
      await transaction.delete(jobs).where(eq(jobs.id, jobId));
      return { upload };
    });

    expect(await upload).toMatchObject({ code: 'JOB_NOT_FOUND' });
    expect(existsSync(jobDirectory)).toBe(false);
  });

  test('a photo whose file cannot be written is not committed', async () => {
    const { mechanic, orgId, jobId } = await createJobFixture();
    await writeFile(path.join(mediaDirectory, orgId), 'not a directory');
    const logError = vi.spyOn(logger, 'error').mockReturnThis();
    onTestFinished(() => logError.mockRestore());

    await uploadPhoto(mechanic, jobId).expect(500);

    expect(await loadMediaRows(jobId)).toEqual([]);
  });
});

describe('a job with MAX_PHOTOS_PER_JOB photos', async () => {
  const { mechanic, jobId } = await createJobFixture();
  const row = { jobId, uploaderId: mechanic.id, storageKey: '', width: 1, height: 1, createdAt: new Date() };
  const rows = Array.from({ length: LIMITS.MAX_PHOTOS_PER_JOB }, () => ({ ...row, id: randomUUID() }));
  await database.insert(media).values(rows);

  test('refuses another photo', async () => {
    const { body } = await uploadPhoto(mechanic, jobId).expect(422);

    expect(body).toMatchObject({ code: 'LIMIT_EXCEEDED', field: 'media', limit: 200 });
  });

  test('accepts a retry of a stored photo', async () => {
    const { body } = await uploadPhoto(mechanic, jobId, { id: rows[0].id }).expect(201);

    expect(body.id).toBe(rows[0].id);
  });
});

describe('refused uploads', async () => {
  const { mechanic, jobId } = await createJobFixture();

  test('an unknown job is JOB_NOT_FOUND', async () => {
    const { body } = await uploadPhoto(mechanic, randomUUID()).expect(404);

    expect(body.code).toBe('JOB_NOT_FOUND');
  });

  test('a non-member is refused before the body is parsed', async () => {
    const { api } = await createUser(server);

    const { body } = await api.post(`/jobs/${jobId}/media`).type('multipart/form-data').send('malformed').expect(403);

    expect(body.code).toBe('NOT_A_MEMBER');
  });

  test('a file over MAX_PHOTO_BYTES is 413', async () => {
    const file = Buffer.concat([JPEG], LIMITS.MAX_PHOTO_BYTES + 1);

    const { body } = await uploadPhoto(mechanic, jobId, {}, file).expect(413);

    expect(body).toMatchObject({ code: 'PAYLOAD_TOO_LARGE', limit: LIMITS.MAX_PHOTO_BYTES });
  });

  test('a file that is no JPEG is 415', async () => {
    const { body } = await uploadPhoto(mechanic, jobId, {}, Buffer.from('text')).expect(415);

    expect(body.code).toBe('INVALID_IMAGE');
  });

  test.each([
    ['id', 'photo-1'],
    ['caption', 'x'.repeat(201)],
    ['createdAt', 'yesterday'],
  ])('an invalid %s is named in the error', async (field, value) => {
    const { body } = await uploadPhoto(mechanic, jobId, { [field]: value }).expect(400);

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field });
  });

  test('a missing file is named in the error', async () => {
    const { body } = await mechanic.api.post(`/jobs/${jobId}/media`).send({ caption: 'JSON' }).expect(400);

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'file' });
  });

  test.each([
    ['no boundary', '', 'text'],
    ['an invalid part header', '; boundary=x', '--x\r\n header\r\n\r\ntext\r\n--x--'],
    ['a truncated part', '; boundary=x', '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nte'],
  ])('multipart with %s is MALFORMED_REQUEST', async (_description, typeParameters, content) => {
    const request = mechanic.api.post(`/jobs/${jobId}/media`).type(`multipart/form-data${typeParameters}`);

    const { body } = await request.send(content).expect(400);

    expect(body.code).toBe('MALFORMED_REQUEST');
  });
});

describe('download', async () => {
  const { manager, mechanic, jobId } = await createJobFixture();
  const mediaId = randomUUID();
  await uploadPhoto(mechanic, jobId, { id: mediaId });
  const photoPath = `/jobs/${jobId}/media/${mediaId}`;

  test.each([
    [{}, 800],
    [{ size: 'thumbnail' }, 480],
  ])('query %j gives a member a JPEG of width %i', async (query, width) => {
    const { body } = await manager.api.get(photoPath).query(query).expect('Content-Type', 'image/jpeg');

    expect(await sharp(body).metadata()).toMatchObject({ width });
  });

  test('only private caches may store a photo', async () => {
    const { headers } = await manager.api.get(photoPath);

    expect(headers['cache-control']).toMatch(/^private, max-age=/);
  });

  test("a photo is not found under another organization's job", async () => {
    const other = await createJobFixture();

    const { body } = await other.manager.api.get(`/jobs/${other.jobId}/media/${mediaId}`).expect(404);

    expect(body.code).toBe('MEDIA_NOT_FOUND');
  });
});
