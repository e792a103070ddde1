import { act, screen } from '@testing-library/react-native';

import { THEMES } from '../components/ui/theme';
import * as syncState from '../domain/syncState';
import { setThemePreference } from '../store/slices/preferences';
import { buildCustomerCreate, buildOrganization, ORG_ID } from '../tests/support/builders';
import { launchApp, pressButton, pressControl, renderApp } from '../tests/support/renderApp';
import { withholdResponse } from '../tests/support/StubServer';

const launchWithLockedKeychain = () =>
  launchApp({
    prepareServices: ({ credentials }) =>
      jest.spyOn(credentials, 'read').mockRejectedValueOnce(new Error('keychain is locked')),
  });

afterEach(() => jest.restoreAllMocks());

test('a tab opens its screen', async () => {
  await renderApp();

  await pressControl('tab', 'History');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('the header counts unsent changes while offline', async () => {
  const app = await renderApp();
  await app.setConnected(false);

  await act(() => app.getSession().sync.saveChanges([buildCustomerCreate(), buildCustomerCreate()]));

  expect(screen.getByText('Offline · 2 to send')).toBeOnTheScreen();
});

test.each(['dark', 'light'])('the %s preference selects its theme', async (scheme) => {
  const app = await renderApp();

  await act(async () => app.getSession().store.dispatch(setThemePreference(scheme)));

  expect(screen.getByText('Settings')).toHaveStyle({ color: THEMES[scheme].colors.textSecondary });
});

test('Try again opens a session that was unreadable', async () => {
  await launchWithLockedKeychain();

  await pressButton('Try again');

  expect(await screen.findByText('Organizations')).toBeOnTheScreen();
});

test('an unreadable session is read again on foreground', async () => {
  const { services } = await launchWithLockedKeychain();

  await act(async () => services.appState.setForeground(true));

  expect(await screen.findByText('Organizations')).toBeOnTheScreen();
});

test('a skeleton shows during the first snapshot', async () => {
  await launchApp({ routes: { [`GET /orgs/${ORG_ID}/jobs`]: withholdResponse } });

  await pressButton(/Canal Street Cycles/);

  expect(screen.getByLabelText('Loading jobs')).toBeOnTheScreen();
});

test('Try again loads a first snapshot that failed', async () => {
  const { server } = await launchApp();
  server.isReachable = false;
  await pressButton(/Canal Street Cycles/);
  await screen.findByText('Jobs could not be loaded');
  server.isReachable = true;

  await pressButton('Try again');

  expect(screen.queryByText('Jobs could not be loaded')).not.toBeOnTheScreen();
});

test('the screens recover from a render error with the outbox intact', async () => {
  const app = await renderApp();
  await act(() => app.getSession().sync.saveChanges([buildCustomerCreate()]));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatSyncState = jest.spyOn(syncState, 'formatSyncState').mockImplementation(() => {
    throw new Error('injected render error');
  });
  await app.setConnected(false);
  formatSyncState.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Offline · 1 to send')).toBeOnTheScreen();
});

test('the header shows a rename from another device', async () => {
  const app = await renderApp();

  await app.receiveChanges({ organization: buildOrganization({ name: 'Hilltop Bikes' }) });

  expect(screen.getByText('Hilltop Bikes')).toBeOnTheScreen();
});
