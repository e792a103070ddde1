import type { Page } from '@playwright/test';

import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';

const getCards = (page: Page) => page.getByRole('group', { name: /^#\d+ / });

test('check 2: the mechanic filter shows only the jobs of that mechanic', async ({ workshop, openDevice }) => {
  const sam = await workshop.addMember('Sam Okafor');
  const priya = await workshop.addMember('Priya Nair');
  const collectionAt = getLocalTime(0, '09:30');
  await workshop.createJob({ customer: { name: 'Nora Whitfield' }, collectionAt, assignedMechanicId: sam.id });
  await workshop.createJob({ customer: { name: 'Imani Brooks' }, collectionAt, assignedMechanicId: priya.id });
  const { page } = await openDevice({ user: workshop.manager });
  await expect(getCards(page)).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Sam 1' }).click();

  await expect(getCards(page)).toHaveText([/Nora Whitfield/]);
});

test('check 3: Customer scope lists a job by its drop-off date', async ({ workshop, openDevice }) => {
  await workshop.createJob({ collectionAt: getLocalTime(0, '09:30'), dropoffAt: getLocalTime(5, '16:00') });
  const { page } = await openDevice({ user: workshop.manager });

  await page.getByRole('button', { name: 'Scope All' }).click();
  await page.getByRole('radio', { name: /^Customer/ }).click();

  await expect(page.getByText('No jobs in this range')).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);

  await page.getByRole('radio', { name: 'Next 14 days' }).click();

  await expect(getCards(page)).toHaveText([/^Drop-off 4:00\sPM.*Nora Whitfield/]);
});

test('check 4: search finds a job by part of a word in its note', async ({ workshop, openDevice }) => {
  const collectionAt = getLocalTime(0, '09:30');
  await workshop.createJob({ collectionAt, noteBodies: ['Set up tubeless'] });
  await workshop.createJob({ collectionAt, customer: { name: 'Imani Brooks' } });
  const { page } = await openDevice({ user: workshop.manager });

  await page.getByRole('searchbox', { name: 'Search jobs' }).fill('TUBE');

  await expect(getCards(page)).toHaveText([/Nora Whitfield.*Set up tubeless/]);
});

test('check 6: a booked job offers only Collected and Cancelled', async ({ workshop, openDevice }) => {
  await workshop.createJob({ collectionAt: getLocalTime(0, '09:30') });
  const { page } = await openDevice({ user: workshop.manager });

  await getCards(page).getByRole('button', { name: 'Status' }).click();

  const sheet = page.getByRole('dialog', { name: 'Change status' });
  await expect(sheet.getByRole('button', { name: /^(?!Close$)/ })).toHaveText([/Collected/, /Cancelled/]);
});

test('Undo after Delivered keeps the job open on the device and the server', async ({ workshop, openDevice }) => {
  const sam = await workshop.addMember('Sam Okafor');
  const job = await workshop.createJob({ status: 'ready', assignedMechanicId: sam.id });
  const device = await openDevice({ user: sam });
  const { page } = device;
  await getCards(page).getByRole('button', { name: 'Status' }).click();
  await page.getByRole('button', { name: /^Delivered/ }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getCards(page)).toHaveText([/Ready/]);
  await device.waitUntilSynced();
  expect((await workshop.getJob(job.id)).statusEvents).toEqual(job.statusEvents);
});

test('a note draft survives a restart', async ({ workshop, openDevice }) => {
  await workshop.createJob();
  const { page } = await openDevice({ user: workshop.manager });
  await getCards(page).getByRole('button', { name: 'Note' }).click();
  await page.getByLabel('Your note').fill('Rear hub is');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await getCards(page).getByRole('button', { name: 'Note' }).click();

  await expect(page.getByLabel('Your note')).toHaveValue('Rear hub is');
});

test('the seven quick actions fit one row of 44-point targets on a small phone', async ({ workshop, openDevice }) => {
  await workshop.createJob({ address: '12 Quarry Lane', customer: { phone: '555-0142' } });

  const { page } = await openDevice({ user: workshop.manager, viewport: { width: 360, height: 640 } });

  const actions = getCards(page).getByRole('button', { name: /^\w+$/ });
  const boxes = await actions.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
  expect(boxes).toHaveLength(7);
  expect(new Set(boxes.map(({ top }) => top)).size).toBe(1);
  expect(Math.min(...boxes.flatMap(({ width, height }) => [width, height]))).toBeGreaterThanOrEqual(44);
});
