import { closeSheet, fillField, openTab, pauseRequests, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';

test('finished jobs', async ({ sample, openDevice }) => {
  const device = await openDevice({ user: sample.manager });
  const { page } = device;
  await openTab(page, 'History');
  await captureState(page, 'list');
  await pressButtons(page, /^Date/);
  await captureState(page, 'period');
  await closeSheet(page);
  await pressButtons(page, /Imani Brooks/);
  await captureState(page, 'cancelled-job');
  await pressButtons(page, 'Back');
  const resumeRequests = await pauseRequests(page, '**/history*');
  await fillField(page, 'Search finished jobs', 'unicycle');
  await captureState(page, 'loading');
  resumeRequests();
  await waitForText(page, 'No finished jobs match');
  await captureState(page, 'no-results');
  await device.disconnectNetwork();
  await fillField(page, 'Search finished jobs', 'cargo');
  await waitForText(page, 'Recent jobs only');
  await captureState(page, 'offline');
});

test('no finished jobs', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });
  await openTab(page, 'History');
  await waitForText(page, 'No finished jobs yet');
  await captureState(page, 'empty');
});
