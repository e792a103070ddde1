import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';

test('a manager moves a job to another mechanic from the workload chart', async ({ workshop, openDevice }) => {
  const sam = await workshop.addMember('Sam Okafor');
  const priya = await workshop.addMember('Priya Nair');
  const job = await workshop.createJob({ collectionAt: getLocalTime(1, '09:30'), assignedMechanicId: sam.id });
  const { page } = await openDevice({ user: workshop.manager });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Workload' }).click();

  await page.getByRole('button', { name: 'Sam Okafor, Tomorrow, 1 job' }).click();
  await page.getByRole('button', { name: 'Reassign job #1' }).click();
  await page.getByRole('radio', { name: 'Priya Nair' }).click();
  await page.getByRole('button', { name: 'Back to workload' }).click();

  await expect(page.getByRole('button', { name: 'Priya Nair, Tomorrow, 1 job' })).toBeVisible();
  await expect.poll(async () => (await workshop.getJob(job.id)).assignedMechanicId).toBe(priya.id);
});
