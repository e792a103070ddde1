import { Alert } from 'react-native';

import { dialogs } from './dialogs';

function showSignOutDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const choice = dialogs.showDialog({
    title: 'Sign out?',
    message: '2 changes are not sent.',
    buttons: [
      { label: 'Discard', value: 'discard', isDestructive: true },
      { label: 'Sync first', value: 'sync' },
    ],
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { choice, buttons, options, pressButton: (label) => buttons.find(({ text }) => text === label).onPress() };
}

test('the alert lists Cancel first, then each button with its style', () => {
  const { buttons } = showSignOutDialog();

  expect(buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Discard', style: 'destructive' },
    { text: 'Sync first', style: 'default' },
  ]);
});

test('a button resolves to its value', async () => {
  const { choice, pressButton } = showSignOutDialog();

  pressButton('Sync first');

  expect(await choice).toBe('sync');
});

test('Cancel resolves to null', async () => {
  const { choice, pressButton } = showSignOutDialog();

  pressButton('Cancel');

  expect(await choice).toBeNull();
});

test("Android's back button dismisses the alert and resolves to null", async () => {
  const { choice, options } = showSignOutDialog();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await choice).toBeNull();
});
