import {
  buildCustomer,
  buildCustomerCreate,
  buildEntry,
  buildJob,
  buildJobCreate,
  buildMember,
  buildNoteCreate,
  buildNotice,
  buildWorkspace,
} from '../../tests/support/builders';
import { buildRestoreChanges, partitionEntries } from './review';

const job = buildJob({ requirements: 'True the wheel', version: 4 });
const workspace = buildWorkspace({ jobs: [job] });

describe('partitionEntries', () => {
  test('groups a rejected customer with its job and the notes of that job', () => {
    const customerEntry = buildEntry(buildCustomerCreate(), { state: 'rejected' });
    const jobEntry = buildEntry(buildJobCreate({ customerId: customerEntry.payload.customerId }), {
      state: 'rejected',
    });
    const noteEntry = buildEntry(buildNoteCreate(jobEntry.payload.jobId), { state: 'rejected' });

    const { flaggedGroups } = partitionEntries([customerEntry, jobEntry, noteEntry]);

    expect(flaggedGroups).toEqual([{ root: customerEntry, dependents: [jobEntry, noteEntry] }]);
  });

  test('lists a pending entry only under the exhausted create that Discard deletes it with', () => {
    const jobEntry = buildEntry(buildJobCreate(), { state: 'exhausted' });
    const noteEntry = buildEntry(buildNoteCreate(jobEntry.payload.jobId));

    expect(partitionEntries([jobEntry, noteEntry])).toEqual({
      flaggedGroups: [{ root: jobEntry, dependents: [noteEntry] }],
      queuedEntries: [],
    });
  });

  test('omits an acknowledged entry from the queue', () => {
    const acknowledgedEntry = buildEntry(buildNoteCreate(job.id), { state: 'acknowledged' });
    const pendingEntry = buildEntry(buildNoteCreate(job.id));

    expect(partitionEntries([acknowledgedEntry, pendingEntry]).queuedEntries).toEqual([pendingEntry]);
  });
});

describe('buildRestoreChanges', () => {
  test('bases the lost value on the current job', () => {
    const changes = buildRestoreChanges(buildNotice({ entityId: job.id }), workspace, 'manager');

    expect(changes).toMatchObject([
      {
        version: 4,
        payload: { changedFields: { requirements: 'Fit new tyres' }, baseValues: { requirements: 'True the wheel' } },
      },
    ]);
  });

  test('restores a customer field', () => {
    const customer = buildCustomer();
    const notice = buildNotice({
      entityType: 'customer',
      entityId: customer.id,
      field: 'phone',
      lostValues: { phone: '555' },
    });

    const changes = buildRestoreChanges(notice, buildWorkspace({ customers: [customer] }), 'manager');

    expect(changes).toMatchObject([{ op: 'customer.update', payload: { changedFields: { phone: '555' } } }]);
  });

  test('returns no change for a deleted job', () => {
    expect(buildRestoreChanges(buildNotice(), workspace, 'manager')).toEqual([]);
  });

  test('returns no field change for a mechanic', () => {
    expect(buildRestoreChanges(buildNotice({ entityId: job.id }), workspace, 'mechanic')).toEqual([]);
  });

  test('returns no assignment to a removed member', () => {
    const member = buildMember({ active: false });
    const notice = buildNotice({
      entityId: job.id,
      field: 'assignedMechanicId',
      lostValues: { assignedMechanicId: member.userId },
    });

    expect(buildRestoreChanges(notice, { ...workspace, members: [member] }, 'manager')).toEqual([]);
  });

  test('restores a status that can follow the current one', () => {
    const notice = buildNotice({ entityId: job.id, field: 'status', lostStatus: 'collected' });

    expect(buildRestoreChanges(notice, workspace, 'mechanic')).toMatchObject([
      { payload: { from: 'booked', to: 'collected' } },
    ]);
  });

  test('returns no change for a status that cannot follow the current one', () => {
    const notice = buildNotice({ entityId: job.id, field: 'status', lostStatus: 'ready' });

    expect(buildRestoreChanges(notice, workspace, 'manager')).toEqual([]);
  });
});
