import { LIMITS } from '../../constants/rules.generated';
import { ORG_ID, USER_ID } from '../../tests/support/builders';
import { createCoreServices } from '../../tests/support/coreServices';
import { buildPickResult, createPhotoServices } from '../../tests/support/photoServices';
import { closeSession, openSession } from '../session/session';
import { deleteAllData, getPhotoFileName } from '../session/userData';
import { PhotoDrafts } from './PhotoDrafts';

let services;
let session;
let photoDrafts;

async function startApp() {
  session = await openSession(services, { token: 'token', userId: USER_ID }, jest.fn());
  photoDrafts = new PhotoDrafts(session, services);
}

async function restartApp() {
  await closeSession(session);
  await startApp();
  await photoDrafts.recoverDrafts();
}

async function capturePhotos({ photoCount = 1, jobId = 'first-job', onPickerOpen = async () => {} } = {}) {
  const onDraft = jest.fn();
  const target = { orgId: ORG_ID, jobId, subject: '#1 Nora Whitfield' };
  services.photoPicker.pickPhotos.mockImplementationOnce(async () => {
    await onPickerOpen();
    return buildPickResult(photoCount);
  });
  const result = await photoDrafts.capturePhotos({ target, source: 'library', maxCount: 10, onDraft });
  return { result, drafts: onDraft.mock.calls.flat() };
}

const listUploads = () => session.outbox.entries.map(({ payload }) => payload);

beforeEach(async () => {
  services = { ...createCoreServices(), ...createPhotoServices() };
  await startApp();
});

afterEach(() => closeSession(session));

test('a photo that cannot be converted does not stop the others', async () => {
  services.imageProcessor.convertToJpeg.mockRejectedValueOnce(new Error('corrupt image'));

  const { result, drafts } = await capturePhotos({ photoCount: 3 });

  expect(result.failedCount).toBe(1);
  expect(drafts).toHaveLength(2);
});

test('a photo whose record cannot be written is not reported as stored', async () => {
  services.storage.failOnce('write', 'photoDraft/');

  const { result, drafts } = await capturePhotos();

  expect(result.failedCount).toBe(1);
  expect(drafts).toEqual([]);
});

test('a photo of exactly MAX_PHOTO_BYTES is stored', async () => {
  services.photoFiles.getByteCount = async () => LIMITS.MAX_PHOTO_BYTES;

  const { drafts } = await capturePhotos();

  expect(drafts).toHaveLength(1);
});

test('a photo that arrives after the session has expired is queued by the next session', async () => {
  await capturePhotos({ onPickerOpen: () => closeSession(session) });

  await restartApp();

  expect(listUploads()).toMatchObject([{ jobId: 'first-job' }]);
});

test('a photo that arrives after a sign-out is not stored', async () => {
  await capturePhotos({ onPickerOpen: () => deleteAllData(services, USER_ID) });

  expect(await services.photoFiles.listFileNames()).toEqual([]);
});

test('a discarded draft is not recovered', async () => {
  await photoDrafts.discardDrafts((await capturePhotos()).drafts);

  await restartApp();

  expect(listUploads()).toEqual([]);
});

test('a record that outlasts its move to the outbox is not queued again', async () => {
  const { drafts } = await capturePhotos();
  services.storage.failOnce('remove', 'photoDraft/');
  await photoDrafts.queueDrafts(drafts);

  await restartApp();

  expect(listUploads()).toHaveLength(1);
});

test('a record that outlasts its upload is not queued again', async () => {
  const { drafts } = await capturePhotos();
  services.storage.failOnce('remove', 'photoDraft/');
  await photoDrafts.queueDrafts(drafts);
  await session.outbox.removeEntries(() => true);

  await restartApp();

  expect(listUploads()).toEqual([]);
});

test.each([
  ['read', 'photoDraft/'],
  ['write', 'outbox/'],
])('a failed %s of %s during recovery leaves the photo for the next start', async (operation, keyPart) => {
  await capturePhotos();
  services.storage.failOnce(operation, keyPart);
  await expect(restartApp()).rejects.toThrow('injected');

  await restartApp();

  expect(listUploads()).toHaveLength(1);
});

test("Android's pending result goes to the job of the latest launch", async () => {
  await capturePhotos({ photoCount: 0, jobId: 'first-job' });
  await capturePhotos({ photoCount: 0, jobId: 'second-job' });
  services.photoPicker.getPendingUris.mockResolvedValueOnce(['file:///cache/pending.jpg']);

  await restartApp();

  expect(listUploads()).toMatchObject([{ jobId: 'second-job' }]);
});

test('a pending photo that cannot be converted does not lose the others', async () => {
  await capturePhotos({ photoCount: 0 });
  services.photoPicker.getPendingUris.mockResolvedValueOnce(buildPickResult(3).uris);
  services.imageProcessor.convertToJpeg.mockRejectedValueOnce(new Error('corrupt image'));
  await expect(restartApp()).rejects.toThrow('corrupt image');

  await restartApp();

  expect(listUploads()).toHaveLength(2);
});

test('a file that nothing refers to is removed at start-up', async () => {
  await services.photoFiles.saveFile('source', getPhotoFileName(USER_ID, 'unreferenced'));

  await restartApp();

  expect(await services.photoFiles.listFileNames()).toEqual([]);
});

test('cleanup keeps the file of a queued upload', async () => {
  await photoDrafts.queueDrafts((await capturePhotos()).drafts);

  await restartApp();

  expect(await services.photoFiles.listFileNames()).toHaveLength(1);
});

test("cleanup keeps another user's file", async () => {
  await services.photoFiles.saveFile('source', getPhotoFileName('other-user', 'unsent'));

  await restartApp();

  expect(await services.photoFiles.listFileNames()).toHaveLength(1);
});

test('cleanup keeps a file whose record a capture has not written yet', async () => {
  const { saveFile } = services.photoFiles;
  let recovery;
  services.photoFiles.saveFile = async (sourceUri, fileName) => {
    await saveFile(sourceUri, fileName);
    recovery = photoDrafts.recoverDrafts();
    await new Promise(setImmediate);
  };

  await capturePhotos();
  await recovery;

  expect(await services.photoFiles.listFileNames()).toHaveLength(1);
});
