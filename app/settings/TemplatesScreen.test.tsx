import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildTemplate } from '../../tests/support/builders';
import { pressButton, pressControl, renderApp } from '../../tests/support/renderApp';

const TEMPLATE = buildTemplate({ name: 'Tune-up', itemTitles: ['Wash', 'Lube'] });

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openTemplates(templates) {
  const app = await renderApp({ snapshot: { templates } });
  await pressControl('tab', 'Settings');
  await pressButton(/^Service templates/);
  return app;
}

async function openEditor() {
  const app = await openTemplates([TEMPLATE]);
  await pressButton(/^Tune-up/);
  return app;
}

test('a new template is listed as pending', async () => {
  await openTemplates([]);
  await pressButton('New template');

  typeText('Template name', 'Full service');
  typeText('New item', 'Index gears');
  await pressButton('Add item');
  await pressButton('Save template');

  expect(screen.getByRole('button', { name: 'Full service, 1 item' })).toContainElement(
    screen.getByLabelText('Waiting to sync'),
  );
});

test('a template needs a name and an item', async () => {
  await openTemplates([]);
  await pressButton('New template');

  await pressButton('Save template');

  expect(screen.getByText('Enter a name for the template.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
});

test('an item that is typed but not added is saved too', async () => {
  const app = await openEditor();

  typeText('New item', 'Test ride');
  await pressButton('Save template');

  expect(app.listOutboxEntries()).toMatchObject([
    { op: 'template.save', payload: { templateId: TEMPLATE.id, itemTitles: ['Wash', 'Lube', 'Test ride'] } },
  ]);
});

test.each([
  ['Move Lube up', ['Lube', 'Wash']],
  ['Delete Wash', ['Lube']],
])('"%s" saves the items %j', async (label, itemTitles) => {
  const app = await openEditor();

  await pressButton(label);
  await pressButton('Save template');

  expect(app.listOutboxEntries()).toMatchObject([{ payload: { itemTitles } }]);
});

test('a renamed item is saved at its position', async () => {
  const app = await openEditor();

  await pressButton('Rename Wash');
  typeText('Item name', 'Degrease');
  await pressButton('Rename');
  await pressButton('Save template');

  expect(app.listOutboxEntries()).toMatchObject([{ payload: { itemTitles: ['Degrease', 'Lube'] } }]);
});

test('Back keeps reordered items when the discard dialog is cancelled', async () => {
  await openEditor();
  await pressButton('Move Lube up');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Move Lube up' })).toBeDisabled();
});

test('a template is deleted after confirmation', async () => {
  const app = await openEditor();
  app.answerNextDialog('Delete');

  await pressButton('Delete template');

  expect(screen.getByText('No templates yet')).toBeOnTheScreen();
});

test('the editor keeps a template that another device deletes', async () => {
  const app = await openEditor();

  await app.receiveChanges({ deletedIds: [TEMPLATE.id] });

  expect(screen.getByText(/This template was deleted/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tune-up')).toBeOnTheScreen();
});

test('a demotion disables Save', async () => {
  const app = await openEditor();

  await app.receiveChanges({ members: [buildMember({ role: 'mechanic' })] });

  expect(screen.getByRole('button', { name: 'Save template' })).toBeDisabled();
});

test('template 201 cannot be started', async () => {
  await openTemplates(Array.from({ length: 200 }, () => buildTemplate()));

  expect(screen.getByText(/up to 200 templates/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New template' })).toBeDisabled();
});
