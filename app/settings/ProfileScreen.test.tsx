import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../tests/support/builders';
import { pressButton } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';

async function editName(displayName) {
  const routes = { 'PATCH /me': ({ body }) => ({ user: buildUser(body), organizations: [] }) };
  const app = await renderSettings([/^Profile/], { routes });
  fireEvent.changeText(screen.getByLabelText('Name'), displayName);
  return app;
}

test('a saved name appears on the profile card', async () => {
  await editName('Mia Reed');

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Profile, Mia Reed, Manager' })).toBeOnTheScreen();
});

test('saving offline says so and keeps the typed name', async () => {
  const app = await editName('Mia Reed');
  await app.setConnected(false);

  await pressButton('Save');

  expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mia Reed')).toBeOnTheScreen();
});
