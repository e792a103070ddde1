import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressButtonTwice } from '../../tests/support/renderApp';
import { ErrorResponse, withholdResponse } from '../../tests/support/StubServer';

const launchSignedOut = (routes = {}) =>
  launchApp({ routes, prepareServices: ({ credentials }) => credentials.clear() });

test('signing in opens the organization picker', async () => {
  await launchSignedOut();

  await pressButton('Sign in');

  expect(await screen.findByText('Canal Street Cycles')).toBeOnTheScreen();
});

test('the button is busy while the code is exchanged', async () => {
  await launchSignedOut({ 'POST /auth/session': withholdResponse });

  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('a double tap opens the browser once', async () => {
  const { services } = await launchSignedOut();

  await pressButtonTwice('Sign in');

  expect(services.signIn.requestAuthorization).toHaveBeenCalledTimes(1);
});

test('closing the browser returns to the button without an error', async () => {
  const { services } = await launchSignedOut();
  services.signIn.requestAuthorization.mockResolvedValue(null);

  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('an unreachable server is reported', async () => {
  const { server } = await launchSignedOut();
  server.isReachable = false;

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
});

test('a 401 returns to sign-in with an explanation', async () => {
  await launchApp({ routes: { 'GET /me': () => new ErrorResponse(401, 'UNAUTHENTICATED') } });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
