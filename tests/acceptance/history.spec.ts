import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { LIMITS } from '../../constants/rules.generated';
import type { OperationInput } from '../../dev/seed/ApiClient';
import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';
import type { Workshop } from '../support/workshop';

const getRows = (page: Page) => page.getByRole('button', { name: /#\d+ (Delivered|Cancelled)/ });

async function fillDeviceCache(workshop: Workshop) {
  const customerId = await workshop.createCustomer({ name: 'City Bike Hire' });
  const jobIds = Array.from({ length: LIMITS.MAX_CACHED_FINISHED_JOBS }, () => randomUUID());
  await workshop.applyOperations(
    jobIds.flatMap<OperationInput>((jobId) => [
      { op: 'job.create', payload: { jobId, customerId } },
      { op: 'status.change', payload: { jobId, from: 'booked', to: 'cancelled' } },
    ]),
  );
}

test('check 7: a delivered job leaves Jobs and is first in History', async ({ workshop, openDevice }) => {
  await workshop.createJob({ status: 'ready', collectionAt: getLocalTime(0, '09:30') });
  await workshop.createJob({ status: 'delivered', customer: { name: 'Imani Brooks' } });
  const { page } = await openDevice({ user: workshop.manager });
  const card = page.getByRole('group', { name: '#1 Nora Whitfield' });

  await card.getByRole('button', { name: 'Status' }).click();
  await page.getByRole('button', { name: /^Delivered/ }).click();

  await expect(card).toBeHidden();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getRows(page)).toHaveText([/Nora Whitfield.*Delivered/, /Imani Brooks/]);
});

test('a job older than the cache is found by its note, opened and reopened', async ({ workshop, openDevice }) => {
  const job = await workshop.createJob({ status: 'delivered', noteBodies: ['Fitted a dynamo hub'] });
  await fillDeviceCache(workshop);
  const findInSnapshot = async () => (await workshop.getSnapshot()).jobs.find(({ id }) => id === job.id);
  expect(await findInSnapshot()).toBeUndefined();
  const { page } = await openDevice({ user: workshop.manager });

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('searchbox', { name: 'Search finished jobs' }).fill('dynamo');
  await page.getByRole('button', { name: /Nora Whitfield.*Fitted a dynamo hub/ }).click();
  await page.getByRole('button', { name: 'Reopen job' }).click();
  await page.getByRole('button', { name: 'In progress, Reopens the job' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('No finished jobs match')).toBeVisible();
  await expect.poll(findInSnapshot).toMatchObject({ status: 'in_progress' });
});
