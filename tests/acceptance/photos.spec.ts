import type { Page } from '@playwright/test';

import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';

const PHOTO_PATH = 'dev/seed/photos/cassette.jpg';
/** 3000 x 2000 pixels with EXIF orientation 6, as a phone stores a portrait photo. */
const ROTATED_PORTRAIT_PATH = 'tests/support/rotatedPortrait.jpg';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const buildJobOptions = () => ({ collectionAt: getLocalTime(0, '09:30') });

async function openCapture(page: Page) {
  await getButton(page, /Nora Whitfield/).click();
  await getButton(page, 'Add photos').first().click();
}

async function takePhoto(page: Page, filePath = PHOTO_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Take (photo|another)$/).click();
  await (await fileChooser).setFiles(filePath);
}

test('check 8: two photos appear in the gallery and reach done', async ({ workshop, openDevice }) => {
  const job = await workshop.createJob(buildJobOptions());
  const { page } = await openDevice({ user: workshop.manager, permissions: ['camera'] });
  await openCapture(page);

  await takePhoto(page);
  await takePhoto(page);
  await page.getByLabel('Caption for photo 2').fill('Worn cassette');
  await getButton(page, 'Add 2 photos').click();

  await expect(getButton(page, /^Photo \d.*, Uploaded$/)).toHaveCount(2);
  expect((await workshop.getJob(job.id)).media).toMatchObject([
    { caption: null, width: 1200, height: 900 },
    { caption: 'Worn cassette', width: 1200, height: 900 },
  ]);
});

test('check 8: denying the camera shows the explanation screen', async ({ workshop, openDevice }) => {
  await workshop.createJob(buildJobOptions());
  const { page } = await openDevice({ user: workshop.manager, permissions: [] });
  await openCapture(page);

  await getButton(page, 'Take photo').click();

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('photos taken offline survive a reload, whether added or not', async ({ workshop, openDevice }) => {
  const job = await workshop.createJob(buildJobOptions());
  const device = await openDevice({ user: workshop.manager, permissions: ['camera'] });
  const { page } = device;
  await device.disconnectNetwork();
  await openCapture(page);
  await takePhoto(page);
  await getButton(page, 'Add 1 photo').click();
  await getButton(page, 'Add photos').first().click();
  await takePhoto(page);
  await page.getByLabel('Caption for photo 1').waitFor();

  await page.reload();
  await getButton(page, /Nora Whitfield/).click();
  await expect(getButton(page, /^Photo \d, Queued$/)).toHaveCount(2);
  await device.reconnectNetwork();

  await expect(getButton(page, /^Photo \d, Uploaded$/)).toHaveCount(2);
  expect((await workshop.getJob(job.id)).media).toHaveLength(2);
});

test('a portrait photo with EXIF rotation reaches the server upright', async ({ workshop, openDevice }) => {
  const job = await workshop.createJob(buildJobOptions());
  const { page } = await openDevice({ user: workshop.manager, permissions: ['camera'] });
  await openCapture(page);

  await takePhoto(page, ROTATED_PORTRAIT_PATH);
  await getButton(page, 'Add 1 photo').click();

  await expect.poll(async () => (await workshop.getJob(job.id)).media).toMatchObject([{ width: 1365, height: 2048 }]);
});
