import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';
import { registerThroughPages } from '../support/browser/signInPages';
import { buildRegistration, Workshop } from '../support/workshop';

async function openSettingsRow(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

async function importCustomers(page: Page, csvText: string): Promise<void> {
  await openSettingsRow(page, 'Import customers');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  await (await fileChooser).setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText) });
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await page.getByRole('heading', { name: /customers? added/ }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
}

/** Resolves to the code as it is displayed. */
async function inviteMechanic(page: Page): Promise<string> {
  await openSettingsRow(page, 'Members');
  await page.getByRole('button', { name: 'Invite a member' }).click();
  await page.getByRole('button', { name: /^Mechanic,/ }).click();
  return page
    .getByRole('dialog', { name: 'Mechanic invite' })
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
}

test('check 10: switching organization changes the jobs and members, with no overlap', async ({
  urls,
  workshop,
  openDevice,
}) => {
  const collectionAt = getLocalTime(0, '09:30');
  const otherWorkshop = await Workshop.create(urls.apiUrl, 'Millbrook Bikes', workshop.manager);
  await workshop.addMember('Sam Okafor');
  await workshop.createJob({ customer: { name: 'Nora Whitfield' }, collectionAt });
  await otherWorkshop.addMember('Priya Nair');
  await otherWorkshop.createJob({ customer: { name: 'Imani Brooks' }, collectionAt });
  const { page } = await openDevice({ user: workshop.manager });
  await expect(page.getByText('Nora Whitfield')).toBeVisible();

  await openSettingsRow(page, 'Switch organization');
  await page.getByRole('button', { name: 'Millbrook Bikes' }).click();

  await expect(page.getByText('Imani Brooks')).toBeVisible();
  await expect(page.getByText('Nora Whitfield')).toHaveCount(0);
  await openSettingsRow(page, 'Members');
  await expect(page.getByRole('button', { name: 'Priya Nair' })).toBeVisible();
  await expect(page.getByText('Sam Okafor')).toHaveCount(0);
});

test('an owner imports customers and invites a mechanic, who joins by code and sees their job', async ({
  workshop,
  openDevice,
}) => {
  const { page: ownerPage } = await openDevice({ user: workshop.manager });
  await importCustomers(ownerPage, 'Customer list;\nNAME;Mobile\nZoë Marchetti;0802 555 0111\n');
  const inviteCode = await inviteMechanic(ownerPage);

  const { page: mechanicPage } = await openDevice();
  await registerThroughPages(mechanicPage, buildRegistration('Sam Okafor'));
  await mechanicPage.getByRole('button', { name: 'Enter invite code' }).click();
  await mechanicPage.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await mechanicPage.getByRole('button', { name: 'Join' }).click();
  await mechanicPage.getByRole('tab', { name: 'Jobs' }).waitFor();
  const { customers, members } = await workshop.getSnapshot();
  await workshop.createJob({
    customerId: customers[0]?.id,
    assignedMechanicId: members.find(({ role }) => role === 'mechanic')?.userId,
    collectionAt: getLocalTime(0, '09:30'),
  });

  await expect(mechanicPage.getByRole('group', { name: '#1 Zoë Marchetti' })).toBeVisible();
});

test('a manager exports the jobs with local times', async ({ workshop, openDevice }) => {
  await workshop.createJob({ customer: { name: 'Zoë Marchetti' }, collectionAt: getLocalTime(0, '09:30') });
  const { page } = await openDevice({ user: workshop.manager });
  await openSettingsRow(page, 'Export data');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export jobs' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Zoë Marchetti.*09:30/);
});

test('the only member deletes their account and returns to Sign-in', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await openSettingsRow(page, 'Profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Your password', { exact: true }).fill(workshop.manager.password);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(workshop.getSnapshot()).rejects.toThrow('401');
});
