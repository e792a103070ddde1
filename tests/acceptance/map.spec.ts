import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';
import type { Workshop } from '../support/workshop';

const LOCATION_GRANTED = { permissions: ['geolocation'], geolocation: { latitude: 44.47, longitude: -73.2 } };

/** Each job is due north of the user. */
function createCollection(workshop: Workshop, name: string, time: string, lat: number) {
  const location = { address: `1 ${name} Street`, lat, lng: -73.2 };
  return workshop.createJob({ customer: { name }, collectionAt: getLocalTime(0, time), ...location });
}

test.beforeEach(async ({ workshop }) => {
  await createCollection(workshop, 'Nora', '13:00', 44.53);
  await createCollection(workshop, 'Mateo', '16:30', 44.51);
  await createCollection(workshop, 'Imani', '16:00', 44.49);
});

test('check 9: a marker opens the callout of its job, and Navigate opens directions', async ({
  workshop,
  openDevice,
}) => {
  const { page, openedUrls } = await openDevice({ user: workshop.manager, ...LOCATION_GRANTED });
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /^Marker/ })).toHaveCount(3);

  await page.getByRole('button', { name: 'Marker: Mateo' }).click();
  const callout = page.getByRole('region', { name: 'Selected job' });
  await callout.getByRole('button', { name: 'Navigate' }).click();

  await expect(callout).toContainText('1 Mateo Street · 2.8 mi away');
  await expect.poll(() => openedUrls).toEqual(['https://www.google.com/maps/dir/?api=1&destination=44.51%2C-73.2']);
});

test('Details opens the job of the callout', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await page.getByRole('tab', { name: 'Map' }).click();

  await page.getByRole('button', { name: 'Marker: Mateo' }).click();
  await page.getByRole('button', { name: 'Details', exact: true }).click();

  await expect(page.getByText('Job #2', { exact: true })).toBeVisible();
});

test('with location denied, the map shows the jobs without the dot, and Nearby is disabled', async ({
  workshop,
  openDevice,
}) => {
  const { page, context } = await openDevice({ user: workshop.manager });
  // Chromium denies every permission that is not in the granted list.
  await context.grantPermissions([]);

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByText('Allow location to see nearby jobs')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Marker/ })).toHaveCount(3);
  await expect(page.getByRole('img', { name: 'Your location' })).toBeHidden();
  await expect(page.getByRole('checkbox', { name: 'Nearby' })).toBeDisabled();
});

test('offline, the route keeps the booked hours and orders each hour by distance', async ({ workshop, openDevice }) => {
  const device = await openDevice({ user: workshop.manager, ...LOCATION_GRANTED });
  await device.disconnectNetwork();

  await device.page.getByRole('tab', { name: 'Map' }).click();
  await device.page.getByRole('button', { name: 'Plan route' }).click();

  await expect(device.page.getByRole('button', { name: /^Stop \d/ })).toContainText(['Nora', 'Mateo', 'Imani']);
  await expect(device.page.getByText('3 stops · 6.9 mi in straight lines')).toBeVisible();
});
