import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '../../constants/rules.generated';
import { buildCustomer, buildJob } from '../../tests/support/builders';
import { pressButton, pressControl, renderApp } from '../../tests/support/renderApp';

const GEOCODED_PIN = { lat: 44.5, lng: -73.2 };

const nora = buildCustomer({
  name: 'Nora Whitfield',
  phone: '(802) 555-0142',
  email: 'nora@example.com',
  address: '12 Quarry Lane',
});
const daniel = buildCustomer({ name: 'Daniel Cho' });

const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const buildMaxCustomers = () =>
  Array.from({ length: LIMITS.MAX_CUSTOMERS }, (_, index) => buildCustomer({ name: `Rider ${index}` }));

async function openCustomers({ role, ...snapshot } = {}) {
  const routes = { 'POST /geocode': () => ({ status: 'matched', ...GEOCODED_PIN, candidates: [] }) };
  const app = await renderApp({ role, routes, snapshot: { customers: [nora, daniel], ...snapshot } });
  await pressControl('tab', 'Settings');
  await pressButton(/^Customers, /);
  return app;
}

async function openNora(options) {
  const app = await openCustomers(options);
  await pressButton(/^Nora Whitfield, /);
  return app;
}

describe('list', () => {
  test('search leaves only the matching customers', async () => {
    await openCustomers();

    await typeText('Search customers', '555-0142');

    expect(screen.getByText('Nora Whitfield')).toBeOnTheScreen();
    expect(screen.queryByText('Daniel Cho')).toBeNull();
  });

  test('a search without matches says so', async () => {
    await openCustomers();

    await typeText('Search customers', 'zzz');

    expect(screen.getByText('No customers found')).toBeOnTheScreen();
  });

  test('an empty list offers a manager Add and Import', async () => {
    await openCustomers({ customers: [] });

    expect(screen.getAllByRole('button', { name: /^(Add customer|Import from CSV)$/ })).toHaveLength(2);
  });

  test('a mechanic cannot add or import', async () => {
    await openCustomers({ role: 'mechanic', customers: [] });

    expect(screen.queryByRole('button', { name: /New customer|Add customer|Import/ })).toBeNull();
  });

  test('only the first rows of MAX_CUSTOMERS are rendered', async () => {
    await openCustomers({ customers: buildMaxCustomers() });

    expect(screen.getAllByText(/^Rider \d+$/).length).toBeLessThan(50);
  });
});

describe('detail', () => {
  test.each([
    ['Call', 'openDialer', nora.phone],
    ['Write email', 'openEmail', nora.email],
    ['Directions', 'openDirections', { address: nora.address, lat: null, lng: null }],
  ])('%s hands the detail to links.%s', async (label, methodName, expectedArgument) => {
    const { services } = await openNora();

    await pressButton(label);

    expect(services.links[methodName]).toHaveBeenCalledWith(expectedArgument);
  });

  test('New job starts with the customer chosen', async () => {
    await openNora();

    await pressButton('New job');

    expect(screen.getByRole('button', { name: 'Change customer, Nora Whitfield' })).toBeOnTheScreen();
  });

  test('a mechanic has no button that changes data', async () => {
    await openNora({ role: 'mechanic' });

    expect(screen.queryByRole('button', { name: /Edit customer|Delete customer|New job/ })).toBeNull();
  });

  test('deleting a customer with jobs is refused with the count', async () => {
    const app = await openNora({ jobs: [buildJob({ customerId: nora.id }), buildJob({ customerId: nora.id })] });

    await pressButton('Delete customer');

    expect(app.services.dialogs.showDialog).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('has 2 jobs'), buttons: [] }),
    );
  });

  test('a confirmed deletion is queued', async () => {
    const app = await openNora();
    app.answerNextDialog('Delete');

    await pressButton('Delete customer');

    expect(app.listOutboxEntries()).toMatchObject([{ op: 'customer.delete', payload: { customerId: nora.id } }]);
  });

  test('a cancelled deletion changes nothing', async () => {
    const app = await openNora();

    await pressButton('Delete customer');

    expect(app.listOutboxEntries()).toEqual([]);
  });

  test('a deletion on another device is explained', async () => {
    const app = await openNora();

    await app.receiveChanges({ deletedIds: [nora.id] });

    expect(screen.getByText('This customer was deleted')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('a new customer is saved with the geocoded pin', async () => {
    const app = await openCustomers();
    await pressButton('New customer');
    await typeText('Name', 'Theo Brandt');
    await typeText('Address', '35 Market Street');

    await pressButton('Save customer');

    expect(app.listOutboxEntries()).toMatchObject([
      { op: 'customer.create', payload: { name: 'Theo Brandt', address: '35 Market Street', ...GEOCODED_PIN } },
    ]);
  });

  test('a known phone number gets a warning', async () => {
    await openCustomers();
    await pressButton('New customer');

    await typeText('Phone', '802 555 0142');

    expect(screen.getByText('Nora Whitfield already has this number.')).toBeOnTheScreen();
  });

  test('an edit sends only the changed field', async () => {
    const app = await openNora();
    await pressButton('Edit customer');
    await typeText('Email', '');

    await pressButton('Save customer');

    expect(app.listOutboxEntries()[0].payload.changedFields).toEqual({ email: null });
  });

  test('a customer who is deleted meanwhile is saved again with the typed text', async () => {
    const app = await openNora();
    await pressButton('Edit customer');
    await typeText('Name', 'Nora Brandt');
    await app.receiveChanges({ deletedIds: [nora.id] });

    await pressButton('Save customer');

    expect(app.listOutboxEntries()).toMatchObject([{ op: 'customer.create', payload: { name: 'Nora Brandt' } }]);
  });

  test('MAX_CUSTOMERS is stated before anything is typed', async () => {
    await openCustomers({ customers: buildMaxCustomers() });

    await pressButton('New customer');

    expect(screen.getByText(/limit of 25,000 customers/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save customer' })).toBeDisabled();
  });
});
