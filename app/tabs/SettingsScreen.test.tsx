import { screen } from '@testing-library/react-native';

import { ORG_ID } from '../../tests/support/builders';
import { pressButton, pressControl } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';

const MANAGER_ROW_NAMES =
  /^(Members|Organization settings|Workload|Service templates|Import customers|Export data|Desktop link),/;

test('a manager sees every management row', async () => {
  await renderSettings([]);

  expect(screen.getAllByRole('button', { name: MANAGER_ROW_NAMES })).toHaveLength(7);
});

test('a mechanic sees no management row', async () => {
  await renderSettings([], { role: 'mechanic' });

  expect(screen.queryAllByRole('button', { name: MANAGER_ROW_NAMES })).toHaveLength(0);
});

test('the organization can be switched when its workspace fails to load', async () => {
  await renderSettings([/^Switch organization/], { routes: { [`GET /orgs/${ORG_ID}/jobs`]: undefined } });

  expect(screen.getByRole('heading', { name: 'Organizations' })).toBeOnTheScreen();
});

test('the chosen theme is stored', async () => {
  const app = await renderSettings([]);

  await pressControl('radio', 'Light');

  expect(app.getSession().store.getState().preferences.theme).toBe('light');
});

test('Sync now reports a success', async () => {
  await renderSettings([]);

  await pressButton('Sync now');

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
});

test('Sync now reports a failure', async () => {
  const app = await renderSettings([]);
  await app.setConnected(false);

  await pressButton('Sync now');

  expect(await screen.findByText('Sync did not finish')).toBeOnTheScreen();
});
