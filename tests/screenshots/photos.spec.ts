import { openAsBlob } from 'node:fs';

import { chooseFile, fillField, getButton, getHeading, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';
import { CUSTOMER, NOTE_BODY, PHOTO_PATH } from './sample';

const JOB_CARD_LABEL = new RegExp(CUSTOMER.name);

test('capture', async ({ sample, openDevice }) => {
  const { page, context } = await openDevice({ user: sample.mechanic, permissions: [] });
  await pressButtons(page, 'Photo');
  await captureState(page, 'capture-empty');
  await pressButtons(page, 'Take photo');
  await waitForText(page, 'Camera access is off');
  await captureState(page, 'capture-denied');
  await context.grantPermissions(['camera']);
  await chooseFile(page, 'Try again', PHOTO_PATH);
  await fillField(page, 'Caption for photo 1', NOTE_BODY);
  await captureState(page, 'capture');
  await sample.deleteJob();
  await waitForText(page, 'This job was deleted');
  await captureState(page, 'capture-job-deleted');
});

test('upload states', async ({ sample, openDevice }) => {
  const device = await openDevice({ user: sample.mechanic, permissions: ['camera'] });
  const { page } = device;
  await page.route('**/media', (route) =>
    route.fulfill({ status: 413, json: { code: 'PAYLOAD_TOO_LARGE', message: 'file is too large' } }),
  );
  await device.disconnectNetwork();
  await pressButtons(page, JOB_CARD_LABEL, 'Photo');
  await chooseFile(page, 'Take photo', PHOTO_PATH);
  await pressButtons(page, 'Add 1 photo', 'Dismiss message');
  await captureState(page, 'upload-queued', getHeading(page, 'Photos'));
  await device.reconnectNetwork();
  await getButton(page, 'Photo 1, Failed').waitFor();
  await captureState(page, 'upload-failed', getHeading(page, 'Photos'));
  await pressButtons(page, 'Photo 1');
  await captureState(page, 'viewer-failed');
  await page.unroute('**/media');
  const devTools = await device.context.newCDPSession(page);
  const slowUpload = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 2000 };
  await devTools.send('Network.emulateNetworkConditions', slowUpload);
  await pressButtons(page, 'Close', 'Retry photo 1');
  await getButton(page, 'Photo 1, Uploading').waitFor();
  await captureState(page, 'upload-running', getHeading(page, 'Photos'));
});

test('uploaded photos', async ({ sample: { job, mechanic }, openDevice }) => {
  const file = await openAsBlob(PHOTO_PATH, { type: 'image/jpeg' });
  const fields = { width: 1200, height: 900, caption: NOTE_BODY, createdAt: job.createdAt };
  for (let index = 0; index < 13; index++) await mechanic.api.uploadPhoto(job.id, file, fields);
  const { page } = await openDevice({ user: mechanic });
  await pressButtons(page, JOB_CARD_LABEL);
  await getButton(page, 'Photo 12').locator('img').waitFor();
  await captureState(page, 'upload-done', getHeading(page, 'Photos'));
  await pressButtons(page, 'Show all 13');
  await captureState(page, 'grid');
  await pressButtons(page, 'Photo 2');
  await captureState(page, 'viewer');
});
