import { fillField, getHeading, openSetting, openTab, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';

test('organization and data', async ({ workshop, openDevice }) => {
  const device = await openDevice({ user: workshop.manager });
  const { page } = device;
  await openTab(page, 'Settings');
  await captureState(page, 'top');
  await captureState(page, 'bottom', getHeading(page, 'Account'));
  await pressButtons(page, 'Organization settings');
  await captureState(page, 'organization');
  await pressButtons(page, 'Back', 'Export data');
  await captureState(page, 'export');
  await device.disconnectNetwork();
  await pressButtons(page, 'Export jobs');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'export-offline');
});

test('desktop link', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await openSetting(page, 'Desktop link');
  await waitForText(page, 'No tokens yet');
  await captureState(page, 'desktop-empty');
  await pressButtons(page, 'New token', 'Create token');
  await captureState(page, 'token-invalid');
  await fillField(page, 'Token name', 'Front desk computer beside the workshop door');
  await pressButtons(page, 'Create token');
  await waitForText(page, 'I have saved it');
  await captureState(page, 'token');
  await pressButtons(page, 'I have saved it');
  await captureState(page, 'desktop');
});
