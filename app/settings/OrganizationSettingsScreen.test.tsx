import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember } from '../../tests/support/builders';
import { pressButton, pressControl } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';

test('a rename is queued without the untouched scope', async () => {
  const app = await renderSettings([/^Organization settings/]);
  fireEvent.changeText(screen.getByLabelText('Organization name'), ' Hilltop Bikes ');

  await pressButton('Save');

  expect(app.listOutboxEntries().map(({ payload }) => payload)).toEqual([{ name: 'Hilltop Bikes' }]);
});

test('a new default scope is queued without the untouched name', async () => {
  const app = await renderSettings([/^Organization settings/, /^Default scope/]);
  await pressControl('radio', /^Customer/);

  await pressButton('Save');

  expect(app.listOutboxEntries().map(({ payload }) => payload)).toEqual([{ defaultScope: 'customer' }]);
});

test('a failed write keeps the typed name', async () => {
  const app = await renderSettings([/^Organization settings/]);
  fireEvent.changeText(screen.getByLabelText('Organization name'), 'Hilltop Bikes');
  app.services.storage.failOnce('write', 'outbox/');

  await pressButton('Save');

  expect(screen.getByDisplayValue('Hilltop Bikes')).toBeOnTheScreen();
});

test('a demoted user keeps the typed name and cannot save it', async () => {
  const app = await renderSettings([/^Organization settings/]);
  fireEvent.changeText(screen.getByLabelText('Organization name'), 'Hilltop Bikes');

  await app.receiveChanges({ members: [buildMember({ role: 'mechanic' })] });

  expect(screen.getByDisplayValue('Hilltop Bikes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
