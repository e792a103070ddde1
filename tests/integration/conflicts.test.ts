import { randomUUID } from 'node:crypto';

import { buildCustomerUpdate, buildJobUpdate } from '../../domain/outbox/updates';
import { buildNoteCreate, buildStatusChange } from '../support/builders';
import { createFixture, openDevice } from './support/fixtures';

test('the later of two offline edits of a field gets the overwrite notice, and both devices agree', async () => {
  const { workshop, job, device } = await createFixture();
  const laterDevice = await openDevice(workshop);
  device.goOffline();
  laterDevice.goOffline();
  await device.saveChanges(...buildJobUpdate(job, { requirements: 'New chain' }));
  await laterDevice.saveChanges(...buildJobUpdate(job, { requirements: 'New tyres' }));

  await device.goOnline();
  await laterDevice.goOnline();

  expect(device.notices).toEqual([]);
  expect(laterDevice.notices).toMatchObject([{ field: 'requirements', lostValues: { requirements: 'New tyres' } }]);
  expect(laterDevice.getJob(job.id).requirements).toBe('New chain');
  expect(laterDevice.getJob(job.id)).toEqual(device.getJob(job.id));
});

test('a stale edit of an untouched field applies, and so do the entries behind it', async () => {
  const { workshop, job, device } = await createFixture();
  await workshop.applyOperations(buildJobUpdate(job, { bike: 'Tandem' }));

  await device.saveChanges(...buildJobUpdate(job, { requirements: 'New tyres' }), buildNoteCreate(job.id));

  expect(device.notices).toEqual([]);
  expect(await workshop.getJob(job.id)).toMatchObject({ bike: 'Tandem', requirements: 'New tyres', notes: [{}] });
});

test('three offline edits of one field give the last value and no notice', async () => {
  const { workshop, job, device } = await createFixture();
  device.goOffline();
  for (const requirements of ['first ', 'second', 'third']) {
    await device.saveChanges(...buildJobUpdate(device.getJob(job.id), { requirements }));
  }

  await device.goOnline();

  expect(device.notices).toEqual([]);
  expect((await workshop.getJob(job.id)).requirements).toBe('third');
});

test("a mechanic's ticks survive the save of an editor that a manager opened earlier", async () => {
  const { workshop, job, device } = await createFixture({ itemTitles: ['Brakes', 'Gears'] });
  const mechanicDevice = await openDevice(workshop, await workshop.addMember('Sam Okafor'));
  for (const { id, jobId } of job.serviceItems) {
    await mechanicDevice.saveChanges({ op: 'serviceItem.setDone', payload: { jobId, serviceItemId: id, done: true } });
  }

  await device.saveChanges(...buildJobUpdate(job, { bike: 'Tandem' }), {
    op: 'serviceItem.create',
    payload: { jobId: job.id, serviceItemId: randomUUID(), title: 'Tyres' },
  });

  expect((await workshop.getJob(job.id)).serviceItems.map(({ done }) => done)).toEqual([true, true, false]);
});

test('a customer edit keeps its untouched field and loses the other with a notice', async () => {
  const { workshop, job, device } = await createFixture();
  const customer = device.workspace.customers.get(job.customerId)!;
  await workshop.applyOperations(buildCustomerUpdate(customer, { phone: '111' }));

  await device.saveChanges(...buildCustomerUpdate(customer, { phone: '222', name: 'Nora Hale' }));

  expect(device.notices).toMatchObject([{ entityType: 'customer', lostValues: { phone: '222' } }]);
  expect((await workshop.getSnapshot()).customers).toMatchObject([{ phone: '111', name: 'Nora Hale' }]);
});

test('a late Ready does not revive a cancelled job, and gets a notice', async () => {
  const { workshop, job, device } = await createFixture({ status: 'in_progress' });
  await workshop.applyOperations([buildStatusChange(job.id, 'in_progress', 'cancelled')]);

  await device.saveChanges(buildStatusChange(job.id, 'in_progress', 'ready'));

  expect(device.getJob(job.id).status).toBe('cancelled');
  expect(device.notices).toMatchObject([{ field: 'status', lostStatus: 'ready' }]);
});

async function createDeviceWithNotice() {
  const { workshop, job, device } = await createFixture();
  await workshop.applyOperations(buildJobUpdate(job, { bike: 'Tandem' }));
  await device.saveChanges(...buildJobUpdate(job, { bike: 'Cargo bike' }));
  return device;
}

test('a notice survives a restart', async () => {
  const device = await createDeviceWithNotice();

  await device.restartApp();

  expect(device.notices).toHaveLength(1);
});

test('dismissing a stored notice removes it from storage', async () => {
  const device = await createDeviceWithNotice();
  await device.restartApp();

  await device.session.outbox.removeNotice(device.notices[0].id);
  await device.restartApp();

  expect(device.notices).toEqual([]);
});
