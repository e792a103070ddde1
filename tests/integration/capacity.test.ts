import { buildCustomerCreate, buildJobCreate, buildNoteCreate, buildStatusChange } from '../support/builders';
import { Workshop } from '../support/workshop';
import { BACKEND_URL, openDevice } from './support/fixtures';

/** Makes a job's JSON as large as that of a job with a checklist, notes and a timeline. */
const REQUIREMENTS = 'x'.repeat(3000);

test('a device holds 200 open jobs, 1,000 finished jobs, 25,000 customers and 2,000 queued notes', async () => {
  const workshop = await Workshop.create(BACKEND_URL);
  const customerCreates = Array.from({ length: 25_000 }, (_, index) => buildCustomerCreate(`Customer ${index}`));
  const jobCreates = customerCreates
    .slice(0, 1200)
    .map(({ payload }) => buildJobCreate({ customerId: payload.customerId, requirements: REQUIREMENTS }));
  const jobIds = jobCreates.map(({ payload }) => payload.jobId);
  const cancellations = jobIds.slice(200).map((jobId) => buildStatusChange(jobId, 'booked', 'cancelled'));
  await workshop.applyOperations([...customerCreates, ...jobCreates, ...cancellations]);
  const device = await openDevice(workshop);
  const countNotes = () => device.workspace.jobs.getAll().flatMap(({ notes }) => notes).length;
  device.goOffline();
  await device.saveChanges(
    ...Array.from({ length: 2000 }, (_, index) => buildNoteCreate(jobIds[index % 200], 'n'.repeat(2000))),
  );

  await device.restartApp();
  expect(device.workspace.jobs.getAll()).toHaveLength(1200);
  expect(device.workspace.customers.getAll()).toHaveLength(25_000);
  expect(countNotes()).toBe(2000);

  await device.goOnline();
  expect(device.entries).toHaveLength(0);
  expect(countNotes()).toBe(2000);
}, 180_000);
