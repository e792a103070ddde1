import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openJobDetail(page: Page) {
  await page.getByRole('button', { name: 'Nora Whitfield' }).click();
  await getButton(page, 'Change status').waitFor();
}

test('check 11: a mechanic has no Edit, Delete or "+" button, and a manager has all three', async ({
  workshop,
  openDevice,
}) => {
  const sam = await workshop.addMember('Sam Okafor');
  await workshop.createJob({ assignedMechanicId: sam.id });
  const mechanic = await openDevice({ user: sam });
  const manager = await openDevice({ user: workshop.manager });

  await expect(getButton(manager.page, 'New job')).toBeVisible();
  await expect(getButton(mechanic.page, 'New job')).toHaveCount(0);

  await openJobDetail(manager.page);
  await openJobDetail(mechanic.page);

  await expect(getButton(manager.page, 'Edit job')).toBeVisible();
  await expect(getButton(manager.page, 'Delete job')).toBeVisible();
  await expect(mechanic.page.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
});

test("an offline tick survives a restart and reaches a second device with the mechanic's name", async ({
  workshop,
  openDevice,
}) => {
  const sam = await workshop.addMember('Sam Okafor');
  await workshop.createJob({ assignedMechanicId: sam.id, itemTitles: ['Replace chain', 'Index gears'] });
  const mechanic = await openDevice({ user: sam });
  const manager = await openDevice({ user: workshop.manager });
  await openJobDetail(manager.page);
  await mechanic.disconnectNetwork();

  await getButton(mechanic.page, 'Checklist').click();
  await mechanic.page.getByRole('checkbox', { name: 'Index gears' }).click();
  await mechanic.page.getByRole('checkbox', { name: 'Index gears', checked: true }).waitFor();
  await mechanic.page.reload();
  await mechanic.reconnectNetwork();

  await expect(manager.page.getByRole('checkbox', { name: 'Index gears, ticked by Sam' })).toBeChecked();
});

test('a template created in Settings is added to a job with one tap on a second device', async ({
  workshop,
  openDevice,
}) => {
  const job = await workshop.createJob();
  const { page } = await openDevice({ user: workshop.manager });
  const secondDevice = await openDevice({ user: workshop.manager });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Service templates' }).click();
  await getButton(page, 'New template').click();
  await page.getByRole('textbox', { name: 'Template name' }).fill('Brake service');
  for (const title of ['Replace pads', 'Bleed brakes']) {
    await page.getByRole('textbox', { name: 'New item' }).fill(title);
    await getButton(page, 'Add item').click();
  }
  await getButton(page, 'Save template').click();

  await getButton(secondDevice.page, 'Checklist').click();
  await getButton(secondDevice.page, 'Add template Brake service').click();

  await expect
    .poll(() => workshop.getJob(job.id))
    .toMatchObject({ serviceItems: [{ title: 'Replace pads' }, { title: 'Bleed brakes' }] });
});

test('a reordered and renamed checklist appears on a second device', async ({ workshop, openDevice }) => {
  await workshop.createJob({ itemTitles: ['Test ride', 'Lube chain'] });
  const { page } = await openDevice({ user: workshop.manager });
  const secondDevice = await openDevice({ user: workshop.manager });
  await openJobDetail(secondDevice.page);
  await getButton(page, 'Checklist').click();
  await getButton(page, 'Edit items').click();

  await getButton(page, 'Move Test ride down').click();
  await getButton(page, 'Rename Lube chain').click();
  await page.getByRole('textbox', { name: 'Item name' }).fill('Wax chain');
  await getButton(page, 'Rename').click();

  await expect(secondDevice.page.getByRole('checkbox')).toHaveText([/Wax chain/, /Test ride/]);
});

test('a tap outside the Rename item sheet keeps the typed name', async ({ workshop, openDevice }) => {
  const job = await workshop.createJob({ itemTitles: ['Lube chain'] });
  const { page } = await openDevice({ user: workshop.manager });
  await getButton(page, 'Checklist').click();
  await getButton(page, 'Edit items').click();
  await getButton(page, 'Rename Lube chain').click();
  const nameField = page.getByRole('textbox', { name: 'Item name' });
  await expect(nameField).toBeFocused();
  await nameField.fill('Wax chain');

  await page.mouse.click(200, 200);
  await getButton(page, 'Rename').click();

  await expect.poll(() => workshop.getJob(job.id)).toMatchObject({ serviceItems: [{ title: 'Wax chain' }] });
});

test('a report started from the ticked items appears on a second device', async ({ workshop, openDevice }) => {
  const sam = await workshop.addMember('Sam Okafor');
  await workshop.createJob({ assignedMechanicId: sam.id, itemTitles: ['Replace chain', 'Index gears'] });
  const mechanic = await openDevice({ user: sam });
  const { page } = await openDevice({ user: workshop.manager });
  await openJobDetail(mechanic.page);
  await openJobDetail(page);
  await mechanic.page.getByRole('checkbox', { name: 'Replace chain' }).click();

  await getButton(page, 'Write report').click();
  await getButton(page, 'Start from ticked items').click();
  await getButton(page, 'Save report').click();

  await expect(mechanic.page.getByText('Work done: • Replace chain', { exact: true })).toBeVisible();
});

test('a second device that has a job open says that it was deleted', async ({ workshop, openDevice }) => {
  const sam = await workshop.addMember('Sam Okafor');
  await workshop.createJob({ assignedMechanicId: sam.id });
  const mechanic = await openDevice({ user: sam });
  const { page } = await openDevice({ user: workshop.manager });
  await openJobDetail(mechanic.page);
  await openJobDetail(page);

  await getButton(page, 'Delete job').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(mechanic.page.getByRole('heading', { name: 'This job was deleted' })).toBeVisible();
});

test('a text that the user confirms is stored as a customer note', async ({ workshop, openDevice }) => {
  const job = await workshop.createJob({ customer: { phone: '(802) 555-0142' } });
  const { page, openedUrls } = await openDevice({ user: workshop.manager });
  await openJobDetail(page);

  await getButton(page, 'Text').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Ready & waiting');
  await getButton(page, 'Open messaging app').click();
  await getButton(page, 'Yes, I sent it').click();

  await expect.poll(() => openedUrls).toEqual(['sms:8025550142?body=Ready%20%26%20waiting']);
  await expect
    .poll(() => workshop.getJob(job.id))
    .toMatchObject({ notes: [{ kind: 'customer', body: 'Text sent: Ready & waiting' }] });
});
