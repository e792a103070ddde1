import {
  closeSheet,
  fillField,
  getHeading,
  pauseRequests,
  pressButtons,
  waitForText,
  waitUntilStable,
} from './controls';
import { captureState, test } from './fixtures';
import { CUSTOMER } from './sample';

test('new job', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await pressButtons(page, 'New job', 'Save job');
  await captureState(page, 'invalid');
  await fillField(page, 'Customer', 'ma');
  await captureState(page, 'customer-search');
  await fillField(page, 'Customer', 'wil');
  await pressButtons(page, CUSTOMER.name, /^Add template/);
  await captureState(page, 'service-items', getHeading(page, 'Service items'));
  await pressButtons(page, 'Collection: Not set');
  await captureState(page, 'date-picker');
  await pressButtons(page, 'Done', 'Mechanic: Unassigned');
  await captureState(page, 'mechanic-picker');
});

test('existing job', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await pressButtons(page, new RegExp(CUSTOMER.name), 'Edit job');
  await captureState(page, 'edit');
  await sample.deleteJob();
  await waitForText(page, /deleted/);
  await captureState(page, 'edit-job-deleted');
});

test('address pin', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager, permissions: [] });
  await pressButtons(page, 'New job');
  await fillField(page, 'Customer', CUSTOMER.name);
  await fillField(page, 'Address', '12 Quary Lane, Lakeside');
  const resumeRequests = await pauseRequests(page, '**/geocode');
  // Without this, the lookup times out and the job is saved before the last screenshot.
  await page.evaluate("Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }) && undefined");
  await pressButtons(page, 'Save job');
  await captureState(page, 'saving');
  resumeRequests();
  await waitForText(page, 'Confirm the location');
  await captureState(page, 'pin-confirmation');
  await closeSheet(page);
  await fillField(page, 'Address', 'The Old Boathouse behind the Lakeside Sailing Club');
  await pressButtons(page, 'Save job');
  await waitForText(page, 'Place a pin');
  await waitUntilStable(page);
  await pressButtons(page, 'Use my location');
  await captureState(page, 'pin-location-denied');
});
