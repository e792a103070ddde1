import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';
import { ErrorResponse } from '../../tests/support/StubServer';

async function submitPassword(newPassword, response = '') {
  const app = await renderSettings([/^Profile/, /^Change password/], {
    routes: { 'POST /me/password': () => response },
  });
  fireEvent.changeText(screen.getByLabelText('Current password'), 'old password');
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await pressButton('Save password');
  return app;
}

test('a password is sent with its outer spaces', async () => {
  const { server } = await submitPassword(' new password ');

  expect(server.listRequests('POST /me/password')).toMatchObject([
    { body: { currentPassword: 'old password', newPassword: ' new password ' } },
  ]);
});

test('a short password is refused beside the field', async () => {
  await submitPassword('short');

  expect(screen.getByRole('alert', { name: /Use at least 8 characters/ })).toBeOnTheScreen();
});

test('a wrong current password is reported beside the field', async () => {
  await submitPassword('new password', new ErrorResponse(400, 'INVALID_PASSWORD', 'currentPassword'));

  expect(screen.getByRole('alert', { name: /That password is not right/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Dismiss message' })).not.toBeOnTheScreen();
});
