import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrganization } from '../../tests/support/builders';
import { launchApp, pressButton, pressButtonTwice } from '../../tests/support/renderApp';

async function fillForm(name) {
  const routes = { 'POST /orgs': () => ({ ...buildOrganization(), role: 'manager' }) };
  const app = await launchApp({ organizations: [], routes });
  await pressButton('Create organization');
  fireEvent.changeText(screen.getByLabelText('Organization name'), name);
  return app;
}

test('a created organization opens on its Jobs tab', async () => {
  const { server } = await fillForm('Canal Street Cycles');

  await pressButton('Create');

  expect(server.listRequests('POST /orgs')).toMatchObject([{ body: { name: 'Canal Street Cycles' } }]);
  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeSelected();
});

test('a double tap creates one organization', async () => {
  const { server } = await fillForm('Canal Street Cycles');

  await pressButtonTwice('Create');

  expect(server.listRequests('POST /orgs')).toHaveLength(1);
});

test('a blank name is refused beside the field', async () => {
  await fillForm('  ');

  await pressButton('Create');

  expect(screen.getByText('Enter a name for the organization.')).toBeOnTheScreen();
});

test('a failed request keeps the typed name', async () => {
  const app = await fillForm('Hilltop Bikes');
  await app.setConnected(false);

  await pressButton('Create');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByDisplayValue('Hilltop Bikes')).toBeOnTheScreen();
});

test('Back keeps the form when the discard dialog is cancelled', async () => {
  await fillForm('Hilltop Bikes');

  await pressButton('Back');

  expect(screen.getByDisplayValue('Hilltop Bikes')).toBeOnTheScreen();
});

test('Back leaves the form after Discard', async () => {
  const app = await fillForm('Hilltop Bikes');
  app.answerNextDialog('Discard');

  await pressButton('Back');

  expect(screen.getByText('Welcome to Spokeday')).toBeOnTheScreen();
});
