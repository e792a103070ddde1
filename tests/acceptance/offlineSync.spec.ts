import type { Page } from '@playwright/test';

import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';

const getJobCard = (page: Page) => page.getByRole('group', { name: '#1 Nora Whitfield' });

async function addNote(page: Page, body: string): Promise<void> {
  await getJobCard(page).getByRole('button', { name: 'Note', exact: true }).click();
  await page.getByLabel('Your note').fill(body);
  await page.getByRole('button', { name: 'Save note' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function changeStatus(page: Page, statusLabel: string): Promise<void> {
  await getJobCard(page).getByRole('button', { name: 'Status', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: statusLabel }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('check 5: a status and a note saved offline are pending, then reach a second device', async ({
  workshop,
  openDevice,
}) => {
  const sam = await workshop.addMember('Sam Okafor');
  await workshop.createJob({ status: 'collected', collectionAt: getLocalTime(0, '09:30'), assignedMechanicId: sam.id });
  const device = await openDevice({ user: sam });
  const { page: secondPage } = await openDevice({ user: workshop.manager });
  const pendingIcon = getJobCard(device.page).getByLabel('Waiting to sync');
  await device.disconnectNetwork();
  await changeStatus(device.page, 'In progress');
  await addNote(device.page, 'Chain is worn');
  await expect(pendingIcon).toBeVisible();

  await device.reconnectNetwork();

  await expect(pendingIcon).toBeHidden({ timeout: 30_000 });
  await getJobCard(secondPage).getByText('In progress').click();
  await expect(secondPage.getByText('Chain is worn')).toBeVisible();
});

test('a note for a job that a manager deleted keeps its text in Sync status after a restart', async ({
  workshop,
  openDevice,
}) => {
  const job = await workshop.createJob({ collectionAt: getLocalTime(0, '09:30') });
  const device = await openDevice({ user: workshop.manager });
  const syncIndicator = device.page.getByRole('button', { name: 'Sync status: 1 to review' });
  await device.disconnectNetwork();
  await addNote(device.page, 'Rear hub is pitted');
  await workshop.applyOperations([{ op: 'job.delete', payload: { jobId: job.id } }]);

  await device.reconnectNetwork();
  await syncIndicator.waitFor();
  await device.page.reload();
  await syncIndicator.click();

  await expect(device.page.getByText('Rear hub is pitted')).toBeVisible();
  await expect(device.page.getByText('Not sent. The job was deleted.')).toBeVisible();
});
