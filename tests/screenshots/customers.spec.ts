import { chooseFile, closeSheet, fillField, openSetting, pauseRequests, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';
import { CUSTOMER } from './sample';

const buildCsvFile = (text: string) => ({
  name: 'customers exported from the front desk computer.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

test('list, detail and editor', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await openSetting(page, 'Customers');
  await captureState(page, 'list');
  await pressButtons(page, CUSTOMER.name);
  await captureState(page, 'detail');
  await pressButtons(page, 'Edit customer');
  await captureState(page, 'editor');
  await pressButtons(page, 'Back', 'Back');
  await fillField(page, 'Search customers', 'nobody');
  await captureState(page, 'no-results');
  await pressButtons(page, 'New customer');
  await fillField(page, 'Phone', CUSTOMER.phone);
  await fillField(page, 'Email', 'not an email');
  await pressButtons(page, 'Save customer');
  await captureState(page, 'editor-invalid');
});

test('last customer deleted', async ({ workshop, openDevice }) => {
  const customerId = await workshop.createCustomer(CUSTOMER);
  const { page } = await openDevice({ user: workshop.manager });
  await openSetting(page, 'Customers');
  await pressButtons(page, CUSTOMER.name);
  await workshop.applyOperations([{ op: 'customer.delete', payload: { customerId } }]);
  await waitForText(page, 'This customer was deleted');
  await captureState(page, 'deleted');
  await pressButtons(page, 'Back');
  await captureState(page, 'empty');
});

test('import', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await openSetting(page, 'Import customers');
  await captureState(page, 'import');
  await chooseFile(page, 'Choose a CSV file', buildCsvFile(''));
  await page.getByRole('alert').waitFor();
  await captureState(page, 'import-error');
  const resumeRequests = await pauseRequests(page, '**/import*');
  const row = `${CUSTOMER.name},${CUSTOMER.phone},${CUSTOMER.email},"${CUSTOMER.address}"`;
  const rows = ['Name,Phone,Email,Address', row, row, ',555-0199,,'];
  await chooseFile(page, 'Choose a CSV file', buildCsvFile(rows.join('\n')));
  await captureState(page, 'import-loading');
  resumeRequests();
  await waitForText(page, 'Import 1 customer');
  await captureState(page, 'import-review');
  await pressButtons(page, 'Name');
  await captureState(page, 'import-columns');
  await closeSheet(page);
  await pressButtons(page, 'Import 1 customer');
  await waitForText(page, '1 customer added');
  await captureState(page, 'import-done');
});
