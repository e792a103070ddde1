import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';
import { registerThroughPages, signInThroughPages } from '../support/browser/signInPages';
import { buildRegistration } from '../support/workshop';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getTextbox = (page: Page, name: string) => page.getByRole('textbox', { name });

/** Fills the editor for a new customer, with collection today at 15:30. */
async function fillNewJob(page: Page, customerName: string) {
  await getButton(page, 'New job').click();
  await getTextbox(page, 'Customer').fill(customerName);
  await getButton(page, 'Collection: Not set').click();
  await page.getByLabel('Time', { exact: true }).fill('15:30');
  await getButton(page, 'Done').click();
}

async function editRequirements(page: Page, requirements: string) {
  await page.getByText('Nora Whitfield').click();
  await getButton(page, 'Edit job').click();
  await getTextbox(page, 'Requirements').fill(requirements);
  await getButton(page, 'Save job').click();
  await getButton(page, 'Save job').waitFor({ state: 'detached' });
}

test('check 1: job #1 with collection today appears under Today in Mechanic scope', async ({
  workshop,
  openDevice,
}) => {
  const { page } = await openDevice({ user: workshop.manager });
  await getButton(page, 'Scope All').click();
  await page.getByRole('radio', { name: /^Mechanic/ }).click();

  await fillNewJob(page, 'Nora Whitfield');
  await getButton(page, 'Save job').click();

  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  await expect(getButton(page, 'Scope Mechanic')).toBeVisible();
  await expect(page.getByRole('group', { name: '#1 Nora Whitfield' })).toContainText('Collect 3:30');
});

test('check 12: the later of two offline edits is reported as overwritten', async ({ workshop, openDevice }) => {
  await workshop.createJob({ collectionAt: getLocalTime(0, '15:30'), requirements: 'Check the brakes' });
  const first = await openDevice({ user: workshop.manager });
  const second = await openDevice({ user: await workshop.addMember('Priya Nair', 'manager') });
  await first.disconnectNetwork();
  await second.disconnectNetwork();
  await editRequirements(first.page, 'Replace the pads');
  await editRequirements(second.page, 'Bleed the brakes');

  await first.reconnectNetwork();
  await expect.poll(() => workshop.getSnapshot()).toMatchObject({ jobs: [{ requirements: 'Replace the pads' }] });
  await second.reconnectNetwork();

  await expect(second.page.getByText('Your change to requirements was overwritten')).toBeVisible();
  await expect(second.page.getByText('Replace the pads')).toBeVisible();
  await expect(first.page.getByText('Replace the pads')).toBeVisible();
});

test('six taps book and assign a repeat customer from a template', async ({ workshop, openDevice }) => {
  const location = { address: '12 Quarry Lane, Lakeside', lat: 44.49, lng: -73.18 };
  const { customerId } = await workshop.createJob({ customer: location, bike: 'Trek Domane', status: 'delivered' });
  const template = { templateId: randomUUID(), name: 'Tune-up', itemTitles: ['Index gears'] };
  await workshop.applyOperations([{ op: 'template.save', payload: template }]);
  const { page } = await openDevice({ user: workshop.manager });

  await getButton(page, 'New job').click();
  await expect(getTextbox(page, 'Customer')).toBeFocused();
  await page.keyboard.type('nor');
  await getButton(page, /^Nora Whitfield/).click();
  await getButton(page, 'Add template Tune-up').click();
  await getButton(page, 'Mechanic: Unassigned').click();
  await page.getByRole('radio', { name: 'Alex Rivera' }).click();
  await getButton(page, 'Save job').click();

  await page.getByRole('group', { name: '#2 Nora Whitfield' }).waitFor();
  const { jobs } = await workshop.getSnapshot();
  expect(jobs.find(({ number }) => number === 2)).toMatchObject({
    customerId,
    ...location,
    bike: 'Trek Domane',
    assignedMechanicId: workshop.manager.id,
    serviceItems: [{ title: 'Index gears' }],
  });
});

test('an error in the focused field is scrolled into view', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager, viewport: { width: 360, height: 640 } });
  await getButton(page, 'New job').click();
  await getTextbox(page, 'Requirements').scrollIntoViewIfNeeded();

  await getButton(page, 'Save job').click();

  await expect(page.getByText('Enter the customer’s name.')).toBeInViewport();
});

test('a new user books and works job #1, and their second device follows without a refresh', async ({ openDevice }) => {
  const registration = buildRegistration('Robin Hale');
  const { page } = await openDevice();
  await registerThroughPages(page, registration);
  await page.getByRole('button', { name: 'Create organization' }).click();
  await getTextbox(page, 'Organization name').fill('Hilltop Bikes');
  await getButton(page, 'Create').click();
  await getButton(page, 'New job').waitFor();
  const second = await openDevice();
  await signInThroughPages(second.page, registration);
  await second.page.getByRole('button', { name: 'Hilltop Bikes' }).click();
  await second.waitUntilSynced();

  await fillNewJob(page, 'Nora Whitfield');
  await getTextbox(page, 'Address').fill('12 Quarry Lane, Lakeside');
  await getButton(page, 'Save job').click();
  await getButton(page, 'Status').click();
  await getButton(page, /^Collected/).click();
  await getButton(page, 'Note').click();
  await getTextbox(page, 'Your note').fill('Rear hub is loose');
  await getButton(page, 'Save note').click();

  const card = second.page.getByRole('group', { name: '#1 Nora Whitfield' });
  await expect(card).toContainText('Collected');
  await card.getByText('Nora Whitfield').click();
  await expect(second.page.getByText('Rear hub is loose')).toBeVisible();
});
