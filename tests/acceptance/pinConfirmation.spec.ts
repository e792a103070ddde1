import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';
import type { Workshop } from '../support/workshop';

async function submitJob(page: Page, address: string) {
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('textbox', { name: 'Customer' }).fill('Nora');
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  await page.getByRole('button', { name: 'Save job' }).click();
}

const listPins = async (workshop: Workshop) =>
  (await workshop.getSnapshot()).jobs.map(({ lat, lng }) => ({ lat, lng }));

test('a misspelled street is pinned once the correction is confirmed', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });

  await submitJob(page, '12 Quary Lane, Lakeside');
  await expect(page.getByRole('radio', { name: /12 Quarry Lane.*Different spelling/ })).toBeChecked();
  await page.getByRole('button', { name: 'Use this pin' }).click();

  await expect.poll(() => listPins(workshop)).toEqual([{ lat: 44.489654, lng: -73.18337 }]);
});

test("an unknown address is pinned at the user's location", async ({ workshop, openDevice }) => {
  const geolocation = { latitude: 44.47, longitude: -73.2 };
  const { page } = await openDevice({ user: workshop.manager, permissions: ['geolocation'], geolocation });

  await submitJob(page, 'The Old Boathouse');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Use this pin' }).click();

  await expect.poll(() => listPins(workshop)).toEqual([{ lat: 44.47, lng: -73.2 }]);
});

test('a tap above the candidate moves the pin north', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });

  await submitJob(page, '12 Quary Lane, Lakeside');
  await page.getByRole('img', { name: 'Street map' }).tap({ position: { x: 178, y: 30 } });
  await page.getByRole('button', { name: 'Use this pin' }).click();

  await expect
    .poll(() => listPins(workshop))
    .toEqual([{ lat: expect.closeTo(44.491, 3), lng: expect.closeTo(-73.1834, 3) }]);
});

test('a geocoder that never answers does not block Save', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await page.route('**/geocode', () => {});

  await submitJob(page, 'The Old Boathouse');

  await expect.poll(() => listPins(workshop)).toEqual([{ lat: null, lng: null }]);
});
