import { randomUUID } from 'node:crypto';

import { buildCustomer, buildJob, buildServiceItem, buildWorkspace } from '../../tests/support/builders';
import { buildJobChanges } from './jobChanges';
import { getInitialJobForm, jobFormSchema } from './jobForm';

const customer = buildCustomer();
const chainItem = buildServiceItem({ title: 'Replace chain' });
const job = buildJob({ customerId: customer.id, serviceItems: [chainItem] });

/** Opens the editor on `job`, applies `edits`, and saves when the workspace has become `currentData`. */
function saveEdits(edits, currentData = {}) {
  const initialData = { jobs: [job], customers: [customer] };
  const { baseJob, input } = getInitialJobForm(buildWorkspace(initialData), { jobId: job.id });
  const values = jobFormSchema.parse({ ...input, ...edits });
  const workspace = buildWorkspace({ ...initialData, ...currentData });
  return buildJobChanges({ values, location: values.pinnedAddress, baseJob, workspace, createId: randomUUID }).changes;
}

test('an unchanged form produces no change', () => {
  expect(saveEdits({})).toEqual([]);
});

test('a field that another device changed is not sent', () => {
  const [change] = saveEdits({ requirements: 'New tyres' }, { jobs: [{ ...job, bike: 'Tern GSD', version: 2 }] });

  expect(change.payload.changedFields).toEqual({ requirements: 'New tyres' });
});

test('items that another device added, renamed or ticked are unchanged', () => {
  const serviceItems = [{ ...chainItem, title: 'Wax chain', done: true }, buildServiceItem({ title: 'Bleed brakes' })];

  expect(saveEdits({}, { jobs: [{ ...job, serviceItems }] })).toEqual([]);
});

test('an untouched item that another device deleted stays deleted', () => {
  expect(saveEdits({}, { jobs: [{ ...job, serviceItems: [] }] })).toEqual([]);
});

test('a renamed item keeps its id', () => {
  const changes = saveEdits({ serviceItems: [{ savedId: chainItem.id, title: 'Wax chain' }] });

  expect(changes).toEqual([
    { op: 'serviceItem.rename', payload: { jobId: job.id, serviceItemId: chainItem.id, title: 'Wax chain' } },
  ]);
});

test('a renamed item that another device deleted is created again', () => {
  const edits = { serviceItems: [{ savedId: chainItem.id, title: 'Wax chain' }] };

  const changes = saveEdits(edits, { jobs: [{ ...job, serviceItems: [] }] });

  expect(changes).toMatchObject([{ op: 'serviceItem.create', payload: { title: 'Wax chain' } }]);
});

test('removed items are deleted before added ones are created', () => {
  const changes = saveEdits({ serviceItems: [{ savedId: null, title: 'Bleed brakes' }] });

  expect(changes).toMatchObject([
    { op: 'serviceItem.delete', payload: { serviceItemId: chainItem.id } },
    { op: 'serviceItem.create', payload: { title: 'Bleed brakes' } },
  ]);
});

test('a job that a new snapshot left out is updated', () => {
  const changes = saveEdits({ requirements: 'New tyres' }, { jobs: [] });

  expect(changes).toMatchObject([{ op: 'job.update', payload: { jobId: job.id } }]);
});

test('a deleted job is created again under a new id', () => {
  const [change] = saveEdits({ requirements: 'New tyres' }, { jobs: [], deletedIds: [job.id] });

  expect(change).toMatchObject({
    op: 'job.create',
    payload: { requirements: 'New tyres', serviceItems: [{ title: 'Replace chain' }] },
  });
  expect(change.payload.jobId).not.toBe(job.id);
});

test('a new customer is created before the job that refers to them', () => {
  const [creation, update] = saveEdits({ customerId: null, contact: { name: 'Theo', phone: '', email: '' } });

  expect(creation).toMatchObject({ op: 'customer.create', payload: { name: 'Theo', email: null } });
  expect(update.payload.changedFields).toEqual({ customerId: creation.payload.customerId });
});
