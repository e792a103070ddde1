import { registerUser } from '../../dev/seed/apiUser';
import { buildRegistration } from '../support/workshop';
import { fillField, openSetting, pauseRequests, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';
import { MANAGER_NAME, ORGANIZATION_NAME } from './sample';

test('first organization', async ({ urls, openDevice }) => {
  const user = await registerUser(urls.apiUrl, buildRegistration(MANAGER_NAME));
  const device = await openDevice({ user, organizationName: null });
  const { page } = device;
  await waitForText(page, 'Welcome to Spokeday');
  await captureState(page, 'picker-empty');
  await pressButtons(page, 'Enter invite code');
  await captureState(page, 'join');
  await fillField(page, 'Invite code', 'WWWWMMMM');
  await pressButtons(page, 'Join');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'join-rejected');
  await pressButtons(page, 'Back', 'Create organization', 'Create');
  await device.disconnectNetwork();
  await captureState(page, 'create-invalid-offline');
  await device.reconnectNetwork();
  await fillField(page, 'Organization name', ORGANIZATION_NAME);
  await pauseRequests(page, '**/orgs');
  await pressButtons(page, 'Create');
  await captureState(page, 'create-saving');
});

test('opening an organization', async ({ workshop, openDevice }) => {
  const device = await openDevice({ user: workshop.manager, organizationName: null });
  const { page } = device;
  await waitForText(page, ORGANIZATION_NAME);
  await captureState(page, 'picker');
  const resumeRequests = await pauseRequests(page, '**/orgs/*/jobs*');
  await pressButtons(page, ORGANIZATION_NAME);
  await page.getByLabel('Loading jobs').waitFor();
  await captureState(page, 'jobs-loading');
  await device.blockBackend();
  resumeRequests();
  await waitForText(page, 'Jobs could not be loaded');
  await captureState(page, 'jobs-error');
  await openSetting(page, 'Switch organization');
  await waitForText(page, 'this list may be out of date');
  await captureState(page, 'picker-error');
});
