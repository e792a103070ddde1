import { act, screen, within } from '@testing-library/react-native';

import {
  buildCustomer,
  buildJob,
  buildMember,
  buildNote,
  buildNoteCreate,
  buildServiceItem,
  buildStatusEvent,
  CREATED_AT,
} from '../../tests/support/builders';
import { openJobDetail } from '../../tests/support/openJobDetail';
import { pressButton, pressControl } from '../../tests/support/renderApp';

const DELIVERED_JOB = { status: 'delivered', completedAt: CREATED_AT };

const buildNotes = (count) => Array.from({ length: count }, (_, index) => buildNote({ body: `Entry ${index + 1}` }));

describe('customer', () => {
  test('Call dials the phone number', async () => {
    const { services } = await openJobDetail();

    await pressButton('Call');

    expect(services.links.openDialer).toHaveBeenCalledWith('(802) 555-0142');
  });

  test('Call and Text are hidden without a phone number', async () => {
    await openJobDetail({ customer: { phone: '' } });

    expect(screen.getByText('No phone number')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Call|Text)$/ })).toBeNull();
  });

  test("Directions lead to the job's address, not the customer's", async () => {
    const { services } = await openJobDetail({
      job: { address: '4 Mill Road' },
      customer: { address: '12 Quarry Lane' },
    });

    await pressButton('Directions');

    expect(services.links.openDirections).toHaveBeenCalledWith({ address: '4 Mill Road', lat: null, lng: null });
  });

  test("a job without an address shows the customer's", async () => {
    await openJobDetail({ customer: { address: '12 Quarry Lane' } });

    expect(screen.getByText('12 Quarry Lane')).toBeOnTheScreen();
  });

  test('the name opens Customer Detail', async () => {
    await openJobDetail();

    await pressButton(/Nora Whitfield/);

    expect(screen.getByRole('heading', { name: 'Nora Whitfield' })).toBeOnTheScreen();
  });

  test("service history opens the customer's other job", async () => {
    const customer = buildCustomer();
    const earlierJob = buildJob({ ...DELIVERED_JOB, customerId: customer.id, bike: 'Trek Domane' });
    await openJobDetail({ customer, snapshot: { jobs: [earlierJob] } });

    await pressButton(/Trek Domane/);

    expect(screen.getByRole('heading', { name: 'Trek Domane' })).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('the timeline names a member who was since removed', async () => {
    const formerMember = buildMember({ userId: 'former-user', displayName: 'Jonas Weber', active: false });
    const statusEvents = [buildStatusEvent({ byUserId: formerMember.userId })];

    await openJobDetail({
      job: { status: 'collected', statusEvents },
      snapshot: { members: [buildMember(), formerMember] },
    });

    expect(screen.getByRole('listitem', { name: /Jonas Weber/ })).toHaveTextContent(/Collected/);
  });

  test('the timeline marks a superseded event', async () => {
    const statusEvents = [buildStatusEvent({ from: 'in_progress', to: 'ready', superseded: true })];

    await openJobDetail({ job: { status: 'awaiting_parts', statusEvents } });

    expect(screen.getByRole('listitem', { name: /Not applied/ })).toHaveTextContent(/Ready/);
  });

  test('a manager reopens a finished job', async () => {
    await openJobDetail({ job: DELIVERED_JOB });

    await pressButton('Reopen job');
    await pressButton(/^In progress/);

    expect(screen.getByLabelText('In progress, current status')).toBeOnTheScreen();
    expect(screen.getByText('Reopened')).toBeOnTheScreen();
  });

  test('a mechanic has no status action on a finished job', async () => {
    await openJobDetail({ role: 'mechanic', job: DELIVERED_JOB });

    expect(screen.getByLabelText('Delivered, current status')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Reopen|Change status/ })).toBeNull();
  });
});

describe('checklist', () => {
  test('a ticked item shows who ticked it', async () => {
    await openJobDetail({ role: 'mechanic', job: { serviceItems: [buildServiceItem()] } });

    await pressControl('checkbox', 'Replace chain');

    expect(screen.getByRole('checkbox', { name: /^Replace chain, ticked by Mia/ })).toBeChecked();
  });

  test('an item stays unticked when the change cannot be stored', async () => {
    const { services } = await openJobDetail({ job: { serviceItems: [buildServiceItem()] } });
    services.storage.failOnce('write', 'outbox');

    await pressControl('checkbox', 'Replace chain');

    expect(screen.getByRole('checkbox', { name: 'Replace chain' })).not.toBeChecked();
  });

  test('the header counts a tick that waits for a connection', async () => {
    const app = await openJobDetail({ job: { serviceItems: [buildServiceItem()] } });
    await app.setConnected(false);

    await pressControl('checkbox', 'Replace chain');

    expect(screen.getByRole('button', { name: 'Sync status: Offline · 1 to send' })).toBeOnTheScreen();
  });
});

describe('notes', () => {
  test('each note is in the section of its kind', async () => {
    const notes = [buildNote({ body: 'Hub is loose' }), buildNote({ kind: 'customer', body: 'Agreed the price' })];

    await openJobDetail({ job: { notes } });

    expect(screen.getByLabelText('Internal notes')).toContainElement(screen.getByText('Hub is loose'));
    expect(screen.getByLabelText('Customer communication')).toContainElement(screen.getByText('Agreed the price'));
  });

  test('only an unconfirmed note has the pending icon', async () => {
    const app = await openJobDetail({ job: { notes: [buildNote()] } });

    await act(() => app.getSession().sync.saveChanges([buildNoteCreate(app.job.id)]));

    const [newNote, confirmedNote] = screen.getAllByLabelText('Note by Mia Okafor');
    expect(within(newNote).getByLabelText('Waiting to sync')).toBeOnTheScreen();
    expect(within(confirmedNote).queryByLabelText('Waiting to sync')).toBeNull();
  });

  test('only the newest five of 2,000 notes are rendered', async () => {
    await openJobDetail({ job: { notes: buildNotes(2000) } });

    const bodies = screen.getAllByText(/^Entry /).map(({ props }) => props.children);
    expect(bodies).toEqual(['Entry 2000', 'Entry 1999', 'Entry 1998', 'Entry 1997', 'Entry 1996']);
  });

  test('Show all opens older notes in a virtualized list', async () => {
    await openJobDetail({ job: { notes: buildNotes(2000) } });

    await pressButton(/^Show all 2.?000 notes/);

    expect(screen.getByText('Entry 1995')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Entry /).length).toBeLessThan(50);
  });
});

describe('deletion and permissions', () => {
  test('a confirmed deletion is queued and returns to the Jobs tab', async () => {
    const app = await openJobDetail();
    app.answerNextDialog('Delete');

    await pressButton('Delete job');

    expect(app.listOutboxEntries()).toMatchObject([{ op: 'job.delete', payload: { jobId: app.job.id } }]);
    expect(screen.getByRole('tab', { name: 'Jobs' })).toBeSelected();
  });

  test('a cancelled deletion queues nothing', async () => {
    const app = await openJobDetail();

    await pressButton('Delete job');

    expect(app.listOutboxEntries()).toEqual([]);
  });

  test('a job that another device deletes is replaced by an explanation', async () => {
    const app = await openJobDetail();

    await app.receiveChanges({ deletedIds: [app.job.id] });

    expect(screen.getByRole('heading', { name: 'This job was deleted' })).toBeOnTheScreen();
  });

  test('a manager who is demoted loses the manager actions', async () => {
    const app = await openJobDetail();

    await app.receiveChanges({ members: [buildMember({ role: 'mechanic' })] });

    expect(screen.getByRole('button', { name: 'Change status' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit job|Delete job|Write report|change items/ })).toBeNull();
  });
});
