import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildServiceItem } from '../../tests/support/builders';
import { openJobDetail } from '../../tests/support/openJobDetail';
import { pressButton } from '../../tests/support/renderApp';

async function typeReport(text, job) {
  const app = await openJobDetail({ job });
  await pressButton('Write report');
  fireEvent.changeText(screen.getByLabelText('Report'), text);
  return app;
}

test('a saved report appears on Job Detail', async () => {
  await typeReport('New chain fitted.');

  await pressButton('Save report');

  expect(screen.getByText('New chain fitted.')).toBeOnTheScreen();
});

test('a report starts from the ticked items', async () => {
  await typeReport('', { serviceItems: [buildServiceItem({ done: true }), buildServiceItem({ title: 'Test ride' })] });

  await pressButton('Start from ticked items');

  expect(screen.getByLabelText('Report')).toHaveDisplayValue('Work done:\n• Replace chain');
});

test('the update is based on the job as it was when the editor opened', async () => {
  const app = await typeReport('Mine');
  await app.receiveChanges({ jobs: [{ ...app.job, report: 'Theirs', version: 2 }] });

  await pressButton('Save report');

  expect(app.listOutboxEntries()).toMatchObject([
    { version: 1, payload: { changedFields: { report: 'Mine' }, baseValues: { report: '' } } },
  ]);
});

test('a report past the length limit is refused beside the field', async () => {
  await typeReport('a'.repeat(10_001));

  await pressButton('Save report');

  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
});

test('a failed save keeps the typed report', async () => {
  const { services } = await typeReport('New chain fitted.');
  services.storage.failOnce('write', 'outbox');

  await pressButton('Save report');

  expect(screen.getByDisplayValue('New chain fitted.')).toBeOnTheScreen();
});

test('Back keeps the typed report when the discard dialog is cancelled', async () => {
  await typeReport('New chain fitted.');

  await pressButton('Back');

  expect(screen.getByDisplayValue('New chain fitted.')).toBeOnTheScreen();
});

test('the typed report can be copied after the job is deleted', async () => {
  const app = await typeReport('New chain fitted.');

  await app.receiveChanges({ deletedIds: [app.job.id] });

  expect(screen.getByDisplayValue('New chain fitted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy report' })).toBeOnTheScreen();
});

test('a demotion removes Save and says why', async () => {
  const app = await typeReport('New chain fitted.');

  await app.receiveChanges({ members: [buildMember({ role: 'mechanic' })] });

  expect(screen.getByText(/no longer a manager/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save report' })).toBeNull();
});
