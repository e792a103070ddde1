import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setUploadProgress } from '../../store/slices/connection';
import { buildCustomer, buildJob, buildMedia, buildPhotoUpload } from '../../tests/support/builders';
import { pressButton, renderApp } from '../../tests/support/renderApp';
import { ErrorResponse, withholdResponse } from '../../tests/support/StubServer';

const NOW = new Date(2027, 0, 12, 12);
const CUSTOMER = buildCustomer();
const JOB = buildJob({ customerId: CUSTOMER.id, collectionAt: NOW.toISOString() });
const UPLOAD = buildPhotoUpload(JOB.id);
const UPLOAD_ROUTE = `POST /jobs/${JOB.id}/media`;

const buildPhoto = (fields = {}) => buildMedia({ jobId: JOB.id, createdAt: NOW.toISOString(), ...fields });
const getImage = () => screen.UNSAFE_getByType(Image);

async function openGallery(media = []) {
  const app = await renderApp({ now: NOW, snapshot: { jobs: [{ ...JOB, media }], customers: [CUSTOMER] } });
  await pressButton(/Nora Whitfield/);
  return app;
}

async function queuePhoto(handleUpload?) {
  const app = await openGallery();
  app.server.routes[UPLOAD_ROUTE] = handleUpload;
  await app.services.photoFiles.saveFile('source', UPLOAD.payload.fileName);
  await act(() => app.getSession().sync.saveChanges([UPLOAD]));
  return app;
}

describe('the gallery', () => {
  test('offers to add the first photo', async () => {
    await openGallery();

    expect(screen.getByText('No photos yet.')).toBeOnTheScreen();
  });

  test('requests a thumbnail with the bearer token, and caches it by media id', async () => {
    await openGallery([buildPhoto({ id: 'media' })]);

    expect(getImage().props.source).toEqual({
      uri: `http://api.invalid/jobs/${JOB.id}/media/media?size=thumbnail`,
      headers: { Authorization: 'Bearer token' },
      cacheKey: 'media-thumbnail',
    });
  });

  test('shows a queued photo from its local file', async () => {
    await queuePhoto();

    expect(screen.getByLabelText('Photo 1, Queued')).toBeOnTheScreen();
    expect(getImage().props.source).toEqual({ uri: 'file:///photos/photo.jpg' });
  });

  test('shows the progress of an upload', async () => {
    const { store } = (await queuePhoto()).getSession();

    await act(async () => store.dispatch(setUploadProgress({ mediaId: UPLOAD.payload.mediaId, fraction: 0.4 })));

    expect(screen.getByLabelText('Upload of photo 1')).toHaveAccessibilityValue({ now: 40 });
  });

  test('retries a failed upload', async () => {
    const app = await queuePhoto(() => new ErrorResponse(413, 'PAYLOAD_TOO_LARGE'));
    app.server.routes[UPLOAD_ROUTE] = () => ({});

    await pressButton('Retry photo 1');

    expect(app.server.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
  });

  test('keeps the same image view when the server copy replaces the local one', async () => {
    const app = await queuePhoto();
    const localImage = getImage().instance;

    await app.receiveChanges({ jobs: [{ ...JOB, media: [buildPhoto({ id: UPLOAD.payload.mediaId })] }] });

    expect(localImage.props.source.uri).toContain('http://api.invalid');
  });

  test('says that a photo needs a connection when it fails to load offline', async () => {
    const app = await openGallery([buildPhoto()]);
    await app.setConnected(false);

    fireEvent(getImage(), 'error');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('loads a failed thumbnail again after reconnecting', async () => {
    const app = await openGallery([buildPhoto()]);
    await app.setConnected(false);
    fireEvent(getImage(), 'error');

    await app.setConnected(true);

    expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
  });

  test('mounts 12 of 200 photos', async () => {
    await openGallery(Array.from({ length: 200 }, () => buildPhoto()));
    expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(12);
  });

  test('opens all 200 photos on their own screen', async () => {
    await openGallery(Array.from({ length: 200 }, () => buildPhoto()));

    await pressButton('Show all 200');

    expect(screen.getByRole('heading', { name: '200 photos' })).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  const PHOTOS = [buildPhoto({ caption: 'Before' }), buildPhoto({ caption: 'After' })];

  test('shows the caption, author and time of the tapped photo', async () => {
    await openGallery(PHOTOS);

    await pressButton('Photo 2, Before, Uploaded');

    expect(screen.getByText('Before')).toBeOnTheScreen();
    expect(screen.getByText('Mia Okafor')).toBeOnTheScreen();
    expect(screen.getByText(/^Today, 12:00/)).toBeOnTheScreen();
  });

  test('moves to the next photo with a button', async () => {
    await openGallery(PHOTOS);
    await pressButton('Photo 1, After, Uploaded');

    await pressButton('Next photo');

    expect(await screen.findByText('Before')).toBeOnTheScreen();
  });

  test('stays on its photo when another phone adds one', async () => {
    const app = await openGallery(PHOTOS);
    await pressButton('Photo 1, After, Uploaded');

    await app.receiveChanges({ jobs: [{ ...JOB, media: [...PHOTOS, buildPhoto()] }] });

    expect(screen.getByText('After')).toBeOnTheScreen();
  });

  test('says that the job was deleted', async () => {
    const app = await openGallery(PHOTOS);
    await pressButton('Photo 1, After, Uploaded');

    await app.receiveChanges({ deletedIds: [JOB.id] });

    expect(screen.getByText('This job was deleted')).toBeOnTheScreen();
  });

  test('gives the reason for a failed upload', async () => {
    await queuePhoto(() => new ErrorResponse(413, 'PAYLOAD_TOO_LARGE'));

    await pressButton('Photo 1, Failed');

    expect(screen.getByText('It is too large to send.')).toBeOnTheScreen();
  });

  test('discards a queued photo with its file', async () => {
    const app = await queuePhoto();
    await pressButton('Photo 1, Queued');
    app.answerNextDialog('Discard');

    await pressButton('Discard photo');

    expect(screen.getByText('No photos yet.')).toBeOnTheScreen();
    expect(app.services.photoFiles.files.size).toBe(0);
  });

  test('does not offer to discard a photo whose request is in flight', async () => {
    await queuePhoto(withholdResponse);

    await pressButton('Photo 1, Uploading');

    expect(screen.queryByText('Discard photo')).toBeNull();
  });

  test('does not offer to discard an uploaded photo', async () => {
    await openGallery(PHOTOS);

    await pressButton('Photo 1, After, Uploaded');

    expect(screen.queryByText('Discard photo')).toBeNull();
  });
});
