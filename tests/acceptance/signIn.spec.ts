import { expect, test } from '../support/browser/fixtures';
import { openSignInPage, registerThroughPages, signInThroughPages } from '../support/browser/signInPages';
import { buildRegistration } from '../support/workshop';

test('a new user registers, creates an organization and reaches the Jobs tab', async ({ openDevice }) => {
  const { page } = await openDevice();

  await registerThroughPages(page, buildRegistration('Robin Hale'));
  await page.getByRole('button', { name: 'Create organization' }).click();
  await page.getByRole('textbox', { name: 'Organization name' }).fill('Hilltop Bikes');
  await page.getByRole('button', { name: 'Create', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Jobs', selected: true })).toBeVisible();
  await expect(page.getByText('Hilltop Bikes')).toBeVisible();
});

test('a member signs in and reaches their organization', async ({ workshop, openDevice }) => {
  const { page } = await openDevice();

  await signInThroughPages(page, workshop.manager);

  await expect(page.getByText(workshop.name)).toBeVisible();
});

test('closing the sign-in page lets the user try again', async ({ workshop, openDevice }) => {
  const { page } = await openDevice();
  const popup = await openSignInPage(page);

  await popup.close();
  await signInThroughPages(page, workshop.manager);

  await expect(page.getByText(workshop.name)).toBeVisible();
});

test('a stored session opens while the server is unreachable', async ({ workshop, openDevice }) => {
  const device = await openDevice({ user: workshop.manager });

  await device.blockBackend();
  await device.page.reload();

  await expect(device.page.getByText(workshop.name)).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Sync status: No server' })).toBeVisible();
});

test('a session that opens in airplane mode syncs on reconnection', async ({ workshop, openDevice }) => {
  const device = await openDevice({ user: workshop.manager });
  await device.disconnectNetwork();
  await device.page.reload();
  await device.page.getByRole('button', { name: 'Sync status: Offline' }).waitFor();
  await workshop.applyOperations([{ op: 'organization.update', payload: { name: 'Hilltop Bikes' } }]);

  await device.reconnectNetwork();

  await expect(device.page.getByText('Hilltop Bikes')).toBeVisible();
});

test('a revoked token returns the app to Sign-in', async ({ workshop, openDevice }) => {
  const { api, password } = workshop.manager;
  const device = await openDevice({ user: workshop.manager });

  await api.sendRequest('POST', '/me/password', { currentPassword: password, newPassword: 'another password' });
  await device.page.reload();

  await expect(device.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
