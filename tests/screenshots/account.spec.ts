import { fillField, openSetting, pauseRequests, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';

test('profile and security', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await openSetting(page, 'Profile');
  await captureState(page, 'profile');
  await pressButtons(page, 'Change password', 'Save password');
  await captureState(page, 'password-invalid');
  await pressButtons(page, 'Back', 'New recovery code');
  await fillField(page, 'Your password', workshop.manager.password);
  const resumeRequests = await pauseRequests(page, '**/recovery-code');
  await pressButtons(page, 'Create new code');
  await captureState(page, 'recovery-code-saving');
  resumeRequests();
  await waitForText(page, 'Your new recovery code');
  await captureState(page, 'recovery-code');
});

test('deletion', async ({ workshop, openDevice }) => {
  const device = await openDevice({ user: workshop.manager });
  const { page } = device;
  await device.blockBackend();
  await openSetting(page, 'Profile');
  await pressButtons(page, 'Delete account');
  await waitForText(page, 'Your account could not be checked');
  await captureState(page, 'delete-error');
  await device.unblockBackend();
  await pressButtons(page, 'Try again');
  await waitForText(page, 'This cannot be undone');
  await captureState(page, 'delete');
});

test('deletion by the only manager of a team', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await openSetting(page, 'Profile');
  const resumeRequests = await pauseRequests(page, '**/members');
  await pressButtons(page, 'Delete account');
  await captureState(page, 'delete-loading');
  resumeRequests();
  await waitForText(page, 'a team depends on you');
  await captureState(page, 'delete-blocked');
});
