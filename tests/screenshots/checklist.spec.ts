import { closeSheet, openSetting, pressButtons } from './controls';
import { captureState, test } from './fixtures';
import { CUSTOMER } from './sample';

test('checklist and templates', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await pressButtons(page, 'Checklist');
  await captureState(page, 'items');
  await pressButtons(page, 'Edit items');
  await captureState(page, 'editing');
  await pressButtons(page, 'Rename Bleed brakes');
  await captureState(page, 'rename');
  await closeSheet(page);
  await pressButtons(page, 'Back');
  await openSetting(page, 'Service templates');
  await captureState(page, 'templates');
  await pressButtons(page, /^Annual service/);
  await captureState(page, 'template-editor');
});

test('no items or templates', async ({ workshop, openDevice }) => {
  await workshop.createJob({ customer: CUSTOMER });
  const { page } = await openDevice({ user: workshop.manager });
  await pressButtons(page, 'Checklist');
  await captureState(page, 'empty');
  await pressButtons(page, 'Back');
  await openSetting(page, 'Service templates');
  await captureState(page, 'templates-empty');
  await pressButtons(page, 'New template', 'Save template');
  await captureState(page, 'template-invalid');
});
