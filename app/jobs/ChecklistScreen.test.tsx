import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildServiceItem, buildTemplate, CREATED_AT, USER_ID } from '../../tests/support/builders';
import { renderAppWithJob } from '../../tests/support/openJobDetail';
import { pressButton, pressControl } from '../../tests/support/renderApp';

const TEMPLATE = buildTemplate({ name: 'Brake service', itemTitles: ['Replace pads', 'Test ride'] });

const buildItems = (titles) => titles.map((title, position) => buildServiceItem({ title, position }));
const buildNumberedItems = (count) => buildItems(Array.from({ length: count }, (_, index) => `Item ${index}`));
const listTitles = () => screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

const REMOTE_CHANGES = [
  ['a demotion', () => ({ members: [buildMember({ role: 'mechanic' })] })],
  ['the deletion of the job', (job) => ({ deletedIds: [job.id] })],
];

async function openChecklist(serviceItems, role = 'manager') {
  const app = await renderAppWithJob({ role, job: { serviceItems }, snapshot: { templates: [TEMPLATE] } });
  await pressButton('Checklist');
  return app;
}

async function addItem(title) {
  fireEvent.changeText(screen.getByLabelText('New item'), title);
  await pressButton('Add item');
}

test('a mechanic unticks a done item', async () => {
  await openChecklist([buildServiceItem({ done: true, doneBy: USER_ID, doneAt: CREATED_AT })], 'mechanic');

  await pressControl('checkbox', /^Replace chain/);

  expect(screen.getByRole('checkbox', { name: 'Replace chain' })).not.toBeChecked();
});

test('a mechanic has no control that changes the items', async () => {
  await openChecklist(buildItems(['Replace chain']), 'mechanic');

  expect(listTitles()).toEqual(['Replace chain']);
  expect(screen.queryByRole('button', { name: /Edit items|Add item|Add template/ })).toBeNull();
});

test('an added item goes last and clears the field', async () => {
  await openChecklist(buildItems(['Replace chain']));

  await addItem(' Index gears ');

  expect(listTitles()).toEqual(['Replace chain', 'Index gears']);
  expect(screen.getByLabelText('New item')).toHaveDisplayValue('');
});

test('a blank item is refused beside the field', async () => {
  await openChecklist([]);

  await addItem('  ');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter what needs doing/);
});

test('a failed save keeps the typed item', async () => {
  const { services } = await openChecklist([]);
  services.storage.failOnce('write', 'outbox');

  await addItem('Index gears');

  expect(screen.getByLabelText('New item')).toHaveDisplayValue('Index gears');
});

test.each(REMOTE_CHANGES)('a typed item can be copied, but not added, after %s', async (_, buildChanges) => {
  const app = await openChecklist([]);
  fireEvent.changeText(screen.getByLabelText('New item'), 'Index gears');

  await app.receiveChanges(buildChanges(app.job));

  expect(screen.getByLabelText('New item')).toHaveDisplayValue('Index gears');
  expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
});

test('Back keeps the typed item when the discard dialog is cancelled', async () => {
  await openChecklist([]);
  fireEvent.changeText(screen.getByLabelText('New item'), 'Index gears');

  await pressButton('Back');

  expect(screen.getByLabelText('New item')).toHaveDisplayValue('Index gears');
});

test('item 201 is refused before saving', async () => {
  const app = await openChecklist(buildNumberedItems(200));

  await addItem('Index gears');

  expect(screen.getByRole('alert')).toHaveTextContent(/holds up to 200 items/);
  expect(app.listOutboxEntries()).toEqual([]);
});

test('a template adds the items that the checklist lacks', async () => {
  await openChecklist(buildItems(['Test ride']));

  await pressButton('Add template Brake service');

  expect(listTitles()).toEqual(['Test ride', 'Replace pads']);
});

test('a double tap adds a template once', async () => {
  await openChecklist([]);
  const chip = screen.getByRole('button', { name: 'Add template Brake service' });

  await act(async () => {
    fireEvent.press(chip);
    fireEvent.press(chip);
  });

  expect(listTitles()).toEqual(['Replace pads', 'Test ride']);
});

test('a template that exceeds the limit adds none of its items', async () => {
  const app = await openChecklist(buildNumberedItems(199));

  await pressButton('Add template Brake service');

  expect(screen.getByText(/holds up to 200 items/)).toBeOnTheScreen();
  expect(app.listOutboxEntries()).toEqual([]);
});

describe('edit mode', () => {
  async function startEditing() {
    const app = await openChecklist(buildItems(['Wash', 'Lube', 'Ride']));
    await pressButton('Edit items');
    return app;
  }

  async function typeNewName() {
    const app = await startEditing();
    await pressButton('Rename Lube');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Item name'), 'Wax chain'));
    return app;
  }

  test.each([
    ['Move Wash down', ['Lube', 'Wash', 'Ride']],
    ['Move Ride up', ['Wash', 'Ride', 'Lube']],
  ])('"%s" swaps the item with its neighbour', async (label, expectedTitles) => {
    await startEditing();

    await pressButton(label);
    await pressButton('Finish editing');

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('a renamed item keeps its position', async () => {
    await typeNewName();

    await pressButton('Rename');
    await pressButton('Finish editing');

    expect(listTitles()).toEqual(['Wash', 'Wax chain', 'Ride']);
  });

  test('Close keeps the typed name when the discard dialog is cancelled', async () => {
    await typeNewName();

    await pressButton('Close');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Wax chain');
  });

  test('Close discards the typed name after confirmation', async () => {
    const app = await typeNewName();
    app.answerNextDialog('Discard');

    await pressButton('Close');

    expect(screen.queryByLabelText('Item name')).toBeNull();
  });

  test('Close needs no confirmation while the name is unchanged', async () => {
    await startEditing();
    await pressButton('Rename Lube');

    await pressButton('Close');

    expect(screen.queryByLabelText('Item name')).toBeNull();
  });

  test.each(REMOTE_CHANGES)('a typed name can be copied, but not saved, after %s', async (_, buildChanges) => {
    const app = await typeNewName();

    await app.receiveChanges(buildChanges(app.job));

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Wax chain');
    expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
  });

  test('an item is deleted after confirmation', async () => {
    const app = await startEditing();
    app.answerNextDialog('Delete');

    await pressButton('Delete Lube');
    await pressButton('Finish editing');

    expect(listTitles()).toEqual(['Wash', 'Ride']);
  });

  test('a demotion returns to the checkboxes', async () => {
    const app = await startEditing();

    await app.receiveChanges({ members: [buildMember({ role: 'mechanic' })] });

    expect(listTitles()).toEqual(['Wash', 'Lube', 'Ride']);
  });
});
