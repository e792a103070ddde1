import { screen } from '@testing-library/react-native';

import { buildOrganization } from '../../tests/support/builders';
import { launchApp, pressButton } from '../../tests/support/renderApp';
import { withholdResponse } from '../../tests/support/StubServer';

test("each organization shows the user's role", async () => {
  const organizations = [
    { ...buildOrganization(), role: 'manager' },
    { ...buildOrganization({ id: 'other', name: 'Hilltop Bikes' }), role: 'mechanic' },
  ];

  await launchApp({ organizations });

  expect(await screen.findByLabelText('Canal Street Cycles, Manager')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hilltop Bikes, Mechanic')).toBeOnTheScreen();
});

test('choosing an organization opens its Jobs tab', async () => {
  await launchApp();

  await pressButton(/Canal Street Cycles/);

  expect(screen.getByRole('tab', { name: 'Jobs' })).toBeSelected();
});

test('a user without organizations can create or join one', async () => {
  await launchApp({ organizations: [] });

  expect(await screen.findByRole('button', { name: 'Create organization' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter invite code' })).toBeOnTheScreen();
});

test('a skeleton shows until the account is loaded', async () => {
  await launchApp({ routes: { 'GET /me': withholdResponse } });

  expect(screen.getByLabelText('Loading organizations')).toBeOnTheScreen();
});

test('the stored list stays, with a warning, while offline', async () => {
  const app = await launchApp();

  await app.setConnected(false);

  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('Canal Street Cycles')).toBeOnTheScreen();
});
