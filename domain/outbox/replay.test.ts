import { randomUUID } from 'node:crypto';

import {
  buildCustomer,
  buildCustomerCreate,
  buildEntry,
  buildJob,
  buildJobCreate,
  buildNoteCreate,
  buildPhotoUpload,
  buildServiceItem,
  buildStatusChange,
  buildTemplate,
  buildWorkspace,
  CREATED_AT,
  USER_ID,
} from '../../tests/support/builders';
import type { Workspace } from '../workspace';
import type { Change } from './entries';
import { replayOutbox } from './replay';
import { buildCustomerUpdate, buildJobUpdate } from './updates';

const customer = buildCustomer();
const template = buildTemplate();
const job = buildJob({
  serviceItems: ['Brakes', 'Gears'].map((title, position) => buildServiceItem({ title, position })),
});
const workspace = buildWorkspace({ jobs: [job], customers: [customer], templates: [template] });
const itemIds = { jobId: job.id, serviceItemId: job.serviceItems[0].id };

const replayChanges = (...changes: Change[]) =>
  replayOutbox(
    workspace,
    changes.map((change) => buildEntry(change)),
    USER_ID,
  );

describe.each<[Change, object]>([
  [buildJobUpdate(job, { bike: 'Tandem' })[0], { bike: 'Tandem', version: job.version }],
  [
    buildStatusChange(job.id, 'booked', 'cancelled'),
    { status: 'cancelled', completedAt: CREATED_AT, statusEvents: [{ superseded: false }] },
  ],
  [buildNoteCreate(job.id, 'Tubeless'), { notes: [{ body: 'Tubeless', authorId: USER_ID }] }],
  [buildPhotoUpload(job.id, 'rim.jpg'), { media: [{ localFileName: 'rim.jpg', uploadState: 'queued' }] }],
  [
    { op: 'serviceItem.create', payload: { jobId: job.id, serviceItemId: randomUUID(), title: 'Tyres' } },
    { serviceItems: [{}, {}, { title: 'Tyres', position: 2 }] },
  ],
  [{ op: 'serviceItem.rename', payload: { ...itemIds, title: 'Pads' } }, { serviceItems: [{ title: 'Pads' }, {}] }],
  [
    { op: 'serviceItem.reorder', payload: { ...itemIds, position: 9 } },
    { serviceItems: [{ title: 'Gears' }, { title: 'Brakes', position: 1 }] },
  ],
  [{ op: 'serviceItem.delete', payload: itemIds }, { serviceItems: [{ title: 'Gears', position: 0 }] }],
  [
    { op: 'serviceItem.setDone', payload: { ...itemIds, done: true } },
    { serviceItems: [{ done: true, doneBy: USER_ID }, { done: false }] },
  ],
])('a job change', (change, expectedJob) => {
  test(`${change.op} is shown`, () => {
    expect(replayChanges(change).jobs.get(job.id)).toMatchObject(expectedJob);
  });

  test(`${change.op} changes nothing in a job that already includes it`, () => {
    const entries = [buildEntry(change)];
    const confirmedWorkspace = replayOutbox(workspace, entries, USER_ID);

    const { jobs } = replayOutbox(confirmedWorkspace, entries, USER_ID);

    expect(jobs.get(job.id)).toEqual(confirmedWorkspace.jobs.get(job.id));
  });
});

test.each<{ change: Change; selectValue(result: Workspace): unknown; expected: unknown }>([
  { change: { op: 'job.delete', payload: { jobId: job.id } }, selectValue: ({ jobs }) => jobs.getAll(), expected: [] },
  {
    change: buildCustomerUpdate(customer, { phone: '111' })[0],
    selectValue: ({ customers }) => customers.get(customer.id)?.phone,
    expected: '111',
  },
  {
    change: { op: 'customer.delete', payload: { customerId: customer.id } },
    selectValue: ({ customers }) => customers.getAll(),
    expected: [],
  },
  {
    change: { op: 'template.save', payload: { templateId: template.id, name: 'Full service', itemTitles: [] } },
    selectValue: ({ templates }) => templates.map(({ name }) => name),
    expected: ['Full service'],
  },
  {
    change: { op: 'template.delete', payload: { templateId: template.id } },
    selectValue: ({ templates }) => templates,
    expected: [],
  },
  {
    change: { op: 'organization.update', payload: { name: 'Hill Road Bikes' } },
    selectValue: ({ organization }) => organization.name,
    expected: 'Hill Road Bikes',
  },
])('$change.op is shown', ({ change, selectValue, expected }) => {
  expect(selectValue(replayChanges(change))).toEqual(expected);
});

test('a job that is created offline has its new customer, its later changes and no number', () => {
  const customerCreate = buildCustomerCreate('Ivo Marsh');
  const jobCreate = buildJobCreate({ customerId: customerCreate.payload.customerId });
  const { jobId, customerId } = jobCreate.payload;

  const { jobs, customers } = replayChanges(customerCreate, jobCreate, buildNoteCreate(jobId));

  expect(jobs.get(jobId)).toMatchObject({ number: null, status: 'booked', notes: [{}] });
  expect(customers.get(customerId)?.name).toBe('Ivo Marsh');
});

test("job.create does not replace the server's copy", () => {
  expect(replayChanges(buildJobCreate({ jobId: job.id })).jobs.get(job.id)).toBe(job);
});

test('a status change from another status is shown as superseded', () => {
  const { jobs } = replayChanges(buildStatusChange(job.id, 'in_progress', 'ready'));

  expect(jobs.get(job.id)).toMatchObject({ status: 'booked', statusEvents: [{ superseded: true }] });
});

test('an entry does not bring back a deleted job', () => {
  expect(replayChanges(buildNoteCreate(randomUUID())).jobs.getAll()).toEqual([job]);
});

test('a rejected note is not shown, and a rejected photo is shown as failed', () => {
  const entries = [buildNoteCreate(job.id), buildPhotoUpload(job.id)].map((change) =>
    buildEntry(change, { state: 'rejected' }),
  );

  const { jobs } = replayOutbox(workspace, entries, USER_ID);

  expect(jobs.get(job.id)).toMatchObject({ notes: [], media: [{ uploadState: 'failed' }] });
});

test('a job keeps its reference when an entry for another job is added', () => {
  const entry = buildEntry(buildNoteCreate(job.id));
  const previousJob = replayOutbox(workspace, [entry], USER_ID).jobs.get(job.id);

  const { jobs } = replayOutbox(workspace, [entry, buildEntry(buildJobCreate())], USER_ID);

  expect(jobs.get(job.id)).toBe(previousJob);
});
