import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { LIMITS } from '../../constants/rules.generated';
import { removeOrganization } from '../../store/slices/account';
import { buildCustomer, buildJob, buildMedia } from '../../tests/support/builders';
import { buildPickResult } from '../../tests/support/photoServices';
import { pressButton, renderApp } from '../../tests/support/renderApp';
import { ErrorResponse } from '../../tests/support/StubServer';

const CUSTOMER = buildCustomer();
const NOW = new Date(2027, 0, 12, 12);
const JOB = buildJob({ number: 1, customerId: CUSTOMER.id, collectionAt: NOW.toISOString() });
const OTHER_JOB = buildJob({ number: 2, customerId: CUSTOMER.id, collectionAt: NOW.toISOString() });
const UPLOAD_ROUTE = `POST /jobs/${JOB.id}/media`;

async function pressPhotoAction(job) {
  const card = await screen.findByLabelText(`#${job.number} ${CUSTOMER.name}`);
  await act(async () => fireEvent.press(within(card).getByLabelText('Photo')));
}

async function openCapture({ photoCount = 0 } = {}) {
  const job = { ...JOB, media: Array.from({ length: photoCount }, () => buildMedia()) };
  const app = await renderApp({ now: NOW, snapshot: { jobs: [job, OTHER_JOB], customers: [CUSTOMER] } });
  await pressPhotoAction(job);
  const listUploads = () => app.listOutboxEntries().map(({ payload }) => payload);
  return { ...app, listUploads, pickPhotos: app.services.photoPicker.pickPhotos };
}

async function takePhotos(photoCount) {
  for (let index = 0; index < photoCount; index++) await pressButton(/^Take (photo|another)$/);
}

/** Ends the process without warning: the next run sees only what was stored at this moment. */
function restartApp({ services }, routes = {}) {
  const values = new Map<string, string>(services.storage.values);
  const files = new Map<string, Blob>(services.photoFiles.files);
  screen.unmount();
  return renderApp({
    now: NOW,
    routes,
    snapshot: { jobs: [JOB], customers: [CUSTOMER] },
    prepareServices({ storage, photoFiles }) {
      values.forEach((value, key) => storage.values.set(key, value));
      files.forEach((file, fileName) => photoFiles.files.set(fileName, file));
    },
  });
}

test('added photos are queued for their job, each with its caption', async () => {
  const app = await openCapture();
  await takePhotos(2);
  fireEvent.changeText(screen.getByLabelText('Caption for photo 2'), 'Worn chain');

  await pressButton('Add 2 photos');

  expect(app.listUploads()).toMatchObject([
    { jobId: JOB.id, caption: null },
    { jobId: JOB.id, caption: 'Worn chain' },
  ]);
  expect(screen.queryByText('Add photos')).toBeNull();
});

test('a double tap on Add queues the photo once', async () => {
  const app = await openCapture();
  await takePhotos(1);
  const addButton = screen.getByLabelText('Add 1 photo');

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(app.listUploads()).toHaveLength(1);
});

test('a failed save keeps the photo and its caption on screen', async () => {
  const app = await openCapture();
  await takePhotos(1);
  fireEvent.changeText(screen.getByLabelText('Caption for photo 1'), 'Worn chain');
  app.services.storage.failOnce('write', 'outbox/');

  await pressButton('Add 1 photo');

  expect(screen.getByText(/could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Worn chain')).toBeOnTheScreen();
});

test('a removed photo is not queued', async () => {
  const app = await openCapture();
  await takePhotos(2);
  fireEvent.changeText(screen.getByLabelText('Caption for photo 2'), 'Sharp');

  app.answerNextDialog('Remove');
  await pressButton('Remove photo 1');
  await pressButton('Add 1 photo');

  expect(app.listUploads()).toMatchObject([{ caption: 'Sharp' }]);
});

test('a photo stays when its removal is cancelled', async () => {
  await openCapture();
  await takePhotos(1);

  await pressButton('Remove photo 1');

  expect(screen.getByText('Photo 1')).toBeOnTheScreen();
});

test('a selection past ten keeps ten and reports the rest', async () => {
  const app = await openCapture();
  app.pickPhotos.mockResolvedValue(buildPickResult(12));

  await pressButton('Choose from library');

  expect(screen.getByText('2 photos left out: the limit here is 10.')).toBeOnTheScreen();
  expect(screen.queryByText('Take another')).toBeNull();
});

test('a photo that cannot be read is reported', async () => {
  const app = await openCapture();
  app.services.imageProcessor.convertToJpeg.mockRejectedValueOnce(new Error('corrupt image'));

  await pressButton('Choose from library');

  expect(screen.getByText(/^1 photo could not be saved: the file is damaged/)).toBeOnTheScreen();
});

test('a photo above 10 MB is left out with the reason', async () => {
  const app = await openCapture();
  app.services.photoFiles.getByteCount = async () => LIMITS.MAX_PHOTO_BYTES + 1;

  await takePhotos(1);

  expect(screen.getByText('1 photo left out: larger than 10 MB.')).toBeOnTheScreen();
  expect(screen.queryByText('Photo 1')).toBeNull();
});

test('a job with 200 photos offers no camera', async () => {
  await openCapture({ photoCount: 200 });

  expect(screen.getByText('No room for more photos')).toBeOnTheScreen();
  expect(screen.queryByText('Take photo')).toBeNull();
});

test.each([
  ['Take photo', 'Camera access is off'],
  ['Choose from library', 'Photo access is off'],
])('a denial after "%s" shows "%s" with a link to system settings', async (buttonLabel, title) => {
  const app = await openCapture();
  app.pickPhotos.mockResolvedValue({ status: 'denied' });

  await pressButton(buttonLabel);
  await pressButton('Open Settings');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(app.services.links.openSettings).toHaveBeenCalled();
});

test('a camera that fails to open is reported', async () => {
  const app = await openCapture();
  app.pickPhotos.mockRejectedValue(new Error('camera unavailable'));

  await pressButton('Take photo');

  expect(screen.getByText(/camera could not be opened/)).toBeOnTheScreen();
});

test('Back keeps the photos when its dialog is cancelled', async () => {
  await openCapture();
  await takePhotos(1);

  await pressButton('Back');

  expect(screen.getByText('Photo 1')).toBeOnTheScreen();
});

test('Back can add the photos', async () => {
  const app = await openCapture();
  await takePhotos(1);
  app.answerNextDialog('Add 1 photo');

  await pressButton('Back');

  expect(app.listUploads()).toHaveLength(1);
});

test('Back can discard the photos and their files', async () => {
  const app = await openCapture();
  await takePhotos(1);
  app.answerNextDialog('Discard');

  await pressButton('Back');

  expect(app.listUploads()).toEqual([]);
  expect(app.services.photoFiles.files.size).toBe(0);
});

test('ten photos taken offline, with a restart, are uploaded once each', async () => {
  const app = await openCapture();
  await app.setConnected(false);
  await takePhotos(10);
  await pressButton('Add 10 photos');

  const { server } = await restartApp(app, { [UPLOAD_ROUTE]: () => ({}) });

  expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(10);
});

test('a restart during the tenth capture keeps nine', async () => {
  const app = await openCapture();
  await takePhotos(9);
  app.pickPhotos.mockReturnValue(new Promise(() => {}));
  await pressButton('Take another');

  const { listOutboxEntries } = await restartApp(app);

  expect(listOutboxEntries()).toMatchObject(Array(9).fill({ payload: { jobId: JOB.id } }));
  expect(screen.getByText('9 photos kept and queued for upload')).toBeOnTheScreen();
});

test('a 401 while the camera is open keeps the photo for the next sign-in', async () => {
  const app = await openCapture();
  let resolvePicker;
  app.pickPhotos.mockReturnValue(new Promise((resolve) => (resolvePicker = resolve)));
  await pressButton('Take photo');
  app.server.routes['GET /me'] = () => new ErrorResponse(401, 'UNAUTHENTICATED');
  await act(async () => app.services.appState.setForeground(true));
  await screen.findByRole('button', { name: /Sign in/ });
  await act(async () => resolvePicker(buildPickResult(1)));

  const { listOutboxEntries } = await restartApp(app);

  expect(listOutboxEntries()).toMatchObject([{ payload: { jobId: JOB.id } }]);
});

test('a caption survives a restart', async () => {
  const app = await openCapture();
  await takePhotos(1);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Caption for photo 1'), 'Worn chain'));

  const { listOutboxEntries } = await restartApp(app);

  expect(listOutboxEntries()).toMatchObject([{ payload: { caption: 'Worn chain' } }]);
});

test('after a cancelled capture on one job, a photo attaches to the next job only', async () => {
  const app = await openCapture();
  app.pickPhotos.mockResolvedValueOnce(buildPickResult(0));
  await pressButton('Take photo');
  await pressButton('Back');

  await pressPhotoAction(OTHER_JOB);
  await takePhotos(1);
  await pressButton('Add 1 photo');

  expect(app.listUploads()).toMatchObject([{ jobId: OTHER_JOB.id }]);
});

test('the photos of a job that is deleted meanwhile can be kept in Sync status', async () => {
  const app = await openCapture();
  await takePhotos(1);
  await app.receiveChanges({ deletedIds: [JOB.id] });

  await pressButton('Keep in Sync status');

  expect(app.listOutboxEntries()).toMatchObject([{ op: 'media.upload', subject: '#1 Nora Whitfield' }]);
});

test('photos are queued when the screen closes because the membership ends', async () => {
  const app = await openCapture();
  await takePhotos(1);
  await app.setConnected(false);

  await act(async () => app.getSession().store.dispatch(removeOrganization(app.orgId)));

  expect(app.listUploads()).toMatchObject([{ jobId: JOB.id }]);
});
