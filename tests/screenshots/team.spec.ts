import { closeSheet, openSetting, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';

test('members and invites', async ({ sample, openDevice }) => {
  const device = await openDevice({ user: sample.manager });
  const { page } = device;
  await device.disconnectNetwork();
  await openSetting(page, 'Members');
  await captureState(page, 'members-offline');
  await device.reconnectNetwork();
  await pressButtons(page, sample.mechanic.displayName);
  await captureState(page, 'member');
  await closeSheet(page);
  await pressButtons(page, 'Invite a member');
  await captureState(page, 'invite-role');
  await pressButtons(page, 'Mechanic');
  await waitForText(page, 'Mechanic invite');
  await captureState(page, 'invite-code');
  await closeSheet(page);
  await captureState(page, 'members');
});

test('workload', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await openSetting(page, 'Workload');
  await captureState(page, 'workload');
  await pressButtons(page, sample.mechanic.displayName);
  await captureState(page, 'workload-jobs');
});

test('no workload', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await openSetting(page, 'Workload');
  await captureState(page, 'workload-empty');
});
