import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '../../constants/rules.generated';
import { buildCustomer, buildJob, buildMember, buildTemplate, USER_ID } from '../../tests/support/builders';
import { USER_COORDINATES } from '../../tests/support/fakeMap';
import { pressButton, pressButtonTwice, pressControl, renderApp } from '../../tests/support/renderApp';

const NORA_LOCATION = { address: '12 Quarry Lane', lat: 44.48, lng: -73.18 };
const GEOCODED_PIN = { lat: 44.5, lng: -73.2 };
const MATCHED = { status: 'matched', ...GEOCODED_PIN, candidates: [] };

const nora = buildCustomer({ name: 'Nora Whitfield', phone: '(802) 555-0142', ...NORA_LOCATION });
const job = buildJob({ customerId: nora.id, bike: 'Trek', collectionAt: new Date().toISOString(), ...NORA_LOCATION });
const tuneUp = buildTemplate({ name: 'Tune-up', itemTitles: ['Adjust brakes', 'Index gears'] });

const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const getLastPayload = (app) => app.listOutboxEntries().at(-1).payload;

function renderWorkshop({ snapshot, geocode = () => MATCHED } = {}) {
  return renderApp({
    snapshot: { customers: [nora], jobs: [job], templates: [tuneUp], ...snapshot },
    routes: { 'POST /geocode': geocode },
  });
}

async function startJob(customerText, options) {
  const app = await renderWorkshop(options);
  await pressButton('New job');
  await typeText('Customer', customerText);
  return app;
}

async function startJobForNora(options) {
  const app = await startJob('whit', options);
  await pressButton(/^Nora Whitfield, \(802\)/);
  return app;
}

async function editJob(options) {
  const app = await renderWorkshop(options);
  await pressButton(/Nora Whitfield/);
  await pressButton('Edit job');
  return app;
}

describe('customer', () => {
  test('a name alone creates a customer and their job', async () => {
    const app = await startJob('Theo Brandt');

    await pressButton('Save job');

    expect(app.listOutboxEntries()).toMatchObject([
      { op: 'customer.create', payload: { name: 'Theo Brandt' } },
      { op: 'job.create' },
    ]);
  });

  test('an existing customer supplies the address, the pin and their last bike', async () => {
    const app = await startJobForNora();

    await pressButton('Save job');

    expect(app.listOutboxEntries()).toMatchObject([
      { op: 'job.create', payload: { customerId: nora.id, bike: 'Trek', ...NORA_LOCATION } },
    ]);
  });

  test('choosing a customer keeps a typed bike', async () => {
    await startJob('whit');
    await typeText('Bike', 'Brompton');

    await pressButton(/^Nora Whitfield, \(802\)/);

    expect(screen.getByLabelText('Bike')).toHaveDisplayValue('Brompton');
  });

  test('Change removes the address that came from the customer', async () => {
    await startJobForNora();

    await pressButton(/^Change customer/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
  });

  test('choosing the same customer again keeps the pin that was placed for the job', async () => {
    const app = await editJob({ snapshot: { jobs: [{ ...job, ...GEOCODED_PIN }] } });
    await pressButton(/^Change customer/);
    await typeText('Customer', 'whit');
    await pressButton(/^Nora Whitfield, \(802\)/);
    await typeText('Bike', 'Brompton');

    await pressButton('Save job');

    expect(getLastPayload(app).changedFields).toEqual({ bike: 'Brompton' });
  });

  test('a known phone number offers its customer', async () => {
    await startJob('Mrs W');
    await typeText('Phone', '+1 802 555 0142');

    await pressButton('Use them');

    expect(screen.getByRole('button', { name: 'Change customer, Nora Whitfield' })).toBeOnTheScreen();
  });

  test('a customer who is deleted meanwhile is saved again', async () => {
    const app = await startJobForNora({ snapshot: { jobs: [] } });
    await app.receiveChanges({ deletedIds: [nora.id] });

    await pressButton('Save job');

    expect(app.listOutboxEntries()).toMatchObject([
      { op: 'customer.create', payload: { name: nora.name, phone: nora.phone } },
      { op: 'job.create' },
    ]);
  });
});

describe('fields', () => {
  test.each([
    ['Customer', ' ', 'Enter the customer’s name.'],
    ['Email', 'theo@', 'Enter an email address like name@example.com.'],
    ['Bike', 'x'.repeat(LIMITS.MAX_NAME_LENGTH + 1), 'This is too long. Use 200 characters or fewer.'],
  ])('an invalid %s is refused beside its field', async (label, text, expectedMessage) => {
    const app = await startJob('Theo Brandt');
    await typeText(label, text);

    await pressButton('Save job');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.listOutboxEntries()).toEqual([]);
  });

  test('a picked time is saved without its seconds', async () => {
    const app = await startJob('Theo Brandt');
    await pressButton('Drop-off: Not set');
    const [pickerProps] = app.services.DateTimePicker.mock.lastCall;
    await act(async () => pickerProps.onConfirm(new Date('2027-01-15T16:30:42Z')));

    await pressButton('Save job');

    expect(getLastPayload(app).dropoffAt).toBe('2027-01-15T16:30:00.000Z');
  });

  test('the chosen mechanic is assigned', async () => {
    const app = await startJob('Theo Brandt');
    await pressButton('Mechanic: Unassigned');
    await pressControl('radio', /^Mia Okafor/);

    await pressButton('Save job');

    expect(getLastPayload(app).assignedMechanicId).toBe(USER_ID);
  });

  test('a template that is tapped twice adds its items once', async () => {
    const app = await startJob('Theo Brandt');
    await pressButton('Add template Tune-up');
    await pressButton('Add template Tune-up');

    await pressButton('Save job');

    expect(getLastPayload(app).serviceItems).toMatchObject([{ title: 'Adjust brakes' }, { title: 'Index gears' }]);
  });

  test('a template that exceeds MAX_SERVICE_ITEMS_PER_JOB is refused', async () => {
    const itemTitles = Array.from({ length: LIMITS.MAX_SERVICE_ITEMS_PER_JOB }, (_, index) => `Step ${index}`);
    await startJob('Theo Brandt', { snapshot: { templates: [buildTemplate({ name: 'Rebuild', itemTitles })] } });
    await pressButton('Add item');

    await pressButton('Add template Rebuild');

    expect(screen.getByText('A checklist holds up to 200 items. Delete 1 item to make room.')).toBeOnTheScreen();
    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });
});

describe('address', () => {
  test('a changed address gets the geocoded pin', async () => {
    const app = await editJob();
    await typeText('Address', '48 Ferry Road');

    await pressButton('Save job');

    expect(getLastPayload(app).changedFields).toEqual({ address: '48 Ferry Road', ...GEOCODED_PIN });
  });

  test('an address that is changed offline loses the old pin', async () => {
    const app = await editJob();
    await app.setConnected(false);
    await typeText('Address', '48 Ferry Road');

    await pressButton('Save job');

    expect(getLastPayload(app).changedFields).toEqual({ address: '48 Ferry Road', lat: null, lng: null });
  });

  test('an unknown address can be saved without a pin', async () => {
    const app = await startJob('Theo Brandt', { geocode: () => ({ status: 'notFound', candidates: [] }) });
    await typeText('Address', '1 Nowhere Street');
    await pressButton('Save job');

    await pressButton('Save without a pin');

    expect(getLastPayload(app)).toMatchObject({ address: '1 Nowhere Street', lat: null, lng: null });
  });

  test('an adjusted pin is saved', async () => {
    const app = await editJob();
    await pressButton('Adjust pin');
    await pressButton('Use my location');
    await pressButton('Use this pin');

    await pressButton('Save job');

    expect(getLastPayload(app).changedFields).toEqual({ address: nora.address, ...USER_COORDINATES });
  });

  test('a form that is discarded during geocoding is not saved', async () => {
    let sendResponse;
    const app = await startJob('Theo Brandt', { geocode: () => new Promise((resolve) => (sendResponse = resolve)) });
    await typeText('Address', '48 Ferry Road');
    await pressButton('Save job');
    app.answerNextDialog('Discard');
    await pressButton('Back');

    await act(async () => sendResponse(MATCHED));

    expect(app.listOutboxEntries()).toEqual([]);
  });
});

describe('saving', () => {
  test('an edit sends only the changed field', async () => {
    const app = await editJob();
    await pressButton('Clear Collection');

    await pressButton('Save job');

    expect(getLastPayload(app).changedFields).toEqual({ collectionAt: null });
  });

  test('a double tap creates one job', async () => {
    const app = await startJobForNora();

    await pressButtonTwice('Save job');

    expect(app.listOutboxEntries()).toHaveLength(1);
  });

  test('a retry after a partly failed write creates one customer and one job', async () => {
    const app = await startJob('Theo Brandt');
    app.services.storage.failOnce('write', 'outbox/2');
    await pressButton('Save job');

    await pressButton('Save job');

    expect(app.listOutboxEntries().map(({ op }) => op)).toEqual(['customer.create', 'job.create']);
  });

  test('the confirmation says where a job without dates is listed', async () => {
    await startJob('Theo Brandt');

    await pressButton('Save job');

    expect(screen.getByText('Listed under Unscheduled, in scope All')).toBeOnTheScreen();
  });

  test('View in the confirmation opens the new job', async () => {
    await startJob('Theo Brandt');
    await typeText('Requirements', 'Fit mudguards');
    await pressButton('Save job');

    await pressButton('View');

    expect(screen.getByText('Fit mudguards')).toBeOnTheScreen();
  });

  test('Back keeps the typed text when the discard dialog is cancelled', async () => {
    await startJob('Theo Brandt');

    await pressButton('Back');

    expect(screen.getByDisplayValue('Theo Brandt')).toBeOnTheScreen();
  });

  test('Back leaves an untouched form without asking', async () => {
    await editJob();

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Save job' })).toBeNull();
  });

  test('a job that is deleted meanwhile is booked again with the typed text', async () => {
    const app = await editJob();
    await typeText('Requirements', 'Fit mudguards');
    await app.receiveChanges({ deletedIds: [job.id] });
    await screen.findByText(/Someone deleted this job/);

    await pressButton('Save job');

    expect(app.listOutboxEntries()).toMatchObject([{ op: 'job.create', payload: { requirements: 'Fit mudguards' } }]);
  });

  test('a demoted user keeps the form and cannot save it', async () => {
    const member = buildMember();
    const app = await startJob('Theo Brandt', { snapshot: { members: [member] } });

    await app.receiveChanges({ members: [{ ...member, role: 'mechanic' }] });

    expect(screen.getByDisplayValue('Theo Brandt')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save job' })).toBeDisabled();
  });
});
