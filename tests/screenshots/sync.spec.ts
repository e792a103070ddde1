import { chooseFile, fillField, getHeading, openTab, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';
import { CUSTOMER, NOTE_BODY, PHOTO_PATH } from './sample';

test('queued and flagged entries', async ({ sample, openDevice }) => {
  const device = await openDevice({ user: sample.manager, permissions: ['camera'] });
  const { page } = device;
  await pressButtons(page, /^Sync status/);
  await captureState(page, 'empty');
  await device.disconnectNetwork();
  await pressButtons(page, 'Back', 'Note');
  await fillField(page, 'Your note', NOTE_BODY);
  await pressButtons(page, 'Save note', 'Photo');
  await chooseFile(page, 'Take photo', PHOTO_PATH);
  await pressButtons(page, 'Add 1 photo', 'Dismiss message');
  await captureState(page, 'jobs-offline', page.getByRole('radiogroup', { name: 'Date range' }));
  await pressButtons(page, /^Sync status/);
  await captureState(page, 'queued');
  await sample.deleteJob();
  await device.reconnectNetwork();
  await waitForText(page, 'Could not be sent');
  await captureState(page, 'flagged');
  await pressButtons(page, 'Back');
  await captureState(page, 'jobs-flagged');
  await openTab(page, 'Settings');
  await captureState(page, 'settings-flagged', getHeading(page, 'Sync'));
});

test('overwrite notice', async ({ workshop, sample, openDevice }) => {
  const { job, manager } = sample;
  const device = await openDevice({ user: manager });
  const { page } = device;
  await device.disconnectNetwork();
  await pressButtons(page, new RegExp(CUSTOMER.name), 'Write report');
  await fillField(page, 'Report', NOTE_BODY);
  await pressButtons(page, 'Save report');
  const payload = {
    jobId: job.id,
    changedFields: { report: 'Fitted a new wheel.' },
    baseValues: { report: job.report },
  };
  await workshop.applyOperations([{ op: 'job.update', version: job.version, payload }]);
  await device.reconnectNetwork();
  await waitForText(page, 'was overwritten');
  await captureState(page, 'overwrite-toast');
  await pressButtons(page, /^Sync status/);
  await captureState(page, 'overwrite');
});
