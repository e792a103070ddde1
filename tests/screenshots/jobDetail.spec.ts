import { getHeading, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';
import { CUSTOMER } from './sample';

const JOB_CARD_LABEL = new RegExp(CUSTOMER.name);

test('sections', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await pressButtons(page, JOB_CARD_LABEL);
  await captureState(page, 'top');
  await captureState(page, 'checklist', getHeading(page, 'Checklist'));
  await captureState(page, 'timeline', getHeading(page, 'Timeline'));
  await pressButtons(page, 'Show all 6 notes');
  await captureState(page, 'notes');
  await pressButtons(page, 'Back', 'Delete job');
  await captureState(page, 'delete-confirmation');
  await pressButtons(page, 'Cancel');
  await sample.deleteJob();
  await waitForText(page, 'This job was deleted');
  await captureState(page, 'job-deleted');
});

test('text and report', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await pressButtons(page, JOB_CARD_LABEL, 'Text');
  await captureState(page, 'text');
  await pressButtons(page, 'Back', 'Write report');
  await captureState(page, 'report');
  await pressButtons(page, 'Start from ticked items');
  await sample.deleteJob();
  await waitForText(page, 'This job was deleted');
  await captureState(page, 'report-job-deleted');
});

test('job with only a customer name', async ({ workshop, openDevice }) => {
  await workshop.createJob({ customer: { name: CUSTOMER.name } });
  const { page } = await openDevice({ user: workshop.manager });
  await pressButtons(page, JOB_CARD_LABEL);
  await captureState(page, 'empty');
});
